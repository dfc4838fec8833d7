// The limits on what staff may set for their venue.
import * as v from 'valibot';
import { wholeNumber } from '../calls/contract';
import { GRADES, type Venue } from '../records/venue';
import { dayOf, instantOf, shiftDay, type Instant } from '../time';

export const GAME_MINUTES = { min: 5, max: 120 };
export const GAME_PRICE = { min: 100, max: 1_000_000 };
const MAX_CLOSED_DATES = 400;

const clockTime = v.pipe(v.string(), v.isoTime());

export const calendarDay = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((day) => !Number.isNaN(instantOf(day)) && dayOf(instantOf(day)) === day),
);

export const gamePrice = wholeNumber(GAME_PRICE.min, GAME_PRICE.max);

/** Only what changes is sent, so that two staff editing different things keep both edits. */
export const settingsChange = v.strictObject({
  openTime: v.exactOptional(clockTime),
  closeTime: v.exactOptional(clockTime),
  daysOff: v.exactOptional(v.pipe(v.array(wholeNumber(0, 6)), v.maxLength(7))),
  closedDates: v.exactOptional(v.pipe(v.array(calendarDay), v.maxLength(MAX_CLOSED_DATES))),
  minutesPerGame: v.exactOptional(wholeNumber(GAME_MINUTES.min, GAME_MINUTES.max)),
  pricePerGame: v.exactOptional(v.record(v.picklist(GRADES), gamePrice)),
});
export type SettingsChange = v.InferOutput<typeof settingsChange>;

export function withSettings(venue: Venue, change: SettingsChange, now: Instant): Venue {
  const { daysOff, closedDates } = { ...venue, ...change };
  // Yesterday's business day may still be running.
  const yesterday = shiftDay(dayOf(now), -1);
  return {
    ...venue,
    ...change,
    daysOff: [...new Set(daysOff)].sort(),
    closedDates: [...new Set(closedDates)].filter((day) => day >= yesterday).sort(),
    pricePerGame: { ...venue.pricePerGame, ...change.pricePerGame },
  };
}
