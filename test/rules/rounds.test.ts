import { sketchRound } from '../../dev/sample/rounds';
import { as, isAllowed, memberRecord, store, testAccess } from './support/accessTable';

const sketch = { id: 'round', userId: 'owner', playedAt: '2027-01-08', total: 70 };
const round = sketchRound(sketch);
const withFirstHole = (strokes) => ({
  strokes: [strokes, ...round.strokes.slice(1)],
  total: 70 - round.strokes[0] + strokes,
});
const write = (who, record) => isAllowed(as(who).doc('rounds/round').set(record));

testAccess(
  'rounds',
  { record: round, listWhere: ['userId', '==', 'owner'], change: { playedAt: '2027-01-07' } },
  { get: ['owner'], list: ['owner'], create: ['owner'], update: ['owner'], delete: ['owner'] },
);

test.each([8, 16, 18, 36])('a round of %i holes is stored only with its true total', async (holes) => {
  const whole = sketchRound({ ...sketch, holes, total: holes * 4 + 3 });
  expect([await write('owner', whole), await write('owner', { ...whole, total: whole.total - 1 })]).toEqual([
    true,
    false,
  ]);
});

test.each([
  ['nine holes', sketchRound({ ...sketch, holes: 9, total: 33 })],
  ['no strokes on a hole', withFirstHole(0)],
  ['16 strokes on a hole', withFirstHole(16)],
  ['a hole missing', { pars: round.pars.slice(1) }],
  ['a par of 6', { pars: [6, ...round.pars.slice(1)] }],
  ['no date', { playedAt: 'yesterday' }],
  ['another id', { id: 'other' }],
  ['an extra field', { note: 'x' }],
  ['an endless venue name', { venueName: 'x'.repeat(201) }],
])('a round with %s is refused', async (_, change) => {
  expect(await write('owner', { ...round, ...change })).toBe(false);
});

test('a round can be neither taken over nor handed over', async () => {
  await store({ 'rounds/round': round });
  const theirs = { ...round, userId: 'stranger' };
  expect([await write('stranger', theirs), await write('owner', theirs)]).toEqual([false, false]);
});

test('a deletion can be sent twice', async () => {
  await store({ 'rounds/round': null });
  expect(await isAllowed(as('owner').doc('rounds/round').delete())).toBe(true);
});

test('no round is written once the account is being deleted', async () => {
  await store({ 'users/owner': { ...memberRecord('owner'), deletingSince: 1 } });
  expect(await write('owner', round)).toBe(false);
});
