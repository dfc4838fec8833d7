// Which times can be sold, and which bay a booking gets.
import { MAX_DAYS_AHEAD } from '../booking/limits';
import type { BookingReason } from '../calls/booking';
import type { BaySummary, Grade, Venue } from '../records/venue';
import { dayOf, MINUTE, shiftDay, type Day, type Instant, type Period } from '../time';
import { businessDayAt, isShutOn, openingOn } from '../venue/hours';
import { isFreeDuring, liveSpans, type BaySpans } from './spans';

export interface PlayRequest {
  start: Instant;
  games: number;
  headcount: number;
  /** Any grade when left out. */
  grade?: Grade;
}

export const playPeriod = (start: Instant, games: number, minutesPerGame: number): Period => ({
  start,
  end: start + games * minutesPerGame * MINUTE,
});

export const lastBookableDay = (now: Instant) => shiftDay(dayOf(now), MAX_DAYS_AHEAD);

/** Every slot of a business day, past and taken ones included. */
export function slotsOn(venue: Venue, day: Day): Instant[] {
  const { start, end } = openingOn(venue, day);
  const step = venue.slotMinutes * MINUTE;
  const first = Math.ceil(start / step) * step;
  return Array.from({ length: Math.ceil((end - first) / step) }, (_, index) => first + index * step);
}

/** Why the venue's calendar rules a period out, for players and staff alike. */
export function hoursProblem(venue: Venue, period: Period, now: Instant): BookingReason | null {
  const day = businessDayAt(venue, period.start);
  const opening = openingOn(venue, day);
  if (day > lastBookableDay(now)) return 'too-far-ahead';
  if (isShutOn(venue, day)) return 'venue-shut';
  if (period.start < opening.start || period.start >= opening.end) return 'outside-hours';
  return period.end > opening.end ? 'past-closing' : null;
}

/** A player also has to start on a slot that is still ahead. */
export function startProblem(
  venue: Venue,
  { start, games }: Pick<PlayRequest, 'start' | 'games'>,
  now: Instant,
): BookingReason | null {
  if (start <= now) return 'start-passed';
  if (start % (venue.slotMinutes * MINUTE) !== 0) return 'outside-hours';
  return hoursProblem(venue, playPeriod(start, games, venue.minutesPerGame), now);
}

export const fittingBays = (venue: Venue, { grade, headcount }: Pick<PlayRequest, 'grade' | 'headcount'>) =>
  venue.bays.filter(
    (bay) =>
      bay.grade === (grade ?? bay.grade) &&
      bay.maxPlayers >= headcount &&
      venue.pricePerGame[bay.grade] !== undefined,
  );

export function freeBays(venue: Venue, taken: BaySpans, request: PlayRequest, now: Instant) {
  const period = playPeriod(request.start, request.games, venue.minutesPerGame);
  return fittingBays(venue, request).filter((bay) => isFreeDuring(taken[bay.id], period, now));
}

/** The free bay that the booking fits most tightly, which keeps long stretches open for others. */
export function assignBay(
  venue: Venue,
  taken: BaySpans,
  request: PlayRequest,
  now: Instant,
): BaySummary | null {
  const period = playPeriod(request.start, request.games, venue.minutesPerGame);
  const opening = openingOn(venue, businessDayAt(venue, request.start));
  const stretchAround = (bay: BaySummary) => {
    const spans = liveSpans(taken[bay.id], now);
    const from = Math.max(
      opening.start,
      now,
      ...spans.map((span) => span.end).filter((end) => end <= period.start),
    );
    const until = Math.min(
      opening.end,
      ...spans.map((span) => span.start).filter((start) => start >= period.end),
    );
    return until - from;
  };
  const [tightest] = freeBays(venue, taken, request, now)
    .map((bay) => ({ bay, stretch: stretchAround(bay) }))
    .sort((a, b) => a.stretch - b.stretch);
  return tightest?.bay ?? null;
}
