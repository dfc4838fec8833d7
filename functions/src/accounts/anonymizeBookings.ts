import { fateOnDeletion } from '@domain/account/deletion';
import { cancelWithoutRefund, cancelWithRefund } from '@domain/booking/lifecycle';
import { bookingsMadeBy } from '@domain/queries/accounts';
import type { Booking } from '@domain/records/booking';
import type { Instant } from '@domain/time';
import { changeBookings } from '../bookings/changeBookings';
import { storeBooking } from '../bookings/storeBooking';
import type { Server } from '../server';

const removeHost = (booking: Booking): Booking => ({ ...booking, userId: null, hostNickname: null });

/** Cancels the upcoming bookings of `userId`, and clears the host fields of all their bookings. */
export const anonymizeBookings = (server: Server, userId: string, requestedAt: Instant) =>
  changeBookings(server, bookingsMadeBy(userId), async (booking, book) => {
    if (booking.userId === null) return booking;
    const outcome = fateOnDeletion(booking, requestedAt);
    if (outcome === 'kept') return removeHost(booking);
    const cancelBooking = outcome === 'refunded' ? cancelWithRefund : cancelWithoutRefund;
    const cancelled = cancelBooking(booking, { by: 'accountDeleted', at: book.work.now, reason: null });
    // Stored before userId is cleared, because storeBooking returns points and pass games to that user.
    return removeHost(await storeBooking(book, cancelled));
  });
