import type { Instant } from '../time';

export interface SignInCode {
  /** A keyed hash of the number. */
  id: string;
  /** Null once used. */
  codeHash: string | null;
  expiresAt: Instant;
  resendAt: Instant;
  failures: number;
  lockedUntil: Instant | null;
  /** Firestore's TTL policy needs a timestamp. */
  deleteAt: Date;
}

export interface RateCounter {
  id: string;
  count: number;
  deleteAt: Date;
}

export interface SignInCollections {
  signInCodes: SignInCode;
  rateCounters: RateCounter;
}
