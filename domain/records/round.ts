import type { Day, Instant } from '../time';

export const HOLE_COUNTS = [8, 16, 18, 36] as const;
export const PARS = [3, 4, 5] as const;
export const MAX_STROKES = 15;
/** Best, average and trend compare rounds of this length only. */
export const FULL_ROUND = 18;

export interface Round {
  /** Made on the device, so that sending a round twice stores it once. */
  id: string;
  userId: string;
  bookingId: string | null;
  venueId: string | null;
  venueName: string | null;
  playedAt: Day;
  holes: number;
  pars: number[];
  strokes: number[];
  total: number;
  /** Orders the rounds of one day. */
  createdAt: Instant;
  updatedAt: Instant;
}

export interface RoundCollections {
  rounds: Round;
}
