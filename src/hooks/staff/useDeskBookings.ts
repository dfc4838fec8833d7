// The venue's bookings, live, each with who it is for and as time has left it.
import { useMember } from '@/contexts/SessionContext';
import { bothLoaded, mapLoaded, type Loadable } from '@/utils/loadable';
import { asOf } from '@domain/booking/lifecycle';
import { bookingOfSpan } from '@domain/queries/schedules';
import { venueBookingsOn, venueContactsOn } from '@domain/queries/staff';
import type { Venue } from '@domain/records/venue';
import type { Span } from '@domain/schedule/spans';
import { inDeskOrder, type DeskEntry } from '@domain/staff/dayBook';
import { calendarDay } from '@domain/staff/venueSettings';
import type { Day } from '@domain/time';
import { businessDayAt } from '@domain/venue/hours';
import * as v from 'valibot';
import { useLiveRecord, useLiveRecords } from '../useLive';
import { useMinute } from './useMinute';

/** The day that a link names, or else the business day that is running. */
export function useDeskDay(venue: Venue, linked: string | undefined) {
  const today = businessDayAt(venue, useMinute());
  return { today, day: v.is(calendarDay, linked) ? linked : today };
}

export function useDeskEntries(venueId: string, day: Day) {
  const now = useMinute();
  const both = bothLoaded(
    useLiveRecords(venueBookingsOn(venueId, day)),
    useLiveRecords(venueContactsOn(venueId, day)),
  );
  return mapLoaded(both, ([bookings, contacts]): DeskEntry[] => {
    const contactOf = new Map(contacts.map((contact) => [contact.id, contact]));
    return inDeskOrder(bookings.map((booking) => asOf(booking, now))).map((booking) => ({
      id: booking.id,
      booking,
      contact: contactOf.get(booking.id) ?? null,
    }));
  });
}

/** Null for another venue's booking, which staff can read when it is their own as a player. */
export function useDeskEntry(id: string | null): Loadable<DeskEntry | null> {
  const { staffVenueId } = useMember();
  const now = useMinute();
  const booking = useLiveRecord('bookings', id);
  const stored = useLiveRecord('bookingContacts', id);
  // The rules refuse a contact that was erased with its account, and the booking stands without it.
  const known = stored.error ? { ...stored, data: null, error: null } : stored;
  return mapLoaded(bothLoaded(booking, known), ([found, contact]) =>
    found && found.venueId === staffVenueId ? { id: found.id, booking: asOf(found, now), contact } : null,
  );
}

/** The booking behind a span. It is among the day's, unless the span lies across the day's boundary. */
export function useEntryOfSpan(venueId: string, span: Span | null, ofTheDay: DeskEntry[]) {
  const ref = span && span.kind !== 'closed' ? span.ref : null;
  const listed = ofTheDay.find(({ booking }) => booking.spanRef === ref);
  const elsewhere = useLiveRecords(ref && !listed ? bookingOfSpan(venueId, ref) : null).data?.[0];
  const fetched = useDeskEntry(elsewhere?.id ?? null).data;
  return listed ?? fetched;
}
