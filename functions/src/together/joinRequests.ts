import type { Booking } from '@domain/records/booking';
import type { Join } from '@domain/records/together';
import { refuse } from '@domain/refusal';
import { joinStatusAt } from '@domain/together/join';
import { MAX_WAITING_REQUESTS, RATES } from '@domain/together/limits';
import { invitationMustYield, isCompanion } from '@domain/together/seats';
import { changeBooking } from '../bookings/changeBooking';
import type { Handler } from '../calls/handler';
import { activeMember } from '../members/activeMember';
import type { Server } from '../server';
import { countAgainst } from '../store/rateLimit';
import { readRecord } from '../store/reads';
import type { Work } from '../store/Work';
import { canReach, requireUpcomingHost } from './guards';
import { pairId } from './pairId';
import { seatCompanion, takeBackSeat } from './seating';
import { storeJoin } from './storeJoin';
import { tellFromHost, tellHost } from './tell';

/** Runs in the transaction of the join's booking. The answer is empty, since the caller may have no seat. */
async function changeJoined(
  server: Server,
  joinId: string,
  change: (booking: Booking, join: Join, work: Work) => Promise<Booking>,
) {
  const { bookingId } = (await readRecord(server, 'joins', joinId)) ?? refuse('not-found');
  await changeBooking(server, bookingId, async (booking, { work }) =>
    change(booking, await work.require('joins', joinId), work),
  );
  return {};
}

export const stopWaiting = (work: Work, join: Join, userId: string) =>
  storeJoin(work, { ...join, waitingIds: join.waitingIds.filter((id) => id !== userId) });

export const requestJoin: Handler<'requestJoin'> = (server, { joinId }, { id: userId }) =>
  changeJoined(server, joinId, async (booking, join, work) => {
    if (join.memberIds.includes(userId) || join.waitingIds.includes(userId)) return booking;
    const status = joinStatusAt(join, work.now);
    if (status === 'full') refuse('no-seats');
    if (status === 'closed' || !join.hostId) refuse('join-unavailable');

    const id = pairId(joinId, userId);
    await work.preload([
      ['users', userId],
      ['users', join.hostId],
      ['joinRequests', id],
    ]);
    const member = activeMember(await work.find('users', userId));
    const wasRefused = await work.find('joinRequests', id);
    if (wasRefused || !canReach(member, await work.find('users', join.hostId))) refuse('join-unavailable');
    if (join.waitingIds.length >= MAX_WAITING_REQUESTS) refuse('too-many-requests');
    await countAgainst(work, [
      { key: `join requests by ${userId}`, ...RATES.requests },
      { key: `join request ${id}`, ...RATES.repeatRequests },
    ]);

    const person = { userId, nickname: member.nickname };
    work.put('joinRequests', { ...person, id, joinId, hostId: join.hostId, status: 'waiting', at: work.now });
    await storeJoin(work, { ...join, waitingIds: [...join.waitingIds, userId] });
    await tellHost(work, booking, 'joinRequested', person);
    return booking;
  });

export const withdrawJoinRequest: Handler<'withdrawJoinRequest'> = (server, { joinId }, { id: userId }) =>
  changeJoined(server, joinId, async (booking, join, work) => {
    if (!join.waitingIds.includes(userId)) refuse('request-gone');
    work.remove('joinRequests', pairId(joinId, userId));
    await stopWaiting(work, join, userId);
    return booking;
  });

export const answerJoinRequest: Handler<'answerJoinRequest'> = (server, input, host) =>
  changeJoined(server, input.joinId, async (booking, join, work) => {
    const { userId, accept, uninviteId } = input;
    requireUpcomingHost(booking, host, work.now);
    const request = await work.find('joinRequests', pairId(join.id, userId));
    if (accept ? isCompanion(booking, userId) : request?.status === 'declined') return booking;
    if (request?.status !== 'waiting') refuse('request-gone');
    await tellFromHost(work, booking, accept ? 'joinAccepted' : 'joinDeclined', userId);

    if (!accept) {
      work.put('joinRequests', { ...request, status: 'declined' });
      await stopWaiting(work, join, userId);
      return booking;
    }
    const requester = await work.find('users', userId);
    if (!canReach(host, requester)) refuse('request-gone');
    const makesRoom =
      uninviteId !== null && booking.invitedIds.includes(uninviteId) && invitationMustYield(booking, userId);
    const roomy = makesRoom ? await takeBackSeat(work, booking, uninviteId) : booking;
    return seatCompanion(work, roomy, { userId, nickname: requester.nickname, via: 'join' });
  });
