import { counterRefundsDue, staffNewsSince } from '@domain/queries/staff';
import { DAY, shiftDay } from '@domain/time';
import { readRecords } from '@functions/store/reads';
import { counterScene } from '../support/counterScene';
import { expectSchedulesToMatchBookings } from '../support/scheduleInvariant';
import { at, expectRefusal, TODAY } from '../support/world';

const TWO_BAYS = { grades: ['standard', 'room'] };
const twice = (action) => Promise.all([action(), action()]).then(([, second]) => second);

describe('money at the counter', () => {
  test('is taken once, names who took it, and earns once the booking is completed too', async () => {
    const { world, staff, counter, book, points } = await counterScene();
    const booking = await book(at('14:00'));
    world.setTime(at('13:50'));
    const paid = await twice(() => counter.markPaid(booking));
    expect(paid).toMatchObject({
      paidAt: at('13:50'),
      counterPayments: [{ amount: 10000, staffId: staff.id }],
    });
    const colleague = await world.addMember({ staffVenueId: 'venue' });
    expect((await world.call(colleague, 'nameCashiers', { bookingId: booking.id })).names).toEqual({
      [staff.id]: '솔밭지기',
    });
    await counter.checkIn(booking);
    expect(await points()).toBe(0);
    await world.sweepAt(at('14:30'));
    expect(await points()).toBe(100);
    expect(await counter.undoPaid(paid)).toMatchObject({ paidAt: null, counterPayments: [] });
    expect(await points()).toBe(0);
    await counter.markPaid(booking);
    expect(await points()).toBe(100);
  });

  test('for an added game is a payment of its own, which a stale or repeated request cannot make or undo', async () => {
    const { counter, book, stored } = await counterScene();
    const booking = await book(at('14:00'), { games: 1 });
    const longer = await counter.addGame(await counter.markPaid(booking));
    await counter.markPaid(booking);
    expect(await stored(booking)).toMatchObject({
      amount: 10000,
      paidAt: null,
      counterPayments: [{ amount: 5000 }],
    });
    const paid = await counter.markPaid(longer);
    expect((await twice(() => counter.undoPaid(paid))).counterPayments).toHaveLength(1);
    await counter.addGame(longer);
    await expectRefusal(counter.markPaid(longer), 'balance-changed');
  });

  test('keeps the bay for a late group, until the payment is undone', async () => {
    const { world, counter, book, stored } = await counterScene();
    const paid = await counter.markPaid(await book(at('14:00'), { games: 4 }));
    await world.sweepAt(at('14:20'));
    expect((await stored(paid)).status).toBe('confirmed');
    expect((await counter.undoPaid(paid)).status).toBe('noShow');
  });

  test('is due back after a cancellation inside two hours, until staff settle it', async () => {
    const { world, player, counter, book, points } = await counterScene();
    await world.givePoints(player, 1000);
    const coupon = await world.giveCoupon(player);
    const booking = await book(at('14:00'), {
      games: 3,
      couponId: coupon.id,
      points: 1000,
      expectedTotal: 12000,
    });
    world.setTime(at('13:30'));
    const paid = await counter.markPaid(booking);
    await expectRefusal(counter.cancel(booking, '  '), 'invalid-input', { field: 'reason' });
    expect(await twice(() => counter.cancel(booking, '기기\n고장'))).toMatchObject({
      cancellation: { by: 'venue', reason: '기기 고장' },
      refund: { counter: 12000, counterSettledAt: null },
    });
    expect([await points(), (await world.get('coupons', coupon.id)).usedBookingId]).toEqual([1000, null]);
    expect((await world.all('notices')).filter(({ kind }) => kind === 'cancelledByVenue')).toHaveLength(1);
    await expectRefusal(counter.undoPaid(paid), 'balance-changed');
    await expectRefusal(counter.markPaid(booking), 'ticket-cancelled');

    const due = () => readRecords(world.server, counterRefundsDue('venue'));
    expect(await due()).toHaveLength(1);
    await counter.settleRefund(booking);
    world.setTime(at('13:40'));
    expect((await counter.settleRefund(booking)).refund.counterSettledAt).toBe(at('13:30'));
    expect(await due()).toEqual([]);
  });
});

describe('an added game', () => {
  test('is one game at the booked rate and length, whatever the venue charges by then', async () => {
    const { counter, book } = await counterScene();
    const booking = await book(at('14:00'), { games: 6 });
    await counter.saveSettings({ minutesPerGame: 30, pricePerGame: { standard: 9000 } });
    expect(await twice(() => counter.addGame(booking))).toMatchObject({
      games: 7,
      end: at('15:45'),
      amount: 35000,
    });
  });

  test('needs the bay free and the venue open', async () => {
    const { counter, book } = await counterScene();
    const [first, last] = [await book(at('21:00')), await book(at('21:30'))];
    await expectRefusal(counter.addGame(first), 'bay-busy');
    await expectRefusal(counter.addGame(last), 'no-time-before-closing');
  });
});

describe('a move', () => {
  test('may overlap its own time but no other, and tells the player', async () => {
    const { world, counter, book } = await counterScene();
    const booking = await book(at('14:00'));
    await book(at('15:00'));
    await expectRefusal(counter.move(booking, { start: at('14:40') }), 'slot-taken');
    await expectRefusal(counter.move(booking, { start: at('21:40') }), 'past-closing');
    await expectRefusal(counter.move(booking, { start: at('14:00') - DAY }), 'start-passed');
    expect(await twice(() => counter.move(booking, { start: at('14:10') }))).toMatchObject({
      end: at('14:40'),
      code: booking.code,
    });
    expect((await world.all('notices')).filter(({ kind }) => kind === 'changedByVenue')).toHaveLength(1);
  });

  test('takes a playing group to another bay at its booked price', async () => {
    const { world, venue, counter, book, bayStates } = await counterScene(TWO_BAYS);
    const booking = await book(at('14:00'));
    world.setTime(at('13:50'));
    await counter.book(null, { grade: 'room', games: 1 });
    await counter.checkIn(booking);
    world.setTime(at('14:10'));
    expect(await counter.move(booking, { bayId: venue.bays[1].id })).toMatchObject({
      status: 'checkedIn',
      bayLabel: '2',
      amount: 10000,
      end: at('14:30'),
    });
    await world.sweepAt(at('14:10'));
    expect(await bayStates()).toEqual(['free', 'inUse']);
  });

  test('to another day gives a code of that day, and the group has to arrive again', async () => {
    const { world, staff, counter, book, bayStates } = await counterScene();
    const booking = await book(at('14:00'));
    const neighbour = await book(at('10:00') + DAY);
    world.setTime(at('14:00'));
    await counter.checkIn(booking);
    const moved = await twice(() => counter.move(booking, { start: at('11:00') + DAY }));
    expect(moved).toMatchObject({
      status: 'confirmed',
      day: shiftDay(TODAY, 1),
      checkedInAt: null,
      seatedAt: null,
    });
    expect(moved.code).not.toBe(neighbour.code);
    expect((await world.get('bookingContacts', booking.id)).day).toBe(moved.day);
    expect(await bayStates()).toEqual(['free']);
    expect(await expectSchedulesToMatchBookings(world)).toHaveLength(2);
    world.setTime(moved.start);
    expect((await world.call(staff, 'checkIn', { code: moved.code })).booking.id).toBe(booking.id);
  });
});

test('the news holds what players booked or cancelled, and none of what staff did', async () => {
  const { world, player, counter, book } = await counterScene();
  const [kept, dropped, refused] = [
    await book(at('14:00')),
    await book(at('15:00')),
    await book(at('16:00')),
  ];
  world.setTime(at('09:00'));
  await counter.addGame(kept);
  await counter.cancel(refused);
  await counter.book(at('17:00'));
  await world.call(player, 'cancelBooking', { bookingId: dropped.id });
  world.setTime(at('09:01'));
  const nextWeek = await book(at('14:00') + 7 * DAY);
  const news = await readRecords(world.server, staffNewsSince('venue', at('08:30')));
  expect(news.map(({ id }) => id)).toEqual([dropped.id, nextWeek.id]);
});
