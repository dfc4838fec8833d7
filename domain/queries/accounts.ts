import { select } from '../query';
import { MINUTE, type Instant } from '../time';

/** Longer than a call can run. */
const STALLED_AFTER = 2 * MINUTE;

export const stalledDeletions = (now: Instant) =>
  select('users', {
    where: [['deletingSince', '<=', now - STALLED_AFTER]],
    orderBy: [['deletingSince', 'asc']],
  });

export const bookingsMadeBy = (userId: string) => select('bookings', { where: [['userId', '==', userId]] });

export const counterRefundsDueTo = (userId: string) =>
  select('bookings', {
    where: [
      ['userId', '==', userId],
      ['counterRefundDue', '==', true],
    ],
  });

export const everyPassOf = (userId: string) => select('passes', { where: [['userId', '==', userId]] });

export const contactsOfMember = (userId: string) =>
  select('bookingContacts', { where: [['userId', '==', userId]] });

export const contactsWithNumber = (phone: string) =>
  select('bookingContacts', { where: [['phone', '==', phone]] });
