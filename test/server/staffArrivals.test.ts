import { DAY, SECOND } from '@domain/time';
import { randomUUID } from 'node:crypto';
import { counterScene } from '../support/counterScene';
import { at, expectRefusal, tally } from '../support/world';

describe('with nobody at the counter', () => {
  test('acceptance 6: no check-in by 14:15 makes a 14:00 booking a no-show, and frees the bay', async () => {
    const { world, book, stored, bayStates } = await counterScene();
    const booking = await book(at('14:00'), { games: 4 });
    const seen = [];
    for (const instant of [at('13:30') - 1, at('13:30'), at('14:15') - 1, at('14:15')]) {
      await world.sweepAt(instant);
      seen.push([(await stored(booking)).status, ...(await bayStates())]);
    }
    expect(seen).toEqual([
      ['confirmed', 'free'],
      ['confirmed', 'booked'],
      ['confirmed', 'booked'],
      ['noShow', 'free'],
    ]);
  });

  test('a prepaid booking keeps its bay to the end, added game and all, and gets nothing back unless staff refund it', async () => {
    const { world, counter, bookWithPoints, stored, bayStates, points } = await counterScene();
    const booking = await counter.addGame(await bookWithPoints(at('14:00')));
    expect(booking).toMatchObject({ games: 3, amount: 5000, paidAt: null });
    await world.sweepAt(at('14:44'));
    expect([(await stored(booking)).status, ...(await bayStates())]).toEqual(['confirmed', 'booked']);
    await world.sweepAt(at('14:45'));
    expect([(await stored(booking)).status, await points()]).toEqual(['noShow', 0]);
    await counter.cancel(booking);
    expect(await points()).toBe(10000);
  });

  test('a hold takes no counter action, and is released at 10 minutes', async () => {
    const { world, counter, hold, stored } = await counterScene();
    world.setTime(at('13:40'));
    const held = await hold(at('14:00'));
    await expectRefusal(counter.checkIn(held), 'ticket-unpaid');
    await expectRefusal(counter.markPaid(held), 'balance-changed');
    await expectRefusal(counter.addGame(held), 'booking-moved-on');
    await expectRefusal(counter.book(at('14:00')), 'slot-taken');
    await world.sweepAt(at('13:50'));
    expect((await stored(held)).cancellation.by).toBe('holdLapsed');
    await counter.book(at('14:00'));
  });
});

describe('check-in', () => {
  test('puts the bay in use until the end, when the booking is completed', async () => {
    const { world, counter, book, stored, bayStates } = await counterScene();
    const booking = await book(at('14:00'));
    await world.sweepAt(at('14:14'));
    await counter.checkIn(booking);
    await world.sweepAt(at('14:29'));
    expect([(await stored(booking)).status, ...(await bayStates())]).toEqual(['checkedIn', 'inUse']);
    await world.sweepAt(at('14:30'));
    expect([(await stored(booking)).status, ...(await bayStates())]).toEqual(['completed', 'free']);
  });

  test('opens 30 minutes early, and seating at 13:30 for 14:00 takes 13:40 off sale', async () => {
    const { world, counter, book, bayStates } = await counterScene();
    const booking = await book(at('14:00'));
    world.setTime(at('13:30') - 1);
    await expectRefusal(counter.checkIn(booking), 'too-early', { bookingId: booking.id });
    world.setTime(at('13:30'));
    expect(await counter.checkIn(booking)).toMatchObject({ seatedAt: at('13:30'), end: at('14:30') });
    expect(await bayStates()).toEqual(['inUse']);
    await expectRefusal(book(at('13:40'), { games: 1 }), 'slot-taken');
  });

  test('leaves an early group waiting while the bay is taken, until staff seat it', async () => {
    const { world, counter, book, bayStates } = await counterScene();
    const booking = await book(at('14:00'));
    world.setTime(at('13:30'));
    const earlier = await counter.book(null);
    expect(await counter.checkIn(booking)).toMatchObject({ status: 'checkedIn', seatedAt: null });
    await expectRefusal(counter.endPlay(booking), 'booking-moved-on');
    world.setTime(at('13:45'));
    await counter.endPlay(earlier);
    expect(await bayStates()).toEqual(['booked']);
    expect(await counter.move(booking, {})).toMatchObject({ seatedAt: at('13:45'), start: at('14:00') });
    expect(await bayStates()).toEqual(['inUse']);
  });

  test('says what is wrong with a ticket', async () => {
    const { world, staff, player, counter, book } = await counterScene();
    const elsewhere = await world.book(player, await world.addVenue(), at('14:00'));
    const tomorrow = await book(at('14:00') + DAY);
    const cancelled = await counter.cancel(await book(at('14:00')));
    const late = await book(at('13:30'));
    const good = await book(at('14:00'));
    world.setTime(at('13:55'));
    const checkIn = (ticket) => world.call(staff, 'checkIn', ticket);
    await expect(checkIn({ bookingId: elsewhere.id })).rejects.toEqual(
      expect.objectContaining({ reason: 'other-venue', facts: {} }),
    );
    await expectRefusal(checkIn({ bookingId: randomUUID() }), 'not-a-ticket');
    await expectRefusal(checkIn({ code: tomorrow.code }), 'code-not-today');
    await expectRefusal(checkIn({ bookingId: tomorrow.id }), 'too-early');
    await expectRefusal(checkIn({ code: cancelled.code }), 'ticket-cancelled');
    await expectRefusal(checkIn({ code: late.code }), 'ticket-lapsed', { bookingId: late.id });
    expect(await tally([checkIn({ code: good.code }), checkIn({ bookingId: good.id })])).toEqual({
      ok: 1,
      'already-checked-in': 1,
    });
    world.setTime(at('14:30'));
    await expectRefusal(checkIn({ code: good.code }), 'ticket-used');
  });

  test('by code works across the boundary of a venue that never closes', async () => {
    const { world, staff, book, counter, bayStates } = await counterScene({
      openTime: '09:00',
      closeTime: '09:00',
    });
    const booking = await book(at('09:10'));
    world.setTime(at('08:40'));
    await world.call(staff, 'checkIn', { code: booking.code });
    expect(await bayStates()).toEqual(['inUse']);
    await expectRefusal(counter.book(null, { games: 1 }), 'slot-taken');
  });
});

describe('a late arrival', () => {
  test('is reinstated for all its games, once, and nothing is taken again', async () => {
    const { world, player, counter, book, points, bayStates } = await counterScene();
    await world.givePoints(player, 3000);
    const booking = await book(at('14:00'), { points: 1000, expectedTotal: 9000 });
    await world.sweepAt(at('14:20') + 30 * SECOND);
    const back = {
      status: 'checkedIn',
      start: at('14:20'),
      end: at('14:50'),
      amount: 9000,
      code: booking.code,
    };
    expect(await counter.reinstate(booking)).toMatchObject(back);
    world.setTime(at('14:22'));
    expect(await counter.reinstate(booking)).toMatchObject(back);
    expect([await points(), ...(await bayStates())]).toEqual([2000, 'inUse']);
  });

  test('gets the rest of its time when the bay is wanted afterwards, even if no sweep ran', async () => {
    const { world, counter, book } = await counterScene();
    const booking = await book(at('14:00'), { games: 4 });
    await book(at('15:00'));
    world.setTime(at('14:20'));
    expect(await counter.reinstate(booking)).toMatchObject({
      start: at('14:00'),
      seatedAt: at('14:20'),
      end: at('15:00'),
    });
  });

  test('needs a free bay, and the same day', async () => {
    const { world, venue, counter, book } = await counterScene({ grades: ['standard', 'room'] });
    const [missed, booking] = [await book(at('10:00')), await book(at('14:00'), { games: 4 })];
    world.setTime(at('14:16'));
    await book(at('14:20'));
    await expectRefusal(counter.reinstate(booking), 'bay-busy');
    await expectRefusal(counter.reinstate(booking, 'removed-bay'), 'no-such-bay');
    expect(await counter.reinstate(booking, venue.bays[1].id)).toMatchObject({
      grade: 'room',
      amount: 20000,
    });
    world.setTime(at('10:00') + DAY);
    await expectRefusal(counter.reinstate(missed), 'too-late-to-reinstate');
  });
});

describe('a guest', () => {
  test('who walks in is seated this minute, is never a no-show, and frees the bay by leaving', async () => {
    const { world, counter, book, stored, bayStates } = await counterScene();
    world.setTime(at('14:03') + 40 * SECOND);
    const guest = await counter.book(null, { games: 4 });
    expect(guest).toMatchObject({
      source: 'walkIn',
      userId: null,
      start: at('14:03'),
      end: at('15:03'),
      amount: 20000,
    });
    await world.sweepAt(at('14:35'));
    expect([(await stored(guest)).status, ...(await bayStates())]).toEqual(['checkedIn', 'inUse']);
    await expectRefusal(book(at('14:40')), 'slot-taken');
    expect(await tally([counter.endPlay(guest), counter.endPlay(guest)])).toEqual({ ok: 2 });
    expect([(await stored(guest)).status, ...(await bayStates())]).toEqual(['completed', 'free']);
    await book(at('14:40'));
  });

  test('who phones is booked once however often it is sent, with name and number kept apart', async () => {
    const { world, counter } = await counterScene({ grades: ['standard', 'standard'] });
    const request = { id: randomUUID(), name: ' 김말순 ', phone: '053) 000-1234' };
    const [booking] = await Promise.all([
      counter.book(at('14:00'), request),
      counter.book(at('14:00'), request),
    ]);
    expect(await world.all('bookings')).toMatchObject([
      { source: 'phone', status: 'confirmed', staffNewsAt: null },
    ]);
    expect(JSON.stringify(booking)).not.toMatch(/김말순|0001234/);
    expect(await world.all('bookingContacts')).toMatchObject([{ name: '김말순', phone: '+82530001234' }]);
    await expectRefusal(counter.book(at('15:00'), request), 'id-reused');
  });

  test('has a contact that staff can update', async () => {
    const { world, staff, counter } = await counterScene();
    const { id: bookingId } = await counter.book(at('14:00'));
    await world.call(staff, 'updateGuestContact', { bookingId, name: '김말순', phone: '010 0000 2468' });
    expect(await world.get('bookingContacts', bookingId)).toMatchObject({
      name: '김말순',
      phone: '+821000002468',
    });
  });

  test('is the only kind of booking that updateGuestContact accepts', async () => {
    const { world, staff, book } = await counterScene();
    const { id: bookingId } = await book(at('14:00'));
    await expectRefusal(
      world.call(staff, 'updateGuestContact', { bookingId, name: '김말순', phone: '' }),
      'not-allowed',
    );
  });

  test.each([
    ['retained through day 90', at('23:59') + 90 * DAY, ['app', 'phone']],
    ['deleted on day 91', at('00:00') + 91 * DAY, ['app']],
  ])('has a contact that is %s after the day of play', async (_outcome, sweepTime, expectedSources) => {
    const { world, counter, book } = await counterScene();
    const bookings = [await book(at('15:00')), await counter.book(at('14:00'))];
    await world.sweepAt(sweepTime);
    const contactIds = (await world.all('bookingContacts')).map(({ id }) => id);
    const bookingsWithContact = bookings.filter(({ id }) => contactIds.includes(id));
    expect(bookingsWithContact.map(({ source }) => source)).toEqual(expectedSources);
  });

  test('is held to the limits of an app booking', async () => {
    const { world, counter } = await counterScene();
    await expectRefusal(counter.book(null), 'outside-hours');
    await expectRefusal(counter.book(at('21:40')), 'past-closing');
    await expectRefusal(counter.book(at('14:00') + 61 * DAY), 'too-far-ahead');
    await expectRefusal(counter.book(at('14:00'), { games: 7 }), 'invalid-input');
    await expectRefusal(counter.book(at('14:00'), { headcount: 5 }), 'invalid-input');
    await expectRefusal(counter.book(at('14:00'), { phone: '1234' }), 'invalid-input', { field: 'phone' });
    await expectRefusal(counter.book(at('14:00'), { bayId: 'elsewhere-1' }), 'no-such-bay');
    await expectRefusal(counter.book(at('14:00'), { expectedTotal: 9000 }), 'price-changed', {
      total: 10000,
    });
    expect(await world.all('bookings')).toEqual([]);
  });
});
