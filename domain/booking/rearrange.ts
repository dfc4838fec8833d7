// How staff change a booking's bay, time or length. It keeps the rate and the minutes a game that it was made with.
import type { BookingReason } from '../calls/booking';
import type { Booking } from '../records/booking';
import type { BaySummary, Venue } from '../records/venue';
import { refuse } from '../refusal';
import { hoursProblem, playPeriod } from '../schedule/availability';
import type { BaySpans } from '../schedule/spans';
import { floorToMinute, type Instant } from '../time';
import { businessDayAt, openingOn } from '../venue/hours';
import { checkInOpensAt, seat } from './arrival';
import { become } from './lifecycle';
import { hasBayToItself } from './room';

/** A venue, and its taken time on the business day in question, at one moment. */
export interface Floor {
  venue: Venue;
  taken: BaySpans;
  now: Instant;
}

interface Place {
  bay: BaySummary;
  start: Instant;
}

export const mayRearrange = ({ status }: Booking) => status === 'confirmed' || status === 'checkedIn';

/** The booking's own bay, then the others of its grade, then the rest. */
export function likeliestBaysFirst({ bays }: Venue, { bayId, grade }: Booking) {
  const likeness = (bay: BaySummary) => Number(bay.id === bayId) + Number(bay.grade === grade);
  return [...bays].sort((a, b) => likeness(b) - likeness(a));
}

const placedAt = (booking: Booking, { bay, start }: Place): Booking => ({
  ...booking,
  ...playPeriod(start, booking.games, booking.minutesPerGame),
  bayId: bay.id,
  bayLabel: bay.label,
  grade: bay.grade,
});

const fits = (booking: Booking, { taken, now }: Floor) =>
  hasBayToItself(booking, { start: booking.seatedAt ?? booking.start, end: booking.end }, taken, now);

function afterMove(booking: Booking, place: Place, { taken, now }: Floor): Booking {
  const placed = placedAt(booking, place);
  if (placed.status === 'confirmed') return placed;
  if (now >= checkInOpensAt(placed)) return seat(placed, taken, now);
  // A group that is sent away for longer than check-in stays open has to arrive again.
  return { ...become(placed, 'confirmed'), checkedInAt: null, seatedAt: null };
}

export function moveProblem(booking: Booking, place: Place, floor: Floor): BookingReason | null {
  if (!mayRearrange(booking)) return 'booking-moved-on';
  const moved = afterMove(booking, place, floor);
  if (moved.start !== booking.start) {
    const problem =
      moved.start < floorToMinute(floor.now) ? 'start-passed' : hoursProblem(floor.venue, moved, floor.now);
    if (problem) return problem;
  }
  if (place.bay.maxPlayers < booking.headcount) return 'no-such-bay';
  return fits(moved, floor) ? null : 'slot-taken';
}

/** Moving a waiting group to where it already is seats it, if the bay has come free. */
export function move(booking: Booking, place: Place, floor: Floor): Booking {
  const problem = moveProblem(booking, place, floor);
  return problem ? refuse(problem) : afterMove(booking, place, floor);
}

/** The added game is due at the counter, however the rest was paid. */
export const withOneMoreGame = (booking: Booking): Booking => ({
  ...booking,
  ...playPeriod(booking.start, booking.games + 1, booking.minutesPerGame),
  games: booking.games + 1,
  amount: booking.amount + booking.pricePerGame,
  paidAt: booking.pricePerGame > 0 ? null : booking.paidAt,
});

export function extraGameProblem(booking: Booking, { venue, taken, now }: Floor) {
  if (!mayRearrange(booking)) return 'booking-moved-on';
  const extra = playPeriod(booking.end, 1, booking.minutesPerGame);
  if (extra.end > openingOn(venue, booking.day).end) return 'no-time-before-closing';
  return hasBayToItself(booking, extra, taken, now) ? null : 'bay-busy';
}

export const mayReinstate = (booking: Booking, venue: Venue, now: Instant) =>
  booking.status === 'noShow' && businessDayAt(venue, booking.start) === businessDayAt(venue, now);

/** A late group plays all its games from now if there is room, or else what is left of its time. Null if neither. */
export function reinstated(booking: Booking, bay: BaySummary, floor: Floor): Booking | null {
  if (bay.maxPlayers < booking.headcount) return null;
  const { venue, now } = floor;
  const seatedAt = floorToMinute(now);
  const arrived = { ...become(booking, 'checkedIn'), checkedInAt: now, seatedAt };
  const afresh = placedAt(arrived, { bay, start: seatedAt });
  if (!hoursProblem(venue, afresh, now) && fits(afresh, floor)) return afresh;
  const remainder = placedAt(arrived, { bay, start: booking.start });
  return now < remainder.end && fits(remainder, floor) ? remainder : null;
}
