// Firestore listeners, fed into the query cache.
import { watchRecord, watchRecords, type Watcher } from '@/services/firebase/records';
import type { Loadable } from '@/utils/loadable';
import type { RecordQuery } from '@domain/query';
import type { CollectionName, Collections } from '@domain/records/collections';
import type { Refusal } from '@domain/refusal';
import { hashKey, skipToken, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { STORED, type Keeping } from './stored';

export interface Live<Data> extends Loadable<Data> {
  /** The listener has lost the server; `data` is the last that it heard. */
  isStale: boolean;
}

/** A null `watch` waits. `watch` is started again only when `queryKey` changes. */
export function useLive<Data>(
  queryKey: QueryKey,
  watch: ((watcher: Watcher<Data>) => () => void) | null,
  { stored }: Keeping = {},
): Live<Data> {
  const client = useQueryClient();
  const { data } = useQuery<Data>({ queryKey, queryFn: skipToken, ...(stored && STORED) });
  const [attempt, refetch] = useReducer((count: number) => count + 1, 0);
  const listener = `${hashKey(queryKey)} ${attempt}`;
  const [trouble, setTrouble] = useState<{ listener: string; error?: Refusal } | null>(null);

  const start = useEffectEvent(() =>
    watch?.({
      onData(next) {
        client.setQueryData(queryKey, next);
        setTrouble(null);
      },
      onStale: () => setTrouble({ listener }),
      onError: (error) => setTrouble({ listener, error }),
    }),
  );
  useEffect(() => start(), [listener]);

  const current = trouble?.listener === listener ? trouble : null;
  return { data, error: current?.error, isStale: current !== null && !current.error, refetch };
}

/** `data` is null when there is no such record. */
export const useLiveRecord = <Name extends CollectionName>(
  name: Name,
  id: string | null,
  keeping?: Keeping,
) =>
  useLive<Collections[Name] | null>(
    [name, id],
    id ? (watcher) => watchRecord(name, id, watcher) : null,
    keeping,
  );

/** `storedAs` keeps the list on the device, under a name that must outlast changes to the query. */
export const useLiveRecords = <Name extends CollectionName>(
  wanted: RecordQuery<Name> | null,
  storedAs?: string,
) =>
  useLive<Collections[Name][]>(
    ['list', storedAs ?? wanted],
    wanted && ((watcher) => watchRecords(wanted, watcher)),
    { stored: !!storedAs },
  );
