// Typed Firestore reads. Only server responses are passed on, because offline the SDK's cache returns empty results.
import { cursorOf, fullOrderOf, type RecordQuery } from '@domain/query';
import type { CollectionName, Collections } from '@domain/records/collections';
import { Refusal } from '@domain/refusal';
import type {
  DocumentSnapshot,
  FirestoreError,
  QuerySnapshot,
  SnapshotMetadata,
  Unsubscribe,
} from 'firebase/firestore';
import { loadFirestore, type FirestoreSdk } from './loadFirestore';

export interface Watcher<Data> {
  onData(data: Data): void;
  /** The listener is disconnected, and reconnects automatically. */
  onStale(): void;
  onError(refusal: Refusal): void;
}

export const toRefusal = ({ code }: FirestoreError) =>
  new Refusal(
    code === 'permission-denied' ? 'not-allowed' : code === 'unavailable' ? 'unreachable' : 'unexpected',
  );

export const rejectAsRefusal = (error: FirestoreError) => Promise.reject(toRefusal(error));

export const getRecordRef = (sdk: FirestoreSdk, name: CollectionName, id: string) =>
  sdk.doc(sdk.getFirestore(), name, encodeURIComponent(id));

export function buildQuery<Name extends CollectionName>(
  sdk: FirestoreSdk,
  query: RecordQuery<Name>,
  after?: Collections[Name],
) {
  return sdk.query(
    sdk.collection(sdk.getFirestore(), query.collection),
    ...(query.where ?? []).map(([field, operator, value]) => sdk.where(field, operator, value)),
    ...fullOrderOf(query).map(([field, direction]) => sdk.orderBy(field, direction)),
    ...(after ? [sdk.startAfter(...cursorOf(query, after))] : []),
    ...(query.limit ? [sdk.limit(query.limit)] : []),
  );
}

const extractRecord = <Name extends CollectionName>(snapshot: DocumentSnapshot) =>
  (snapshot.data() ?? null) as Collections[Name] | null;
const extractRecords = <Name extends CollectionName>({ docs }: QuerySnapshot) =>
  docs.map((doc) => doc.data() as Collections[Name]);

export async function readRecord<Name extends CollectionName>(name: Name, id: string) {
  const sdk = await loadFirestore();
  return sdk.getDocFromServer(getRecordRef(sdk, name, id)).then(extractRecord<Name>, rejectAsRefusal);
}

export async function readRecords<Name extends CollectionName>(
  query: RecordQuery<Name>,
  after?: Collections[Name],
) {
  const sdk = await loadFirestore();
  return sdk.getDocsFromServer(buildQuery(sdk, query, after)).then(extractRecords<Name>, rejectAsRefusal);
}

const createObserver = <Snapshot extends { metadata: SnapshotMetadata }, Data>(
  watcher: Watcher<Data>,
  extractData: (snapshot: Snapshot) => Data,
) => ({
  next: (snapshot: Snapshot) =>
    snapshot.metadata.fromCache ? watcher.onStale() : watcher.onData(extractData(snapshot)),
  error: (error: FirestoreError) => watcher.onError(toRefusal(error)),
});

function subscribeAfterLoad(subscribe: (sdk: FirestoreSdk) => Unsubscribe): Unsubscribe {
  let isCancelled = false;
  let unsubscribe: Unsubscribe | undefined;
  void loadFirestore().then((sdk) => {
    if (!isCancelled) unsubscribe = subscribe(sdk);
  });
  return () => {
    isCancelled = true;
    unsubscribe?.();
  };
}

export const watchRecord = <Name extends CollectionName>(
  name: Name,
  id: string,
  watcher: Watcher<Collections[Name] | null>,
) =>
  subscribeAfterLoad((sdk) =>
    sdk.onSnapshot(
      getRecordRef(sdk, name, id),
      { includeMetadataChanges: true },
      createObserver(watcher, extractRecord<Name>),
    ),
  );

export const watchRecords = <Name extends CollectionName>(
  query: RecordQuery<Name>,
  watcher: Watcher<Collections[Name][]>,
) =>
  subscribeAfterLoad((sdk) =>
    sdk.onSnapshot(
      buildQuery(sdk, query),
      { includeMetadataChanges: true },
      createObserver(watcher, extractRecords<Name>),
    ),
  );
