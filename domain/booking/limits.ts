import { HOUR, MINUTE } from '../time';

export const MAX_GAMES = 6;
export const MAX_HEADCOUNT = 4;
export const DEFAULT_GAMES = 2;
export const DEFAULT_HEADCOUNT = 2;
export const MAX_DAYS_AHEAD = 60;
export const MAX_UNPAID_BOOKINGS = 10;

export const PAYMENT_HOLD = 10 * MINUTE;
export const FREE_CANCEL_LEAD = 2 * HOUR;
export const CHECK_IN_LEAD = 30 * MINUTE;
export const NO_SHOW_GRACE = 15 * MINUTE;
