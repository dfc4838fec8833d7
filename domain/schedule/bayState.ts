// What a bay is doing now, read from its spans.
import type { BayState, VenueHours } from '../records/venue';
import { covers, daysThrough, earliest, MINUTE, type Day, type Instant, type Period } from '../time';
import { businessDayAt } from '../venue/hours';
import { liveSpans, type Span } from './spans';

const BOOKED_LEAD = 30 * MINUTE;

export interface BayStatus {
  state: BayState;
  /** The span behind the state; for a free bay, the next one. */
  span: Span | null;
}

export function bayStatusAt(spans: Span[] | undefined, now: Instant): BayStatus {
  const ahead = liveSpans(spans, now).filter((span) => span.end > now);
  const closed = ahead.find((span) => span.kind === 'closed' && covers(span, now));
  if (closed) return { state: 'closed', span: closed };
  const playing = ahead.find((span) => span.kind === 'playing' && covers(span, now));
  if (playing) return { state: 'inUse', span: playing };
  const booked = ahead.find(
    ({ kind, start }) => (kind === 'booked' || kind === 'playing') && start - BOOKED_LEAD <= now,
  );
  return booked ? { state: 'booked', span: booked } : { state: 'free', span: ahead[0] ?? null };
}

/** The next moment at which time alone can change a bay's state. */
export const nextStateChange = (spans: Span[], now: Instant) =>
  earliest(
    spans
      .filter((span) => span.kind !== 'held')
      .flatMap(({ kind, start, end, lapsesAt }) => [
        start - BOOKED_LEAD,
        kind === 'booked' ? (lapsesAt ?? end) : start,
        end,
      ])
      .filter((at) => at > now),
  );

/** The business days whose sales or bay states a booking touches. More than one only around a day's boundary. */
export const daysTouchedBy = (hours: VenueHours, { start, end }: Period): Day[] =>
  daysThrough(businessDayAt(hours, start - BOOKED_LEAD), businessDayAt(hours, end - 1));
