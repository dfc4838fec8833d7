// The life of a booking. Every change of status goes through `become`.
import type { Booking, BookingStatus, Cancellation } from '../records/booking';
import { refuse } from '../refusal';
import type { Span } from '../schedule/spans';
import type { Instant } from '../time';
import { cashPaid, paidAtCounter } from './balance';
import { FREE_CANCEL_LEAD, NO_SHOW_GRACE } from './limits';

const NEXT_STATUSES: Record<BookingStatus, BookingStatus[]> = {
  pending: ['confirmed', 'cancelled'],
  confirmed: ['checkedIn', 'noShow', 'cancelled'],
  checkedIn: ['completed', 'confirmed', 'cancelled'],
  completed: ['cancelled'],
  noShow: ['checkedIn', 'cancelled'],
  cancelled: [],
};

const SPAN_KINDS: Partial<Record<BookingStatus, Span['kind']>> = {
  pending: 'held',
  confirmed: 'booked',
  checkedIn: 'playing',
};

export function become(booking: Booking, status: BookingStatus): Booking {
  if (!NEXT_STATUSES[booking.status].includes(status)) refuse('booking-moved-on', { status: booking.status });
  return { ...booking, status };
}

/** Whether the booking holds its bay's time. */
export const isLive = (booking: Booking) => booking.status in SPAN_KINDS;

/** When time alone ends the present status. */
export function statusEndsAt(booking: Booking): Instant | null {
  if (!isLive(booking)) return null;
  if (booking.status === 'pending') return booking.holdUntil;
  const awaitedUnpaid =
    booking.status === 'confirmed' && booking.payMethod === 'onSite' && cashPaid(booking) === 0;
  return awaitedUnpaid ? Math.min(booking.start + NO_SHOW_GRACE, booking.end) : booking.end;
}

export function spanOf(booking: Booking): Span | null {
  const kind = SPAN_KINDS[booking.status];
  if (!kind) return null;
  return {
    kind,
    ref: booking.spanRef,
    start: booking.seatedAt ?? booking.start,
    end: booking.end,
    lapsesAt: kind === 'playing' ? null : statusEndsAt(booking),
  };
}

export const cancelWithoutRefund = (booking: Booking, cancellation: Cancellation): Booking => ({
  ...become(booking, 'cancelled'),
  cancellation,
});

export const cancelWithRefund = (booking: Booking, cancellation: Cancellation): Booking => ({
  ...cancelWithoutRefund(booking, cancellation),
  refund: {
    at: cancellation.at,
    online: booking.paidOnline,
    onlineSettledAt: null,
    counter: paidAtCounter(booking),
    counterSettledAt: null,
  },
});

/** The booking as it stands at `now`, however late the sweep is. */
export function asOf(booking: Booking, now: Instant): Booking {
  const endsAt = statusEndsAt(booking);
  if (endsAt === null || now < endsAt) return booking;
  if (booking.status === 'pending')
    return cancelWithRefund(booking, { by: 'holdLapsed', at: endsAt, reason: null });
  return become(booking, booking.status === 'checkedIn' ? 'completed' : 'noShow');
}

/** The last moment of free cancellation, itself included. */
export const cancelDeadline = (start: Instant): Instant => start - FREE_CANCEL_LEAD;

export const playerMayCancel = (booking: Booking, now: Instant) =>
  booking.status === 'pending' || (booking.status === 'confirmed' && now <= cancelDeadline(booking.start));
