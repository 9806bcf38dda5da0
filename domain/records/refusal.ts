import { z } from 'zod';

import { collections } from '@/types/records';

import type { Edit } from './edits';

interface Refusal {
  reason: 'invalid' | 'readOnly';
  typedText: string;
}

/** Rules give no reason, so the edit is held against the schema that they were made from. */
export function describeRefusal({ collection, fields }: Edit): Refusal {
  const shape: Record<string, z.ZodType> = collections[collection].schema.shape;
  const edited = Object.entries(fields);
  const isValid = edited.every(([field, value]) => shape[field]?.safeParse(value).success ?? true);
  const texts = edited
    .filter(([field]) => isFreeText(shape[field]))
    .map(([, value]) => value as string);
  return {
    reason: isValid ? 'readOnly' : 'invalid',
    typedText: texts.filter(Boolean).join('\n\n'),
  };
}

function isFreeText(schema: unknown): boolean {
  return (schema instanceof z.ZodDefault ? schema.unwrap() : schema) instanceof z.ZodString;
}
