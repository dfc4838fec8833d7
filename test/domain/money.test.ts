import { passRefundOf } from '@domain/money/passes';
import { earnedLot, parsePoints } from '@domain/money/points';
import { passProblem, quote } from '@domain/money/price';
import { sketchVenue } from '../../dev/sample/sketchVenue';

const amount = (value, minSpend = 0) => ({ kind: 'amount', value, minSpend });

test.each([
  [{ games: 3, coupon: amount(2000) }, { total: 13000 }],
  [
    { games: 3, pricePerGame: 5500, coupon: { kind: 'percent', value: 15, minSpend: 0 } },
    { couponDiscount: 2470 },
  ],
  [
    { games: 3, pass: { gamesLeft: 1 } },
    { passGames: 1, total: 10000 },
  ],
  [
    { games: 2, pass: { gamesLeft: 1 }, coupon: amount(2000, 10000) },
    { couponDiscount: 0, total: 5000 },
  ],
  [{ games: 4, pass: { gamesLeft: 1 }, coupon: amount(2000), points: 1000 }, { total: 12000 }],
  [
    { games: 1, coupon: amount(9000), points: 1000 },
    { couponDiscount: 5000, pointsUsed: 0, total: 0 },
  ],
  [
    { games: 1, points: 9000 },
    { pointsUsed: 5000, total: 0 },
  ],
])('%j is priced at %j', (request, price) => {
  expect(quote({ pricePerGame: 5000, ...request })).toMatchObject(price);
});

test('points earned on a leap day last to the end of the next February', () => {
  expect(earnedLot(1, '2028-02-29').expiresAt).toBe('2029-02-28');
});

test.each([
  ['1000', 1000],
  [' 1,000 P', 1000],
  ['１０００원', 1000],
  ['0', 0],
  ['', null],
  ['1.5', null],
  ['-100', null],
  ['천', null],
])('points typed as %j are %s', (typed, points) => {
  expect(parsePoints(typed)).toBe(points);
});

test('a pass refunded a game at a time returns its whole price', () => {
  const parts = [0, 1, 2].map((gamesRefunded) =>
    passRefundOf({ price: 10000, gamesTotal: 3, gamesLeft: 1, gamesRefunded }),
  );
  expect(parts).toEqual([3333, 3333, 3334]);
});

test('a pass still covers lower grades after the venue drops its own', () => {
  const venue = sketchVenue({ pricePerGame: { standard: 5000, VIP: 12000 } });
  const pass = { venueId: venue.id, grade: 'room', gamesLeft: 1, validUntil: '2027-01-08' };
  expect(['standard', 'VIP'].map((grade) => passProblem(pass, venue, grade, '2027-01-08'))).toEqual([
    null,
    'dearerGrade',
  ]);
});
