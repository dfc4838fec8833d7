// Points are kept in lots by expiry date, and the soonest to expire goes first.
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { cashPaid } from '../booking/balance';
import type { Booking } from '../records/booking';
import type { PointLot } from '../records/wallet';
import { shiftDay, type Day } from '../time';

const WON_PER_POINT_EARNED = 100;
const MONTHS_VALID = 12;
const VENUE_CANCEL_GRACE_DAYS = 30;

export const pointsIn = (lots: PointLot[]) => lots.reduce((sum, lot) => sum + lot.points, 0);

export const usableLots = (lots: PointLot[], today: Day) => lots.filter((lot) => lot.expiresAt >= today);

export const pointsEarnedBy = (booking: Booking) =>
  booking.status === 'completed' && booking.paidAt !== null && !booking.refund
    ? Math.floor(cashPaid(booking) / WON_PER_POINT_EARNED)
    : 0;

export const earnedLot = (points: number, today: Day): PointLot => ({
  points,
  expiresAt: lightFormat(addMonths(parseISO(today), MONTHS_VALID), 'yyyy-MM-dd'),
});

/** One lot a date, soonest first, none empty. */
export function mergeLots(lots: PointLot[]): PointLot[] {
  const byDate = new Map<Day, number>();
  for (const { expiresAt, points } of lots) byDate.set(expiresAt, (byDate.get(expiresAt) ?? 0) + points);
  return [...byDate]
    .map(([expiresAt, points]) => ({ expiresAt, points }))
    .filter((lot) => lot.points > 0)
    .sort((a, b) => (a.expiresAt < b.expiresAt ? -1 : 1));
}

/** Takes up to `points` from the lots, in their order. */
export function drawLots(lots: PointLot[], points: number) {
  let wanted = points;
  const drawn = lots.map((lot) => {
    const taken = Math.min(lot.points, wanted);
    wanted -= taken;
    return { ...lot, points: taken };
  });
  return {
    drawn: mergeLots(drawn),
    left: mergeLots([...lots, ...drawn.map((lot) => ({ ...lot, points: -lot.points }))]),
  };
}

/** Returned points, coupons and passes keep their date, unless it has passed and the venue cancelled. */
export const lastDayOnReturn = (lastDay: Day, today: Day, booking: Booking): Day =>
  booking.cancellation?.by === 'venue' && lastDay < today
    ? shiftDay(today, VENUE_CANCEL_GRACE_DAYS)
    : lastDay;

/** A number of points as people type it: "1,000 P" too. Null unless it is a whole number. */
export function parsePoints(typed: string) {
  const digits = /^(\d{1,9})(?:p|원|점|포인트)?$/i.exec(typed.normalize('NFKC').replace(/[\s,]/g, ''))?.[1];
  return digits === undefined ? null : Number(digits);
}
