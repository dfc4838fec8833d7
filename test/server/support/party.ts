import { partyOn } from '../../../dev/sample/party';
import { at, createWorld } from '../../support/world';

/** A host with a booking at 14:00, and three other members. */
export async function createParty({ headcount = 2, start = at('14:00') } = {}) {
  const world = createWorld();
  const venue = await world.addVenue({ grades: ['standard', 'standard'] });
  const [host, friend, other, stranger] = await Promise.all(
    ['순자', '영호', '말숙', '정남'].map((nickname) => world.addMember({ nickname })),
  );
  const booking = await world.book(host, venue, start, { headcount });
  const noticesOf = async ({ id }) => (await world.all('notices')).filter(({ userId }) => userId === id);
  return {
    world,
    venue,
    host,
    friend,
    other,
    stranger,
    bookingId: booking.id,
    ...partyOn(world, booking),
    stored: () => world.get('bookings', booking.id),
    noticesOf,
    kindsOf: async (member) => (await noticesOf(member)).map(({ kind }) => kind).sort(),
  };
}

const SHARED = 'users bookings invitations joins joinPosts joinRequests messages chatReports notices'.split(
  ' ',
);

export const sharedRecords = async (world) =>
  Object.fromEntries(await Promise.all(SHARED.map(async (name) => [name, await world.all(name)])));
