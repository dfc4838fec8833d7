import { passProductsAt } from '@domain/queries/wallet';
import { HOUR } from '@domain/time';
import { acceptReturn } from '@functions/payments/acceptReturn';
import { readRecords } from '@functions/store/reads';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { adminOn, writeTimesIn } from '../support/adminRun';
import { at, createWorld, expectRefusal, times } from '../support/world';

const COUPON = ['issue-coupon', '--title', '개업 쿠폰', '--valid-until', '2099-12-31'];
const STAFF_PHONE = '010-0000-0001';

async function signUp(world, phone, nickname) {
  await world.call(null, 'requestCode', { phone });
  const { phone: id, text } = world.texts.at(-1);
  await world.call(null, 'verifyCode', { phone, code: text });
  const { userId } = await world.get('phoneAccounts', id);
  const choices = { nickname, consent: true, textScale: 'L', language: 'ko' };
  return (await world.call({ id: userId }, 'completeSignUp', choices)).user;
}

async function withVenue(services = {}) {
  const world = createWorld(services);
  return { world, admin: adminOn(world), venue: await world.addVenue() };
}

test('from an empty project: import, staff and a coupon, then a booking with it and its check-in', async () => {
  const world = createWorld();
  const admin = adminOn(world);
  const main = ['--import', 'tsx', 'admin/main.ts', '--project', world.projectId];
  const { stderr } = await promisify(execFile)(process.execPath, [
    ...main,
    'import-venues',
    'docs/venues-template.csv',
  ]);
  expect(stderr).toContain(
    `Target: ${world.projectId} on the emulator at ${process.env.FIRESTORE_EMULATOR_HOST}`,
  );

  expect((await admin('grant-staff', STAFF_PHONE, '견본-1')).stdout).toContain('has not signed up');
  const player = await signUp(world, '010-0000-0002', '순자');
  await admin(...COUPON, '--amount', '2,000원', '--phone', '01000000002');
  const staff = await signUp(world, STAFF_PHONE, '카운터');

  const venue = await world.get('venues', staff.staffVenueId);
  const [coupon] = await world.all('coupons');
  const { code } = await world.book(player, venue, at('10:00'), {
    games: 3,
    couponId: coupon.id,
    expectedTotal: 13000,
  });
  world.setTime(at('09:55'));
  expect((await world.call(staff, 'checkIn', { code })).booking).toMatchObject({
    status: 'checkedIn',
    venueName: '견본 은행나무 파크골프',
    amount: 13000,
  });
});

test('a hidden venue takes no bookings until it is shown, and devices learn of both', async () => {
  const { world, admin, venue } = await withVenue();
  const member = await world.addMember();
  world.setTime(at('08:10'));
  await admin('hide-venue', venue.id);
  world.setTime(at('08:20'));
  await admin('hide-venue', venue.id);
  expect(await world.get('venues', venue.id)).toEqual({ ...venue, hidden: true, updatedAt: at('08:10') });
  expect((await admin('list-venues')).stdout).toMatch(/솔밭 파크골프.*true/);
  await expectRefusal(world.book(member, venue, at('10:00')), 'venue-hidden');

  await admin('show-venue', venue.id);
  expect(await world.get('venues', venue.id)).toEqual({ ...venue, updatedAt: at('08:20') });
});

test('a member is staff from the grant to the revocation', async () => {
  const { world, admin, venue } = await withVenue();
  const member = await signUp(world, STAFF_PHONE, '카운터');
  const actAsStaff = () => world.call(member, 'saveVenueSettings', { venueId: venue.id, change: {} });
  await admin('grant-staff', STAFF_PHONE, (await world.addVenue({ name: '강변' })).id);
  expect((await admin('grant-staff', '+82 10 0000 0001', venue.id)).stdout).toContain(
    'replaces their link to 강변',
  );
  expect((await admin('list-staff', venue.id)).stdout).toMatch(/010-0000-0001.*카운터/);
  await actAsStaff();

  await admin('revoke-staff', STAFF_PHONE);
  await expectRefusal(actAsStaff(), 'not-staff');
  expect(await world.get('users', member.id)).toEqual(member);
});

test('a grant that is revoked before sign-up gives nothing', async () => {
  const { world, admin, venue } = await withVenue();
  await admin('grant-staff', STAFF_PHONE, venue.id);
  await admin('revoke-staff', STAFF_PHONE);
  expect(await signUp(world, STAFF_PHONE, '카운터')).toMatchObject({ role: 'player', staffVenueId: null });
});

test('a coupon for all reaches each member once, and a spent one stays spent', async () => {
  const { world, admin, venue } = await withVenue();
  const [spender] = await Promise.all(
    times(205, (index) => world.addMember({ phone: `+82100000${1000 + index}` })),
  );
  await world.addMember({ deletingSince: world.now() });
  const issue = async () =>
    (await admin(...COUPON, '--percent', '10', '--min-spend', '10000', '--all')).stdout;
  expect(await issue()).toBe('Issued to 205 members; 0 had it already.\n');

  const coupon = (await world.all('coupons')).find(({ userId }) => userId === spender.id);
  const booking = await world.book(spender, venue, at('10:00'), { couponId: coupon.id, expectedTotal: 9000 });
  await world.addMember();
  expect(await issue()).toBe('Issued to 1 member; 205 had it already.\n');
  expect(await world.get('coupons', coupon.id)).toMatchObject({ minSpend: 10000, usedBookingId: booking.id });
});

test('a pass is on sale from add-pass to retire-pass, and one already bought keeps working', async () => {
  const { world, admin, venue } = await withVenue();
  const [member, staff] = [await world.addMember(), await world.addMember({ staffVenueId: venue.id })];
  const add = () => admin('add-pass', venue.id, '--games', '10', '--price', '45,000', '--valid-days', '90');
  expect(await add()).toEqual(await add());
  const [{ id: productId }, ...others] = await readRecords(world.server, passProductsAt(venue.id));
  expect(others).toEqual([]);
  const sell = () =>
    world.call(staff, 'sellPassAtCounter', {
      id: randomUUID(),
      phone: member.phone,
      productId,
      expectedPrice: 45000,
    });
  const { pass } = await sell();
  expect(pass).toMatchObject({ gamesLeft: 10, validUntil: '2027-04-08' });

  await admin('retire-pass', productId);
  await expectRefusal(sell(), 'product-unavailable');
  expect((await admin('list-passes', venue.id)).stdout).toMatch(new RegExp(`${productId}.*true`));
  expect(await world.book(member, venue, at('10:00'), { passId: pass.id, expectedTotal: 0 })).toMatchObject({
    passGames: 2,
  });
});

test('reported messages are listed as plain text, then removed or dismissed', async () => {
  const { world, admin } = await withVenue();
  const sender = await world.addMember({ nickname: '춘식', phone: '+821000000003' });
  for (const [id, text] of Object.entries({ rude: '광고\u001b[2J\n입니다', fine: '안녕하세요' })) {
    const facts = { id, joinId: 'join', senderId: sender.id, text };
    await world.put('messages', { ...facts, sentAt: world.now(), storedAt: null });
    await world.put('chatReports', {
      ...facts,
      messageId: id,
      reporterId: null,
      reason: 'advert',
      at: world.now(),
      status: 'open',
    });
  }
  expect((await admin('list-reports')).stdout).toContain(
    "rude  2027-01-08 08:00  advert\n  '광고\\x1B[2J\\n입니다'\n  written by 춘식 (010-0000-0003)",
  );

  await admin('resolve-report', 'rude', 'remove');
  await admin('resolve-report', 'fine', 'dismiss');
  expect((await world.all('messages')).map(({ text }) => text)).toEqual(['안녕하세요', null]);
  expect((await admin('list-reports')).stdout).toBe('0 open reports.\n');
});

test('a payment is listed while the sweep cannot settle it', async () => {
  let standing = { state: 'unknown' };
  const card = {
    start: async () => ({ reference: 'T-1', url: 'https://pay.example' }),
    confirm: async () => standing,
    lookUp: async () => standing,
    cancel: async () => ({ state: 'declined' }),
  };
  const { world, admin, venue } = await withVenue({ gateways: { card } });
  const member = await world.addMember();
  const booking = await world.book(member, venue, at('10:00'), { cashMethod: 'card' });
  const { payment } = await world.call(member, 'startPayment', {
    bookingId: booking.id,
    provider: 'card',
    device: 'app',
  });
  await acceptReturn(world.server, payment, 'approved', {});
  const listAfterSweeps = async (sweeps) => {
    for (let sweep = 0; sweep < sweeps; sweep += 1) await world.sweepAt(world.now() + HOUR);
    return (await admin('list-payments')).stdout;
  };

  expect(await listAfterSweeps(1)).toBe('0 payments to look into.\n');
  expect(await listAfterSweeps(4)).toContain("unknown whether 10,000 won was charged\n  card 'T-1'");
  standing = { state: 'paid', charged: 10000, refunded: 0 };
  expect(await listAfterSweeps(5)).toContain('a refund of 10,000 won keeps failing');
  standing = { state: 'paid', charged: 10000, refunded: 10000 };
  expect(await listAfterSweeps(1)).toBe('0 payments to look into.\n');
});

test('a refund due at a counter is listed until staff settle it', async () => {
  const { world, admin, venue } = await withVenue();
  const staff = await world.addMember({ staffVenueId: venue.id });
  const { id: bookingId, code } = await world.book(await world.addMember(), venue, at('10:00'));
  await world.call(staff, 'markPaid', { bookingId, amount: 10000, paidSoFar: 0 });
  await world.call(staff, 'cancelAtVenue', { bookingId, reason: '정전' });
  expect((await admin('list-counter-refunds')).stdout).toContain(
    `솔밭 파크골프 owes 10,000 won on booking ${code}`,
  );
  await world.call(staff, 'settleCounterRefund', { bookingId });
  expect((await admin('list-counter-refunds')).stdout).toBe('0 refunds due at a counter.\n');
});

test('a command about something that is not there says so, exits 1 and writes nothing', async () => {
  const { world, admin, venue } = await withVenue();
  const before = await writeTimesIn(world);
  const refusals = {
    'No venue has the code "a/b"': ['grant-staff', STAFF_PHONE, 'a/b'],
    'No member has that number': [...COUPON, '--amount', '2000', '--phone', STAFF_PHONE],
    'has already passed': [...COUPON, '--amount', '2000', '--all', '--valid-until', '2027-01-07'],
    'has no VIP bay': [
      'add-pass',
      venue.id,
      '--grade',
      'VIP',
      '--games',
      '5',
      '--price',
      '50000',
      '--valid-days',
      '9',
    ],
    'No pass has that id': ['retire-pass', 'x'],
    'No report has that id': ['resolve-report', 'x', 'remove'],
  };
  for (const [message, args] of Object.entries(refusals)) {
    expect(await admin(...args)).toEqual({ code: 1, stdout: '', stderr: expect.stringContaining(message) });
  }
  expect(await writeTimesIn(world)).toEqual(before);
});
