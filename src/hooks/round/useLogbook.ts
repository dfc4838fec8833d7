import { useMember } from '@/contexts/SessionContext';
import { readRecord } from '@/services/firebase/records';
import type { Loadable } from '@/utils/loadable';
import type { Round } from '@domain/records/round';
import { reasonOf } from '@domain/refusal';
import { logbookOf } from '@domain/round/logbook';
import { DAY } from '@domain/time';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { outboxQuery, serverRoundsQuery } from './roundQueries';

const PAGES_KEPT = 5;

/** The member's rounds, unsent changes included. The server is asked again once the copy is `staleTime` old. */
export function useLogbook(staleTime = DAY) {
  const { id } = useMember();
  const server = useInfiniteQuery({ ...serverRoundsQuery(id), staleTime });
  const { data: unsent } = useQuery(outboxQuery(id));
  const pages = server.data?.pages;
  const logbook = useMemo(
    () =>
      logbookOf(
        { latest: pages?.flatMap(({ latest }) => latest) ?? [], overall: pages?.[0]?.overall ?? null },
        unsent ?? [],
      ),
    [pages, unsent],
  );
  return {
    ...logbook,
    server,
    /** False until the server has been heard from, when only unsent rounds are known. */
    isWhole: pages !== undefined && unsent !== undefined,
    unsentIds: unsent?.map((change) => change.id) ?? [],
  };
}

/** Lets go of a long history on leaving, since every page kept is stored and read again at each refresh. */
export function useTrimLogbookOnLeave() {
  const client = useQueryClient();
  const { id } = useMember();
  useEffect(
    () => () =>
      void client.setQueryData(serverRoundsQuery(id).queryKey, (data) =>
        data && data.pages.length > PAGES_KEPT
          ? { pages: data.pages.slice(0, PAGES_KEPT), pageParams: data.pageParams.slice(0, PAGES_KEPT) }
          : undefined,
      ),
    [client, id],
  );
}

// The rules refuse a round that does not exist just as they refuse someone else's.
const readOwnRound = (id: string) =>
  readRecord('rounds', id).catch((error: unknown) =>
    reasonOf(error) === 'not-allowed' ? null : Promise.reject(error),
  );

/** From the device, or for an old one opened by a link, from the server. */
export function useRound(id: string, { enabled = true } = {}): Loadable<Round | null> {
  const { known, unsentIds } = useLogbook();
  const onDevice = known.find((round) => round.id === id) ?? (unsentIds.includes(id) ? null : undefined);
  const { data, error, refetch } = useQuery({
    queryKey: ['rounds', id],
    queryFn: () => readOwnRound(id),
    enabled: enabled && onDevice === undefined,
    gcTime: 0,
  });
  return { data: onDevice === undefined ? data : onDevice, error, refetch };
}
