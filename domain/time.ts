// Korean time by fixed offset: Korea has no daylight saving, and named zones are unsafe on Hermes.

/** Milliseconds since the epoch. */
export type Instant = number;
/** A Korean calendar date, `YYYY-MM-DD`. Sorts as text. */
export type Day = string;
/** A Korean time of day, `HH:mm`. */
export type ClockTime = string;
/** From `start` up to, and not including, `end`. */
export interface Period {
  start: Instant;
  end: Instant;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
const KOREA_OFFSET = 9 * HOUR;

const koreanIso = (at: Instant) => new Date(at + KOREA_OFFSET).toISOString();

export const dayOf = (at: Instant): Day => koreanIso(at).slice(0, 10);
export const clockTimeOf = (at: Instant): ClockTime => koreanIso(at).slice(11, 16);

export function instantOf(day: Day, time: ClockTime = '00:00'): Instant {
  const minutes = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return Date.parse(day) - KOREA_OFFSET + minutes * MINUTE;
}

export const shiftDay = (day: Day, days: number): Day => dayOf(instantOf(day) + days * DAY);
export const daysBetween = (from: Day, to: Day) => (instantOf(to) - instantOf(from)) / DAY;

/** Both ends included. */
export const daysThrough = (first: Day, last: Day): Day[] =>
  Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => shiftDay(first, index));

/** `weekday` is 0 for Sunday; `month` starts at 1. */
export function calendarOf(day: Day) {
  const date = new Date(day);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    date: date.getUTCDate(),
    weekday: date.getUTCDay(),
  };
}

export const floorToMinute = (at: Instant): Instant => at - (at % MINUTE);
export const overlaps = (a: Period, b: Period) => a.start < b.end && b.start < a.end;
export const covers = (period: Period, at: Instant) => period.start <= at && at < period.end;

export function earliest(instants: (Instant | null)[]): Instant | null {
  const known = instants.filter((at) => at !== null);
  return known.length > 0 ? Math.min(...known) : null;
}
