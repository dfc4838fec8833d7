// A bay's taken time, and how a schedule document packs it.
import type { Schedule } from '../records/venue';
import { instantOf, overlaps, type Day, type Instant, type Period } from '../time';

/** Stored by position, so new kinds go at the end. */
const KINDS = ['held', 'booked', 'playing', 'closed'] as const;

export interface Span extends Period {
  kind: (typeof KINDS)[number];
  /** A booking's `spanRef`, or why the bay is closed. Letters, digits and hyphens. */
  ref: string;
  /** From here on it blocks nothing, whether or not the sweep has run. */
  lapsesAt: Instant | null;
}

/** Spans by bay id, each list in order of start. */
export type BaySpans = Record<string, Span[]>;

export const scheduleIdOf = (venueId: string, day: Day) => `${venueId}_${day}`;

export const hasLapsed = ({ lapsesAt }: Span, now: Instant) => lapsesAt !== null && lapsesAt <= now;

export const liveSpans = (spans: Span[] | undefined, now: Instant) =>
  (spans ?? []).filter((span) => !hasLapsed(span, now));

export const isFreeDuring = (spans: Span[] | undefined, period: Period, now: Instant) =>
  !spans?.some((span) => overlaps(span, period) && !hasLapsed(span, now));

// One string a bay: Firestore's cost grows with the number of values, far less with their length.
export function packSpans(spans: Span[], day: Day): string {
  const midnight = instantOf(day);
  const pack = (at: Instant | null) => (at === null ? '' : (at - midnight).toString(36));
  return spans
    .map((span) =>
      [KINDS.indexOf(span.kind), pack(span.start), pack(span.end), pack(span.lapsesAt), span.ref].join(),
    )
    .join(';');
}

export function spansOf(schedule: Schedule | null | undefined): BaySpans {
  if (!schedule) return {};
  const midnight = instantOf(schedule.day);
  const unpack = (offset: string) => midnight + parseInt(offset, 36);
  const unpackSpan = (packed: string): Span => {
    const [kind, start = '', end = '', lapsesAt, ref = ''] = packed.split(',');
    return {
      // A kind from a later release still takes the time.
      kind: KINDS[Number(kind)] ?? 'booked',
      start: unpack(start),
      end: unpack(end),
      lapsesAt: lapsesAt ? unpack(lapsesAt) : null,
      ref,
    };
  };
  return Object.fromEntries(
    Object.entries(schedule.bays).map(([bayId, packed]) => [
      bayId,
      packed ? packed.split(';').map(unpackSpan) : [],
    ]),
  );
}
