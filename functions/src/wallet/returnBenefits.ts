import { lastDayOnReturn } from '@domain/money/points';
import type { Booking } from '@domain/records/booking';
import { dayOf, type Day } from '@domain/time';
import type { Work } from '../store/Work';
import { expirePoints, setPointLots } from './pointLedger';

/** Gives back the pass games, coupon and points that a booking took. */
export async function returnBenefits(work: Work, userId: string, booking: Booking) {
  const lastDay = (day: Day) => lastDayOnReturn(day, dayOf(work.now), booking);
  // Either is gone if the member's wallet is being closed.
  const pass = booking.passId ? await work.find('passes', booking.passId) : null;
  const coupon = booking.couponId ? await work.find('coupons', booking.couponId) : null;
  if (pass && booking.passUseId) {
    work.put('passes', {
      ...pass,
      gamesLeft: pass.gamesLeft + booking.passGames,
      validUntil: lastDay(pass.validUntil),
    });
    work.remove('passUses', booking.passUseId);
  }
  if (coupon) {
    work.put('coupons', {
      ...coupon,
      usedBookingId: null,
      usedAt: null,
      validUntil: lastDay(coupon.validUntil),
    });
  }
  if (booking.pointsUsed > 0) {
    const returned = booking.pointLotsUsed.map((lot) => ({ ...lot, expiresAt: lastDay(lot.expiresAt) }));
    const { pointLots } = await work.require('users', userId);
    await setPointLots(work, userId, [...pointLots, ...returned], { reason: 'refund', booking });
    await expirePoints(work, userId);
  }
}
