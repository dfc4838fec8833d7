import { mapLoaded, type Loadable } from '@/utils/loadable';
import { MOST_CONTACTS_SEARCHED, venueBookingsWithCode, venueContactsFrom } from '@domain/queries/staff';
import { contactMatches, readSearch } from '@domain/staff/search';
import type { Day } from '@domain/time';
import { useLiveRecords } from '../useLive';

/** A code is found on any date; names and numbers from `from` on, as far as `reached` if there are too many. */
export function useBookingSearch(venueId: string, from: Day, typed: string) {
  const { code, words } = readSearch(typed);
  const withCode = useLiveRecords(code ? venueBookingsWithCode(venueId, code) : null);
  const contacts = useLiveRecords(venueContactsFrom(venueId, from));
  const found: Loadable<{ id: string }[]> = code
    ? withCode
    : mapLoaded(contacts, (all) => all.filter((contact) => words && contactMatches(contact, words)));
  return { found, reached: words ? contacts.data?.[MOST_CONTACTS_SEARCHED - 1]?.day : undefined };
}
