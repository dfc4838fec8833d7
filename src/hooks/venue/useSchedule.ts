import { scheduleIdOf, spansOf, type BaySpans } from '@domain/schedule/spans';
import type { Day } from '@domain/time';
import { useMemo } from 'react';
import { useLiveRecord, type Live } from '../useLive';

/** A venue's taken time on a business day, live, from one document. */
export function useSchedule(venueId: string, day: Day | null): Live<BaySpans> {
  const { data, ...live } = useLiveRecord('schedules', day && scheduleIdOf(venueId, day));
  return { ...live, data: useMemo(() => (data === undefined ? undefined : spansOf(data)), [data]) };
}
