import { DAY, MINUTE, overlaps } from '@domain/time';
import * as fc from 'fast-check';
import { expectSchedulesToMatchBookings } from '../support/scheduleInvariant';
import { at, createWorld } from '../support/world';

const step = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      slot: fc.nat(17),
      games: fc.integer({ min: 1, max: 6 }),
      grade: fc.constantFrom('standard', 'room'),
    }),
  },
  { weight: 1, arbitrary: fc.record({ cancel: fc.nat() }) },
);

test('no sequence of bookings and cancellations overlaps, passes closing time, or refuses free time', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 30 }), async (steps) => {
      const world = createWorld();
      const venue = await world.addVenue({
        grades: ['standard', 'standard', 'room'],
        openTime: '22:00',
        closeTime: '01:00',
      });
      const closing = at('01:00') + DAY;
      const held = [];
      for (const { cancel, slot, games, grade } of steps) {
        if (cancel !== undefined) {
          const [gone] = held.splice(cancel % (held.length || 1), 1);
          if (gone) await world.call({ id: gone.userId }, 'cancelBooking', { bookingId: gone.id });
          continue;
        }
        const start = at('22:00') + slot * 10 * MINUTE;
        const wanted = { start, end: start + games * 15 * MINUTE };
        const hasRoom = venue.bays.some(
          (bay) =>
            bay.grade === grade && !held.some((other) => other.bayId === bay.id && overlaps(other, wanted)),
        );
        const outcome = await world.book(await world.addMember(), venue, start, { games, grade }).then(
          (booking) => held.push(booking) && 'booked',
          (refusal) => refusal.reason,
        );
        expect(outcome).toBe(wanted.end > closing ? 'past-closing' : hasRoom ? 'booked' : 'slot-taken');
      }
      expect(await expectSchedulesToMatchBookings(world)).toHaveLength(held.length);
    }),
    { seed: 20270108, numRuns: 15 },
  ));
