// Where and when a guest of the counter can play.
import type { Venue } from '../records/venue';
import { assignBay, fittingBays, hoursProblem, playPeriod, startProblem } from '../schedule/availability';
import type { PlayRequest } from '../schedule/availability';
import { gradesOnSale } from '../schedule/offers';
import type { BaySpans } from '../schedule/spans';
import { floorToMinute, type Instant } from '../time';

export interface GuestRequest extends Omit<PlayRequest, 'start'> {
  /** Null for a walk-in, who starts this minute. */
  start: Instant | null;
  /** Null leaves the bay to the usual assignment. */
  bayId: string | null;
}

/** The start and bay that a request gets, or why it gets none. With no grade named, the cheapest free one serves. */
export function placeGuest(venue: Venue, taken: BaySpans, wanted: GuestRequest, now: Instant) {
  const request = { ...wanted, start: wanted.start ?? floorToMinute(now) };
  const period = playPeriod(request.start, request.games, venue.minutesPerGame);
  const problem =
    wanted.start === null ? hoursProblem(venue, period, now) : startProblem(venue, request, now);
  if (problem) return { problem };

  const narrowed = { ...venue, bays: venue.bays.filter(({ id }) => id === (wanted.bayId ?? id)) };
  if (fittingBays(narrowed, request).length === 0) return { problem: 'no-such-bay' as const };
  for (const grade of wanted.grade ? [wanted.grade] : gradesOnSale(narrowed).map((each) => each.grade)) {
    const bay = assignBay(narrowed, taken, { ...request, grade }, now);
    if (bay) return { problem: null, bay, period };
  }
  return { problem: 'slot-taken' as const };
}
