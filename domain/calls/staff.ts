import * as v from 'valibot';
import { MAX_GAMES, MAX_HEADCOUNT } from '../booking/limits';
import type { Booking } from '../records/booking';
import { CLOSURE_REASONS, GRADES } from '../records/venue';
import { cancelReason, guestName, guestPhone } from '../staff/typed';
import { settingsChange } from '../staff/venueSettings';
import { DAY, MINUTE } from '../time';
import { clientMadeId, contract, instant, recordId, wholeNumber, won } from './contract';

const wholeMinute = v.pipe(instant, v.multipleOf(MINUTE));

const aboutBooking = <Entries extends v.ObjectEntries>(entries: Entries) =>
  contract('staff', v.object({ bookingId: recordId, ...entries })).answers<{ booking: Booking }>();

export const staffCalls = {
  checkIn: contract(
    'staff',
    v.union([v.object({ bookingId: recordId }), v.object({ code: v.pipe(v.string(), v.regex(/^\d{6}$/)) })]),
  ).answers<{ booking: Booking }>(),
  endPlay: aboutBooking({}),
  reinstateBooking: aboutBooking({ bayId: recordId }),
  moveBooking: aboutBooking({ bayId: recordId, start: wholeMinute }),
  /** `games` is the count with the new game, so a repeat adds none. */
  addGame: aboutBooking({ games: wholeNumber(2, DAY / MINUTE) }),
  cancelAtVenue: aboutBooking({ reason: cancelReason }),

  /** `paidSoFar` is all the cash that staff saw as paid, online and at the counter. */
  markPaid: aboutBooking({ amount: v.pipe(won, v.minValue(1)), paidSoFar: won }),
  undoPaid: aboutBooking({ paidSoFar: won }),
  settleCounterRefund: aboutBooking({}),
  /** Nicknames by staff id. They are looked up, not stored, so none outlives its account. */
  nameCashiers: contract('staff', v.object({ bookingId: recordId })).answers<{
    names: Record<string, string>;
  }>(),

  bookForGuest: contract(
    'staff',
    v.object({
      id: clientMadeId,
      venueId: recordId,
      /** Null seats a walk-in now. */
      start: v.nullable(wholeMinute),
      games: wholeNumber(1, MAX_GAMES),
      headcount: wholeNumber(1, MAX_HEADCOUNT),
      grade: v.picklist(GRADES),
      bayId: v.nullish(recordId, null),
      name: v.optional(guestName, ''),
      phone: v.optional(guestPhone, ''),
      expectedTotal: won,
    }),
  ).answers<{ booking: Booking }>(),
  updateGuestContact: contract(
    'staff',
    v.object({ bookingId: recordId, name: guestName, phone: guestPhone }),
  ).answers(),

  closeBay: contract(
    'staff',
    v.object({ venueId: recordId, bayId: recordId, until: wholeMinute, reason: v.picklist(CLOSURE_REASONS) }),
  ).answers(),
  reopenBay: contract('staff', v.object({ venueId: recordId, bayId: recordId })).answers(),
  /** `outsideHours` are the ids of the live bookings that a changed calendar would not have allowed, soonest first. */
  saveVenueSettings: contract('staff', v.object({ venueId: recordId, change: settingsChange })).answers<{
    outsideHours: string[];
  }>(),
};

export type StaffReason =
  | 'not-staff'
  | 'not-a-ticket'
  | 'other-venue'
  | 'code-not-today'
  | 'too-early'
  | 'already-checked-in'
  | 'ticket-unpaid'
  | 'ticket-used'
  | 'ticket-cancelled'
  | 'ticket-lapsed'
  | 'balance-changed'
  | 'bay-busy'
  | 'no-time-before-closing'
  | 'too-late-to-reinstate';
