import * as v from 'valibot';
import { MAX_GAMES, MAX_HEADCOUNT } from '../booking/limits';
import { CASH_METHODS, type Booking } from '../records/booking';
import type { Provider } from '../records/payment';
import { GRADES } from '../records/venue';
import { clientMadeId, contract, instant, recordId, wholeNumber, won } from './contract';

export const bookingCalls = {
  /** Also how the app first learns the server's time. */
  describeService: contract('anyone', v.object({})).answers<{ providers: Provider[] }>(),
  /** Checks membership inside its transaction, which saves a round trip. */
  createBooking: contract(
    'verified',
    v.object({
      id: clientMadeId,
      venueId: recordId,
      start: instant,
      games: wholeNumber(1, MAX_GAMES),
      headcount: wholeNumber(1, MAX_HEADCOUNT),
      grade: v.picklist(GRADES),
      cashMethod: v.picklist(CASH_METHODS),
      couponId: v.nullish(recordId, null),
      passId: v.nullish(recordId, null),
      points: v.optional(won, 0),
      /** The total that the player saw. */
      expectedTotal: won,
    }),
  ).answers<{ booking: Booking }>(),
  cancelBooking: contract('member', v.object({ bookingId: recordId })).answers<{ booking: Booking }>(),
};

export type BookingReason =
  | 'slot-taken'
  | 'start-passed'
  | 'too-far-ahead'
  | 'outside-hours'
  | 'past-closing'
  | 'venue-shut'
  | 'venue-hidden'
  | 'no-such-bay'
  | 'id-reused'
  | 'price-changed'
  | 'too-many-unpaid'
  | 'method-unavailable'
  | 'coupon-unusable'
  | 'pass-unusable'
  | 'not-enough-points'
  | 'too-late-to-cancel'
  | 'booking-moved-on';
