import { noticesNaming } from '@domain/queries/notices';
import {
  bookingsSeating,
  invitationsFrom,
  invitationsTo,
  joinsNaming,
  requestsBy,
} from '@domain/queries/together';
import { changeBookings } from '../bookings/changeBookings';
import type { Server } from '../server';
import { patchEach, reviseEach } from '../store/reviseEach';
import { storeJoin } from './storeJoin';

/** Updates every copy of a nickname that other members see. Safe to run again. */
export async function renameMember(server: Server, userId: string, nickname: string) {
  await changeBookings(server, bookingsSeating(userId), (booking) => ({
    ...booking,
    hostNickname: booking.userId === userId ? nickname : booking.hostNickname,
    companions: booking.companions.map((each) => (each.userId === userId ? { ...each, nickname } : each)),
  }));
  await Promise.all([
    reviseEach(server, joinsNaming(userId), (work, join) =>
      storeJoin(work, { ...join, nicknames: { ...join.nicknames, [userId]: nickname } }),
    ),
    patchEach(server, invitationsFrom(userId), { fromNickname: nickname }),
    patchEach(server, invitationsTo(userId), { toNickname: nickname }),
    patchEach(server, requestsBy(userId), { nickname }),
    patchEach(server, noticesNaming(userId), { actorNickname: nickname }),
  ]);
}
