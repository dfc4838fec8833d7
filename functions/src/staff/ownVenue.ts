// Staff act only within the venue that their link names.
import { asOf } from '@domain/booking/lifecycle';
import type { Floor } from '@domain/booking/rearrange';
import type { Booking } from '@domain/records/booking';
import { refuse } from '@domain/refusal';
import type { Instant } from '@domain/time';
import { businessDayAt } from '@domain/venue/hours';
import { reviseBooking, type BookingChange } from '../bookings/changeBooking';
import type { Callers } from '../calls/handler';
import type { VenueBook } from '../schedules/VenueBook';
import { withVenueBook } from '../schedules/withVenueBook';
import type { Server } from '../server';

type Staff = Callers['staff'];

export const ownVenueId = (staff: Staff, venueId: string) =>
  venueId === staff.staffVenueId ? venueId : refuse('not-allowed');

export async function changeOwnBooking(
  server: Server,
  staff: Staff,
  id: string,
  change: BookingChange,
): Promise<{ booking: Booking }> {
  // A change can bring a deadline into the past: undoing a late group's payment makes it a no-show.
  const settled: BookingChange = async (booking, book) => asOf(await change(booking, book), book.work.now);
  const revise = (book: VenueBook) => reviseBooking(book, id, settled);
  return { booking: await withVenueBook(server, staff.staffVenueId, revise, [['bookings', id]]) };
}

export const bayOf = ({ venue }: VenueBook, bayId: string) =>
  venue.bays.find(({ id }) => id === bayId) ?? refuse('no-such-bay');

/** What stands in the way of play at `start`, and of taking a bay from now until then. */
export async function floorAt(book: VenueBook, start: Instant): Promise<Floor> {
  const {
    venue,
    work: { now },
  } = book;
  const taken: Floor['taken'] = {};
  for (const day of new Set([now, start].map((at) => businessDayAt(venue, at)))) {
    for (const [bayId, spans] of Object.entries(await book.spansOn(day)))
      taken[bayId] = [...(taken[bayId] ?? []), ...spans];
  }
  return { venue, taken, now };
}
