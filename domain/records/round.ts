import type { Day } from '../time';

export interface Round {
  id: string;
  userId: string;
  bookingId: string | null;
  venueId: string | null;
  playedAt: Day;
  holes: number;
  pars: number[];
  strokes: number[];
  total: number;
}

export interface RoundCollections {
  rounds: Round;
}
