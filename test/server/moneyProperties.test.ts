import { become, cancelWithRefund } from '@domain/booking/lifecycle';
import { passRefundOf } from '@domain/money/passes';
import { quote } from '@domain/money/price';
import { Refusal } from '@domain/refusal';
import { DAY, dayOf, HOUR, MINUTE, shiftDay } from '@domain/time';
import { changeBooking } from '@functions/bookings/changeBooking';
import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { createPayingWorld, FAULTS } from '../support/providers';
import { at } from '../support/world';

const provider = fc.constantFrom('kakaopay', 'card');
const how = fc.constantFrom('approved', 'approved', 'approved', 'declined', 'left');
const kind = (name, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), recency: fc.nat(2), ...fields }),
});
const step = fc.oneof(
  kind('book', 5, {
    games: fc.integer({ min: 1, max: 4 }),
    cashMethod: fc.oneof(fc.constant('onSite'), provider, provider),
    how,
    points: fc.nat(1500),
    withPass: fc.boolean(),
    withCoupon: fc.boolean(),
  }),
  kind('pay', 1, { provider, how }),
  kind('switchToPayAtVenue', 1),
  kind('cancelBooking', 2),
  kind('cancelAsVenue', 1),
  kind('arrive', 2),
  kind('buyPass', 2, { provider, how }),
  kind('refundPass', 1),
  kind('fail', 3, {
    at: fc.constantFrom('confirm', 'cancel', 'lookUp'),
    fault: fc.constantFrom(...Object.keys(FAULTS)),
  }),
  kind('wait', 2, { time: fc.constantFrom(MINUTE, 11 * MINUTE, 2 * DAY), sweeps: fc.boolean() }),
);

const sum = (records, of) => records.reduce((total, record) => total + of(record), 0);

async function play(steps) {
  const world = await createPayingWorld();
  const [venue, player] = await Promise.all([world.addVenue(), world.addMember()]);
  const product = await world.addPassProduct(venue, { games: 3, price: 10000 });
  const couponId = (await world.giveCoupon(player, { minSpend: 0 })).id;
  await world.givePoints(player, 2000, shiftDay(dayOf(world.now()), 1));
  await world.givePoints(player, 4000);
  const [bookingIds, passIds] = [[], []];
  const recent = (ids, { recency }) => ids.at(-1 - (recency % ids.length)) ?? 'none';
  const ask = (move) => world.call(player, move.name, { bookingId: recent(bookingIds, move) });
  const change = (move, edit) => changeBooking(world.server, recent(bookingIds, move), edit);

  const moves = {
    async book({ games, cashMethod, points, withPass, withCoupon, ...move }) {
      const pass = withPass ? await world.get('passes', recent(passIds, move)) : null;
      const coupon = withCoupon ? await world.get('coupons', couponId) : null;
      const expectedTotal = quote({ pricePerGame: 5000, games, pass, coupon, points }).total;
      const start = at('09:00', shiftDay(dayOf(world.now()), 1)) + (bookingIds.length % 12) * HOUR;
      const tender = { cashMethod, points, passId: pass?.id, couponId: coupon?.id, expectedTotal };
      const booking = await world.book(player, venue, start, { games, ...tender });
      bookingIds.push(booking.id);
      if (booking.status === 'pending') await world.pay(booking, cashMethod, move.how);
    },
    pay: (move) => world.pay({ id: recent(bookingIds, move), userId: player.id }, move.provider, move.how),
    switchToPayAtVenue: ask,
    cancelBooking: ask,
    cancelAsVenue: (move) =>
      change(move, (booking) => cancelWithRefund(booking, { by: 'venue', at: world.now(), reason: '정전' })),
    arrive: (move) => change(move, (booking) => become(booking, 'checkedIn')),
    async buyPass(move) {
      const id = passIds[passIds.push(randomUUID()) - 1];
      const order = {
        id,
        productId: product.id,
        expectedPrice: 10000,
        provider: move.provider,
        device: 'app',
      };
      await world.finish((await world.call(player, 'orderPass', order)).payment, move.how);
    },
    async refundPass(move) {
      const pass = await world.get('passes', recent(passIds, move));
      if (pass)
        await world.call(player, 'refundPass', { passId: pass.id, expectedAmount: passRefundOf(pass) });
    },
    fail: async (move) => world.faults[move.at].push(FAULTS[move.fault]),
    wait: async ({ time, sweeps }) => (sweeps ? world.sweepAt : world.setTime)(world.now() + time),
  };
  for (const move of steps)
    await moves[move.name](move).catch((error) => error instanceof Refusal || Promise.reject(error));
  for (const queue of Object.values(world.faults)) queue.length = 0;
  await world.sweepAt(world.now() + 2 * DAY);
  return world;
}

test('after any sequence, points, pass games, the coupon and the money all add up', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 28 }), async (steps) => {
      const world = await play(steps);
      const [[member], [coupon], entries, passes, uses, bookings, payments] = await Promise.all(
        ['users', 'coupons', 'pointEntries', 'passes', 'passUses', 'bookings', 'payments'].map(world.all),
      );
      const kept = bookings.filter((booking) => !booking.refund);
      const moved = (...reasons) =>
        sum(entries, ({ reason, delta }) => (reasons.includes(reason) ? delta : 0));

      expect(member.pointsBalance).toBe(sum(entries, (entry) => entry.delta));
      expect(member.pointsBalance).toBe(sum(member.pointLots, (lot) => lot.points));
      expect(moved('spend', 'refund') + sum(kept, (booking) => booking.pointsUsed)).toBe(0);
      expect(kept.filter((booking) => booking.couponId).map(({ id }) => id)).toEqual(
        coupon.usedBookingId ? [coupon.usedBookingId] : [],
      );
      for (const { id, gamesLeft, gamesTotal, gamesRefunded } of passes) {
        const used = sum(uses, (use) => (use.passId === id ? use.games : 0));
        expect(gamesLeft).toBe(gamesTotal - used - gamesRefunded);
        expect(used).toBe(sum(kept, (booking) => (booking.passId === id ? booking.passGames : 0)));
      }
      const owed =
        sum(kept, (booking) => (booking.payMethod === 'onSite' ? 0 : booking.amount)) +
        sum(passes, (pass) => pass.price - Math.floor((pass.price * pass.gamesRefunded) / pass.gamesTotal));
      expect(world.moneyHeld()).toBe(owed);
      expect(sum(payments, (payment) => payment.charged - payment.refunded)).toBe(owed);
      expect(payments.filter((payment) => payment.dueAt !== null)).toEqual([]);
      for (const { status, reason } of [...payments, ...entries]) seen.add(status ?? reason);
    }),
    { seed: 20270108, numRuns: 12, endOnFailure: true },
  );
  expect([...seen].sort()).toEqual(['earn', 'expire', 'failed', 'refund', 'refunded', 'spend', 'succeeded']);
});
