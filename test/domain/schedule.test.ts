import { bayStatusAt, daysTouchedBy } from '@domain/schedule/bayState';
import { firstBookableDay, nearestFreeStarts, weeklyRepeats } from '@domain/schedule/offers';
import { packSpans, spansOf } from '@domain/schedule/spans';
import { clockTimeOf, DAY, dayOf, instantOf } from '@domain/time';
import { businessDayAt, isOpenAt } from '@domain/venue/hours';
import * as fc from 'fast-check';
import { sketchVenue } from '../../dev/sample/sketchVenue';

const FRIDAY = '2027-01-08';
const at = (time) => instantOf(FRIDAY, time);
const span = (kind, from, until, lapse?) => ({
  kind,
  start: at(from),
  end: at(until),
  lapsesAt: lapse ? at(lapse) : null,
  ref: '270108-0',
});

test('dates and hours are Korean, whatever the zone of this machine', () => {
  expect(new Date(at('10:00')).toISOString()).toBe('2027-01-08T01:00:00.000Z');
  const lateInLondon = Date.parse('2027-01-07T15:00Z');
  expect([dayOf(lateInLondon), clockTimeOf(lateInLondon)]).toEqual([FRIDAY, '00:00']);
});

test('the small hours belong to the day that opened, and follow its days off', () => {
  const venue = sketchVenue({ openTime: '11:00', closeTime: '02:00', daysOff: [5] });
  expect([businessDayAt(venue, at('01:59')), businessDayAt(venue, at('02:00'))]).toEqual([
    '2027-01-07',
    FRIDAY,
  ]);
  expect([isOpenAt(venue, at('01:00')), isOpenAt(venue, at('01:00') + DAY)]).toEqual([true, false]);
});

test('a booking at the turn of an all-day venue is in both days', () => {
  const venue = sketchVenue({ openTime: '00:00', closeTime: '00:00' });
  expect(daysTouchedBy(venue, span('booked', '00:10', '00:40'))).toEqual(['2027-01-07', FRIDAY]);
});

test('a schedule in the first stored format opens', () => {
  const bays = { a: '[[1,600,45,15,"270108-0"],[2,660,30,null,"270108-0"]]' };
  expect(spansOf({ day: FRIDAY, bays })).toEqual({
    a: [span('booked', '10:00', '10:45', '10:15'), span('playing', '11:00', '11:30')],
  });
});

test('packing keeps every millisecond', () => {
  const instant = fc.integer({ min: at('00:00') - 70 * DAY, max: at('00:00') + 70 * DAY });
  const anySpan = fc.record({
    kind: fc.constantFrom('held', 'booked', 'playing', 'closed'),
    start: instant,
    end: instant,
    lapsesAt: fc.option(instant),
    ref: fc.string(),
  });
  fc.assert(
    fc.property(fc.array(anySpan), (spans) =>
      expect(spansOf({ day: FRIDAY, bays: { a: packSpans(spans, FRIDAY) } }).a).toEqual(spans),
    ),
    { seed: 1 },
  );
});

test.each([
  ['free', '13:29', [span('booked', '14:00', '15:00', '14:15')]],
  ['booked', '13:30', [span('booked', '14:00', '15:00', '14:15')]],
  ['free', '14:15', [span('booked', '14:00', '15:00', '14:15')]],
  ['free', '13:50', [span('held', '14:00', '15:00', '13:55')]],
  ['booked', '13:50', [span('playing', '14:00', '15:00')]],
  ['inUse', '14:50', [span('playing', '14:00', '15:00'), span('booked', '15:00', '16:00')]],
  ['closed', '14:50', [span('playing', '14:00', '15:00'), span('closed', '14:30', '18:00')]],
])('a bay is %s at %s (case %#)', (state, time, spans) =>
  expect(bayStatusAt(spans, at(time)).state).toBe(state),
);

test('the three nearest free times lie on either side', () => {
  const venue = sketchVenue();
  const taken = { [venue.bays[0].id]: [span('booked', '10:00', '10:45')] };
  const nearest = nearestFreeStarts(
    venue,
    taken,
    { start: at('10:10'), games: 2, headcount: 2 },
    at('08:00'),
  );
  expect(nearest.map(clockTimeOf)).toEqual(['10:50', '09:30', '11:00']);
});

test('late in the evening, booking starts on the next open day', () => {
  expect(firstBookableDay(sketchVenue({ daysOff: [6] }), at('21:45'))).toBe('2027-01-10');
});

test('weekly repeats skip the past and closed dates', () => {
  const repeats = weeklyRepeats(
    sketchVenue({ closedDates: ['2027-01-22'] }),
    { start: at('10:00') - 21 * DAY, games: 2 },
    at('11:00'),
  );
  expect(repeats.slice(0, 2)).toEqual([at('10:00') + 7 * DAY, at('10:00') + 21 * DAY]);
});
