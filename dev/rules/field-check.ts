import type { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** The rules expression that holds when `value` has the type and size that the schema gives. */
export function fieldCheck(value: string, schema: JsonSchema | boolean | undefined): string {
  if (typeof schema !== 'object') throw new Error(`${value} has no schema`);
  if (schema.anyOf) return schema.anyOf.map((option) => fieldCheck(value, option)).join(' || ');
  if (schema.enum) return `${value} in [${schema.enum.map((option) => `'${option}'`).join(', ')}]`;
  return conditions(value, schema).filter(Boolean).join(' && ');
}

function conditions(value: string, schema: JsonSchema): (string | false)[] {
  switch (schema.type) {
    case 'null':
      return [`${value} == null`];
    case 'boolean':
      return [`${value} is bool`];
    case 'integer':
    case 'number':
      return [
        `${value} is ${schema.type === 'integer' ? 'int' : 'number'}`,
        isBound(schema.minimum) && `${value} >= ${schema.minimum}`,
        isBound(schema.maximum) && `${value} <= ${schema.maximum}`,
      ];
    case 'string':
      return [
        `${value} is string`,
        ...sizeBetween(value, schema.minLength, schema.maxLength),
        schema.pattern !== undefined && `${value}.matches(${JSON.stringify(schema.pattern)})`,
      ];
    case 'array': {
      // Rules cannot loop, so the texts of a list are bounded by their joined length.
      const longestItem = (schema.items as JsonSchema).maxLength;
      return [
        `${value} is list`,
        ...sizeBetween(value, schema.minItems, schema.maxItems),
        ...sizeBetween(
          `${value}.join('')`,
          undefined,
          longestItem && schema.maxItems && longestItem * schema.maxItems,
        ),
      ];
    }
    case 'object': {
      const fields = Object.entries(schema.properties ?? {});
      return [
        `${value} is map`,
        `${value}.size() == ${fields.length}`,
        ...fields.map(([field, inner]) => `(${fieldCheck(`${value}.${field}`, inner)})`),
      ];
    }
    default:
      throw new Error(`${value} has a type that rules cannot check`);
  }
}

function sizeBetween(
  value: string,
  least: number | undefined,
  most: number | undefined,
): (string | false)[] {
  return [
    isBound(least) && `${value}.size() >= ${least}`,
    isBound(most) && `${value}.size() <= ${most}`,
  ];
}

function isBound(limit: number | undefined): boolean {
  return limit !== undefined && Math.abs(limit) < Number.MAX_SAFE_INTEGER;
}
