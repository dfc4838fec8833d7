import { readRecord } from '@/services/firebase/records';
import { useOnline } from '@/utils/online';
import type { Venue } from '@domain/records/venue';
import { scheduleIdOf } from '@domain/schedule/spans';
import { SECOND, type Instant } from '@domain/time';
import { businessDayAt } from '@domain/venue/hours';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../useDevice';
import { useSchedule } from './useSchedule';

/** Today's schedule, live. While the server is out of reach, `lastHeardAt` is when it was last known to be right. */
export function useBayBoard(venue: Venue, now: Instant) {
  const client = useQueryClient();
  const day = businessDayAt(venue, now);
  const id = scheduleIdOf(venue.id, day);
  const schedule = useSchedule(venue.id, day);

  // Also run when a push arrives. While the listener is well, Firestore answers from it and bills nothing.
  const refresh = useQuery({
    queryKey: ['schedules', id, 'refresh'],
    queryFn: async () => client.setQueryData(['schedules', id], await readRecord('schedules', id)),
    refetchInterval: 30 * SECOND,
  });

  const hearing = useOnline() && !schedule.isStale && !(schedule.error && refresh.error);
  const clockOffset = useDevice((device) => device.clockOffset);
  const heardAt = (client.getQueryState(['schedules', id])?.dataUpdatedAt ?? 0) + clockOffset;
  return { ...schedule, lastHeardAt: hearing ? null : Math.min(heardAt, now) };
}
