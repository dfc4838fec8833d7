import { plotTrend } from '@/components/round/plotTrend';
import {
  blankDraft,
  changeOuting,
  draftOf,
  enterPar,
  enterStrokes,
  finishedRound,
  holesOf,
  rememberedPars,
  tallyOf,
} from '@domain/round/draft';
import { logbookOf } from '@domain/round/logbook';
import { beatsBest, newestFirst, statsOf } from '@domain/round/stats';
import { shiftDay } from '@domain/time';
import fc from 'fast-check';
import { sketchRound } from '../../dev/sample/rounds';

const played = (total, day = 0, rest = {}) =>
  sketchRound({ userId: 'me', total, playedAt: shiftDay('2027-01-01', day), ...rest });
const daily = (totals) => totals.map((total, day) => played(total, day));

describe('stats', () => {
  test('acceptance 10: 70, 74 and 78 give a best of 70 and an average of 74', () => {
    expect(statsOf(daily([70, 74, 78]))).toMatchObject({ best: { total: 70 }, average: 74 });
  });

  test('the average is of the last ten 18-hole rounds, and the best is of them all', () => {
    const rounds = [...daily([55, 99, ...Array(9).fill(70), 73]), played(30, 20, { holes: 8 })];
    expect(statsOf(rounds)).toMatchObject({ best: { total: 55 }, average: 70.3 });
    expect(statsOf(rounds).trend.map(({ total }) => total)).toEqual([...Array(9).fill(70), 73]);
    expect(statsOf(daily([70, 71, 71])).average).toBe(70.7);
    expect(statsOf([played(30, 0, { holes: 8 })])).toBeNull();
  });

  test('only a lower 18-hole total is a new best', () => {
    const before = statsOf([played(70)]);
    const tries = [played(69), played(70), played(30, 0, { holes: 8 })];
    expect(tries.map((round) => beatsBest(round, before))).toEqual([true, false, false]);
    expect(beatsBest(played(60), null)).toBe(false);
  });

  test('figures from a few stored rounds and unsent changes equal those from every round', () => {
    const total = fc.integer({ min: 50, max: 99 });
    const change = fc.record({ place: fc.nat(24), total: fc.option(total, { freq: 2 }) });
    const changes = fc.uniqueArray(change, { maxLength: 5, selector: ({ place }) => place });
    fc.assert(
      fc.property(
        fc.array(total, { minLength: 20, maxLength: 80, size: 'max' }),
        changes,
        (totals, wishes) => {
          const all = daily(totals).sort(newestFirst);
          const latest = all.slice(0, 20);
          const notable = [...all].sort((a, b) => a.total - b.total).slice(0, 6);
          const unsent = wishes.map(({ place, total }) => {
            const round = latest[place] ?? played(70, 100 + place);
            return { id: round.id, round: total && { ...round, total } };
          });
          const truth = [
            ...all.filter(({ id }) => !unsent.some((each) => each.id === id)),
            ...unsent.flatMap(({ round }) => round ?? []),
          ];
          expect(logbookOf({ latest, overall: { count: all.length, notable } }, unsent)).toMatchObject({
            count: truth.length,
            stats: {
              average: statsOf(truth).average,
              best: { total: Math.min(...truth.map((round) => round.total)) },
            },
          });
        },
      ),
    );
  });

  test('a round that the server has and the outbox still holds counts once', () => {
    const round = played(70);
    expect(logbookOf({ latest: [round], overall: null }, [{ id: round.id, round }])).toMatchObject({
      count: 1,
      listed: [round],
    });
  });
});

describe('the scorecard', () => {
  const outing = { holes: 8, playedAt: '2027-01-08', bookingId: null, venueId: 'pine', venueName: '솔밭' };
  const blank = blankDraft('id', outing, 1);
  const enter = (strokes, draft = blank) => strokes.reduce((card, count) => enterStrokes(card, count), draft);

  test('it advances, and a correction returns to the first empty hole', () => {
    const three = enter([4, 4, 4]);
    expect(tallyOf(holesOf(three))).toEqual({ played: 3, total: 12, toPar: 0 });
    const corrected = enterStrokes(enterPar({ ...three, current: 0 }, 3), 6);
    expect(corrected.current).toBe(3);
    expect(tallyOf(holesOf(corrected))).toEqual({ played: 3, total: 14, toPar: 3 });
    expect(finishedRound(corrected, [], 'me', 2)).toBeNull();
  });

  test('a card that is shortened saves the shorter round, and lengthened again has lost nothing', () => {
    const shortened = changeOuting(enter(Array(10).fill(3), changeOuting(blank, { holes: 18 })), {
      holes: 8,
    });
    expect(shortened.current).toBe(7);
    expect(finishedRound(shortened, [], 'me', 2)).toMatchObject({ total: 24, strokes: Array(8).fill(3) });
    expect(changeOuting(shortened, { holes: 18 }).current).toBe(10);
  });

  test('a saved round that is opened and saved again keeps its own pars', () => {
    const round = played(70);
    expect(finishedRound(draftOf(round), Array(18).fill(5), 'me', round.updatedAt)).toEqual(round);
  });

  test("pars come from the venue's last round of that length, or else of any", () => {
    const at = (venueId, day, holes, par) =>
      played(holes * par, day, { venueId, holes, pars: Array(holes).fill(par) });
    const rounds = [at('pine', 0, 8, 4), at('pine', 1, 8, 5), at('pine', 2, 18, 3), at('river', 3, 8, 4)];
    expect(rememberedPars(outing, rounds)).toEqual(Array(8).fill(5));
    expect(rememberedPars({ ...outing, holes: 16 }, rounds)).toEqual(Array(18).fill(3));
    expect(rememberedPars({ ...outing, venueId: 'new' }, rounds)).toEqual([]);
  });
});

test('the trend stays in its box, labels its latest total, and no two labels touch', () => {
  const totals = fc.array(fc.integer({ min: 18, max: 270 }), { minLength: 2, maxLength: 10 });
  fc.assert(
    fc.property(totals, fc.integer({ min: 28, max: 84 }), (values, labelWidth) => {
      const points = plotTrend(values, { width: 288, top: 40, bottom: 136, labelWidth });
      expect(points.filter(({ y }) => !(y > 39.9 && y < 136.1))).toEqual([]);
      expect(points.at(-1).label).not.toBeNull();
      const labelled = points.filter(({ label }) => label);
      expect(labelled.slice(1).filter(({ x }, index) => x - labelled[index].x < labelWidth - 0.01)).toEqual(
        [],
      );
    }),
  );
});
