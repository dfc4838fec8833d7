// A round while it is being written down.
import type { Round } from '../records/round';
import type { Instant } from '../time';

/** A standard park golf course: nine holes, par 33. */
const USUAL_PARS = [4, 3, 5, 3, 4, 4, 3, 4, 3];

export type Outing = Pick<Round, 'bookingId' | 'venueId' | 'venueName' | 'playedAt' | 'holes'>;

/** Holes are counted from 0. Entries past `holes` are kept, so shortening a round by mistake loses nothing. */
export interface RoundDraft extends Outing, Pick<Round, 'id' | 'createdAt'> {
  /** Only the pars that the player set. */
  pars: Record<number, number>;
  strokes: Record<number, number>;
  current: number;
}

export interface Hole {
  index: number;
  par: number;
  strokes: number | null;
}

export const blankDraft = (id: string, outing: Outing, now: Instant): RoundDraft => ({
  ...outing,
  id,
  createdAt: now,
  pars: {},
  strokes: {},
  current: 0,
});

export function draftOf({ userId, total, updatedAt, pars, strokes, ...round }: Round): RoundDraft {
  return { ...round, pars: { ...pars }, strokes: { ...strokes }, current: 0 };
}

/** The pars last written down at the venue, from a round of the same length if there is one. */
export function rememberedPars({ venueId, holes }: Outing, rounds: Round[]) {
  const there = rounds.filter((round) => round.venueId === venueId).sort((a, b) => b.createdAt - a.createdAt);
  return (there.find((round) => round.holes === holes) ?? there[0])?.pars ?? [];
}

export const holesOf = (
  card: Pick<RoundDraft, 'holes' | 'pars' | 'strokes'>,
  remembered: number[] = [],
): Hole[] =>
  Array.from({ length: card.holes }, (_, index) => ({
    index,
    par: card.pars[index] ?? remembered[index] ?? USUAL_PARS[index % USUAL_PARS.length]!,
    strokes: card.strokes[index] ?? null,
  }));

/** Over the holes played so far. */
export function tallyOf(holes: Hole[]) {
  const tally = { played: 0, total: 0, toPar: 0 };
  for (const { par, strokes } of holes) {
    if (strokes === null) continue;
    tally.played += 1;
    tally.total += strokes;
    tally.toPar += strokes - par;
  }
  return tally;
}

/** The first empty hole from `from` on, going round to the start. */
export const nextEmptyHole = ({ holes, strokes }: RoundDraft, from = 0) =>
  Array.from({ length: holes }, (_, step) => (from + step) % holes).find(
    (index) => strokes[index] === undefined,
  );

/** Writes the current hole and moves to the next empty one. */
export function enterStrokes(draft: RoundDraft, strokes: number): RoundDraft {
  const entered = { ...draft, strokes: { ...draft.strokes, [draft.current]: strokes } };
  return { ...entered, current: nextEmptyHole(entered, draft.current) ?? draft.current };
}

export const enterPar = (draft: RoundDraft, par: number): RoundDraft => ({
  ...draft,
  pars: { ...draft.pars, [draft.current]: par },
});

export function changeOuting(draft: RoundDraft, change: Partial<Outing>): RoundDraft {
  const changed = { ...draft, ...change };
  if (changed.holes === draft.holes) return changed;
  return { ...changed, current: nextEmptyHole(changed) ?? changed.holes - 1 };
}

/** Null while a hole is empty. */
export function finishedRound(
  draft: RoundDraft,
  remembered: number[],
  userId: string,
  now: Instant,
): Round | null {
  if (nextEmptyHole(draft) !== undefined) return null;
  const { current, ...round } = draft;
  const holes = holesOf(draft, remembered);
  return {
    ...round,
    userId,
    pars: holes.map(({ par }) => par),
    strokes: holes.flatMap(({ strokes }) => strokes ?? []),
    total: tallyOf(holes).total,
    updatedAt: now,
  };
}
