import { liveBayBookingsBefore, venueBookingsOn, venueContactsOn } from '@domain/queries/staff';
import { DAY, shiftDay } from '@domain/time';
import { changeBooking } from '@functions/bookings/changeBooking';
import { readRecords } from '@functions/store/reads';
import { counterScene } from '../support/counterScene';
import { at, expectRefusal, TODAY } from '../support/world';

const TOMORROW = shiftDay(TODAY, 1);

describe('closing a bay', () => {
  test('stops sales until the time given, across days, and cancels nothing', async () => {
    const { world, venue, counter, book, stored, bayStates } = await counterScene();
    const [bay] = venue.bays;
    const until = at('12:00') + 2 * DAY;
    const [affected] = [await book(at('14:00', TOMORROW)), await book(until)];
    await counter.closeBay(bay, until);
    expect(await bayStates()).toEqual(['closed']);
    expect(await stored(affected)).toEqual(affected);
    expect(await readRecords(world.server, liveBayBookingsBefore(venue.id, bay.id, until))).toEqual([
      affected,
    ]);
    for (const start of [at('10:00'), at('10:00', TOMORROW), at('11:00') + 2 * DAY])
      await expectRefusal(book(start), 'slot-taken');
    await world.sweepAt(until - 1);
    expect(await bayStates()).toEqual(['closed']);
    await world.sweepAt(until);
    expect(await bayStates()).toEqual(['booked']);
  });

  test('can be shortened or lifted, which puts every day back on sale', async () => {
    const { world, venue, counter, book, bayStates } = await counterScene();
    const [bay] = venue.bays;
    await counter.closeBay(bay, at('22:00') + 5 * DAY);
    await counter.closeBay(bay, at('22:00') + 3 * DAY);
    await book(at('10:00') + 5 * DAY);
    world.setTime(at('09:00', TOMORROW));
    await expectRefusal(counter.book(null), 'slot-taken');
    await Promise.all([counter.reopenBay(bay), counter.reopenBay(bay)]);
    expect(await bayStates()).toEqual(['free']);
    await book(at('10:00') + 3 * DAY);
    await expectRefusal(counter.closeBay(bay, at('09:00')), 'start-passed');
    await expectRefusal(counter.closeBay(bay, at('09:00') + 90 * DAY), 'too-far-ahead');
  });

  test('leaves its bookings able to arrive and pay, but not to take more of its time', async () => {
    const { world, venue, counter, book } = await counterScene();
    const booking = await book(at('14:00'));
    world.setTime(at('13:40'));
    await counter.closeBay(venue.bays[0], at('16:00'));
    expect(await counter.markPaid(await counter.checkIn(booking))).toMatchObject({
      status: 'checkedIn',
      seatedAt: null,
    });
    await expectRefusal(counter.addGame(booking), 'bay-busy');
  });
});

test('storing a booking refuses an overlap that an action failed to look for', async () => {
  const { world, book } = await counterScene();
  const booking = await book(at('14:00'));
  await book(at('14:30'));
  await expectRefusal(
    changeBooking(world.server, booking.id, (each) => ({ ...each, end: at('14:45') })),
    'slot-taken',
  );
});

describe('a change of settings', () => {
  test('applies to new bookings only, and tells devices that the venue changed', async () => {
    const { world, counter, book, stored } = await counterScene();
    const booking = await book(at('14:00'), { games: 4 });
    world.setTime(at('09:00'));
    await counter.saveSettings({ minutesPerGame: 10, pricePerGame: { standard: 6000 } });
    expect(await world.get('venues', 'venue')).toMatchObject({
      updatedAt: at('09:00'),
      pricePerGame: { standard: 6000, room: 9000 },
    });
    expect(await stored(booking)).toEqual(booking);
    await expectRefusal(book(at('14:50'), { expectedTotal: 12000 }), 'slot-taken');
    expect(await book(at('15:00'), { expectedTotal: 12000 })).toMatchObject({ end: at('15:20') });
  });

  test('names the bookings that fall outside the new calendar, which can still be played', async () => {
    const { world, counter, book, stored } = await counterScene();
    const [, evening, saturday] = [
      await book(at('10:00')),
      await book(at('21:00')),
      await book(at('10:00', TOMORROW)),
    ];
    const { outsideHours } = await counter.saveSettings({
      closeTime: '20:00',
      closedDates: [TOMORROW],
      daysOff: [0],
    });
    expect(outsideHours).toEqual([evening.id, saturday.id]);
    expect([await stored(evening), await stored(saturday)]).toEqual([evening, saturday]);
    for (const days of [1, 2]) await expectRefusal(book(at('12:00') + days * DAY), 'venue-shut');
    world.setTime(at('10:00', TOMORROW));
    expect((await counter.checkIn(saturday)).status).toBe('checkedIn');
  });

  test.each([
    ['02:00', '00:00', TOMORROW],
    ['00:00', '02:00', TODAY],
  ])(
    'that moves the day boundary from %s to %s neither hides a booking nor sells its time',
    async (from, to, day) => {
      const scene = await counterScene({ openTime: from, closeTime: from, grades: ['standard', 'standard'] });
      const { world, staff, venue, counter, book } = scene;
      const start = at('01:00', TOMORROW);
      await counter.closeBay(venue.bays[1], at('01:30', TOMORROW));
      const { id, code, end, amount } = await book(start);
      await counter.saveSettings({ openTime: to, closeTime: to });
      expect(await readRecords(world.server, venueBookingsOn(venue.id, day))).toMatchObject([
        { id, code, start, end, amount },
      ]);
      expect(await readRecords(world.server, venueContactsOn(venue.id, day))).toHaveLength(1);
      await expectRefusal(book(start), 'slot-taken');
      await world.sweepAt(start);
      await world.call(staff, 'checkIn', { code });
      expect(await scene.bayStates()).toEqual(['inUse', 'closed']);
    },
  );

  test('takes only settings, and only sound ones', async () => {
    const { world, venue, counter } = await counterScene();
    for (const change of [
      { name: '다른 이름' },
      { openTime: '25:00' },
      { daysOff: [7] },
      { closedDates: ['2027-02-30'] },
      { closedDates: ['soon'] },
      { minutesPerGame: 0 },
      { pricePerGame: { standard: -1 } },
      { pricePerGame: { gold: 5000 } },
    ])
      await expectRefusal(counter.saveSettings(change), 'invalid-input');
    expect(await world.get('venues', venue.id)).toEqual(venue);
  });
});
