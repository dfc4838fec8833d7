// A member of staff at work, through the real calls.
import { cashPaid } from '@domain/booking/balance';
import type { CallInput } from '@domain/calls';
import type { Booking } from '@domain/records/booking';
import type { BaySummary, Venue } from '@domain/records/venue';
import type { SettingsChange } from '@domain/staff/venueSettings';
import type { Instant } from '@domain/time';
import { randomUUID } from 'node:crypto';
import type { Stage } from './stage';

const bookingIn = ({ booking }: { booking: Booking }) => booking;

/** Each action sends the figures of the booking as it is handed in, as a screen showing that booking would. */
export function counterOf({ call }: Stage, staff: { id: string }, venue: Venue) {
  const venueId = venue.id;
  return {
    /** Two standard games for two, unless `wishes` say otherwise. A null start seats a walk-in. */
    book(start: Instant | null, wishes: Partial<CallInput<'bookForGuest'>> = {}) {
      const { games = 2, grade = 'standard' } = wishes;
      const expectedTotal = (venue.pricePerGame[grade] ?? 0) * games;
      const request = {
        id: randomUUID(),
        venueId,
        start,
        games,
        grade,
        headcount: 2,
        expectedTotal,
        ...wishes,
      };
      return call(staff, 'bookForGuest', request).then(bookingIn);
    },
    checkIn: ({ id }: Booking) => call(staff, 'checkIn', { bookingId: id }).then(bookingIn),
    endPlay: ({ id }: Booking) => call(staff, 'endPlay', { bookingId: id }).then(bookingIn),
    markPaid(booking: Booking) {
      const paidSoFar = cashPaid(booking);
      return call(staff, 'markPaid', {
        bookingId: booking.id,
        paidSoFar,
        amount: booking.amount - paidSoFar,
      }).then(bookingIn);
    },
    undoPaid: (booking: Booking) =>
      call(staff, 'undoPaid', { bookingId: booking.id, paidSoFar: cashPaid(booking) }).then(bookingIn),
    settleRefund: ({ id }: Booking) => call(staff, 'settleCounterRefund', { bookingId: id }).then(bookingIn),
    addGame: ({ id, games }: Booking) =>
      call(staff, 'addGame', { bookingId: id, games: games + 1 }).then(bookingIn),
    cancel: ({ id }: Booking, reason = '손님 요청') =>
      call(staff, 'cancelAtVenue', { bookingId: id, reason }).then(bookingIn),
    move: ({ id, bayId, start }: Booking, to: { bayId?: string; start?: Instant }) =>
      call(staff, 'moveBooking', { bookingId: id, bayId, start, ...to }).then(bookingIn),
    reinstate: (booking: Booking, bayId = booking.bayId) =>
      call(staff, 'reinstateBooking', { bookingId: booking.id, bayId }).then(bookingIn),
    closeBay: (bay: BaySummary, until: Instant) =>
      call(staff, 'closeBay', { venueId, bayId: bay.id, until, reason: 'repair' }),
    reopenBay: (bay: BaySummary) => call(staff, 'reopenBay', { venueId, bayId: bay.id }),
    saveSettings: (change: SettingsChange) => call(staff, 'saveVenueSettings', { venueId, change }),
  };
}
