// Sample rounds: a regular who is getting better.
import type { Round } from '@domain/records/round';
import { holesOf } from '@domain/round/draft';
import { dayOf, instantOf, shiftDay } from '@domain/time';
import { randomUUID } from 'node:crypto';
import type { Cast } from './cast';
import type { Stage } from './stage';

/** A round with a few birdies and bogeys whose strokes add up to `total`. */
export function sketchRound(sketch: Pick<Round, 'userId' | 'playedAt' | 'total'> & Partial<Round>): Round {
  const { holes = 18, total, playedAt } = sketch;
  const pars = sketch.pars ?? holesOf({ holes, pars: {}, strokes: {} }).map(({ par }) => par);
  const uneven = pars.map((par, index) => par + ([0, -1, 0, 0, 1, 0, 0][index % 7] ?? 0));
  const left = total - uneven.reduce((sum, strokes) => sum + strokes, 0);
  const createdAt = instantOf(playedAt, '11:00');
  return {
    id: randomUUID(),
    bookingId: null,
    venueId: null,
    venueName: null,
    holes,
    pars,
    strokes: uneven.map((strokes, index) => strokes + Math.floor((left + ((index * 5) % holes)) / holes)),
    createdAt,
    updatedAt: createdAt,
    ...sketch,
  };
}

const WEEKLY_TOTALS = [64, 62, 66, 65, 69, 67, 71, 70, 74, 73, 76];

export async function addSampleRounds(stage: Stage, { regular, home }: Cast) {
  const daysAgo = (days: number) => shiftDay(dayOf(stage.now()), -days);
  const atHome = { userId: regular.id, venueId: home.id, venueName: home.name };
  const rounds = [
    ...WEEKLY_TOTALS.map((total, week) => ({ ...atHome, total, playedAt: daysAgo(6 + 7 * week) })),
    { ...atHome, holes: 8, total: 31, playedAt: daysAgo(10) },
    { ...atHome, holes: 36, total: 135, playedAt: daysAgo(17) },
  ];
  await Promise.all(
    rounds.map((round, index) => stage.put('rounds', sketchRound({ ...round, id: `sample-round-${index}` }))),
  );
}
