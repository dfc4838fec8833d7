import { select } from '../query';

export const liveBookingsOf = (userId: string) =>
  select('bookings', {
    where: [
      ['memberIds', 'array-contains', userId],
      ['status', 'in', ['pending', 'confirmed', 'checkedIn']],
    ],
    orderBy: [['start', 'asc']],
  });

export const pastBookingsOf = (userId: string) =>
  select('bookings', {
    where: [
      ['memberIds', 'array-contains', userId],
      ['status', 'in', ['completed', 'cancelled', 'noShow']],
    ],
    orderBy: [['start', 'desc']],
    limit: 20,
  });

export const lastBookingBy = (userId: string) =>
  select('bookings', { where: [['userId', '==', userId]], orderBy: [['createdAt', 'desc']], limit: 1 });
