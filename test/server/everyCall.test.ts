// Runs every callable in `contracts` with invalid input and unauthorized callers.
import { contracts } from '@domain/calls';
import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { at, createWorld, TODAY } from '../support/world';

const CANDIDATE_VALUES = [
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
const INVALID_VALUES = {
  'wrong type': [[[{}]]],
  'oversized string': 'x'.repeat(100_000),
  'oversized number': 1e15,
  fraction: 1.5,
  'negative number': -1,
  'oversized array': Array(100_000).fill(1),
};

function generateValidInput(schema) {
  if (schema.entries)
    return Object.fromEntries(
      Object.entries(schema.entries).map(([key, entry]) => [key, generateValidInput(entry)]),
    );
  if (schema.wrapped) return generateValidInput(schema.wrapped);
  if (schema.options)
    return schema.options[0].kind === 'schema' ? generateValidInput(schema.options[0]) : schema.options[0];
  return schema.literal ?? CANDIDATE_VALUES.find((value) => v.is(schema, value));
}

/** Inputs by description. Each differs from `validInput` in one way. */
function generateInvalidInputs(schema, validInput) {
  const inputs = { undefined: undefined, string: 'text' };
  if (!v.is(schema, {})) inputs['empty object'] = {};
  for (const field of Object.keys(validInput)) {
    for (const [description, value] of Object.entries(INVALID_VALUES))
      inputs[`${field}: ${description}`] = { ...validInput, [field]: value };
    if (/id$/i.test(field)) inputs[`${field}: document path`] = { ...validInput, [field]: 'a/b/c' };
  }
  return inputs;
}

const world = createWorld();
let staff, player, otherPlayer, otherStaff, booking, initialDocuments;

async function readAllDocuments() {
  const collections = await world.server.db.listCollections();
  return Promise.all(collections.filter(({ id }) => id !== 'rateCounters').map(({ id }) => world.all(id)));
}

const getRefusalReason = (caller, name, data) =>
  world.call(caller, name, data).then(
    () => null,
    (error) => error.reason ?? error,
  );

beforeAll(async () => {
  const venue = await world.addVenue();
  const otherVenue = await world.addVenue();
  staff = await world.addMember({ staffVenueId: venue.id });
  otherStaff = await world.addMember({ staffVenueId: otherVenue.id });
  player = await world.addMember();
  otherPlayer = await world.addMember();
  booking = await world.book(player, venue, at('14:00'));
  initialDocuments = await readAllDocuments();
});

afterEach(async () => expect(await readAllDocuments()).toEqual(initialDocuments));

describe.each(Object.entries(contracts))('%s', (name, { access, input: schema }) => {
  const validInput = generateValidInput(schema);

  test('refuses missing, mistyped and oversized input', async () => {
    expect(v.safeParse(schema, validInput).issues).toBeUndefined();
    for (const [description, data] of Object.entries(generateInvalidInputs(schema, validInput)))
      expect([description, await getRefusalReason(staff, name, data)]).toEqual([
        description,
        'invalid-input',
      ]);
  });

  if (access !== 'anyone')
    test('refuses an unauthenticated caller', async () => {
      expect(await getRefusalReason(null, name, validInput)).toBe('signed-out');
    });

  if (access === 'member' || access === 'staff')
    test('refuses a uid that has no user document', async () => {
      expect(await getRefusalReason({ id: 'deleted' }, name, validInput)).toBe('signed-out');
    });

  if (access === 'staff')
    test('refuses a member with no staffVenueId', async () => {
      expect(await getRefusalReason(player, name, validInput)).toBe('not-staff');
    });

  if ('bookingId' in validInput)
    test("refuses another member's or venue's bookingId", async () => {
      const caller = access === 'staff' ? otherStaff : otherPlayer;
      const reason = await getRefusalReason(caller, name, { ...validInput, bookingId: booking.id });
      expect(['not-allowed', 'other-venue', 'invitation-gone']).toContain(reason);
    });
});
