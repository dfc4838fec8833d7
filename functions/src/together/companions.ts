// Leaving and being removed, which are the same for an invited and a joined companion.
import { refuse } from '@domain/refusal';
import { isCompanion, seatsCanChange } from '@domain/together/seats';
import { changeBooking } from '../bookings/changeBooking';
import type { Handler } from '../calls/handler';
import { changeAsHost } from './guards';
import { pairId } from './pairId';
import { giveUpSeat, takeBackSeat } from './seating';

export const leaveBooking: Handler<'leaveBooking'> = async (server, { bookingId }, { id, nickname }) => {
  await changeBooking(server, bookingId, (booking, { work }) => {
    if (!isCompanion(booking, id)) refuse('not-allowed');
    if (!seatsCanChange(booking, work.now)) refuse('seats-closed');
    return giveUpSeat(work, booking, { userId: id, nickname });
  });
  return {};
};

export const removeCompanion: Handler<'removeCompanion'> = async (server, { bookingId, userId }, host) => {
  await changeAsHost(server, bookingId, host, async (booking, work) => {
    const { joinId, companions } = booking;
    const companion = companions.find((each) => each.userId === userId);
    if (!companion) return booking;
    if (joinId) {
      work.put('joinRequests', {
        id: pairId(joinId, userId),
        joinId,
        hostId: host.id,
        userId,
        nickname: companion.nickname,
        status: 'removed',
        at: work.now,
      });
    }
    return takeBackSeat(work, booking, userId);
  });
  return {};
};
