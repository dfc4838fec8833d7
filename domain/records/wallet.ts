import type { Day, Instant } from '../time';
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
}
