import { deletionOutcome } from '@domain/account/deletion';
import { HOUR, MINUTE } from '@domain/time';
import { acceptReturn } from '@functions/payments/acceptReturn';
import { randomUUID } from 'node:crypto';
import { sketchRound } from '../../dev/sample/rounds';
import { tracesOf } from '../support/traces';
import { at, createWorld, expectRefusal, tally, times, TODAY } from '../support/world';

const ASKED_AT = at('12:00');
const deleteAccount = (world, member) => world.call(member, 'deleteAccount', { confirmed: true });

/** A card gateway that approves everything, and keeps what it charged and refunded by order. */
function cardGateway(orders) {
  return {
    start: async ({ id }) => ({ reference: id, url: 'about:blank' }),
    confirm: async (id, { amount }) => (orders[id] = { state: 'paid', charged: amount, refunded: 0 }),
    cancel: async (id, { amount }) =>
      (orders[id] = { ...orders[id], refunded: orders[id].refunded + amount }),
    lookUp: async (id) => orders[id] ?? { state: 'open' },
  };
}

/** A member who has used every feature, at noon. */
async function worldWithVeteran() {
  const orders = {};
  const world = createWorld({ gateways: { card: cardGateway(orders) } });
  const { call } = world;
  const venue = await world.addVenue({ grades: ['standard', 'standard'] });
  const staff = await world.addMember({ staffVenueId: venue.id });
  const [friend, pest] = [await world.addMember({ nickname: '영호' }), await world.addMember()];
  const member = await world.addMember({
    nickname: '옛이름',
    phone: '+821000004321',
    staffVenueId: venue.id,
  });
  const typedNumber = '010-0000-4321';
  await world.server.auth.createUser({ uid: member.id });
  await call(null, 'requestCode', { phone: typedNumber });
  await call(member, 'registerPushToken', { token: 'a-token-of-some-length' });
  await world.put('rounds', sketchRound({ userId: member.id, playedAt: TODAY, total: 70 }));
  await world.givePoints(member, 3000);

  const pay = async (name, order) => {
    const { payment } = await call(member, name, { ...order, provider: 'card', device: 'app' });
    await acceptReturn(world.server, payment, 'approved', {});
    return payment;
  };
  const bookByCard = async (start, wishes = {}) => {
    const booking = await world.book(member, venue, start, { cashMethod: 'card', ...wishes });
    return { ...booking, paymentId: (await pay('startPayment', { bookingId: booking.id })).id };
  };
  const product = { productId: (await world.addPassProduct(venue)).id, expectedPrice: 45000 };
  const passOrder = await pay('orderPass', { id: randomUUID(), ...product });
  const { pass: counterPass } = await call(staff, 'sellPassAtCounter', {
    id: randomUUID(),
    phone: typedNumber,
    ...product,
  });

  const played = await world.book(member, venue, at('09:00'), { passId: passOrder.id, expectedTotal: 0 });
  const near = await bookByCard(at('13:50'));
  const discounts = { couponId: (await world.giveCoupon(member)).id, points: 1000, expectedTotal: 7000 };
  const onDeadline = await bookByCard(at('14:00'), { ...discounts, headcount: 4 });
  await world.book(member, venue, at('16:00'), { passId: passOrder.id, games: 3, expectedTotal: 0 });
  const paidAtCounter = await world.book(member, venue, at('17:00'));
  await call(staff, 'markPaid', { bookingId: paidAtCounter.id, amount: 10000, paidSoFar: 0 });
  const byTelephone = {
    venueId: venue.id,
    start: at('20:00'),
    games: 1,
    headcount: 1,
    grade: 'standard',
    expectedTotal: 5000,
  };
  await call(staff, 'bookForGuest', {
    ...byTelephone,
    id: randomUUID(),
    name: '떠나는순자',
    phone: typedNumber,
  });

  const friends = await world.book(friend, venue, at('18:00'), { headcount: 2 });
  const { joinId } = await call(friend, 'openJoin', { bookingId: friends.id });
  await call(member, 'requestJoin', { joinId });
  await call(friend, 'answerJoinRequest', { joinId, userId: member.id, accept: true });
  await call(member, 'openJoin', { bookingId: onDeadline.id });
  for (const { id } of [friend, staff])
    await call(member, 'inviteMember', { bookingId: onDeadline.id, userId: id });
  await call(friend, 'answerInvitation', { bookingId: onDeadline.id, accept: true });
  await call(member, 'changeNickname', { nickname: '떠나는순자' });
  const text = `떠나는순자예요. ${typedNumber}로 전화 주세요.`;
  await world.put('messages', {
    id: 'hello',
    joinId,
    senderId: member.id,
    text,
    sentAt: world.now(),
    storedAt: null,
  });
  await call(friend, 'reportMessage', { messageId: 'hello', reason: 'other' });
  await call(pest, 'blockMember', { userId: member.id });

  world.setTime(played.start);
  await call(staff, 'checkIn', { bookingId: played.id });
  await world.sweepAt(ASKED_AT);
  await world.book(member, venue, at('12:30'), { cashMethod: 'card' });

  async function expectErased() {
    await world.sweepAt(world.now());
    expect(await tracesOf(world.server, { ...member, nickname: '옛이름|떠나는순자' })).toEqual([]);
    expect(orders).toMatchObject({
      [near.paymentId]: { charged: 10000, refunded: 0 },
      [onDeadline.paymentId]: { charged: 7000, refunded: 7000 },
      [passOrder.id]: { charged: 45000, refunded: 36000 },
    });
    expect([(await world.all('payments')).length, (await world.all('archivedPayments')).length]).toEqual([
      0, 3,
    ]);
    expect(await world.all('passReceipts')).toMatchObject([
      { code: counterPass.code, amount: 45000, settledAt: null },
    ]);
    expect(await world.get('bookings', paidAtCounter.id)).toMatchObject({
      code: paidAtCounter.code,
      counterRefundDue: true,
      refund: { counter: 10000 },
    });
    expect(await world.get('joins', joinId)).toMatchObject({ openSeats: 1, status: 'open' });
    expect(await world.get('messages', 'hello')).toMatchObject({
      senderId: null,
      text: '○○예요. ○○로 전화 주세요.',
    });
  }
  return { world, member, friend, expectErased };
}

test('deleting a member who has used every feature refunds what was listed, and leaves no trace', async () => {
  const { world, member, friend, expectErased } = await worldWithVeteran();
  expect((await tracesOf(world.server, member)).length).toBeGreaterThan(30);
  const bookings = (await world.all('bookings')).filter(({ userId }) => userId === member.id);
  const holdings = { bookings, passes: await world.all('passes'), bookingsOwed: [], receiptsOwed: [] };
  const { refunds, forfeited } = deletionOutcome(holdings, ASKED_AT);
  const listed = (way) => refunds.reduce((sum, refund) => sum + refund[way], 0);
  expect([listed('online'), listed('counter'), forfeited.length]).toEqual([7000 + 36000, 10000 + 45000, 1]);

  expect(await tally(times(2, () => deleteAccount(world, member)))).toEqual({ ok: 2 });
  await expectErased();
  const live = (await world.all('bookings')).filter(
    ({ status, source }) => source === 'app' && ['pending', 'confirmed'].includes(status),
  );
  expect(live).toMatchObject([{ userId: friend.id }]);
  await expectRefusal(world.call(member, 'changeNickname', { nickname: '다시' }), 'signed-out');
});

test('a deletion that fails again and again, at ever later steps, refunds everything once', async () => {
  const { world, member, expectErased } = await worldWithVeteran();
  const { db } = world.server;
  const commit = db.runTransaction.bind(db);
  let [attempts, commitsLeft] = [0, 0];
  const failing = jest
    .spyOn(db, 'runTransaction')
    .mockImplementation((steps) =>
      commitsLeft-- > 0 ? commit(steps) : Promise.reject(new Error('Cut off')),
    );
  do commitsLeft = Math.ceil(++attempts / 2);
  while (!(await tally([deleteAccount(world, member)])).ok && attempts < 100);
  failing.mockRestore();
  expect(attempts).toBeGreaterThan(5);
  world.setTime(ASKED_AT + 30 * MINUTE);
  await expectErased();
});

test('the sweep finishes a stalled deletion, and a booking that began meanwhile is still refunded', async () => {
  const world = createWorld();
  const [venue, member] = [await world.addVenue(), await world.addMember({ nickname: '떠나는순자' })];
  const pass = await world.givePass(member, venue);
  await world.book(member, venue, at('10:00'), { passId: pass.id, expectedTotal: 0 });
  await world.put('users', { ...member, deletingSince: world.now() });
  await world.sweepAt(world.now() + 3 * HOUR);
  expect(await tracesOf(world.server, member)).toEqual([]);
  expect(await world.all('passReceipts')).toMatchObject([{ games: 10, amount: 45000 }]);
});

test("a nickname is cleaned, reaches the counter's copy, and changes five times a day at most", async () => {
  const world = createWorld();
  const member = await world.addMember();
  const { id } = await world.book(member, await world.addVenue(), at('14:00'));
  const rename = (nickname) => world.call(member, 'changeNickname', { nickname });
  await expectRefusal(rename('순'), 'invalid-nickname');
  for (const nickname of ['하나', '둘째', '셋째', '넷째', ' Ace 순자 '.normalize('NFD')])
    await rename(nickname);
  await expectRefusal(rename('여섯'), 'rate-limited');
  expect(await world.get('users', member.id)).toMatchObject({
    nickname: 'Ace 순자',
    nicknameKey: 'ace 순자',
  });
  expect(await world.get('bookingContacts', id)).toMatchObject({ name: 'Ace 순자' });
});
