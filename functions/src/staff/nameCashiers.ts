import { refuse } from '@domain/refusal';
import type { Handler } from '../calls/handler';
import { readRecord } from '../store/reads';
import { ownVenueId } from './ownVenue';

export const nameCashiers: Handler<'nameCashiers'> = async (server, { bookingId }, staff) => {
  const { venueId, counterPayments } =
    (await readRecord(server, 'bookings', bookingId)) ?? refuse('not-found');
  ownVenueId(staff, venueId);
  const ids = [...new Set(counterPayments.flatMap(({ staffId }) => staffId || []))];
  const cashiers = await Promise.all(ids.map((id) => readRecord(server, 'users', id)));
  return { names: Object.fromEntries(cashiers.flatMap((user) => (user ? [[user.id, user.nickname]] : []))) };
};
