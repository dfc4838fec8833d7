// Sample bookings, relative to now.
import { become } from '@domain/booking/lifecycle';
import type { Booking } from '@domain/records/booking';
import type { User } from '@domain/records/member';
import type { Venue } from '@domain/records/venue';
import { reasonOf } from '@domain/refusal';
import { slotsOn, startProblem } from '@domain/schedule/availability';
import { DAY, dayOf, instantOf, MINUTE, shiftDay } from '@domain/time';
import { businessDayAt } from '@domain/venue/hours';
import { changeBooking } from '@functions/bookings/changeBooking';
import type { Cast } from './cast';
import { stageAt, type Stage } from './stage';

const MOST_GAMES = 4;

const arriveAndPay = (stage: Stage, { id, start: at, amount }: Booking, staffId: string) =>
  changeBooking(stageAt(stage, at).server, id, (booking) => ({
    ...become(booking, 'checkedIn'),
    checkedInAt: at,
    paidAt: at,
    counterPayments: [{ amount, at, staffId }],
  }));

/** Books each player in, from half an hour ago on and ever more thinly. */
async function fillVenue(stage: Stage, venue: Venue, players: User[], staffId: string) {
  const now = stage.now();
  const from = now - 30 * MINUTE;
  const today = businessDayAt(venue, now);
  const starts = [today, shiftDay(today, 1)]
    .flatMap((day) => slotsOn(venue, day))
    .filter((start) => !startProblem(venue, { start, games: MOST_GAMES }, from));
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
      if (reasonOf(error) !== 'slot-taken') throw error;
    }
  }
}

export async function addSampleBookings(stage: Stage, { venues, home, regular, staff, neighbours }: Cast) {
  const tomorrowAtTen = instantOf(shiftDay(dayOf(stage.now()), 1), '10:00');
  const usual = { games: 3, headcount: 4 };
  for (const weeksAgo of [4, 3, 2, 1]) {
    const start = tomorrowAtTen - weeksAgo * 7 * DAY;
    await arriveAndPay(stage, await stageAt(stage, start - DAY).book(regular, home, start, usual), staff.id);
  }
  await stage.book(regular, home, tomorrowAtTen, usual);
  await Promise.all(
    venues.map(async (venue, index) => {
      if (venue === home) return fillVenue(stage, venue, neighbours, staff.id);
      const club = await stage.addMember({ nickname: `동호회 ${index}` });
      return fillVenue(stage, venue, Array<User>(2 + (index % 4)).fill(club), staff.id);
    }),
  );
}
