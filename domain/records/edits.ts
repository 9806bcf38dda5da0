import type { CollectionName } from '@/constants/collections';
import type { AnyRecord } from '@/types/records';

import type { Fields } from './documents';

/** Everything that a device has done to one record and not yet sent. */
export interface Edit {
  collection: CollectionName;
  id: string;
  /** The record as the user saw it before editing; null when they created it. */
  base: AnyRecord | null;
  fields: Fields;
  /** When each of `fields` was edited, by the device's clock. */
  times: Record<string, number>;
  removedAt: number | null;
}

export function withFields(edit: Edit, fields: Fields, at: number): Edit {
  const times = Object.fromEntries(Object.keys(fields).map((field) => [field, at]));
  return {
    ...edit,
    fields: { ...edit.fields, ...fields },
    times: { ...edit.times, ...times },
    removedAt: null,
  };
}

/** The record as it looks with an unsent edit on top. */
export function applyEdit(
  record: AnyRecord | undefined,
  edit: Edit,
  userId: string,
): AnyRecord | undefined {
  if (edit.removedAt !== null) return undefined;
  return { id: edit.id, userId, changedAt: 0, ...(record ?? edit.base), ...edit.fields };
}

/** What is left to send of `latest` once `sent`, an earlier state of it, has been delivered. */
export function remainderOf(latest: Edit, sent: Edit, userId: string): Edit {
  const unsent = Object.keys(latest.fields).filter(
    (field) => latest.times[field] !== sent.times[field],
  );
  return {
    ...latest,
    base: applyEdit(undefined, sent, userId) ?? null,
    fields: pick(latest.fields, unsent),
    times: pick(latest.times, unsent),
  };
}

export function pick<Value>(
  source: Record<string, Value>,
  keys: readonly string[],
): Record<string, Value> {
  return Object.fromEntries(Object.entries(source).filter(([key]) => keys.includes(key)));
}
