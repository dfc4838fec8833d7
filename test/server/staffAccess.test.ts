import { staffCalls } from '@domain/calls/staff';
import { staffLink } from '@domain/member/newMember';
import { randomUUID } from 'node:crypto';
import { counterScene } from '../support/counterScene';
import { at, tally } from '../support/world';

test('a player, staff of another venue and staff whose link was just removed are refused every staff call', async () => {
  const { world, venue, player, staff, counter } = await counterScene();
  const booking = await counter.markPaid(await counter.book(at('14:00')));
  const rival = await world.addMember({ staffVenueId: (await world.addVenue()).id });
  await world.put('users', { ...staff, ...staffLink(null) });
  world.setTime(at('13:50'));

  // One input that suits every contract.
  const input = {
    id: randomUUID(),
    venueId: venue.id,
    bookingId: booking.id,
    bayId: booking.bayId,
    start: at('16:00'),
    until: at('18:00'),
    games: 3,
    headcount: 2,
    grade: 'standard',
    expectedTotal: 15000,
    amount: 10000,
    paidSoFar: 10000,
    reason: 'repair',
    name: '김말순',
    phone: '',
    change: { minutesPerGame: 20 },
  };
  const everything = () =>
    Promise.all(['venues', 'bays', 'schedules', 'bookings', 'bookingContacts'].map(world.all));
  const names = Object.keys(staffCalls);
  const tryAll = (caller) => tally(names.map((name) => world.call(caller, name, input)));

  const before = await everything();
  expect(await tryAll(player)).toEqual({ 'not-staff': names.length });
  expect(await tryAll(staff)).toEqual({ 'not-staff': names.length });
  expect(await tryAll(rival)).toEqual({ 'other-venue': 1, 'not-allowed': names.length - 1 });
  expect(await tally([world.call(rival, 'checkIn', { code: booking.code })])).toEqual({
    'code-not-today': 1,
  });
  expect(await everything()).toEqual(before);
});
