import { liveBookingsOf, pastBookingsOf } from '@domain/queries/bookings';
import { refuse } from '@domain/refusal';
import { RATES } from '@domain/together/limits';
import { outingOf } from '@domain/together/party';
import { holdSeat, isCompanion, seatsCanChange } from '@domain/together/seats';
import { changeBooking } from '../bookings/changeBooking';
import type { Handler } from '../calls/handler';
import { activeMember } from '../members/activeMember';
import type { Server } from '../server';
import { countAgainst } from '../store/rateLimit';
import { readRecord, readRecords } from '../store/reads';
import { canReach, changeAsHost } from './guards';
import { pairId } from './pairId';
import { giveUpSeat, seatCompanion, takeBackSeat } from './seating';
import { tellFromHost, tellHost } from './tell';

/** Someone who opted out of search can be invited only by their recent companions. */
async function isOpenTo(server: Server, userId: string, hostId: string) {
  if ((await readRecord(server, 'users', userId))?.searchable) return true;
  const recent = await Promise.all(
    [liveBookingsOf(hostId), pastBookingsOf(hostId)].map((wanted) => readRecords(server, wanted)),
  );
  return recent.flat().some(({ memberIds }) => memberIds.includes(userId));
}

export const inviteMember: Handler<'inviteMember'> = async (server, { bookingId, userId }, host) => {
  const approachable = await isOpenTo(server, userId, host.id);
  await changeAsHost(server, bookingId, host, async (booking, work) => {
    if (booking.invitedIds.includes(userId) || isCompanion(booking, userId)) return booking;
    const holding = holdSeat(booking, userId);
    const guest = await work.find('users', userId);
    if (!approachable || !canReach(host, guest)) refuse('member-unavailable');
    const id = pairId(bookingId, userId);
    await countAgainst(work, [
      { key: `invitations by ${host.id}`, ...RATES.invitations },
      { key: `invitation ${id}`, ...RATES.repeatInvitations },
    ]);
    work.put('invitations', {
      ...outingOf(booking),
      id,
      bookingId,
      fromUserId: host.id,
      fromNickname: host.nickname,
      toUserId: userId,
      toNickname: guest.nickname,
      status: 'sent',
      sentAt: work.now,
      dueAt: booking.start,
    });
    await tellFromHost(work, booking, 'invited', userId);
    return holding;
  });
  return {};
};

export const withdrawInvitation: Handler<'withdrawInvitation'> = async (
  server,
  { bookingId, userId },
  host,
) => {
  await changeAsHost(server, bookingId, host, async (booking, work) => {
    if (isCompanion(booking, userId)) refuse('invitation-gone');
    return booking.invitedIds.includes(userId) ? takeBackSeat(work, booking, userId) : booking;
  });
  return {};
};

export const answerInvitation: Handler<'answerInvitation'> = async (
  server,
  { bookingId, accept },
  { id },
) => {
  await changeBooking(server, bookingId, async (booking, { work }) => {
    const invitation = await work.find('invitations', pairId(bookingId, id));
    if (invitation?.status === (accept ? 'accepted' : 'declined')) return booking;
    if (!booking.invitedIds.includes(id) || !seatsCanChange(booking, work.now)) refuse('invitation-gone');
    const guest = { userId: id, nickname: activeMember(await work.find('users', id)).nickname };
    if (!accept) return giveUpSeat(work, booking, guest);
    await tellHost(work, booking, 'invitationAccepted', guest);
    return seatCompanion(work, booking, { ...guest, via: 'invitation' });
  });
  return {};
};
