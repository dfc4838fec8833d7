import { isLive } from '@domain/booking/lifecycle';
import { spansOf } from '@domain/schedule/spans';
import { overlaps } from '@domain/time';

/** The schedules hold exactly the live bookings, and no two of those share a bay's time. Returns them. */
export async function expectSchedulesToMatchBookings(world) {
  const live = (await world.all('bookings')).filter(isLive);
  const held = live.map(({ bayId, seatedAt, start, end, spanRef }) => ({
    bayId,
    start: seatedAt ?? start,
    end,
    ref: spanRef,
  }));
  const scheduled = (await world.all('schedules')).flatMap((schedule) =>
    Object.entries(spansOf(schedule)).flatMap(([bayId, spans]) =>
      spans.filter((span) => span.kind !== 'closed').map((span) => ({ ...span, bayId, day: schedule.day })),
    ),
  );
  const describe = ({ day, bayId, start, end, ref }) => [day, bayId, start, end, ref].join();
  const expected = held.flatMap((span, index) => live[index].scheduleDays.map((day) => ({ ...span, day })));
  expect(live.filter((booking) => booking.scheduleDays.length === 0)).toEqual([]);
  expect(scheduled.map(describe).sort()).toEqual(expected.map(describe).sort());
  expect(held.filter((a) => held.some((b) => a !== b && a.bayId === b.bayId && overlaps(a, b)))).toEqual([]);
  return live;
}
