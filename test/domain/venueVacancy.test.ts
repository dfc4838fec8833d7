import { instantOf } from '@domain/time';
import { listingOf } from '@domain/venue/listing';
import { nextOpening, vacancyAt } from '@domain/venue/vacancy';
import { sketchVenue } from '../../dev/sample/sketchVenue';

const FRIDAY = '2027-01-08';
const at = (time, day = FRIDAY) => instantOf(day, time);
const twoBays = (sketch = {}) => listingOf(sketchVenue({ id: 'v', grades: ['standard', 'room'], ...sketch }));
const span = (kind, from, until, lapsesAt = null) => ({
  kind,
  start: at(from),
  end: at(until),
  lapsesAt,
  ref: '',
});

test.each([
  ['nothing is booked', {}, { kind: 'free', count: 2 }],
  [
    'a booking starts in 30 minutes',
    { 'v-1': [span('booked', '14:30', '15:00')] },
    { kind: 'free', count: 1 },
  ],
  [
    'a booking starts in 40 minutes',
    { 'v-1': [span('booked', '14:40', '15:00')] },
    { kind: 'free', count: 2 },
  ],
  [
    'a no-show has lapsed',
    { 'v-1': [span('booked', '13:40', '15:00', at('13:55'))] },
    { kind: 'free', count: 2 },
  ],
  [
    'a bay that is gone was closed',
    { 'v-9': [span('closed', '09:00', '22:00')] },
    { kind: 'free', count: 2 },
  ],
  [
    'the first gap is too short for a game',
    {
      'v-1': [span('playing', '13:30', '14:15'), span('booked', '14:30', '15:15')],
      'v-2': [span('closed', '09:00', '18:00')],
    },
    { kind: 'freeLater', at: at('15:20') },
  ],
  [
    'no game fits before closing',
    { 'v-1': [span('closed', '09:00', '21:50')], 'v-2': [span('closed', '09:00', '22:00')] },
    { kind: 'full' },
  ],
])('at 14:00, when %s', (_, taken, vacancy) =>
  expect(vacancyAt(twoBays(), taken, at('14:00'))).toEqual(vacancy),
);

test.each([
  [{}, '08:59', { kind: 'opensLater', at: at('09:00') }],
  [{}, '21:45', { kind: 'free', count: 2 }],
  [{}, '21:46', { kind: 'closingSoon' }],
  [{}, '22:00', { kind: 'closedForToday' }],
  [{ daysOff: [5] }, '14:00', { kind: 'dayOff' }],
  [{ closedDates: [FRIDAY] }, '14:00', { kind: 'dayOff' }],
  [{ openTime: '11:00', closeTime: '02:00', daysOff: [5] }, '01:00', { kind: 'free', count: 2 }],
  [{ openTime: '05:00', closeTime: '05:00' }, '04:55', { kind: 'free', count: 2 }],
])('with the hours %j at %s', (hours, time, vacancy) =>
  expect(vacancyAt(twoBays(hours), {}, at(time))).toEqual(vacancy),
);

test('without the schedule, no bay is called free', () =>
  expect(vacancyAt(twoBays(), undefined, at('14:00'))).toEqual({ kind: 'open' }));

test('the next opening skips days off and closed dates', () => {
  expect(nextOpening(twoBays(), at('08:00'))).toBe(at('09:00'));
  expect(nextOpening(twoBays({ daysOff: [6], closedDates: ['2027-01-10'] }), at('22:30'))).toBe(
    at('09:00', '2027-01-11'),
  );
  expect(nextOpening(twoBays({ daysOff: [0, 1, 2, 3, 4, 5, 6] }), at('08:00'))).toBeNull();
});
