// A member's rounds as the device knows them: what the server last said, under what is still unsent.
import type { Round } from '../records/round';
import { newestFirst, statsOf, type Stats } from './stats';

/** A new or edited round, or with null its deletion. */
export interface RoundChange {
  id: string;
  round: Round | null;
}

export interface ServerRounds {
  /** The newest, with no gaps. */
  latest: Round[];
  /** Null when `latest` is all of them. `notable` are those that best and average rest on. */
  overall: { count: number; notable: Round[] } | null;
}

export interface Logbook {
  /** Newest first. */
  listed: Round[];
  /** Those listed, and the notable ones from further back. */
  known: Round[];
  count: number;
  stats: Stats | null;
}

/** `unsent` holds at most one change a round. */
export function logbookOf({ latest, overall }: ServerRounds, unsent: RoundChange[]): Logbook {
  const stored = new Map([...(overall?.notable ?? []), ...latest].map((round) => [round.id, round]));
  const changedIds = new Set(unsent.map(({ id }) => id));
  const withUnsent = (rounds: Round[]) =>
    [...rounds.filter(({ id }) => !changedIds.has(id)), ...unsent.flatMap(({ round }) => round ?? [])].sort(
      newestFirst,
    );
  const known = withUnsent([...stored.values()]);
  const notOnDevice = Math.max(0, (overall?.count ?? 0) - stored.size);
  return { listed: withUnsent(latest), known, count: known.length + notOnDevice, stats: statsOf(known) };
}
