// Dates, times and amounts in words. Intl's date formats vary from phone to phone, so these are our own.
import { reasonOf, Refusal } from '@domain/refusal';
import {
  calendarOf,
  clockTimeOf,
  dayOf,
  daysBetween,
  SECOND,
  type ClockTime,
  type Day,
  type Instant,
  type Period,
} from '@domain/time';
import type { TFunction } from 'i18next';

const grouped = new Intl.NumberFormat('en-US');

export function phrasesIn(t: TFunction) {
  const nth = (list: 'weekdays' | 'shortWeekdays' | 'months', index: number) =>
    t(`calendar.${list}`).split(' ')[index] ?? '';
  const weekdayName = (weekday: number) => nth('weekdays', weekday);
  const weekday = (day: Day) => weekdayName(calendarOf(day).weekday);
  const month = (day: Day) => nth('months', calendarOf(day).month - 1);
  const date = (day: Day) => t('calendar.date', { month: month(day), date: calendarOf(day).date });
  const fullDay = (day: Day) => t('calendar.day', { date: date(day), weekday: weekday(day) });

  const halfOf = (time: ClockTime) => t(time < '12:00' ? 'calendar.am' : 'calendar.pm');
  const digits = (time: ClockTime) => `${Number(time.slice(0, 2)) % 12 || 12}${time.slice(2)}`;
  const clock = (time: ClockTime) => t('calendar.time', { half: halfOf(time), digits: digits(time) });
  const time = (at: Instant) => clock(clockTimeOf(at));

  /** "Today" or "tomorrow"; null for any other day. */
  function nearDay(day: Day, now: Instant) {
    const ahead = daysBetween(dayOf(now), day);
    return ahead === 0 ? t('calendar.today') : ahead === 1 ? t('calendar.tomorrow') : null;
  }

  return {
    weekdayName,
    weekday,
    shortWeekday: (day: Day) => nth('shortWeekdays', calendarOf(day).weekday),
    month,
    /** 1월 8일 */
    date,
    /** 2028년 1월 8일 */
    dateWithYear: (day: Day) => t('calendar.dateWithYear', { date: date(day), year: calendarOf(day).year }),
    /** 1월 8일 금요일 */
    day: fullDay,
    nearDay,
    /** 오전 10:00 */
    clock,
    time,
    /** 10:00 */
    shortTime: (at: Instant) => digits(clockTimeOf(at)),
    /** 1월 8일 금요일 오전 10:00 */
    moment: (at: Instant) => `${fullDay(dayOf(at))} ${time(at)}`,
    /** 내일 오전 8:00 */
    nearMoment: (at: Instant, now: Instant) => `${nearDay(dayOf(at), now) ?? date(dayOf(at))} ${time(at)}`,
    /** 오전 10:00 ~ 10:45 */
    period({ start, end }: Period) {
      const [from, until] = [clockTimeOf(start), clockTimeOf(end)];
      return halfOf(from) === halfOf(until) && from < until
        ? t('calendar.shortRange', { half: halfOf(from), from: digits(from), until: digits(until) })
        : t('calendar.range', { from: clock(from), until: clock(until) });
    },
    /** 2분 30초 */
    countdown(milliseconds: number) {
      const seconds = Math.max(0, Math.floor(milliseconds / SECOND));
      return t(seconds < 60 ? 'calendar.seconds' : 'calendar.minutesSeconds', {
        minutes: Math.floor(seconds / 60),
        seconds: seconds % 60,
      });
    },
    won: (amount: number) => t('units.won', { amount: grouped.format(amount) }),
    points: (amount: number) => t('units.points', { amount: grouped.format(amount) }),
    games: (count: number) => t('units.games', { count }),
    people: (count: number) => t('units.people', { count }),
    /** 2번 타석 */
    bay: (label: string) => t('units.bay', { label }),
    /** 482 915 */
    code: (code: string) => `${code.slice(0, 3)} ${code.slice(3)}`,
    /** A reason from a newer server falls back to the general apology. */
    problem: (error: unknown): string =>
      t([`refusals.${reasonOf(error)}`, 'refusals.unexpected'], {
        replace: error instanceof Refusal ? error.facts : {},
      }),
  };
}
