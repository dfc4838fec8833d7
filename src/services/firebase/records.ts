// Typed Firestore reads. Only the server's answers are passed on: offline, the cache answers "empty".
import { cursorOf, fullOrderOf, type RecordQuery } from '@domain/query';
import type { CollectionName, Collections } from '@domain/records/collections';
import { Refusal } from '@domain/refusal';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  type DocumentSnapshot,
  type FirestoreError,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { firebase } from './connection';

export interface Watcher<Data> {
  onData(data: Data): void;
  /** The listener has lost the server, and will resume by itself. */
  onStale(): void;
  onError(refusal: Refusal): void;
}

export const refusalOf = ({ code }: FirestoreError) =>
  new Refusal(
    code === 'permission-denied' ? 'not-allowed' : code === 'unavailable' ? 'unreachable' : 'unexpected',
  );

export const rejectAsRefusal = (error: FirestoreError) => Promise.reject(refusalOf(error));

export const recordRef = (name: CollectionName, id: string) =>
  doc(firebase().db, name, encodeURIComponent(id));

export function toQuery<Name extends CollectionName>(wanted: RecordQuery<Name>, after?: Collections[Name]) {
  return query(
    collection(firebase().db, wanted.collection),
    ...(wanted.where ?? []).map(([field, operator, value]) => where(field, operator, value)),
    ...fullOrderOf(wanted).map(([field, direction]) => orderBy(field, direction)),
    ...(after ? [startAfter(...cursorOf(wanted, after))] : []),
    ...(wanted.limit ? [limit(wanted.limit)] : []),
  );
}

const recordIn = <Name extends CollectionName>(snapshot: DocumentSnapshot) =>
  (snapshot.data() ?? null) as Collections[Name] | null;
const recordsIn = <Name extends CollectionName>({ docs }: QuerySnapshot) =>
  docs.map((each) => each.data() as Collections[Name]);

export const readRecord = <Name extends CollectionName>(name: Name, id: string) =>
  getDocFromServer(recordRef(name, id)).then(recordIn<Name>, rejectAsRefusal);

export const readRecords = <Name extends CollectionName>(
  wanted: RecordQuery<Name>,
  after?: Collections[Name],
) => getDocsFromServer(toQuery(wanted, after)).then(recordsIn<Name>, rejectAsRefusal);

const observer = <Snapshot extends { metadata: SnapshotMetadata }, Data>(
  watcher: Watcher<Data>,
  dataIn: (snapshot: Snapshot) => Data,
) => ({
  next: (snapshot: Snapshot) =>
    snapshot.metadata.fromCache ? watcher.onStale() : watcher.onData(dataIn(snapshot)),
  error: (error: FirestoreError) => watcher.onError(refusalOf(error)),
});

export const watchRecord = <Name extends CollectionName>(
  name: Name,
  id: string,
  watcher: Watcher<Collections[Name] | null>,
) => onSnapshot(recordRef(name, id), { includeMetadataChanges: true }, observer(watcher, recordIn<Name>));

export const watchRecords = <Name extends CollectionName>(
  wanted: RecordQuery<Name>,
  watcher: Watcher<Collections[Name][]>,
) => onSnapshot(toQuery(wanted), { includeMetadataChanges: true }, observer(watcher, recordsIn<Name>));
