// Business days and opening hours.
import type { VenueHours } from '../records/venue';
import {
  calendarOf,
  covers,
  DAY,
  dayOf,
  instantOf,
  shiftDay,
  type Day,
  type Instant,
  type Period,
} from '../time';

export function openingOn({ openTime, closeTime }: VenueHours, day: Day): Period {
  return {
    start: instantOf(day, openTime),
    end: instantOf(day, closeTime) + (closeTime <= openTime ? DAY : 0),
  };
}

/** Every instant has one business day: its date, or the day before until that day has closed. */
export function businessDayAt(hours: VenueHours, at: Instant): Day {
  const date = dayOf(at);
  const stillYesterday = hours.closeTime <= hours.openTime && at < instantOf(date, hours.closeTime);
  return stillYesterday ? shiftDay(date, -1) : date;
}

export const isShutOn = (hours: VenueHours, day: Day) =>
  hours.daysOff.includes(calendarOf(day).weekday) || hours.closedDates.includes(day);

export function isOpenAt(hours: VenueHours, at: Instant) {
  const day = businessDayAt(hours, at);
  return !isShutOn(hours, day) && covers(openingOn(hours, day), at);
}
