import { MEMBERS, testAccess, VENUE } from './support/accessTable';

const record = { id: 'record', userId: 'owner', venueId: VENUE };
const byOwner = ['userId', '==', 'owner'];
const byVenue = ['venueId', '==', VENUE];

for (const [collection, change] of Object.entries({
  pointEntries: { delta: 1_000_000 },
  coupons: { usedBookingId: null },
  passes: { gamesLeft: 99 },
  passUses: { games: 0 },
  payments: { status: 'succeeded' },
})) {
  testAccess(collection, { record, listWhere: byOwner, change }, { get: ['owner'], list: ['owner'] });
}

testAccess(
  'passProducts',
  { record, listWhere: byVenue, change: { price: 1 } },
  { get: MEMBERS, list: MEMBERS },
);
testAccess('passReceipts', { record, listWhere: byOwner }, { get: ['owner', 'ownStaff'], list: ['owner'] });
testAccess(
  'passReceipts',
  { record: { ...record, userId: null }, listWhere: byVenue, change: { settledAt: 1 } },
  { get: ['ownStaff'], list: ['ownStaff'] },
);
testAccess('archivedPayments', { record, listWhere: byOwner }, {});
testAccess('archivedPassReceipts', { record, listWhere: byVenue }, {});
