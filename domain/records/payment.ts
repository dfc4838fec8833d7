import type { Instant } from '../time';

export const PROVIDERS = ['kakaopay', 'card'] as const;
export type Provider = (typeof PROVIDERS)[number];

export interface Payment {
  id: string;
  bookingId: string | null;
  passId: string | null;
  provider: Provider;
  providerRef: string;
  amount: number;
  status: 'pending' | 'succeeded' | 'failed' | 'refunded';
  userId: string | null;
  createdAt: Instant;
  /** All that must go back, and how much of it has. */
  refundOwed: number;
  refunded: number;
  dueAt: Instant | null;
}

export interface PaymentCollections {
  payments: Payment;
}
