import { invitationsAwaiting, waitingRequestsBy } from '@domain/queries/together';
import type { User } from '@domain/records/member';
import { reasonOf, refuse } from '@domain/refusal';
import { MAX_BLOCKED } from '@domain/together/limits';
import type { Handler } from '../calls/handler';
import { activeMember } from '../members/activeMember';
import type { Server } from '../server';
import { readRecord, readRecords } from '../store/reads';
import { transact } from '../store/transact';
import { answerInvitation } from './invitations';
import { answerJoinRequest, withdrawJoinRequest } from './joinRequests';

const setBlocked = (server: Server, memberId: string, userId: string, blocked: boolean) =>
  transact(server, async (work) => {
    const member = activeMember(await work.find('users', memberId));
    const others = member.blockedIds.filter((id) => id !== userId);
    if (blocked && others.length >= MAX_BLOCKED) refuse('too-many-blocked', { most: MAX_BLOCKED });
    work.put('users', { ...member, blockedIds: blocked ? [userId, ...others] : others });
    return {};
  });

function unlessAlreadyOver(error: unknown) {
  if (!['invitation-gone', 'request-gone', 'seats-closed'].includes(reasonOf(error))) throw error;
}

/** The other member sees an ordinary refusal, and never learns of the block. */
async function turnDownPending(server: Server, member: User, userId: string) {
  for (const { bookingId, fromUserId } of await readRecords(server, invitationsAwaiting(member.id))) {
    if (fromUserId !== userId) continue;
    await answerInvitation(server, { bookingId, accept: false }, member).catch(unlessAlreadyOver);
  }
  for (const { joinId, hostId } of await readRecords(server, waitingRequestsBy(userId))) {
    if (hostId !== member.id) continue;
    const answer = { joinId, userId, accept: false, uninviteId: null };
    await answerJoinRequest(server, answer, member).catch(unlessAlreadyOver);
  }
  for (const { joinId, hostId } of await readRecords(server, waitingRequestsBy(member.id))) {
    if (hostId === userId) await withdrawJoinRequest(server, { joinId }, member).catch(unlessAlreadyOver);
  }
}

export const blockMember: Handler<'blockMember'> = async (server, { userId }, member) => {
  if (userId === member.id) refuse('not-allowed');
  if (!(await readRecord(server, 'users', userId))) refuse('not-found');
  await setBlocked(server, member.id, userId, true);
  await turnDownPending(server, member, userId);
  return {};
};

export const unblockMember: Handler<'unblockMember'> = (server, { userId }, member) =>
  setBlocked(server, member.id, userId, false);

export const listBlockedMembers: Handler<'listBlockedMembers'> = async (server, _input, { blockedIds }) => {
  const users = await Promise.all(blockedIds.map((id) => readRecord(server, 'users', id)));
  return { members: users.flatMap((user) => (user ? { userId: user.id, nickname: user.nickname } : [])) };
};
