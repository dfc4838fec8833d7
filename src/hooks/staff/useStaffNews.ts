import { staffNewsSince } from '@domain/queries/staff';
import { dayOf, instantOf, type Instant } from '@domain/time';
import { useEffect } from 'react';
import { useLiveRecords } from '../useLive';
import { useStoredValue } from '../useStoredValue';
import { useMinute } from './useMinute';

/** What players booked or cancelled, for any date, since this device last marked the news as seen. */
export function useStaffNews(venueId: string) {
  const [seenUntil, setSeenUntil] = useStoredValue<Instant>('staffNewsSeenUntil.v1');
  const midnight = instantOf(dayOf(useMinute()));
  useEffect(() => setSeenUntil((stored) => stored ?? midnight), [midnight, setSeenUntil]);
  const news = useLiveRecords(staffNewsSince(venueId, seenUntil ?? midnight));
  return { news, markSeen: () => setSeenUntil(news.data?.at(-1)?.staffNewsAt ?? seenUntil) };
}
