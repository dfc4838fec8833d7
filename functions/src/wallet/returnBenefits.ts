import { lastDayOnReturn } from '@domain/money/points';
import type { Booking } from '@domain/records/booking';
import { dayOf, type Day } from '@domain/time';
import type { Work } from '../store/Work';
import { expirePoints, setPointLots } from './pointLedger';

/** Gives back the pass games, coupon and points that a booking took. */
export async function returnBenefits(work: Work, userId: string, booking: Booking) {
  const lastDay = (day: Day) => lastDayOnReturn(day, dayOf(work.now), booking);
  if (booking.passId && booking.passUseId) {
    const pass = await work.require('passes', booking.passId);
    work.put('passes', {
      ...pass,
      gamesLeft: pass.gamesLeft + booking.passGames,
      validUntil: lastDay(pass.validUntil),
    });
    work.remove('passUses', booking.passUseId);
  }
  if (booking.couponId) {
    const coupon = await work.require('coupons', booking.couponId);
    work.put('coupons', { ...coupon, usedBookingId: null, validUntil: lastDay(coupon.validUntil) });
  }
  if (booking.pointsUsed > 0) {
    const returned = booking.pointLotsUsed.map((lot) => ({ ...lot, expiresAt: lastDay(lot.expiresAt) }));
    const { pointLots } = await work.require('users', userId);
    await setPointLots(work, userId, [...pointLots, ...returned], { reason: 'refund', booking });
    await expirePoints(work, userId);
  }
}
