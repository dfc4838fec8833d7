import { DAY, HOUR, MINUTE, shiftDay } from '@domain/time';
import { randomUUID } from 'node:crypto';
import { at, createWorld, expectRefusal, TODAY } from '../support/world';

async function scene(sketch = {}) {
  const world = createWorld();
  const [venue, player, other] = await Promise.all([
    world.addVenue(sketch),
    world.addMember(),
    world.addMember(),
  ]);
  return {
    world,
    venue,
    player,
    other,
    book: (start, wishes = {}) => world.book(player, venue, start, wishes),
  };
}

describe('a pay-at-venue booking', () => {
  test('is confirmed, unpaid and priced by the server, with the number kept apart', async () => {
    const { world, player, book } = await scene();
    const booking = await book(at('10:00'), { games: 3, headcount: 4 });
    expect(await world.get('bookings', booking.id)).toMatchObject({
      status: 'confirmed',
      payMethod: 'onSite',
      paidAt: null,
      amount: 15000,
      end: at('10:45'),
      code: expect.stringMatching(/^\d{6}$/),
    });
    expect(JSON.stringify(booking)).not.toContain(player.phone.slice(-8));
    expect(await world.get('bookingContacts', booking.id)).toMatchObject({ phone: player.phone });
  });

  test('leaves nothing personal in the schedule', async () => {
    const { world, player, book } = await scene({ id: 'solbat' });
    const booking = await book(at('10:00'));
    const schedule = JSON.stringify((await world.all('schedules'))[0].bays);
    for (const secret of [booking.id, booking.code, player.id]) expect(schedule).not.toContain(secret);
  });

  test('books nothing when the total seen is not the price, and names the price', async () => {
    const { world, book } = await scene();
    await expectRefusal(book(at('10:00'), { expectedTotal: 9000 }), 'price-changed', { total: 10000 });
    expect(await world.all('schedules')).toEqual([]);
  });

  test('is limited to ten unpaid at a time, and a cancellation makes room', async () => {
    const { world, player, book } = await scene();
    const bookings = [];
    for (let hour = 0; hour < 10; hour += 1) bookings.push(await book(at('11:00') + hour * HOUR));
    await expectRefusal(book(at('21:00')), 'too-many-unpaid');
    await world.call(player, 'cancelBooking', { bookingId: bookings[0].id });
    expect((await book(at('21:00'))).status).toBe('confirmed');
  });
});

describe('time', () => {
  test('spans are half-open', async () => {
    const { book } = await scene();
    await book(at('10:00'), { games: 3 });
    await expectRefusal(book(at('10:30')), 'slot-taken');
    await expectRefusal(book(at('10:40')), 'slot-taken');
    expect((await book(at('10:50'))).end).toBe(at('11:20'));
    expect((await book(at('11:20'))).start).toBe(at('11:20'));
  });

  test('a venue open past midnight sells up to closing, on the day that it opened', async () => {
    const { book } = await scene({ openTime: '11:00', closeTime: '02:00' });
    await expectRefusal(book(at('01:40') + DAY), 'past-closing');
    expect(await book(at('01:30') + DAY)).toMatchObject({ day: TODAY, end: at('02:00') + DAY });
  });

  test.each([
    ['start-passed', at('10:00'), {}],
    ['outside-hours', at('08:50') + DAY, {}],
    ['outside-hours', at('16:05'), {}],
    ['past-closing', at('21:40'), {}],
    ['too-far-ahead', at('10:00') + 61 * DAY, {}],
    ['venue-shut', at('10:00', '2027-01-11'), {}],
    ['venue-shut', at('10:00', '2027-01-13'), {}],
    ['invalid-input', at('16:00'), { headcount: 5 }],
    ['invalid-input', at('16:00'), { games: 7 }],
    ['no-such-bay', at('16:00'), { grade: 'VIP' }],
    ['method-unavailable', at('16:00'), { cashMethod: 'card' }],
  ])('at 15:00, refuses with %s (case %#)', async (reason, start, wishes) => {
    const { world, book } = await scene({ daysOff: [1], closedDates: ['2027-01-13'] });
    world.setTime(at('15:00'));
    await expectRefusal(book(start, wishes), reason);
  });

  test('the sixtieth day can be booked', async () => {
    const { book } = await scene();
    expect((await book(at('10:00') + 60 * DAY)).day).toBe(shiftDay(TODAY, 60));
  });
});

describe('bays', () => {
  test('the tightest gap is filled, and the grade never changes', async () => {
    const { book } = await scene({ grades: ['standard', 'standard', 'premium'] });
    await book(at('10:00'));
    expect((await book(at('10:00'), { games: 4 })).bayLabel).toBe('2');
    await expectRefusal(book(at('10:00')), 'slot-taken');
    expect((await book(at('11:00'))).bayLabel).toBe('2');
  });

  test('a bay is free until 30 minutes before, then booked, then free when nobody comes', async () => {
    const { world, venue, book } = await scene();
    const booking = await book(at('14:00'));
    await book(at('08:00') + 7 * DAY + HOUR);
    const stateAt = async (time) => {
      await world.sweepAt(at(time));
      return (await world.get('bays', venue.bays[0].id)).state;
    };
    expect([
      await stateAt('13:29'),
      await stateAt('13:30'),
      await stateAt('14:14'),
      await stateAt('14:15'),
    ]).toEqual(['free', 'booked', 'booked', 'free']);
    expect((await world.get('bookings', booking.id)).status).toBe('noShow');
  });

  test('a no-show blocks no sale when the sweep is late', async () => {
    const { world, venue, other, book } = await scene();
    const absent = await book(at('14:00'), { games: 4 });
    world.setTime(at('14:16'));
    expect((await world.book(other, venue, at('14:20'))).bayId).toBe(absent.bayId);
    expect((await world.get('bookings', absent.id)).status).toBe('noShow');
  });
});

describe('a repeated request', () => {
  test('returns the same booking, even after its start', async () => {
    const { world, book } = await scene({ grades: ['standard', 'standard'] });
    const id = randomUUID();
    const [first, second] = await Promise.all([book(at('10:00'), { id }), book(at('10:00'), { id })]);
    world.setTime(at('10:01'));
    expect([second, await book(at('10:00'), { id })]).toEqual([first, first]);
    expect(await world.all('bookings')).toHaveLength(1);
  });

  test('is refused with other contents or from another member', async () => {
    const { world, venue, other, book } = await scene();
    const { id } = await book(at('10:00'));
    await expectRefusal(book(at('12:00'), { id }), 'id-reused');
    await expectRefusal(world.book(other, venue, at('10:00'), { id }), 'id-reused');
  });
});

describe('cancelling', () => {
  test('is allowed at exactly two hours before, and not a moment later', async () => {
    const { world, venue, player, other, book } = await scene();
    const cancel = ({ id }) => world.call(player, 'cancelBooking', { bookingId: id });
    const [early, late] = [await book(at('14:00')), await book(at('15:00'))];
    world.setTime(at('12:00'));
    expect((await cancel(early)).booking.status).toBe('cancelled');
    expect((await world.book(other, venue, at('14:00'))).bayId).toBe(early.bayId);
    world.setTime(at('13:00') + 1);
    await expectRefusal(cancel(late), 'too-late-to-cancel');
  });

  test('is for the host alone', async () => {
    const { world, other, book } = await scene();
    await expectRefusal(
      world.call(other, 'cancelBooking', { bookingId: (await book(at('14:00'))).id }),
      'not-allowed',
    );
  });
});

test('reminders come the evening before and three hours before, once each', async () => {
  const { world, book } = await scene();
  await book(at('14:00') + DAY);
  for (const now of [at('17:59'), at('18:00'), at('18:01'), at('11:00') + DAY, at('11:00') + DAY + MINUTE])
    await world.sweepAt(now);
  const notices = (await world.all('notices')).sort((a, b) => a.at - b.at);
  expect(notices.map((notice) => [notice.kind, notice.at])).toEqual([
    ['confirmed', at('08:00')],
    ['dayBefore', at('18:00')],
    ['threeHoursBefore', at('11:00') + DAY],
  ]);
});
