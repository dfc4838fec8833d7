import { become } from '@domain/booking/lifecycle';
import type { paymentCalls } from '@domain/calls/payments';
import { refuse } from '@domain/refusal';
import { changeBooking } from '../bookings/changeBooking';
import type { HandlersOf } from '../calls/handler';
import { orderPass } from './orderPass';
import { startPayment } from './startPayment';

export const paymentHandlers: HandlersOf<typeof paymentCalls> = {
  startPayment,
  orderPass,
  switchToPayAtVenue: async (server, { bookingId }, member) => ({
    booking: await changeBooking(server, bookingId, (booking) => {
      if (booking.userId !== member.id) refuse('not-allowed');
      if (booking.status === 'confirmed') return booking;
      if (booking.status !== 'pending') refuse('booking-moved-on', { status: booking.status });
      return { ...become(booking, 'confirmed'), payMethod: 'onSite', holdUntil: null };
    }),
  }),
};
