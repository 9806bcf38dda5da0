import type { z } from 'zod';

interface FieldCondition<Field> {
  field: Field;
  values: readonly string[];
}

export interface OwnerAccess<Field extends string = string> {
  /** The only fields that the owner may write. The server writes all others. */
  fields: readonly Field[];
  create?: true;
  remove?: true;
  /** The record is read-only unless this field has one of these values. */
  onlyWhile?: FieldCondition<Field>;
}

export interface CollectionDefinition<Schema = z.ZodObject, Field extends string = string> {
  schema: Schema;
  /** Absent when only the server writes. `npm run rules` turns this into firestore.rules. */
  owner?: OwnerAccess<Field>;
  /** The device keeps only the newest records, by a numeric field. Absent when it keeps all. */
  onDevice?: {
    newest: number;
    by: Field;
    /** Records that stay however old they are, because they still want something of the user. */
    always?: FieldCondition<Field>;
  };
}

export function defineCollection<Schema extends z.ZodObject>(
  definition: CollectionDefinition<Schema, keyof Schema['shape'] & string>,
): CollectionDefinition<Schema> {
  return definition;
}

export function meets(
  record: Record<string, unknown>,
  { field, values }: FieldCondition<string>,
): boolean {
  return values.includes(record[field] as string);
}
