// Holds every callable, present and future, to the same bar for bad input and wrong callers.
import { contracts } from '@domain/calls';
import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { at, createWorld, TODAY } from '../support/world';

const PLAUSIBLE = [
  randomUUID(),
  2,
  at('15:00'),
  30,
  5000,
  true,
  '123456',
  '010-0000-0000',
  TODAY,
  '10:00',
  '견본',
  [],
  {},
];
const IMPLAUSIBLE = {
  'the wrong type': [[[{}]]],
  'a huge text': 'x'.repeat(100_000),
  'a huge number': 1e15,
  'a fraction': 1.5,
  'a negative number': -1,
  'a huge list': Array(100_000).fill(1),
};

function acceptedBy(schema) {
  if (schema.entries)
    return Object.fromEntries(Object.entries(schema.entries).map(([key, entry]) => [key, acceptedBy(entry)]));
  if (schema.wrapped) return acceptedBy(schema.wrapped);
  if (schema.options)
    return schema.options[0].kind === 'schema' ? acceptedBy(schema.options[0]) : schema.options[0];
  return schema.literal ?? PLAUSIBLE.find((value) => v.is(schema, value));
}

const world = createWorld();
let staff, player, stranger, otherStaff, booking, before;

async function everythingStored() {
  const collections = await world.server.db.listCollections();
  return Promise.all(collections.filter(({ id }) => id !== 'rateCounters').map(({ id }) => world.all(id)));
}
const outcomeOf = (caller, name, data) =>
  world.call(caller, name, data).then(
    () => 'answered',
    (error) => error.reason ?? error,
  );

beforeAll(async () => {
  const [venue, otherVenue] = [await world.addVenue(), await world.addVenue()];
  [staff, otherStaff] = [
    await world.addMember({ staffVenueId: venue.id }),
    await world.addMember({ staffVenueId: otherVenue.id }),
  ];
  [player, stranger] = [await world.addMember(), await world.addMember()];
  booking = await world.book(player, venue, at('14:00'));
  before = await everythingStored();
});

describe.each(Object.entries(contracts))('%s', (name, { access, input }) => {
  const sound = acceptedBy(input);
  afterEach(async () => expect(await everythingStored()).toEqual(before));

  test('refuses missing, mistyped and oversized input', async () => {
    expect(v.safeParse(input, sound).issues).toBeUndefined();
    const cases = { nothing: undefined, 'a text': 'text' };
    for (const field of Object.keys(sound)) {
      for (const [fault, value] of Object.entries(IMPLAUSIBLE))
        cases[`${field} as ${fault}`] = { ...sound, [field]: value };
      if (/id$/i.test(field)) cases[`${field} as a path`] = { ...sound, [field]: 'a/b/c' };
      if (!v.is(input, {})) cases['no fields'] = {};
    }
    for (const [fault, data] of Object.entries(cases)) {
      expect([fault, await outcomeOf(staff, name, data)]).toEqual([fault, 'invalid-input']);
    }
  });

  if (access === 'anyone') return;

  test('refuses callers without the standing', async () => {
    const aimed = { ...sound, ...('bookingId' in sound && { bookingId: booking.id }) };
    expect(await outcomeOf(null, name, aimed)).toBe('signed-out');
    if (access !== 'verified') expect(await outcomeOf({ id: 'deleted' }, name, aimed)).toBe('signed-out');
    if (access === 'staff') expect(await outcomeOf(player, name, aimed)).toBe('not-staff');
    if ('bookingId' in sound) {
      expect(await outcomeOf(access === 'staff' ? otherStaff : stranger, name, aimed)).toMatch(
        /^(not-allowed|not-found|other-venue)$/,
      );
    }
  });
});
