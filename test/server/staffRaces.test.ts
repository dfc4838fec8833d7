import { sweep } from '@functions/sweep/sweep';
import { counterOf } from '../../dev/sample/counter';
import { stageAt } from '../../dev/sample/stage';
import { counterScene } from '../support/counterScene';
import { expectSchedulesToMatchBookings } from '../support/scheduleInvariant';
import { at, tally } from '../support/world';

// Each side has a server instance of its own, so only the transaction stands between them.
test.concurrent('a phone booking and an app booking race for the last bay, and one wins', async () => {
  const { world, venue, staff, book } = await counterScene();
  const counter = counterOf(world.instance(), staff, venue);
  expect(await tally([counter.book(at('14:00')), book(at('14:10'))])).toEqual({ ok: 1, 'slot-taken': 1 });
  expect(await expectSchedulesToMatchBookings(world)).toHaveLength(1);
});

test.concurrent('two sweeps at once complete a booking, and pay its points, once', async () => {
  const { world, counter, book, stored, bayStates } = await counterScene();
  const booking = await book(at('14:00'));
  world.setTime(at('14:00'));
  await counter.markPaid(await counter.checkIn(booking));
  await Promise.all([world, world.instance()].map(({ server }) => sweep(server, at('14:30'))));
  expect([(await stored(booking)).status, ...(await bayStates())]).toEqual(['completed', 'free']);
  expect(await world.all('pointEntries')).toMatchObject([{ reason: 'earn', delta: 100 }]);
  expect(await expectSchedulesToMatchBookings(world)).toEqual([]);
});

test.concurrent(
  'a sweep against a last-moment check-in leaves a seated group or a no-show, never a mix',
  async () => {
    const { world, venue, staff, book, stored, bayStates } = await counterScene();
    const booking = await book(at('14:00'), { games: 4 });
    await world.sweepAt(at('14:14'));
    const counter = counterOf(stageAt(world.instance(), at('14:15') - 1), staff, venue);
    const [checkIn] = await Promise.all([tally([counter.checkIn(booking)]), world.sweepAt(at('14:15'))]);
    expect([
      [{ ok: 1 }, 'checkedIn', 'inUse'],
      [{ 'ticket-lapsed': 1 }, 'noShow', 'free'],
    ]).toContainEqual([checkIn, (await stored(booking)).status, ...(await bayStates())]);
    await expectSchedulesToMatchBookings(world);
  },
);
