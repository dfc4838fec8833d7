import { nextReminderAt, reminderKindAt } from '@domain/booking/reminders';
import { dueBookings, dueSchedules } from '@domain/queries/schedules';
import { notifyParty } from '../notices/notify';
import { withVenueBook } from '../schedules/withVenueBook';
import { deleteExpiredGuestContacts } from '../staff/guestContacts';
import { dueJob } from '../sweep/dueJob';
import { currentBooking } from './changeBooking';
import { storeBooking } from './storeBooking';

export const bookingJobs = [
  dueJob(dueBookings, (server, { id, venueId }) =>
    withVenueBook(
      server,
      venueId,
      async (book) => {
        const { work } = book;
        const booking = await currentBooking(book, id);
        if (booking.remindAt === null || work.now < booking.remindAt) return;
        const kind = reminderKindAt(booking.start, work.now);
        if (kind) await notifyParty(work, kind, booking);
        await storeBooking(book, { ...booking, remindAt: nextReminderAt(booking.start, work.now) });
      },
      [['bookings', id]],
    ),
  ),
  // Opening a due schedule is enough: the book stores the states that time has changed.
  dueJob(dueSchedules, (server, { id, venueId, day }) =>
    withVenueBook(server, venueId, (book) => book.spansOn(day), [['schedules', id]]),
  ),
  deleteExpiredGuestContacts,
];
