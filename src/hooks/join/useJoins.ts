import { useMember } from '@/contexts/SessionContext';
import { bothLoaded, mapLoaded } from '@/utils/loadable';
import { MAX_DAYS_AHEAD } from '@domain/booking/limits';
import {
  joinIfMember,
  openJoins,
  openJoinsAt,
  requestsAwaiting,
  requestToJoin,
} from '@domain/queries/together';
import { dayOf, instantOf, shiftDay, type Day, type Instant } from '@domain/time';
import { useLiveRecord, useLiveRecords } from '../useLive';
import { usePagedRecords } from '../usePagedRecords';

/** The last business day on sale can run past midnight. */
export const lastBoardDay = (now: Instant) => shiftDay(dayOf(now), MAX_DAYS_AHEAD + 1);

/** Open joins, soonest first. A null day or venue means any. */
export function useOpenJoins(day: Day | null, venueId: string | null, now: Instant) {
  const { blockedIds } = useMember();
  const from = instantOf(day ?? dayOf(now));
  const until = instantOf(shiftDay(day ?? lastBoardDay(now), 1));
  const posts = usePagedRecords(venueId ? openJoinsAt(venueId, from, until) : openJoins(from, until));
  return {
    ...posts,
    data: posts.data?.filter(({ start, hostId }) => now < start && hostId && !blockedIds.includes(hostId)),
  };
}

export const useJoinPost = (joinId: string) => useLiveRecord('joinPosts', joinId);

/** What the member may see of a join: `join` only while they are in it. Null when there is no such join. */
export function useJoin(joinId: string) {
  const mine = useLiveRecords(joinIfMember(joinId, useMember().id));
  return mapLoaded(bothLoaded(useJoinPost(joinId), mine), ([post, [join]]) => post && { post, join });
}

export const useMyRequest = (joinId: string) =>
  mapLoaded(useLiveRecords(requestToJoin(useMember().id, joinId)), ([request]) => ({
    status: request?.status,
  }));

/** For the host, first come first. */
export const useRequestsAwaiting = (joinId: string) =>
  mapLoaded(useLiveRecords(requestsAwaiting(useMember().id, joinId)), (requests) =>
    [...requests].sort((a, b) => a.at - b.at),
  );
