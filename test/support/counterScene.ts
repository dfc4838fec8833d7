import { PAYMENT_HOLD } from '@domain/booking/limits';
import { changeBooking } from '@functions/bookings/changeBooking';
import { counterOf } from '../../dev/sample/counter';
import { createWorld } from './world';

/** A venue with one player and one member of staff. */
export async function counterScene(sketch = {}) {
  const world = createWorld();
  const [venue, player, staff] = await Promise.all([
    world.addVenue({ id: 'venue', ...sketch }),
    world.addMember(),
    world.addMember({ staffVenueId: 'venue', nickname: '솔밭지기' }),
  ]);
  const book = (start, wishes = {}) => world.book(player, venue, start, wishes);
  return {
    world,
    venue,
    player,
    staff,
    book,
    counter: counterOf(world, staff, venue),
    async bookWithPoints(start, games = 2) {
      await world.givePoints(player, games * 5000);
      return book(start, { games, points: games * 5000, expectedTotal: 0 });
    },
    /** A booking whose online payment has not come in. */
    hold: async (start) =>
      changeBooking(world.server, (await book(start)).id, (booking) => ({
        ...booking,
        status: 'pending',
        payMethod: 'card',
        holdUntil: world.now() + PAYMENT_HOLD,
      })),
    stored: ({ id }) => world.get('bookings', id),
    bayStates: async () => (await world.all('bays')).map((bay) => bay.state),
    points: async () => (await world.get('users', player.id)).pointsBalance,
  };
}
