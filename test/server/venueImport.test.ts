import { MINUTE, shiftDay } from '@domain/time';
import { setTimeout } from 'node:timers/promises';
import { venueIdOf } from '../../admin/venues/venueCode';
import { adminOn, writeTimesIn } from '../support/adminRun';
import { expectSchedulesToMatchBookings } from '../support/scheduleInvariant';
import { createSheetFolder, generateVenueRows, SOLBAT } from '../support/venueSheets';
import { at, createWorld, expectRefusal, tally, TODAY } from '../support/world';

const { csv, remove } = createSheetFolder();
afterAll(remove);

const NO_PREMIUM = { '프리미엄 타석': 0, '프리미엄 요금': '' };
const baysOf = (bays) => bays.map(({ label, grade }) => `${label} ${grade}`).sort();

async function imported(first = {}) {
  const world = createWorld();
  const admin = adminOn(world);
  const stored = () => world.get('venues', venueIdOf(SOLBAT.매장코드));
  async function importAgain(changes, ...flags) {
    world.setTime(world.now() + MINUTE);
    return admin('import-venues', csv(changes), ...flags);
  }
  await admin('import-venues', csv([first]));
  return { world, admin, stored, importAgain, venue: await stored() };
}

test('an import creates the venue and its bays', async () => {
  const { world, venue } = await imported();
  expect(venue).toEqual({
    id: venue.id,
    name: '솔밭 파크골프',
    address: '대구광역시 수성구 솔밭로 12, 2층',
    lat: 35.8582,
    lon: 128.6306,
    phone: '053-000-0012',
    photos: [],
    openTime: '09:00',
    closeTime: '22:00',
    daysOff: [],
    closedDates: [],
    slotMinutes: 10,
    minutesPerGame: 15,
    pricePerGame: { standard: 5000, premium: 7000 },
    bays: ['standard', 'standard', 'premium'].map((grade, index) => ({
      id: `${venue.id}-${index + 1}`,
      label: String(index + 1),
      grade,
      maxPlayers: 4,
    })),
    hidden: false,
    updatedAt: at('08:00'),
  });
  expect(await world.all('bays')).toEqual(
    venue.bays.map((bay) => ({ ...bay, venueId: venue.id, state: 'free', stateUpdatedAt: at('08:00') })),
  );
});

test('importing the same file twice writes nothing the second time', async () => {
  const { world, importAgain } = await imported();
  const first = await importAgain(generateVenueRows(50));
  expect(first.stderr).toMatch(/^\d0 of 50\n\d0 of 50\n50 of 50\n$/);
  expect(first.stdout).toContain(
    '1 venue that the sheet lacks: 대구-솔밭\nImported: 50 new, 0 changed, 0 unchanged.',
  );
  const before = await writeTimesIn(world);
  expect(before).toHaveLength(5 + 50 * 8);

  expect((await importAgain(generateVenueRows(50))).stdout).toContain('0 new, 0 changed, 50 unchanged');
  expect(await writeTimesIn(world)).toEqual(before);
});

test('a dry run prints what the real run then does, and writes nothing', async () => {
  const { world, importAgain, stored } = await imported();
  const changes = [{ 전화: '053-000-0099', '일반 요금': 5500, '일반 타석': 1 }, { 매장코드: 'new' }];
  const before = await writeTimesIn(world);
  const report = [
    'changed: 대구-솔밭 솔밭 파크골프',
    '  phone: "053-000-0012" → "053-000-0099"',
    '  standard price: 5,000 → 5,500',
    '  bay 2 (standard) removed',
    'new: new 솔밭 파크골프',
  ].join('\n');

  const dryRun = await importAgain(changes, '--dry-run');
  expect(dryRun.stdout).toBe(`${report}\nDry run: 1 new, 1 changed, 0 unchanged. Nothing was written.\n`);
  expect(await writeTimesIn(world)).toEqual(before);

  expect((await importAgain(changes)).stdout).toBe(`${report}\nImported: 1 new, 1 changed, 0 unchanged.\n`);
  expect(await stored()).toMatchObject({
    phone: '053-000-0099',
    pricePerGame: { standard: 5500 },
    updatedAt: at('08:02'),
  });
});

test('one bad row at the end exits 1 and writes nothing', async () => {
  const world = createWorld();
  const { code, stderr } = await adminOn(world)(
    'import-venues',
    csv([...generateVenueRows(50), { '일반 요금': '' }]),
  );
  expect([code, stderr]).toEqual([1, expect.stringContaining('Row 52, column 일반 요금')]);
  expect(await writeTimesIn(world)).toEqual([]);
});

test('what staff have edited is kept and reported, until the sheet agrees with them', async () => {
  const { world, venue, importAgain, stored } = await imported();
  const edits = {
    closeTime: '23:00',
    closedDates: [shiftDay(TODAY, 9)],
    pricePerGame: { standard: 6000, premium: 7000 },
  };
  await world.call(await world.addMember({ staffVenueId: venue.id }), 'saveVenueSettings', {
    venueId: venue.id,
    change: edits,
  });

  for (let run = 0; run < 2; run += 1) {
    const { stdout } = await importAgain([
      { '여는 시간': '10:00', '일반 요금': 5500, '프리미엄 요금': 8000 },
    ]);
    expect(stdout).toContain('kept hours 09:00–23:00, set by staff; the sheet says 10:00–22:00');
    expect(stdout).toContain('kept standard price 6,000, set by staff; the sheet says 5,500');
    expect(await stored()).toMatchObject({
      ...edits,
      openTime: '09:00',
      pricePerGame: { standard: 6000, premium: 8000 },
    });
  }

  await importAgain([{ '일반 요금': 6000 }]);
  await importAgain([{ '일반 요금': 6500 }]);
  expect((await stored()).pricePerGame.standard).toBe(6500);
});

test('bays keep their ids, grades and labels, and a new bay takes a free label under a new id', async () => {
  const { world, venue, importAgain, stored } = await imported();
  await importAgain([{ '일반 타석': 1, '룸 타석': 2, '룸 요금': 9000 }]);
  const { bays } = await stored();
  expect(baysOf(bays)).toEqual(['1 standard', '2 room', '3 premium', '4 room']);
  expect(bays.filter((bay) => venue.bays.some(({ id }) => id === bay.id))).toEqual([
    venue.bays[0],
    venue.bays[2],
  ]);
  expect(baysOf(await world.all('bays'))).toEqual(baysOf(bays));
});

test('a bay with a booking ahead stays until that booking is gone', async () => {
  const { world, venue, importAgain, stored } = await imported();
  const member = await world.addMember();
  const booking = await world.book(member, venue, at('10:00', shiftDay(TODAY, 59)), { grade: 'premium' });
  const before = await writeTimesIn(world);
  expect((await importAgain([NO_PREMIUM])).stdout).toContain(
    'kept bay 3 (premium), which has bookings ahead',
  );
  expect(await writeTimesIn(world)).toEqual(before);

  await world.call(member, 'cancelBooking', { bookingId: booking.id });
  await importAgain([NO_PREMIUM]);
  expect(baysOf((await stored()).bays)).toEqual(['1 standard', '2 standard']);

  await importAgain([{ '프리미엄 요금': 7500 }]);
  expect((await stored()).pricePerGame.premium).toBe(7500);
});

test("a booking that races a bay's removal keeps the bay or is refused", async () => {
  const race = async (headStart) => {
    const { world, venue, importAgain, stored } = await imported();
    const [member, elsewhere] = [await world.addMember(), world.instance()];
    await elsewhere.get('venues', venue.id);
    const booking = setTimeout(headStart).then(() =>
      elsewhere.book(member, venue, at('12:00'), { grade: 'premium' }),
    );
    const [outcome, { code }] = await Promise.all([tally([booking]), importAgain([NO_PREMIUM])]);
    expect([
      { code: 0, ok: 1, bays: 3 },
      { code: 0, 'no-such-bay': 1, bays: 2 },
    ]).toContainEqual({ code, ...outcome, bays: (await stored()).bays.length });
  };
  await Promise.all([0, 5, 15, 40, 100].map(race));
});

test('new hours that move a booking to another business day do not let its time be sold again', async () => {
  const { world, venue, importAgain } = await imported({ '여는 시간': '11:00', '닫는 시간': '02:00' });
  const bookAtNight = async () =>
    world.book(await world.addMember(), venue, at('01:00', shiftDay(TODAY, 2)), { grade: 'premium' });
  await bookAtNight();
  await importAgain([{ '여는 시간': '00:00', '닫는 시간': '24:00' }]);
  await expectRefusal(bookAtNight(), 'slot-taken');
  expect(await expectSchedulesToMatchBookings(world)).toHaveLength(1);
});

test('a hidden venue stays hidden, and a new name reaches its passes', async () => {
  const { world, admin, importAgain, stored } = await imported();
  await admin('add-pass', '대구-솔밭', '--games', '10', '--price', '45000', '--valid-days', '90');
  await admin('hide-venue', '대구-솔밭');
  await importAgain([{ 매장명: '새솔밭' }]);
  expect(await stored()).toMatchObject({ name: '새솔밭', hidden: true });
  expect(await world.all('passProducts')).toMatchObject([{ venueName: '새솔밭' }]);
});
