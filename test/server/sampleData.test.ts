import { loadSample } from '../../dev/sample/loadSample';
import { at, createWorld } from '../support/world';

// `npm run dev` loads it relative to the current time.
test.each([
  ['after midnight', at('01:30', '2027-01-09')],
  ['after closing', at('23:55', '2027-01-10')],
  ['on a weekly day off', at('11:00', '2027-01-11')],
])('the sample data loads %s', async (_description, now) => {
  const world = createWorld();
  world.setTime(now);
  const { venues } = await loadSample(world.server);
  expect(venues).toHaveLength(30);
  expect(world.logs).toEqual([]);
});
