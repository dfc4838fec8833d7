import { MINUTE } from '@domain/time';
import { expectSchedulesToMatchBookings } from '../support/scheduleInvariant';
import { at, createWorld, tally, times } from '../support/world';

async function crowd(size) {
  const world = createWorld();
  const venue = await world.addVenue({ grades: times(6, () => 'standard') });
  return { world, venue, members: await Promise.all(times(size, () => world.addMember())) };
}

test('200 members race for 6 bays: 6 win and the rest hear slot-taken', async () => {
  const { world, venue, members } = await crowd(200);
  expect(await tally(members.map((member) => world.book(member, venue, at('10:00'))))).toEqual({
    ok: 6,
    'slot-taken': 194,
  });
  expect(await expectSchedulesToMatchBookings(world)).toHaveLength(6);
});

test('6 win through two server instances too', async () => {
  const { world, venue, members } = await crowd(200);
  const instances = [world, world.instance()];
  const outcomes = await tally(
    members.map((member, index) => instances[index % 2].book(member, venue, at('10:00'))),
  );
  expect(outcomes.ok).toBe(6);
  expect(outcomes['slot-taken'] + (outcomes.busy ?? 0)).toBe(194);
  expect(await expectSchedulesToMatchBookings(world)).toHaveLength(6);
});

test('50 members book different times at once, and get 50 different codes', async () => {
  const { world, venue, members } = await crowd(50);
  const attempts = members.map((member, index) =>
    world.book(member, venue, at('09:00') + index * 10 * MINUTE),
  );
  expect(await tally(attempts)).toEqual({ ok: 50 });
  expect(new Set((await expectSchedulesToMatchBookings(world)).map((booking) => booking.code)).size).toBe(50);
});
