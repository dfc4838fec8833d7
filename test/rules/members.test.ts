import { as, isAllowed, memberRecord, testAccess, VENUE } from './support/accessTable';

testAccess(
  'users',
  { record: memberRecord('owner'), change: { textScale: 'XL' } },
  { get: ['owner'], update: ['owner'] },
);

for (const collection of [
  'phoneAccounts',
  'signInCodes',
  'rateCounters',
  'venueSheetEntries',
  'anythingElse',
]) {
  testAccess(
    collection,
    { record: { id: 'owner', userId: 'owner', venueId: VENUE }, listWhere: ['userId', '==', 'owner'] },
    {},
  );
}

test.each([
  [{ language: 'en' }, true],
  [{ searchable: false }, true],
  [{ 'notify.reminders': false }, true],
  [{ textScale: 'XXL' }, false],
  [{ searchable: 'no' }, false],
  [{ 'notify.adverts': true }, false],
  [{ role: 'staff' }, false],
  [{ staffVenueId: VENUE }, false],
  [{ pointsBalance: 1_000_000 }, false],
  [{ pointLots: [{ points: 5, expiresAt: '2030-01-01' }] }, false],
  [{ phone: '+821000009999' }, false],
  [{ nickname: 'x' }, false],
  [{ textScale: 'XL', role: 'staff' }, false],
])('a member writing %j to their own document: %s', async (change, allowed) => {
  expect(await isAllowed(as('owner').doc('users/owner').update(change))).toBe(allowed);
});
