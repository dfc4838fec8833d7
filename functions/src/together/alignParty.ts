import type { Booking } from '@domain/records/booking';
import type { Work } from '../store/Work';

/** Brings a booking's join and invitations into line with it. */
export async function alignParty(work: Work, before: Booking | null, booking: Booking): Promise<Booking> {
  if (booking.joinId && booking.status === 'cancelled' && before?.status !== 'cancelled') {
    work.put('joins', { ...(await work.require('joins', booking.joinId)), status: 'closed' });
  }
  return booking;
}
