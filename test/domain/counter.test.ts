import { cancelWithRefund } from '@domain/booking/lifecycle';
import { newBooking } from '@domain/booking/newBooking';
import { inDeskOrder, totalsOf } from '@domain/staff/dayBook';
import { placeGuest } from '@domain/staff/guestBooking';
import { contactMatches, readSearch } from '@domain/staff/search';
import { guestName, guestPhone, parseWon } from '@domain/staff/typed';
import { instantOf } from '@domain/time';
import * as v from 'valibot';
import { sketchVenue } from '../../dev/sample/sketchVenue';

const at = (time) => instantOf('2027-01-08', time);
const venue = sketchVenue({ grades: ['room', 'standard'] });
const parsed = (schema, typed) => {
  const { success, output } = v.safeParse(schema, typed);
  return success ? output : 'refused';
};

test.each([
  ['', null],
  ['  ', null],
  ['010-0000-1234', '+821000001234'],
  ['+82 10 0000 1234', '+821000001234'],
  ['０１０．００００．１２３４', '+821000001234'],
  ['02-000-1234', '+8220001234'],
  ['(053) 000-1234', '+82530001234'],
  ['010-000-1234', 'refused'],
  ['1234', 'refused'],
  ['없음', 'refused'],
])('a guest’s number typed as "%s" is %s', (typed, stored) => expect(parsed(guestPhone, typed)).toBe(stored));

test.each([
  [' ', null],
  [' 김  말순\n'.normalize('NFD'), '김 말순'],
  ['가'.repeat(20), '가'.repeat(20)],
  ['가'.repeat(21), 'refused'],
])('a guest’s name typed as "%s" is %s', (typed, stored) => expect(parsed(guestName, typed)).toBe(stored));

test.each([
  ['5,500원', 5500],
  ['₩ 5500', 5500],
  ['5.5', NaN],
  ['-5500', NaN],
  ['', NaN],
])('a price typed as "%s" is %d', (typed, price) => expect(parseWon(typed)).toBe(price));

test('a search is a code at six digits, and otherwise part of a name or the end of a number', () => {
  expect(readSearch('482 915')).toEqual({ code: '482915', words: '' });
  const finds = (typed) =>
    contactMatches({ name: '김 말순', phone: '+821000001234' }, readSearch(typed).words);
  expect(['말순', '김말순', '1234', '010-0000-1234', '234', '0000', '영호'].filter(finds)).toEqual([
    '말순',
    '김말순',
    '1234',
    '010-0000-1234',
  ]);
});

test('a guest with no bay chosen gets the cheapest grade that is free', () => {
  const request = { start: at('14:00'), games: 2, headcount: 2, bayId: null };
  const busy = [{ kind: 'booked', start: at('14:00'), end: at('15:00'), lapsesAt: null, ref: 'a' }];
  expect(placeGuest(venue, {}, request, at('09:00')).bay.grade).toBe('standard');
  expect(placeGuest(venue, { [venue.bays[1].id]: busy }, request, at('09:00')).bay.grade).toBe('room');
});

describe('a day’s book', () => {
  const entry = (id, time, rest = {}) => ({
    ...newBooking(venue, venue.bays[1], { id, start: at(time), games: 2 }, 0),
    ...rest,
  });
  const paidHere = { counterPayments: [{ amount: 10000 }] };
  const cancelled = (booking) => cancelWithRefund(booking, { by: 'venue', at: 1 });
  const givenBack = cancelled(entry('given back', '09:30', paidHere));
  const day = [
    entry('expected', '15:00'),
    entry('played and paid', '09:00', { status: 'completed', ...paidHere }),
    entry('left without paying', '10:00', { status: 'completed' }),
    entry('prepaid with an added game', '14:00', {
      status: 'checkedIn',
      games: 3,
      amount: 15000,
      paidOnline: 10000,
    }),
    entry('prepaid no-show', '11:00', { status: 'noShow', paidOnline: 10000 }),
    entry('hold', '16:00', { status: 'pending' }),
    cancelled(entry('refunded online', '12:00', { paidOnline: 10000 })),
    { ...cancelled(entry('owed', '13:00', paidHere)), counterRefundDue: true },
    { ...givenBack, refund: { ...givenBack.refund, counterSettledAt: 2 } },
  ];

  test('adds up to what the till and the provider hold', () =>
    expect(totalsOf(day)).toEqual({
      bookings: 4,
      games: 9,
      cancelled: 3,
      noShows: 1,
      atCounter: 20000,
      refundsDue: 10000,
      online: 20000,
      due: 25000,
    }));

  test('lists first, by time, whatever still needs the counter', () =>
    expect(
      inDeskOrder(day)
        .map(({ id }) => id)
        .slice(0, 6),
    ).toEqual([
      'left without paying',
      'owed',
      'prepaid with an added game',
      'expected',
      'hold',
      'played and paid',
    ]));
});
