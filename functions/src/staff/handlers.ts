import { endPlay } from '@domain/booking/arrival';
import { markPaid, settleCounterRefund, undoPayment } from '@domain/booking/counterMoney';
import { cancelWithRefund } from '@domain/booking/lifecycle';
import type { staffCalls } from '@domain/calls/staff';
import type { HandlersOf } from '../calls/handler';
import { bookForGuest } from './bookForGuest';
import { checkIn } from './checkIn';
import { closeBay, reopenBay } from './closures';
import { updateGuestContact } from './guestContacts';
import { nameCashiers } from './nameCashiers';
import { changeOwnBooking } from './ownVenue';
import { addGame, moveBooking, reinstateBooking } from './rearrange';
import { saveVenueSettings } from './saveVenueSettings';

export const staffHandlers: HandlersOf<typeof staffCalls> = {
  checkIn,
  reinstateBooking,
  moveBooking,
  addGame,
  nameCashiers,
  bookForGuest,
  updateGuestContact,
  closeBay,
  reopenBay,
  saveVenueSettings,
  endPlay: (server, { bookingId }, staff) =>
    changeOwnBooking(server, staff, bookingId, (booking, { work }) => endPlay(booking, work.now)),
  cancelAtVenue: (server, { bookingId, reason }, staff) =>
    changeOwnBooking(server, staff, bookingId, (booking, { work }) =>
      booking.status === 'cancelled'
        ? booking
        : cancelWithRefund(booking, { by: 'venue', at: work.now, reason }),
    ),
  markPaid: (server, { bookingId, ...seen }, staff) =>
    changeOwnBooking(server, staff, bookingId, (booking, { work }) =>
      markPaid(booking, { ...seen, staffId: staff.id }, work.now),
    ),
  undoPaid: (server, { bookingId, paidSoFar }, staff) =>
    changeOwnBooking(server, staff, bookingId, (booking) => undoPayment(booking, paidSoFar)),
  settleCounterRefund: (server, { bookingId }, staff) =>
    changeOwnBooking(server, staff, bookingId, (booking, { work }) => settleCounterRefund(booking, work.now)),
};
