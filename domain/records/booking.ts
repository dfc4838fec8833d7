import type { Day, Instant } from '../time';
import type { Grade } from './venue';
import type { PointLot } from './wallet';

export type BookingStatus = 'pending' | 'confirmed' | 'checkedIn' | 'completed' | 'cancelled' | 'noShow';
export const CASH_METHODS = ['onSite', 'kakaopay', 'card'] as const;
export type CashMethod = (typeof CASH_METHODS)[number];
export type PayMethod = CashMethod | 'points' | 'pass';

export interface Cancellation {
  by: 'player' | 'venue' | 'holdLapsed' | 'accountDeleted';
  at: Instant;
  /** The venue's words. */
  reason: string | null;
}

/** Set once, when coupon, points and pass games go back. Cash returns the way that it came. */
export interface Refund {
  at: Instant;
  online: number;
  onlineSettledAt: Instant | null;
  counter: number;
  counterSettledAt: Instant | null;
}

export interface Companion {
  userId: string;
  nickname: string;
  via: 'invitation' | 'join';
}

/** Companions can read a booking, so it holds no member's or guest's number. */
export interface Booking {
  id: string;
  code: string;
  /** Null for a guest, and after the host deletes their account. */
  userId: string | null;
  venueId: string;
  bayId: string;
  start: Instant;
  games: number;
  headcount: number;
  end: Instant;
  status: BookingStatus;
  payMethod: PayMethod;
  /** All the cash that the booking costs, after pass, coupon and points. */
  amount: number;
  couponId: string | null;
  passUseId: string | null;
  /** Null while any of `amount` is due. */
  paidAt: Instant | null;
  createdAt: Instant;
  updatedAt: Instant;

  source: 'app' | 'phone' | 'walkIn';
  /** Tells a repeat of the request from another request under the same id. */
  requestDigest: string;
  /** The business day within which `code` is unique. */
  day: Day;
  /** Names the booking's span in the schedules of `scheduleDays` without giving away its id or code. */
  spanRef: string;
  scheduleDays: Day[];

  // Fixed at booking, so that the ticket stands alone offline and outlasts a change of prices.
  venueName: string;
  venueAddress: string;
  venuePhone: string;
  bayLabel: string;
  grade: Grade;
  pricePerGame: number;
  minutesPerGame: number;

  passId: string | null;
  passGames: number;
  couponDiscount: number;
  pointsUsed: number;
  pointLotsUsed: PointLot[];
  earning: PointLot | null;
  /** The latest online attempt. */
  paymentId: string | null;
  paidOnline: number;
  /** Each "mark paid", oldest first; undo removes the last. */
  counterPayments: { amount: number; at: Instant; staffId: string }[];
  refund: Refund | null;
  /** Derived from `refund`, for the staff query. */
  counterRefundDue: boolean;

  holdUntil: Instant | null;
  checkedInAt: Instant | null;
  /** When the group took its bay, before or after `start`. Null for a group that had to wait for its start. */
  seatedAt: Instant | null;
  cancellation: Cancellation | null;
  /** Derived: when a player last confirmed or cancelled it, for the staff desk. */
  staffNewsAt: Instant | null;
  remindAt: Instant | null;
  /** When the sweep next has work here. */
  dueAt: Instant | null;

  hostNickname: string | null;
  companions: Companion[];
  /** Members whose unanswered invitation holds a seat. */
  invitedIds: string[];
  /** Derived: the host and companions, who may read the booking. */
  memberIds: string[];
  joinId: string | null;
}

/** Who to call about a booking. Shares its id; only the venue's staff read it. */
export interface BookingContact {
  id: string;
  venueId: string;
  day: Day;
  userId: string | null;
  name: string | null;
  /** E.164. */
  phone: string | null;
}
