// Firestore's rules on which index serves a query. The emulator applies none of them.
import { isDeepStrictEqual } from 'node:util';

const isRange = (operator) => /[<>]/.test(operator);

function shapeOf({ where = [], orderBy = [] }) {
  const pinned = (field) => where.some(([name, operator]) => name === field && operator === '==');
  const ordered = orderBy
    .filter(([field]) => !pinned(field))
    .map(([fieldPath, direction]) => ({
      fieldPath,
      order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
    }));
  const matched = where
    .filter(
      ([field, operator]) => !isRange(operator) && !ordered.some(({ fieldPath }) => fieldPath === field),
    )
    .map(([fieldPath, operator]) =>
      operator === 'array-contains'
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: 'ASCENDING' },
    );
  return { matched, ordered };
}

/** Null when single-field indexes do: for one field, or for matches alone, which Firestore merges. */
export function compositeIndexFor(query) {
  const { matched, ordered } = shapeOf(query);
  const fields = [...matched, ...ordered];
  if (ordered.length === 0 || fields.length === 1) return null;
  return { collectionGroup: query.collection, queryScope: 'COLLECTION', fields };
}

/** The matched fields may come in any order, but before the ordered ones. */
export function serves(index, query) {
  const needed = compositeIndexFor(query);
  const { length } = shapeOf(query).matched;
  const split = ({ fields, ...rest }) => [rest, new Set(fields.slice(0, length)), fields.slice(length)];
  return needed !== null && isDeepStrictEqual(split(structuredClone(index)), split(structuredClone(needed)));
}

/** The fields whose single-field index the query needs and an override has switched off. */
export function unindexedFieldsOf(query, fieldOverrides) {
  if (compositeIndexFor(query)) return [];
  const { matched, ordered } = shapeOf(query);
  const switchedOff = ({ fieldPath, order, arrayConfig }) =>
    fieldOverrides.some(
      (override) =>
        override.collectionGroup === query.collection &&
        [fieldPath, '*'].includes(override.fieldPath) &&
        !override.indexes.some((index) => index.order === order && index.arrayConfig === arrayConfig),
    );
  return [...matched, ...ordered].filter(switchedOff).map(({ fieldPath }) => fieldPath);
}

/** Every query is ordered by id last, so Firestore cannot add an order for a range that lacks one. */
export const unorderedRangesOf = ({ where = [], orderBy = [] }) =>
  where
    .filter(([field, operator]) => isRange(operator) && !orderBy.some(([name]) => name === field))
    .map(([field]) => field);
