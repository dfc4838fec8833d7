import type { CheckedInput } from '@domain/calls';
import { drawLots, pointsIn } from '@domain/money/points';
import { couponProblem, passProblem, quote } from '@domain/money/price';
import type { Booking } from '@domain/records/booking';
import { refuse } from '@domain/refusal';
import { dayOf } from '@domain/time';
import { randomUUID } from 'node:crypto';
import type { VenueBook } from '../schedules/VenueBook';
import { expirePoints, setPointLots } from './pointLedger';

type Wanted = Pick<CheckedInput<'createBooking'>, 'passId' | 'couponId' | 'points'>;

/** Prices a new booking and takes its pass games, coupon and points. `taken` is what the booking records. */
export async function takeBenefits(
  { work, venue }: VenueBook,
  userId: string,
  booking: Booking,
  { passId, couponId, points }: Wanted,
) {
  const pass = passId ? await work.require('passes', passId) : null;
  const coupon = couponId ? await work.require('coupons', couponId) : null;
  if ([pass, coupon].some((benefit) => benefit && benefit.userId !== userId)) refuse('not-allowed');

  const price = quote({ pricePerGame: booking.pricePerGame, games: booking.games, pass, coupon, points });
  const { passGames, couponDiscount, pointsUsed } = price;
  const taken: Partial<Booking> = {
    amount: price.total,
    passId,
    passGames,
    couponId,
    couponDiscount,
    pointsUsed,
  };

  if (pass) {
    const problem = passProblem(pass, venue, booking.grade, booking.day);
    if (problem) refuse('pass-unusable', { problem });
    work.put('passes', { ...pass, gamesLeft: pass.gamesLeft - passGames });
    taken.passUseId = randomUUID();
    work.put('passUses', {
      id: taken.passUseId,
      passId: pass.id,
      bookingId: booking.id,
      games: passGames,
      userId,
      playAt: booking.start,
    });
  }
  if (coupon) {
    const problem = couponProblem(coupon, price.afterPass, dayOf(work.now));
    if (problem) refuse('coupon-unusable', { problem });
    work.put('coupons', { ...coupon, usedBookingId: booking.id, usedAt: work.now });
  }
  if (pointsUsed > 0) {
    const { drawn, left } = drawLots(await expirePoints(work, userId), pointsUsed);
    if (pointsIn(drawn) < pointsUsed) refuse('not-enough-points');
    await setPointLots(work, userId, left, { reason: 'spend', booking });
    taken.pointLotsUsed = drawn;
  }
  return { price, taken };
}
