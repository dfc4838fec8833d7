// What deleting an account does to its bookings and passes. The app lists it first, and the server does it.
import { paidAtCounter } from '../booking/balance';
import { cancelDeadline } from '../booking/lifecycle';
import { passRefundOf } from '../money/passes';
import type { Booking } from '../records/booking';
import type { Pass, PassReceipt } from '../records/wallet';
import type { Instant } from '../time';

/**
 * Judged at the time of asking, so a deletion that is finished late costs the member nothing. A group that has
 * checked in plays on.
 */
export function fateOnDeletion({ status, start }: Booking, askedAt: Instant) {
  if (status === 'pending') return 'refunded';
  if (status !== 'confirmed' && status !== 'noShow') return 'kept';
  if (askedAt <= cancelDeadline(start)) return 'refunded';
  return status === 'confirmed' ? 'forfeited' : 'kept';
}

/** Money coming back for a booking (`start`) or for pass games (`games`). `counter` is claimed by `code`. */
export type PartingRefund = {
  id: string;
  venueName: string;
  online: number;
  counter: number;
  code: string;
} & ({ start: Instant } | { games: number });

interface Holdings {
  /** Those that the member made and that are still to be played. */
  bookings: Booking[];
  passes: Pass[];
  /** Earlier refunds that still wait at a counter. */
  bookingsOwed: Booking[];
  receiptsOwed: PassReceipt[];
}

function bookingRefund(booking: Booking, online: number): PartingRefund {
  const { id, venueName, start, code, refund } = booking;
  return { id, venueName, start, code, online, counter: refund?.counter ?? paidAtCounter(booking) };
}

function passRefund(pass: Pass, refunded: Booking[]): PartingRefund[] {
  const { id, venueName, code, paymentId } = pass;
  const games = refunded.reduce(
    (sum, { passId, passGames }) => sum + (passId === id ? passGames : 0),
    pass.gamesLeft,
  );
  const amount = passRefundOf({ ...pass, gamesLeft: games });
  return games > 0
    ? [{ id, venueName, code, games, online: paymentId ? amount : 0, counter: paymentId ? 0 : amount }]
    : [];
}

export function deletionOutcome({ bookings, passes, bookingsOwed, receiptsOwed }: Holdings, now: Instant) {
  const refunded = bookings.filter((booking) => fateOnDeletion(booking, now) === 'refunded');
  const refunds: PartingRefund[] = [
    ...refunded.map((booking) => bookingRefund(booking, booking.paidOnline)),
    ...passes.flatMap((pass) => passRefund(pass, refunded)),
    ...bookingsOwed.map((booking) => bookingRefund(booking, 0)),
    ...receiptsOwed.map(({ id, venueName, code, games, amount }) => ({
      id,
      venueName,
      code,
      games,
      online: 0,
      counter: amount,
    })),
  ];
  return { refunds, forfeited: bookings.filter((booking) => fateOnDeletion(booking, now) === 'forfeited') };
}
