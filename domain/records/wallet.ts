import type { Day, Instant } from '../time';
import type { Archived } from './payment';
import type { Grade } from './venue';

/** Points that share a last usable day. */
export interface PointLot {
  points: number;
  expiresAt: Day;
}

export interface PointEntry {
  id: string;
  userId: string;
  /** An earning that is taken back is a negative `earn`. */
  delta: number;
  reason: 'earn' | 'spend' | 'refund' | 'expire';
  bookingId: string | null;
  venueName: string | null;
  at: Instant;
  expiresAt: Day | null;
}

export interface Coupon {
  id: string;
  userId: string;
  title: string;
  kind: 'amount' | 'percent';
  value: number;
  minSpend: number;
  validUntil: Day;
  usedBookingId: string | null;
  /** Orders the used ones. Absent until the first use. */
  usedAt?: Instant | null;
}

export interface PassProduct {
  id: string;
  venueId: string;
  venueName: string;
  grade: Grade;
  games: number;
  price: number;
  validDays: number;
  retired: boolean;
}

export interface Pass {
  id: string;
  userId: string;
  venueId: string;
  gamesTotal: number;
  gamesLeft: number;
  price: number;
  purchasedAt: Instant;
  validUntil: Day;
  venueName: string;
  grade: Grade;
  gamesRefunded: number;
  /** Null if it was sold at the counter. */
  paymentId: string | null;
  /** Six digits, by which a refund is claimed at the counter. */
  code: string;
}

/** Money for a pass that crossed the counter, or has yet to. The member and the venue's staff read it. */
export interface PassReceipt {
  id: string;
  kind: 'sale' | 'refund';
  passId: string;
  code: string;
  venueId: string;
  venueName: string;
  /** Both null after the account is deleted. */
  userId: string | null;
  holder: { nickname: string; phoneLast4: string } | null;
  games: number;
  amount: number;
  at: Instant;
  /** Both null while a refund is due. */
  settledAt: Instant | null;
  staffId: string | null;
}

export interface PassUse {
  id: string;
  passId: string;
  bookingId: string;
  games: number;
  userId: string;
  playAt: Instant;
}

export interface WalletCollections {
  pointEntries: PointEntry;
  coupons: Coupon;
  passProducts: PassProduct;
  passes: Pass;
  passUses: PassUse;
  passReceipts: PassReceipt;
  archivedPassReceipts: Archived<PassReceipt>;
}
