import { drawLots, earnedLot, pointsEarnedBy, pointsIn } from '@domain/money/points';
import type { Booking } from '@domain/records/booking';
import { dayOf } from '@domain/time';
import type { Work } from '../store/Work';
import { expirePoints, setPointLots } from './pointLedger';
import { returnBenefits } from './returnBenefits';

/** Brings the host's wallet into line with a booking that was moved or refunded, or whose earning changed. */
export async function alignWallet(work: Work, before: Booking | null, booking: Booking): Promise<Booking> {
  if (!before || !booking.userId) return booking;
  if (booking.passUseId && booking.start !== before.start) {
    const use = await work.find('passUses', booking.passUseId);
    if (use) work.put('passUses', { ...use, playAt: booking.start });
  }
  if (booking.refund && !before.refund) await returnBenefits(work, booking.userId, booking);
  if (pointsEarnedBy(booking) === pointsEarnedBy(before)) return booking;
  return { ...booking, earning: await settleEarning(work, booking.userId, booking) };
}

// `earning` keeps whatever could not be taken back, so paying again after an undo earns nothing twice.
async function settleEarning(work: Work, userId: string, booking: Booking) {
  const earning = booking.earning ?? earnedLot(0, dayOf(work.now));
  const { expiresAt } = earning;
  const owed = pointsEarnedBy(booking) - earning.points;
  const lots = await expirePoints(work, userId);
  if (owed >= 0) {
    await setPointLots(work, userId, [...lots, { expiresAt, points: owed }], {
      reason: 'earn',
      booking,
      expiresAt,
    });
    return { expiresAt, points: earning.points + owed };
  }
  const ownLotFirst = [...lots].sort(
    (a, b) => Number(b.expiresAt === expiresAt) - Number(a.expiresAt === expiresAt),
  );
  const { drawn, left } = drawLots(ownLotFirst, -owed);
  await setPointLots(work, userId, left, { reason: 'earn', booking });
  return { expiresAt, points: earning.points - pointsIn(drawn) };
}
