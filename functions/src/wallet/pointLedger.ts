// The only writer of points: each change to the lots is also an entry, so the balance equals their sum.
import { mergeLots, pointsIn, usableLots } from '@domain/money/points';
import type { Booking } from '@domain/records/booking';
import type { PointEntry, PointLot } from '@domain/records/wallet';
import { dayOf, instantOf, shiftDay, type Day } from '@domain/time';
import { randomUUID } from 'node:crypto';
import type { Work } from '../store/Work';

interface Cause {
  reason: PointEntry['reason'];
  booking?: Booking;
  expiresAt?: Day;
}

export async function setPointLots(
  work: Work,
  userId: string,
  lots: PointLot[],
  { reason, booking, expiresAt }: Cause,
) {
  const member = await work.require('users', userId);
  const pointLots = mergeLots(lots);
  const pointsBalance = pointsIn(pointLots);
  if (pointsBalance === member.pointsBalance) return;
  const pointsDueAt = pointLots[0] ? instantOf(shiftDay(pointLots[0].expiresAt, 1)) : null;
  work.put('users', { ...member, pointLots, pointsBalance, pointsDueAt });
  work.put('pointEntries', {
    id: randomUUID(),
    userId,
    delta: pointsBalance - member.pointsBalance,
    reason,
    bookingId: booking?.id ?? null,
    venueName: booking?.venueName ?? null,
    at: work.now,
    expiresAt: expiresAt ?? null,
  });
}

/** Expires what has lapsed, and returns the lots that remain. */
export async function expirePoints(work: Work, userId: string) {
  const { pointLots } = await work.require('users', userId);
  const usable = usableLots(pointLots, dayOf(work.now));
  await setPointLots(work, userId, usable, { reason: 'expire' });
  return usable;
}
