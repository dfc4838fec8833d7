// Queries are data, declared in queries/, so that a test can hold each against firestore.indexes.json.
import type { CollectionName, Collections } from './records/collections';

type Field<Name extends CollectionName> = keyof Collections[Name] & string;
type Operator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';

export interface RecordQuery<Name extends CollectionName> {
  collection: Name;
  where?: [Field<Name>, Operator, unknown][];
  orderBy?: [Field<Name>, 'asc' | 'desc'][];
  limit?: number;
}

export const select = <Name extends CollectionName>(
  collection: Name,
  clauses: Omit<RecordQuery<Name>, 'collection'>,
): RecordQuery<Name> => ({ collection, ...clauses });

/** The order, with the id last so that a page boundary never skips records that tie. */
export function fullOrderOf<Name extends CollectionName>({ orderBy = [] }: RecordQuery<Name>) {
  const byId: [string, 'asc' | 'desc'] = ['__name__', orderBy.at(-1)?.[1] ?? 'asc'];
  return [...orderBy, byId];
}

export const cursorOf = <Name extends CollectionName>(
  { orderBy = [] }: RecordQuery<Name>,
  last: Collections[Name],
) => [...orderBy.map(([field]) => last[field]), last.id];
