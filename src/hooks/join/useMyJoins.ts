import { useMember } from '@/contexts/SessionContext';
import { bothLoaded, mapLoaded } from '@/utils/loadable';
import { joinsOf, waitingRequestsBy } from '@domain/queries/together';
import type { Instant } from '@domain/time';
import { useEffect, useRef } from 'react';
import { useLiveRecords } from '../useLive';
import { usePagedRecords } from '../usePagedRecords';

/** The member's waiting requests, then their joins to come, soonest first, then past ones, latest first. */
export function useMyJoins(now: Instant) {
  const { id } = useMember();
  const requests = useLiveRecords(waitingRequestsBy(id));
  const joins = usePagedRecords(joinsOf(id));
  const { refetch, more } = joins;

  // A request that stops waiting may have become a join.
  const waiting = requests.data?.length ?? 0;
  const waitingBefore = useRef(waiting);
  useEffect(() => {
    if (waiting < waitingBefore.current) void refetch();
    waitingBefore.current = waiting;
  }, [waiting, refetch]);

  const items = mapLoaded(bothLoaded(requests, joins), ([asked, joined]) => [
    ...asked,
    ...joined.filter(({ end }) => now < end).reverse(),
    ...joined.filter(({ end }) => end <= now),
  ]);
  return { ...items, more };
}
