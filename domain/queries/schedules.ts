import { select } from '../query';
import type { Instant } from '../time';

export const dueSchedules = (now: Instant) =>
  select('schedules', { where: [['dueAt', '<=', now]], orderBy: [['dueAt', 'asc']] });

export const dueBookings = (now: Instant) =>
  select('bookings', { where: [['dueAt', '<=', now]], orderBy: [['dueAt', 'asc']] });

export const bookingOfSpan = (venueId: string, spanRef: string) =>
  select('bookings', {
    where: [
      ['venueId', '==', venueId],
      ['spanRef', '==', spanRef],
    ],
    limit: 1,
  });
