import type { RecordQuery } from '@domain/query';
import { withVenueBook } from '../schedules/withVenueBook';
import type { Server } from '../server';
import { readPages } from '../store/reads';
import { reviseBooking, type BookingChange } from './changeBooking';

/** Applies `change` to every booking that matches `query`, in one transaction for each venue in each page. */
export async function changeBookings(server: Server, query: RecordQuery<'bookings'>, change: BookingChange) {
  for await (const page of readPages(server, query)) {
    for (const venueId of new Set(page.map((booking) => booking.venueId))) {
      const bookingIds = page.filter((booking) => booking.venueId === venueId).map(({ id }) => id);
      await withVenueBook(
        server,
        venueId,
        async (book) => {
          for (const id of bookingIds) await reviseBooking(book, id, change);
        },
        bookingIds.map((id) => ['bookings', id]),
      );
    }
  }
}
