// Sample bookings, relative to now.
import { checkIn } from '@domain/booking/arrival';
import { markPaid } from '@domain/booking/counterMoney';
import type { Booking } from '@domain/records/booking';
import type { User } from '@domain/records/member';
import type { Venue } from '@domain/records/venue';
import { reasonOf } from '@domain/refusal';
import { slotsOn, startProblem } from '@domain/schedule/availability';
import { DAY, dayOf, HOUR, instantOf, MINUTE, shiftDay, type Instant } from '@domain/time';
import { businessDayAt } from '@domain/venue/hours';
import { changeBooking } from '@functions/bookings/changeBooking';
import { sweep } from '@functions/sweep/sweep';
import type { Cast } from './cast';
import { counterOf } from './counter';
import { stageAt, type Stage } from './stage';

const MOST_GAMES = 4;
// Invented, with numbers that no carrier issues.
const CALLERS = [
  { slotsAhead: 5, name: '김말순', phone: '010-0000-2468', grade: 'room', games: 4, headcount: 4 },
  { slotsAhead: 17, name: '수성 경로당', phone: '053-000-7788', grade: 'VIP', games: 3, headcount: 4 },
  { slotsAhead: 20, name: '박 선생님', grade: 'room' },
] as const;

const arriveAndPay = (stage: Stage, { id, start: at, amount }: Booking, staffId: string) =>
  changeBooking(stageAt(stage, at).server, id, (booking) =>
    markPaid(checkIn(booking, {}, at), { amount, paidSoFar: 0, staffId }, at),
  );

function startsAfter(venue: Venue, from: Instant) {
  const day = businessDayAt(venue, from);
  return [day, shiftDay(day, 1)]
    .flatMap((each) => slotsOn(venue, each))
    .filter((start) => !startProblem(venue, { start, games: MOST_GAMES }, from));
}

function skipIfTaken(error: unknown) {
  if (reasonOf(error) !== 'slot-taken') throw error;
}

/** Books each player in, from half an hour ago on and ever more thinly. */
async function fillVenue(stage: Stage, venue: Venue, players: User[], staffId: string) {
  const now = stage.now();
  const starts = startsAfter(venue, now - 30 * MINUTE);
  for (const [index, player] of players.entries()) {
    const start = starts[Math.round(index ** 1.7)];
    if (start === undefined) return;
    const wishes = {
      games: MOST_GAMES - (index % 3),
      headcount: 2 + (index % 3),
      grade: venue.bays[(index * 3) % venue.bays.length]?.grade,
    };
    try {
      const booking = await stageAt(stage, now - DAY).book(player, venue, start, wishes);
      if (start <= now) await arriveAndPay(stage, booking, staffId);
    } catch (error) {
      skipIfTaken(error);
    }
  }
}

async function takePhoneBookings(stage: Stage, venue: Venue, staff: User) {
  const counter = counterOf(stage, staff, venue);
  const starts = startsAfter(venue, stage.now());
  for (const { slotsAhead, ...caller } of CALLERS) {
    const start = starts[slotsAhead];
    if (start !== undefined) await counter.book(start, caller).catch(skipIfTaken);
  }
}

export async function addSampleBookings(stage: Stage, { venues, home, regular, staff, neighbours }: Cast) {
  const tomorrowAtTen = instantOf(shiftDay(dayOf(stage.now()), 1), '10:00');
  const usual = { games: 3, headcount: 4 };
  for (const weeksAgo of [4, 3, 2, 1]) {
    const start = tomorrowAtTen - weeksAgo * 7 * DAY;
    await arriveAndPay(stage, await stageAt(stage, start - DAY).book(regular, home, start, usual), staff.id);
    // Completes the booking at its own time, so that its point entry gets that date.
    await sweep(stageAt(stage, start + HOUR).server, start + HOUR);
  }
  await stage.book(regular, home, tomorrowAtTen, usual);
  await takePhoneBookings(stage, home, staff);
  await Promise.all(
    venues.map(async (venue, index) => {
      if (venue === home) return fillVenue(stage, venue, neighbours, staff.id);
      const club = await stage.addMember({ nickname: `동호회 ${index}` });
      return fillVenue(stage, venue, Array<User>(2 + (index % 4)).fill(club), staff.id);
    }),
  );
}
