import { fateOnDeletion } from '@domain/account/deletion';
import { cancelWithoutRefund, cancelWithRefund } from '@domain/booking/lifecycle';
import { bookingsMadeBy } from '@domain/queries/accounts';
import type { Instant } from '@domain/time';
import { currentBooking } from '../bookings/changeBooking';
import { storeBooking } from '../bookings/storeBooking';
import type { VenueBook } from '../schedules/VenueBook';
import { withVenueBook } from '../schedules/withVenueBook';
import type { Server } from '../server';
import { readPages } from '../store/reads';

async function disown(book: VenueBook, id: string, askedAt: Instant) {
  let booking = await currentBooking(book, id);
  if (booking.userId === null) return;
  const fate = fateOnDeletion(booking, askedAt);
  if (fate !== 'kept') {
    const cancel = fate === 'refunded' ? cancelWithRefund : cancelWithoutRefund;
    // Stored while it still has its host, whose wallet takes back what it used.
    booking = await storeBooking(
      book,
      cancel(booking, { by: 'accountDeleted', at: book.work.now, reason: null }),
    );
  }
  await storeBooking(book, { ...booking, userId: null, hostNickname: null });
}

/** Cancels the member's coming bookings, and leaves all of theirs to the venues' records without a name. */
export async function disownBookings(server: Server, userId: string, askedAt: Instant) {
  for await (const page of readPages(server, bookingsMadeBy(userId))) {
    for (const venueId of new Set(page.map((booking) => booking.venueId))) {
      const ids = page.filter((booking) => booking.venueId === venueId).map(({ id }) => id);
      await withVenueBook(
        server,
        venueId,
        async (book) => {
          for (const id of ids) await disown(book, id, askedAt);
        },
        ids.map((id) => ['bookings', id]),
      );
    }
  }
}
