// What the booking steps offer, by the rules that the server decides with.
import type { BookingReason } from '../calls/booking';
import { GRADES, type Grade, type Venue } from '../records/venue';
import { DAY, daysThrough, type Day, type Instant } from '../time';
import { MAX_DAYS_AHEAD } from '../booking/limits';
import { businessDayAt } from '../venue/hours';
import { freeBays, lastBookableDay, slotsOn, startProblem, type PlayRequest } from './availability';
import type { BaySpans } from './spans';

const TIMES_OFFERED = 3;
const WEEK = 7 * DAY;

export const requestProblem = (
  venue: Venue,
  taken: BaySpans,
  request: PlayRequest,
  now: Instant,
): BookingReason | null =>
  startProblem(venue, request, now) ??
  (freeBays(venue, taken, request, now).length > 0 ? null : 'slot-taken');

/** The free starts of the same business day that are nearest to the one asked for, nearest first. */
export const nearestFreeStarts = (venue: Venue, taken: BaySpans, request: PlayRequest, now: Instant) =>
  slotsOn(venue, businessDayAt(venue, request.start))
    .filter((start) => !requestProblem(venue, taken, { ...request, start }, now))
    .sort((a, b) => Math.abs(a - request.start) - Math.abs(b - request.start) || b - a)
    .slice(0, TIMES_OFFERED);

/** The first business day with a start still ahead, whether or not it is taken. */
export function firstBookableDay(venue: Venue, now: Instant) {
  const today = businessDayAt(venue, now);
  const hasStart = (day: Day) =>
    slotsOn(venue, day).some((start) => !startProblem(venue, { start, games: 1 }, now));
  return daysThrough(today, lastBookableDay(now)).find(hasStart) ?? today;
}

/** The grades that have both a bay and a price, cheapest first. */
export const gradesOnSale = (
  venue: Pick<Venue, 'bays' | 'pricePerGame'>,
): { grade: Grade; price: number }[] =>
  GRADES.flatMap((grade) => {
    const price = venue.pricePerGame[grade];
    return price !== undefined && venue.bays.some((bay) => bay.grade === grade) ? { grade, price } : [];
  }).sort((a, b) => a.price - b.price);

/** The starts on the same weekday and time as an earlier booking that the venue's calendar allows. */
export function weeklyRepeats(
  venue: Venue,
  { start, games }: Pick<PlayRequest, 'start' | 'games'>,
  now: Instant,
) {
  const first = start + Math.ceil((now - start) / WEEK) * WEEK;
  return Array.from({ length: Math.ceil(MAX_DAYS_AHEAD / 7) }, (_, weeks) => first + weeks * WEEK).filter(
    (repeat) => !startProblem(venue, { start: repeat, games }, now),
  );
}
