import type { Instant } from '../time';
import type { PassProduct } from './wallet';

export const PROVIDERS = ['kakaopay', 'card'] as const;
export type Provider = (typeof PROVIDERS)[number];

/** Decides which of the provider's pages opens, and where the player is sent afterwards. */
export const DEVICES = ['app', 'mobileWeb', 'desktopWeb'] as const;
export type Device = (typeof DEVICES)[number];

export type PaymentFailure = 'declined' | 'left' | 'unanswered' | 'tooLate' | 'wrongAmount';

/** One order at a provider, for a booking or for a pass. */
export interface Payment {
  id: string;
  bookingId: string | null;
  /** Set when the pass is granted. */
  passId: string | null;
  provider: Provider;
  providerRef: string;
  amount: number;
  /** Derived. It stays `succeeded` until all of the money has gone back. */
  status: 'pending' | 'succeeded' | 'failed' | 'refunded';
  /** Null after the account is deleted. */
  userId: string | null;
  venueId: string;
  venueName: string;
  /** The pass on order, on the terms that the player saw. */
  product: PassProduct | null;
  device: Device;
  checkoutUrl: string;
  createdAt: Instant;
  /** From here on the server asks for no approval. */
  expiresAt: Instant;
  approvalAskedAt: Instant | null;
  /** Why it bought nothing. Whatever was charged all the same is owed back. */
  failure: PaymentFailure | null;
  /** The order has run out at the provider, unpaid. */
  closed: boolean;
  /** What the provider took, all that must go back, and how much of that has. */
  charged: number;
  refundOwed: number;
  refunded: number;
  /** Look-ups or refunds in a row that settled nothing, and when the next may start. */
  tries: number;
  retryAt: Instant | null;
  /** Derived, for the operator's query and for the sweep. */
  needsPerson: boolean;
  dueAt: Instant | null;
}

/** A deleted member's record of money, kept apart until Firestore's TTL policy removes it. */
export type Archived<Record> = Record & { deleteAt: Date };

export interface PaymentCollections {
  payments: Payment;
  archivedPayments: Archived<Payment>;
}
