// Changes of seat, each with the invitation and request that go with it. The caller stores the booking.
import type { Booking, Companion } from '@domain/records/booking';
import type { Invitation, Person } from '@domain/records/together';
import { freeSeat, takeSeat } from '@domain/together/seats';
import type { Work } from '../store/Work';
import { pairId } from './pairId';
import { tellFromHost, tellHost } from './tell';

async function settleInvitation(work: Work, booking: Booking, userId: string, status: Invitation['status']) {
  const invitation = await work.find('invitations', pairId(booking.id, userId));
  if (invitation) work.put('invitations', { ...invitation, status, dueAt: null });
}

/** Someone who was invited and also asked to join takes one seat, which answers both. */
export async function seatCompanion(work: Work, booking: Booking, companion: Companion) {
  const seated = takeSeat(booking, companion);
  await settleInvitation(work, booking, companion.userId, 'accepted');
  if (booking.joinId) work.remove('joinRequests', pairId(booking.joinId, companion.userId));
  return seated;
}

/** The member's own choice: declining an invitation, or leaving. */
export async function giveUpSeat(work: Work, booking: Booking, person: Person) {
  await settleInvitation(work, booking, person.userId, 'declined');
  const kind = booking.invitedIds.includes(person.userId) ? 'invitationDeclined' : 'companionLeft';
  await tellHost(work, booking, kind, person);
  return freeSeat(booking, person.userId);
}

/** The host's choice: withdrawing an invitation, or removing a companion. */
export async function takeBackSeat(work: Work, booking: Booking, userId: string) {
  work.remove('invitations', pairId(booking.id, userId));
  const kind = booking.invitedIds.includes(userId) ? 'invitationWithdrawn' : 'removedByHost';
  await tellFromHost(work, booking, kind, userId);
  return freeSeat(booking, userId);
}
