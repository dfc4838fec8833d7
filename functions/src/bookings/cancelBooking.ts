import { cancelWithRefund, playerMayCancel } from '@domain/booking/lifecycle';
import { refuse } from '@domain/refusal';
import type { Handler } from '../calls/handler';
import { changeBooking } from './changeBooking';

export const cancelBooking: Handler<'cancelBooking'> = async (server, { bookingId }, member) => ({
  booking: await changeBooking(server, bookingId, (booking, { work: { now } }) => {
    if (booking.userId !== member.id) refuse('not-allowed');
    if (booking.status === 'cancelled') return booking;
    if (!playerMayCancel(booking, now)) refuse('too-late-to-cancel');
    return cancelWithRefund(booking, { by: 'player', at: now, reason: null });
  }),
});
