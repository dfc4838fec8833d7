// Steps for setting a scene with companions, joins and chat.
import type { Booking } from '@domain/records/booking';
import type { User } from '@domain/records/member';
import { MINUTE } from '@domain/time';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import type { Stage } from './stage';

export function partyOn(stage: Stage, booking: Booking) {
  const host = { id: booking.userId ?? '' };
  const bookingId = booking.id;
  const invite = (guest: User) => stage.call(host, 'inviteMember', { bookingId, userId: guest.id });
  const open = async () => (await stage.call(host, 'openJoin', { bookingId })).joinId;
  return {
    invite,
    open,
    /** Invites a member, who accepts. */
    async bring(guest: User) {
      await invite(guest);
      await stage.call(guest, 'answerInvitation', { bookingId, accept: true });
    },
    /** Opens the join, and accepts a member's request. */
    async admit(guest: User) {
      const joinId = await open();
      await stage.call(guest, 'requestJoin', { joinId });
      await stage.call(host, 'answerJoinRequest', { joinId, userId: guest.id, accept: true });
      return joinId;
    },
  };
}

/** Stores `lines` as their senders would have, `gap` apart and ending just now. */
export async function addChat(stage: Stage, joinId: string, lines: [User, string][], gap = MINUTE) {
  const [now, realNow] = [stage.now(), Date.now()];
  const messages = lines.map(([sender, text], index) => {
    const ago = (lines.length - index) * gap;
    const storedAt = Timestamp.fromMillis(realNow - ago);
    return { id: randomUUID(), joinId, senderId: sender.id, text, sentAt: now - ago, storedAt };
  });
  const { db } = stage.server;
  const batch = db.batch();
  for (const message of messages) batch.set(db.collection('messages').doc(message.id), message);
  await batch.commit();
  return messages;
}
