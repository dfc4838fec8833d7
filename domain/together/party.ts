// Who plays in a booking, and what others are told of it.
import type { Booking } from '../records/booking';
import type { Outing, Person } from '../records/together';

export const outingOf = ({ venueId, venueName, start, end, grade, games, headcount }: Outing): Outing => ({
  venueId,
  venueName,
  start,
  end,
  grade,
  games,
  headcount,
});

/** The host first. */
export function partyOf({ userId, hostNickname, companions }: Booking): Person[] {
  const host = userId && hostNickname ? [{ userId, nickname: hostNickname }] : [];
  return [...host, ...companions];
}

/** Everyone whom the member shares one of `bookings` with, once each, from the latest booking back. */
export function companionsAcross(bookings: Booking[], memberId: string): Person[] {
  const people = [...bookings].sort((a, b) => b.start - a.start).flatMap(partyOf);
  return people.filter(
    ({ userId }, index) =>
      userId !== memberId && people.findIndex((other) => other.userId === userId) === index,
  );
}
