import { asOf } from '@domain/booking/lifecycle';
import type { Booking } from '@domain/records/booking';
import { refuse } from '@domain/refusal';
import type { VenueBook } from '../schedules/VenueBook';
import { withVenueBook } from '../schedules/withVenueBook';
import type { Server } from '../server';
import { readRecord } from '../store/reads';
import { storeBooking } from './storeBooking';

/** One of the venue's bookings, after whatever time has done to it. */
export async function currentBooking(book: VenueBook, id: string) {
  const stored = await book.work.require('bookings', id);
  if (stored.venueId !== book.venue.id) refuse('not-allowed');
  const current = asOf(stored, book.work.now);
  return current === stored ? stored : storeBooking(book, current);
}

export type BookingChange = (booking: Booking, book: VenueBook) => Booking | Promise<Booking>;

/** Stores what `change` makes of the current booking. Returning it untouched writes nothing. */
export async function reviseBooking(book: VenueBook, id: string, change: BookingChange) {
  const booking = await currentBooking(book, id);
  const changed = await change(booking, book);
  return changed === booking ? booking : storeBooking(book, changed);
}

/** `reviseBooking` in a transaction of its own. */
export async function changeBooking(server: Server, id: string, change: BookingChange) {
  const { venueId } = (await readRecord(server, 'bookings', id)) ?? refuse('not-found');
  return withVenueBook(server, venueId, (book) => reviseBooking(book, id, change), [['bookings', id]]);
}
