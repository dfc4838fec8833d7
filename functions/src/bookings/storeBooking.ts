// The only writer of bookings. Whatever must agree with a booking is brought into line here.
import { asOf, isLive, spanOf, statusEndsAt } from '@domain/booking/lifecycle';
import { nextReminderAt } from '@domain/booking/reminders';
import { timeGained } from '@domain/booking/room';
import { bookingOfSpan } from '@domain/queries/schedules';
import type { Booking } from '@domain/records/booking';
import { refuse } from '@domain/refusal';
import { daysTouchedBy } from '@domain/schedule/bayState';
import { hasLapsed, isFreeDuring } from '@domain/schedule/spans';
import { staffNewsTimeOf } from '@domain/staff/news';
import { earliest, overlaps } from '@domain/time';
import { isDeepStrictEqual } from 'node:util';
import { announceBooking } from '../notices/announceBooking';
import { alignPayment } from '../payments/alignPayment';
import type { VenueBook } from '../schedules/VenueBook';
import type { Work } from '../store/Work';
import { alignParty } from '../together/alignParty';
import { alignWallet } from '../wallet/alignWallet';

export async function storeBooking(book: VenueBook, changed: Booking): Promise<Booking> {
  const { work } = book;
  const before = await work.find('bookings', changed.id);
  let booking = withDerivedFields(book, before, changed);
  await alignSchedules(book, before, booking);
  await alignContact(work, before, booking);
  await alignUnpaidCount(work, before, booking);
  await alignPayment(work, before, booking);
  booking = await alignWallet(work, before, booking);
  booking = await alignParty(work, before, booking);
  await announceBooking(work, before, booking);
  return work.put('bookings', booking);
}

function withDerivedFields(
  { venue, work: { now } }: VenueBook,
  before: Booking | null,
  booking: Booking,
): Booking {
  const { userId, refund, status, start } = booking;
  const span = spanOf(booking);
  const sameAppointment = before?.status === status && before.start === start;
  const reminder = sameAppointment ? booking.remindAt : nextReminderAt(start, now);
  const remindAt = status === 'confirmed' && userId ? reminder : null;
  return {
    ...booking,
    updatedAt: now,
    scheduleDays: span ? daysTouchedBy(venue, span) : [],
    memberIds: [...(userId ? [userId] : []), ...booking.companions.map((companion) => companion.userId)],
    counterRefundDue: refund !== null && refund.counter > 0 && refund.counterSettledAt === null,
    staffNewsAt: staffNewsTimeOf(before, booking, now),
    remindAt,
    dueAt: earliest([remindAt, statusEndsAt(booking)]),
  };
}

const placeOf = (booking: Booking) => [booking.bayId, booking.scheduleDays, spanOf(booking)];

async function alignSchedules(book: VenueBook, before: Booking | null, booking: Booking) {
  if (before) {
    if (isDeepStrictEqual(placeOf(before), placeOf(booking))) return;
    for (const day of before.scheduleDays) {
      await book.changeSpans(day, before.bayId, (spans) => spans.filter(({ ref }) => ref !== before.spanRef));
    }
  }
  const span = spanOf(booking);
  if (!span) return;
  const { work, venue } = book;
  const gained = timeGained(before, booking);
  for (const day of booking.scheduleDays) {
    const neighbours = (await book.spansOn(day))[booking.bayId] ?? [];
    // Every action looks for room first. This keeps one that forgets from selling a bay twice.
    if (!gained.every((period) => isFreeDuring(neighbours, period, work.now))) refuse('slot-taken');
    // Selling a lapsed booking's time settles that booking, without waiting for the sweep.
    for (const { ref } of neighbours.filter((other) => hasLapsed(other, work.now) && overlaps(other, span))) {
      for (const lapsed of await work.query(bookingOfSpan(venue.id, ref)))
        await storeBooking(book, asOf(lapsed, work.now));
    }
    await book.changeSpans(day, booking.bayId, (spans) => [...spans, span]);
  }
}

async function alignContact(work: Work, before: Booking | null, { id, day }: Booking) {
  const contact = before && before.day !== day && (await work.find('bookingContacts', id));
  if (contact) work.put('bookingContacts', { ...contact, day });
}

const unpaidStartOf = (booking: Booking | null) =>
  booking && isLive(booking) && booking.paidAt === null ? booking.start : null;

async function alignUnpaidCount(work: Work, before: Booking | null, booking: Booking) {
  const start = unpaidStartOf(booking);
  if (!booking.userId || start === unpaidStartOf(before)) return;
  const host = await work.find('users', booking.userId);
  if (!host) return;
  const { [booking.id]: _previous, ...others } = host.unpaidStarts;
  work.put('users', { ...host, unpaidStarts: start === null ? others : { ...others, [booking.id]: start } });
}
