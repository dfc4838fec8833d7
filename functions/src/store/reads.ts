// Typed reads outside a transaction.
import { cursorOf, fullOrderOf, type RecordQuery } from '@domain/query';
import type { CollectionName, Collections } from '@domain/records/collections';
import type { Firestore, Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 200;

export function toQuery<Name extends CollectionName>(db: Firestore, wanted: RecordQuery<Name>): Query {
  let query: Query = db.collection(wanted.collection);
  for (const [field, operator, value] of wanted.where ?? []) query = query.where(field, operator, value);
  for (const [field, direction] of fullOrderOf(wanted)) query = query.orderBy(field, direction);
  return wanted.limit ? query.limit(wanted.limit) : query;
}

export async function readRecord<Name extends CollectionName>(
  { db }: { db: Firestore },
  name: Name,
  id: string,
) {
  const snapshot = await db.collection(name).doc(id).get();
  return (snapshot.data() ?? null) as Collections[Name] | null;
}

export async function readRecords<Name extends CollectionName>(
  { db }: { db: Firestore },
  wanted: RecordQuery<Name>,
  after?: Collections[Name],
) {
  const query = toQuery(db, wanted);
  const { docs } = await (after ? query.startAfter(...cursorOf(wanted, after)) : query).get();
  return docs.map((doc) => doc.data() as Collections[Name]);
}

/** Everything that matches, a page at a time. */
export async function* readPages<Name extends CollectionName>(
  server: { db: Firestore },
  wanted: RecordQuery<Name>,
) {
  let page: Collections[Name][] = [];
  do {
    page = await readRecords(server, { ...wanted, limit: PAGE_SIZE }, page.at(-1));
    if (page.length > 0) yield page;
  } while (page.length === PAGE_SIZE);
}
