import { as, isAllowed, memberRecord, MEMBERS, store, testAccess, VENUE } from './support/accessTable';

for (const collection of ['venues', 'bays', 'schedules']) {
  testAccess(
    collection,
    { record: { id: VENUE, venueId: VENUE }, change: { state: 'closed' } },
    { get: MEMBERS, list: MEMBERS },
  );
}

const booking = { id: 'b', userId: 'owner', venueId: VENUE, memberIds: ['owner', 'companion'] };
const readers = ['owner', 'companion', 'ownStaff'];
const change = { status: 'cancelled' };
testAccess('bookings', { record: booking, change }, { get: readers });
testAccess(
  'bookings',
  { record: booking, listWhere: ['userId', '==', 'owner'] },
  { get: readers, list: ['owner'] },
);
testAccess(
  'bookings',
  { record: booking, listWhere: ['memberIds', 'array-contains', 'companion'] },
  { get: readers, list: ['companion'] },
);
testAccess(
  'bookings',
  { record: booking, listWhere: ['venueId', '==', VENUE] },
  { get: readers, list: ['ownStaff'] },
);
testAccess(
  'bookingContacts',
  { record: booking, listWhere: ['venueId', '==', VENUE] },
  { get: ['ownStaff'], list: ['ownStaff'] },
);

test('staff whose link was just removed read neither bookings nor numbers', async () => {
  await store({
    'bookings/b': booking,
    'bookingContacts/b': booking,
    'users/ownStaff': { ...memberRecord('stranger'), id: 'ownStaff' },
  });
  for (const collection of ['bookings', 'bookingContacts']) {
    expect(await isAllowed(as('ownStaff').doc(`${collection}/b`).get())).toBe(false);
    expect(await isAllowed(as('ownStaff').collection(collection).where('venueId', '==', VENUE).get())).toBe(
      false,
    );
  }
});
