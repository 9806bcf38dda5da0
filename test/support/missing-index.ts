import declared from '@/firestore.indexes.json';

const EQUALITIES = ['EQUAL', 'IN', 'IS_NULL', 'ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];

function conditionsOf(filter) {
  if (!filter) return [];
  if (filter.compositeFilter) return filter.compositeFilter.filters.flatMap(conditionsOf);
  const { field, op } = filter.fieldFilter ?? filter.unaryFilter;
  return [{ field: field.fieldPath, op }];
}

/** Describes the index that Firestore would ask for, unless it is automatic or declared. */
export function missingIndex(
  { from, where, orderBy = [] },
  { indexes, fieldOverrides } = declared,
) {
  const collection = from[0].collectionId;
  const conditions = conditionsOf(where).filter(({ field }) => field !== '__name__');
  const matched = conditions.filter(({ op }) => EQUALITIES.includes(op));
  const sorted = new Map(orderBy.map(({ field, direction }) => [field.fieldPath, direction]));
  const lastDirection = orderBy.at(-1)?.direction ?? 'ASCENDING';
  for (const { field, op } of conditions) {
    if (!EQUALITIES.includes(op) && !sorted.has(field)) sorted.set(field, lastDirection);
  }
  sorted.delete('__name__');

  // Single-field indexes serve any number of equalities, or one sorted field on its own.
  if (sorted.size === 0 || sorted.size + matched.length === 1) {
    const overrideOf = (field) =>
      fieldOverrides.find(
        ({ collectionGroup, fieldPath }) => collectionGroup === collection && fieldPath === field,
      );
    const exempt = [...matched.map(({ field }) => field), ...sorted.keys()].find(
      (field) =>
        (overrideOf(field) ?? overrideOf(field.split('.')[0]) ?? overrideOf('*'))?.indexes
          .length === 0,
    );
    return exempt ? `${collection}: ${exempt} is exempt from indexing` : null;
  }

  const leading = matched
    .map(({ field, op }) => `${field} ${op.startsWith('ARRAY') ? 'CONTAINS' : 'ASCENDING'}`)
    .sort();
  const wanted = [...leading, ...Array.from(sorted, (pair) => pair.join(' '))].join(', ');
  const isDeclared = indexes.some(({ collectionGroup, fields }) => {
    const parts = fields.map(
      ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
    );
    return (
      collectionGroup === collection &&
      [...parts.splice(0, leading.length).sort(), ...parts].join(', ') === wanted
    );
  });
  return isDeclared ? null : `${collection}: ${wanted}`;
}
