// A bay's taken time, and how a schedule document packs it.
import type { Schedule } from '../records/venue';
import { instantOf, MINUTE, overlaps, type Day, type Instant, type Period } from '../time';

/** Stored by position, so new kinds go at the end. */
const KINDS = ['held', 'booked', 'playing', 'closed'] as const;

export interface Span extends Period {
  kind: (typeof KINDS)[number];
  /** A booking's `spanRef`, or why the bay is closed. */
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

/** Kind, minutes from midnight to the start, minutes from there to the end and to the lapse, and `ref`. */
type PackedSpan = [number, number, number, number | null, string];

// One JSON string a bay: Firestore's cost grows with the number of values, far less with their length.
export function packSpans(spans: Span[], day: Day): string {
  const midnight = instantOf(day);
  const pack = ({ kind, start, end, lapsesAt, ref }: Span): PackedSpan => [
    KINDS.indexOf(kind),
    (start - midnight) / MINUTE,
    (end - start) / MINUTE,
    lapsesAt === null ? null : (lapsesAt - start) / MINUTE,
    ref,
  ];
  return JSON.stringify(spans.map(pack));
}

const after = (from: Instant, minutes: number) => from + Math.round(minutes * MINUTE);

export function spansOf(schedule: Schedule | null | undefined): BaySpans {
  if (!schedule) return {};
  const midnight = instantOf(schedule.day);
  const unpack = ([kind, toStart, toEnd, toLapse, ref]: PackedSpan): Span => {
    const start = after(midnight, toStart);
    const lapsesAt = toLapse === null ? null : after(start, toLapse);
    // A kind from a later release still takes the time.
    return { kind: KINDS[kind] ?? 'booked', start, end: after(start, toEnd), lapsesAt, ref };
  };
  return Object.fromEntries(
    Object.entries(schedule.bays).map(([bayId, packed]) => [
      bayId,
      (JSON.parse(packed) as PackedSpan[]).map(unpack),
    ]),
  );
}
