import { select } from '../query';
import type { Day, Instant } from '../time';

const LIVE = ['pending', 'confirmed', 'checkedIn'];
export const MOST_CONTACTS_SEARCHED = 1000;
const MOST_NEWS = 50;

export const venueBookingsOn = (venueId: string, day: Day) =>
  select('bookings', {
    where: [
      ['venueId', '==', venueId],
      ['day', '==', day],
    ],
  });

export const venueContactsOn = (venueId: string, day: Day) =>
  select('bookingContacts', {
    where: [
      ['venueId', '==', venueId],
      ['day', '==', day],
    ],
  });

export const venueContactsFrom = (venueId: string, day: Day) =>
  select('bookingContacts', {
    where: [
      ['venueId', '==', venueId],
      ['day', '>=', day],
    ],
    orderBy: [['day', 'asc']],
    limit: MOST_CONTACTS_SEARCHED,
  });

/** Of any day: a code is unique only within its own. */
export const venueBookingsWithCode = (venueId: string, code: string) =>
  select('bookings', {
    where: [
      ['venueId', '==', venueId],
      ['code', '==', code],
    ],
  });

export const liveVenueBookings = (venueId: string) =>
  select('bookings', {
    where: [
      ['venueId', '==', venueId],
      ['status', 'in', LIVE],
    ],
  });

export const liveBayBookingsBefore = (venueId: string, bayId: string, until: Instant) =>
  select('bookings', {
    where: [
      ['venueId', '==', venueId],
      ['bayId', '==', bayId],
      ['status', 'in', LIVE],
      ['start', '<', until],
    ],
    orderBy: [['start', 'asc']],
  });

export const counterRefundsDue = (venueId: string) =>
  select('bookings', {
    where: [
      ['venueId', '==', venueId],
      ['counterRefundDue', '==', true],
    ],
  });

/** Oldest first, so that marking a full page as seen brings up the rest. */
export const staffNewsSince = (venueId: string, since: Instant) =>
  select('bookings', {
    where: [
      ['venueId', '==', venueId],
      ['staffNewsAt', '>', since],
    ],
    orderBy: [['staffNewsAt', 'asc']],
    limit: MOST_NEWS,
  });

export const selectGuestContactsBefore = (day: Day) =>
  select('bookingContacts', {
    where: [
      ['userId', '==', null],
      ['day', '<', day],
    ],
    orderBy: [['day', 'asc']],
  });
