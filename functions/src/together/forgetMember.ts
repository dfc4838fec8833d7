import { noticesNaming, noticesOf } from '@domain/queries/notices';
import {
  bookingsSeating,
  invitationsAwaiting,
  invitationsFrom,
  invitationsTo,
  joinsNaming,
  membersBlocking,
  messagesBy,
  reportsAbout,
  reportsBy,
  requestsBy,
  requestsTo,
} from '@domain/queries/together';
import { freeSeat, seatsCanChange } from '@domain/together/seats';
import { changeBooking } from '../bookings/changeBooking';
import { changeBookings } from '../bookings/changeBookings';
import type { Server } from '../server';
import { readRecords } from '../store/reads';
import { eraseEach, patchEach, reviseEach } from '../store/reviseEach';
import { stopWaiting } from './joinRequests';
import { storeJoin } from './storeJoin';
import { tellHost } from './tell';

/**
 * Frees a deleted member's seats, and takes their name and id out of all that members share. Their own
 * bookings must be cancelled first. Safe to run again.
 */
export async function forgetMember(server: Server, userId: string) {
  await leaveBookings(server, userId);
  await leaveJoins(server, userId);
  await Promise.all([
    eraseEach(server, invitationsTo(userId)),
    eraseEach(server, invitationsFrom(userId)),
    eraseEach(server, requestsTo(userId)),
    eraseEach(server, noticesOf(userId)),
    patchEach(server, noticesNaming(userId), { actorId: null, actorNickname: null }),
    patchEach(server, messagesBy(userId), { senderId: null }),
    patchEach(server, reportsAbout(userId), { senderId: null }),
    patchEach(server, reportsBy(userId), { reporterId: null }),
    reviseEach(server, membersBlocking(userId), (work, member) =>
      work.put('users', { ...member, blockedIds: member.blockedIds.filter((id) => id !== userId) }),
    ),
  ]);
}

async function leaveBookings(server: Server, userId: string) {
  for (const { bookingId } of await readRecords(server, invitationsAwaiting(userId)))
    await changeBooking(server, bookingId, (booking) => freeSeat(booking, userId));
  await changeBookings(server, bookingsSeating(userId), async (booking, { work }) => {
    if (booking.userId === userId) return { ...booking, hostNickname: null };
    if (seatsCanChange(booking, work.now)) await tellHost(work, booking, 'companionLeft', null);
    return freeSeat(booking, userId);
  });
}

async function leaveJoins(server: Server, userId: string) {
  await reviseEach(server, requestsBy(userId), async (work, { id, joinId }) => {
    work.remove('joinRequests', id);
    await stopWaiting(work, await work.require('joins', joinId), userId);
  });
  await reviseEach(server, joinsNaming(userId), (work, join) => {
    const { [userId]: _forgotten, ...nicknames } = join.nicknames;
    return storeJoin(work, { ...join, nicknames, namedIds: join.namedIds.filter((id) => id !== userId) });
  });
}
