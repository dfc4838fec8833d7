import { FULL_ROUND, type Round } from '../records/round';

export const ROUNDS_AVERAGED = 10;

export const newestFirst = (a: Round, b: Round) =>
  a.playedAt === b.playedAt ? b.createdAt - a.createdAt : a.playedAt < b.playedAt ? 1 : -1;

export interface Stats {
  best: Round;
  /** Rounded to 0.1. */
  average: number;
  /** The rounds averaged, oldest first. */
  trend: Round[];
}

/** Null without an 18-hole round. `rounds` need hold only the best and the latest. */
export function statsOf(rounds: Round[]): Stats | null {
  const full = rounds.filter(({ holes }) => holes === FULL_ROUND).sort(newestFirst);
  if (full.length === 0) return null;
  const trend = full.slice(0, ROUNDS_AVERAGED).reverse();
  const strokes = trend.reduce((sum, { total }) => sum + total, 0);
  return {
    best: full.reduce((best, older) => (older.total <= best.total ? older : best)),
    average: Math.round((strokes * 10) / trend.length) / 10,
    trend,
  };
}

/** A first round has nothing to beat, and a tie beats nothing. */
export const beatsBest = (round: Round, before: Stats | null) =>
  before !== null && round.holes === FULL_ROUND && round.total < before.best.total;
