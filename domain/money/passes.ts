import type { Pass, PassProduct } from '../records/wallet';
import { dayOf, shiftDay, type Instant } from '../time';

export const newPass = (
  { venueId, venueName, grade, games, price, validDays }: PassProduct,
  sale: Pick<Pass, 'id' | 'userId' | 'paymentId' | 'code'>,
  now: Instant,
): Pass => ({
  ...sale,
  venueId,
  venueName,
  grade,
  price,
  gamesTotal: games,
  gamesLeft: games,
  gamesRefunded: 0,
  purchasedAt: now,
  validUntil: shiftDay(dayOf(now), validDays),
});

/** The won that the unused games are worth. Rounded on the running total, so that refunds in parts lose nothing. */
export function passRefundOf({ price, gamesTotal, gamesLeft, gamesRefunded }: Pass) {
  const worthOf = (games: number) => Math.floor((price * games) / gamesTotal);
  return worthOf(gamesRefunded + gamesLeft) - worthOf(gamesRefunded);
}
