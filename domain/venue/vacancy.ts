// Whether someone could play at a venue now, and if not, when.
import type { VenueHours } from '../records/venue';
import { lastBookableDay, playPeriod } from '../schedule/availability';
import { bayStatusAt } from '../schedule/bayState';
import { isFreeDuring, type BaySpans } from '../schedule/spans';
import { daysThrough, MINUTE, type Instant } from '../time';
import { businessDayAt, isOpenAt, isShutOn, openingOn } from './hours';
import type { Listing } from './listing';

export type Shut = { kind: 'dayOff' | 'closedForToday' } | { kind: 'opensLater'; at: Instant };

export type Vacancy =
  | Shut
  | { kind: 'free'; count: number }
  | { kind: 'freeLater'; at: Instant }
  /** `open` is all that can be said without the schedule. */
  | { kind: 'full' | 'closingSoon' | 'open' };

/** Null while the venue is open. */
export function shutAt(hours: VenueHours, now: Instant): Shut | null {
  if (isOpenAt(hours, now)) return null;
  const day = businessDayAt(hours, now);
  if (isShutOn(hours, day)) return { kind: 'dayOff' };
  const { start } = openingOn(hours, day);
  return now < start ? { kind: 'opensLater', at: start } : { kind: 'closedForToday' };
}

/** Null when it stays shut on every day that can be booked. */
export const nextOpening = (hours: VenueHours, now: Instant) =>
  daysThrough(businessDayAt(hours, now), lastBookableDay(now))
    .filter((day) => !isShutOn(hours, day))
    .map((day) => openingOn(hours, day).start)
    .find((start) => start > now) ?? null;

/** `taken` is the schedule of the business day at `now`. */
export function vacancyAt(listing: Listing, taken: BaySpans | undefined, now: Instant): Vacancy {
  const shut = shutAt(listing, now);
  if (shut) return shut;
  const closing = openingOn(listing, businessDayAt(listing, now)).end;
  const gameFrom = (start: Instant) => playPeriod(start, 1, listing.minutesPerGame);
  if (gameFrom(now).end > closing && !isOpenAt(listing, closing)) return { kind: 'closingSoon' };
  if (!taken) return { kind: 'open' };

  const count = listing.bayIds.filter((id) => bayStatusAt(taken[id], now).state === 'free').length;
  if (count > 0) return { kind: 'free', count };
  const step = listing.slotMinutes * MINUTE;
  for (let at = now - (now % step) + step; gameFrom(at).end <= closing; at += step) {
    const game = gameFrom(at);
    if (listing.bayIds.some((id) => isFreeDuring(taken[id], game, now))) return { kind: 'freeLater', at };
  }
  return { kind: 'full' };
}
