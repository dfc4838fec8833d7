// A join follows from its booking.
import type { Booking } from '../records/booking';
import type { Join, JoinPost } from '../records/together';
import type { Instant } from '../time';
import { CHAT_AFTER_END } from './limits';
import { outingOf, partyOf } from './party';
import { openSeatsOf, seatsCanChange } from './seats';

/** What a join knows that its booking does not. */
export type JoinHistory = Pick<Join, 'id' | 'listed' | 'nicknames' | 'waitingIds'>;

export function joinOf(booking: Booking, history: JoinHistory, now: Instant): Join {
  const { id, listed, waitingIds } = history;
  const closed = !listed || !seatsCanChange(booking, now);
  const openSeats = openSeatsOf(booking);
  const party = partyOf(booking);
  const memberIds = party.map(({ userId }) => userId);
  const nicknames = {
    ...history.nicknames,
    ...Object.fromEntries(party.map(({ userId, nickname }) => [userId, nickname])),
  };
  return {
    ...outingOf(booking),
    id,
    bookingId: booking.id,
    hostId: booking.hostNickname === null ? null : booking.userId,
    hostNickname: booking.hostNickname,
    openSeats,
    status: closed ? 'closed' : openSeats > 0 ? 'open' : 'full',
    memberIds,
    namedIds: Object.keys(nicknames).sort(),
    nicknames,
    waitingIds: closed ? [] : waitingIds.filter((userId) => !memberIds.includes(userId)),
    listed,
    chatUntil: booking.end + CHAT_AFTER_END,
    dueAt: closed ? null : booking.start,
  };
}

export function postOf(join: Join): JoinPost {
  const { id, hostId, hostNickname, openSeats, status } = join;
  return { ...outingOf(join), id, hostId, hostNickname, openSeats, status };
}

/** The status at `now`, however late the sweep is. */
export const joinStatusAt = ({ status, start }: JoinPost, now: Instant) => (now < start ? status : 'closed');
