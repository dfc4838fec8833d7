import type { Booking } from '@domain/records/booking';
import { outingOf } from '@domain/together/party';
import { seatsCanChange } from '@domain/together/seats';
import { isDeepStrictEqual } from 'node:util';
import type { Work } from '../store/Work';
import { pairId } from './pairId';
import { alignJoin } from './storeJoin';
import { tellFromHost } from './tell';

/** Brings a booking's join and unanswered invitations into line with it. Without either, it reads nothing. */
export async function alignParty(work: Work, before: Booking | null, changed: Booking): Promise<Booking> {
  if (!before) return changed;
  const booking = changed.invitedIds.length > 0 ? await alignInvitations(work, before, changed) : changed;
  const join = booking.joinId && (await work.find('joins', booking.joinId));
  if (join) await alignJoin(work, booking, join);
  return booking;
}

async function alignInvitations(work: Work, before: Booking, booking: Booking): Promise<Booking> {
  const outing = outingOf(booking);
  const stillOpen = seatsCanChange(booking, work.now);
  if (stillOpen && isDeepStrictEqual(outing, outingOf(before))) return booking;

  for (const userId of booking.invitedIds) {
    const invitation = await work.find('invitations', pairId(booking.id, userId));
    if (!invitation) continue;
    work.put('invitations', {
      ...invitation,
      ...outing,
      status: stillOpen ? 'sent' : 'expired',
      dueAt: stillOpen ? booking.start : null,
    });
    if (booking.status === 'cancelled') await tellFromHost(work, booking, 'invitationWithdrawn', userId);
  }
  return stillOpen ? booking : { ...booking, invitedIds: [] };
}
