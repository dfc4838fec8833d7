import { cashPaid } from '@domain/booking/balance';
import { asOf, isLive, spanOf } from '@domain/booking/lifecycle';
import { Refusal } from '@domain/refusal';
import { bayStatusAt, daysTouchedBy } from '@domain/schedule/bayState';
import { scheduleIdOf, spansOf } from '@domain/schedule/spans';
import { floorToMinute, MINUTE, SECOND } from '@domain/time';
import { businessDayAt } from '@domain/venue/hours';
import * as fc from 'fast-check';
import { counterScene } from '../support/counterScene';
import { expectSchedulesToMatchBookings } from '../support/scheduleInvariant';
import { at } from '../support/world';

const SLOT = 10 * MINUTE;
// Play runs from 23:00, across midnight and across each of these boundaries between business days.
const BOUNDARIES = ['23:30', '00:00', '00:40', '05:00'];

/** Each takes the scene, and the step's dice with `pick`, which finds a booking that the action could suit. */
const ACTIONS = {
  book: ({ book }, { start, games }) => book(start, { games }),
  prepay: ({ bookWithPoints }, { start, games }) => bookWithPoints(start, games),
  hold: ({ hold }, { start }) => hold(start),
  phone: ({ counter }, { start, games }) => counter.book(start, { games }),
  walkIn: ({ counter }, { games, bay }) => counter.book(null, { games, bayId: bay.id }),
  giveUp: ({ world, player }, { pick }) =>
    world.call(player, 'cancelBooking', { bookingId: pick('pending').id }),
  checkIn: ({ counter }, { pick }) => counter.checkIn(pick('confirmed')),
  endPlay: ({ counter }, { pick }) => counter.endPlay(pick('checkedIn')),
  reinstate: ({ counter }, { pick, bay }) => counter.reinstate(pick('noShow'), bay.id),
  moveBay: ({ counter }, { pick, bay }) => counter.move(pick('checkedIn', 'confirmed'), { bayId: bay.id }),
  moveTime: ({ counter }, { pick, bay, start }) =>
    counter.move(pick('checkedIn', 'confirmed'), { bayId: bay.id, start }),
  addGame: ({ counter }, { pick }) => counter.addGame(pick('checkedIn', 'confirmed')),
  markPaid: ({ counter }, { pick }) => counter.markPaid(pick('checkedIn', 'confirmed', 'completed')),
  undoPaid: ({ counter }, { pick }) => counter.undoPaid(pick('paid')),
  cancel: ({ counter }, { pick }) => counter.cancel(pick('paid', 'confirmed')),
  settleRefund: ({ counter }, { pick }) => counter.settleRefund(pick('owed')),
  closeBay: ({ world, counter }, { bay, games }) =>
    counter.closeBay(bay, floorToMinute(world.now()) + games * SLOT),
  reopenBay: ({ counter }, { bay }) => counter.reopenBay(bay),
  changeSettings: ({ counter }, { boundary, games }) =>
    counter.saveSettings({ openTime: boundary, closeTime: boundary, minutesPerGame: 10 + games }),
  wait: ({ world }, { later }) => world.setTime(later),
  sweep: ({ world }, { later }) => world.sweepAt(later),
};

const step = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  slots: fc.integer({ min: 1, max: 5 }),
  games: fc.integer({ min: 1, max: 4 }),
  which: fc.nat(59),
});

async function expectOneTruth(world, justSwept) {
  const [live, venue, bookings, bays] = await Promise.all([
    expectSchedulesToMatchBookings(world),
    world.get('venues', 'venue'),
    world.all('bookings'),
    world.all('bays'),
  ]);
  for (const booking of live) {
    expect(booking.scheduleDays).toEqual(daysTouchedBy(venue, spanOf(booking)));
    expect(booking.day).toBe(businessDayAt(venue, booking.start));
  }
  for (const booking of bookings) {
    expect(booking.end - booking.start).toBe(booking.games * booking.minutesPerGame * MINUTE);
    expect(booking.amount).toBe(booking.games * booking.pricePerGame - booking.pointsUsed);
    expect(booking.paidAt !== null).toBe(cashPaid(booking) === booking.amount);
  }
  if (justSwept) {
    const now = world.now();
    const today = spansOf(await world.get('schedules', scheduleIdOf(venue.id, businessDayAt(venue, now))));
    expect(bays.map(({ state }) => state)).toEqual(bays.map(({ id }) => bayStatusAt(today[id], now).state));
    expect(live.filter((booking) => !isLive(asOf(booking, now)))).toEqual([]);
  }
  return bookings.sort((a, b) => a.spanRef.localeCompare(b.spanRef));
}

test('after any sequence of booking and staff actions, the schedules equal the live bookings', async () => {
  const succeeded = new Set();
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.array(step, { minLength: 50, maxLength: 50 })), async (steps) => {
      const scene = await counterScene({
        openTime: '00:00',
        closeTime: '00:00',
        grades: ['standard', 'standard', 'standard'],
      });
      const { world, venue } = scene;
      world.setTime(at('23:00'));
      let bookings = [await scene.book(at('23:10')), await scene.counter.book(at('23:20'))];
      for (const { action, slots, games, which } of steps) {
        const now = world.now();
        const traitsOf = (booking) => [
          asOf(booking, now).status,
          cashPaid(booking) > 0 && !booking.refund && 'paid',
          booking.counterRefundDue && 'owed',
        ];
        function pick(...traits) {
          const suited = bookings.filter((booking) =>
            traitsOf(booking).some((trait) => traits.includes(trait)),
          );
          return suited[which % suited.length] ?? bookings[which % bookings.length];
        }
        try {
          await ACTIONS[action](scene, {
            pick,
            games,
            bay: venue.bays[which % venue.bays.length],
            start: now - (now % SLOT) + slots * SLOT,
            later: now + slots * 7 * MINUTE + which * SECOND,
            boundary: BOUNDARIES[which % BOUNDARIES.length],
          });
          succeeded.add(action);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
        bookings = await expectOneTruth(world, action === 'sweep');
      }
      expect(world.logs.filter(({ level }) => level === 'error')).toEqual([]);
    }),
    { seed: 20270108, numRuns: 8, endOnFailure: true },
  );
  expect([...succeeded].sort()).toEqual(Object.keys(ACTIONS).sort());
});
