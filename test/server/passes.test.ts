import { passRefundsDueAt } from '@domain/queries/wallet';
import { HOUR } from '@domain/time';
import { readRecords } from '@functions/store/reads';
import { closeWallet } from '@functions/wallet/closeWallet';
import { randomUUID } from 'node:crypto';
import { createPayingWorld, FAULTS } from '../support/providers';
import { at, expectRefusal } from '../support/world';

async function shop(sketch = {}) {
  const world = await createPayingWorld();
  const venue = await world.addVenue();
  const [player, staff, product] = await Promise.all([
    world.addMember({ nickname: '순자', phone: '+821000001234' }),
    world.addMember({ staffVenueId: venue.id }),
    world.addPassProduct(venue, sketch),
  ]);
  const id = randomUUID();
  const terms = { id, productId: product.id, expectedPrice: product.price };
  return {
    world,
    venue,
    player,
    staff,
    product,
    id,
    pass: () => world.get('passes', id),
    order: async (change = {}, buyer = player) =>
      (await world.call(buyer, 'orderPass', { ...terms, provider: 'kakaopay', device: 'app', ...change }))
        .payment,
    sell: (change = {}, seller = staff) =>
      world.call(seller, 'sellPassAtCounter', { ...terms, phone: '010-0000-1234', ...change }),
    play: (games) => world.book(player, venue, at('14:00'), { games, passId: id, expectedTotal: 0 }),
    refund: (expectedAmount, asker = player) =>
      world.call(asker, 'refundPass', { passId: id, expectedAmount }),
    dueAtCounter: () => readRecords(world.server, passRefundsDueAt(venue.id)),
  };
}

describe('buying', () => {
  test('grants one pass, only once paid, on the terms of the order, and never refills it', async () => {
    const { world, player, product, pass, order, play } = await shop();
    const payment = await order();
    expect((await world.call(player, 'restorePasses', {})).passes).toEqual([]);
    await world.put('passProducts', { ...product, games: 5 });
    await world.finish(payment);
    expect(await pass()).toMatchObject({
      gamesTotal: 10,
      gamesLeft: 10,
      price: 45000,
      validUntil: '2027-04-08',
    });

    await play(2);
    await world.finish(await order());
    expect((await world.call(player, 'restorePasses', {})).passes).toMatchObject([{ gamesLeft: 8 }]);
    expect(world.moneyHeld()).toBe(45000);
  });

  test.each(['declined', 'left'])('grants nothing when %s', async (how) => {
    const { world, pass, order } = await shop();
    await world.finish(await order({ provider: 'card' }), how);
    await world.sweepAt(at('09:00'));
    expect([await pass(), world.moneyHeld()]).toEqual([null, 0]);
  });

  test('a second order is refused while the outcome of the first is unknown', async () => {
    const { world, order } = await shop();
    world.faults.confirm.push(FAULTS.answerLost);
    world.faults.lookUp.push(FAULTS.dropped);
    await world.finish(await order());
    await expectRefusal(order({ id: randomUUID() }), 'payment-in-progress');
  });

  test('restore finds a purchase whose answer was lost', async () => {
    const { world, player, pass, order } = await shop();
    world.faults.confirm.push(FAULTS.answerLost);
    world.faults.lookUp.push(FAULTS.dropped);
    await world.finish(await order());
    expect(await pass()).toBeNull();
    expect((await world.call(player, 'restorePasses', {})).passes).toMatchObject([{ gamesLeft: 10 }]);
  });

  test('refuses another price, a retired product, a hidden venue, and an id that is taken', async () => {
    const { world, venue, product, pass, order, sell } = await shop();
    await expectRefusal(order({ expectedPrice: 100 }), 'amount-changed');
    const sold = (await sell()).pass;
    await expectRefusal(order({}, await world.addMember()), 'not-allowed');
    await world.put('venues', { ...venue, hidden: true });
    await expectRefusal(order({ id: randomUUID() }), 'product-unavailable');
    await world.put('passProducts', { ...product, retired: true });
    await expectRefusal(sell({ id: randomUUID() }), 'product-unavailable');
    expect([await pass(), await world.all('payments')]).toEqual([sold, []]);
  });
});

describe('unused games', () => {
  test('are refunded pro rata, in parts that add up to the price, though an answer is lost', async () => {
    const { world, player, pass, order, play, refund } = await shop({ games: 3, price: 10000 });
    await world.finish(await order());
    const booking = await play(2);
    await expectRefusal(refund(10000), 'amount-changed');
    await expectRefusal(refund(3333, await world.addMember()), 'not-allowed');
    world.faults.cancel.push(FAULTS.answerLost);
    world.faults.lookUp.push(null, FAULTS.dropped);
    await refund(3333);
    await expectRefusal(refund(3333), 'no-games-left');
    await world.sweepAt(at('09:00'));
    expect(world.moneyHeld()).toBe(6667);

    await world.call(player, 'cancelBooking', { bookingId: booking.id });
    await refund(6667);
    expect([await pass(), world.moneyHeld()]).toMatchObject([{ gamesLeft: 0, gamesRefunded: 3 }, 0]);
  });

  test('bought online go back online, also when staff refund them', async () => {
    const { world, staff, id, order } = await shop();
    await world.finish(await order());
    await world.call(staff, 'refundPassAtCounter', { id: randomUUID(), passId: id, expectedAmount: 45000 });
    expect([await world.all('passReceipts'), world.moneyHeld()]).toEqual([[], 0]);
  });
});

describe('the counter', () => {
  test('sells and refunds once, however often it is asked', async () => {
    const { world, staff, id, sell, play, dueAtCounter } = await shop();
    await sell();
    await play(2);
    await sell();
    expect(await world.call(staff, 'findPassHolder', { phone: '+82 10 0000 1234' })).toMatchObject({
      nickname: '순자',
      passes: [{ id, gamesLeft: 8 }],
    });
    const request = { id: randomUUID(), passId: id, expectedAmount: 36000 };
    await world.call(staff, 'refundPassAtCounter', request);
    await world.call(staff, 'refundPassAtCounter', request);
    await expectRefusal(
      world.call(staff, 'refundPassAtCounter', { ...request, id: randomUUID() }),
      'no-games-left',
    );
    const receipts = (await world.all('passReceipts')).map(({ kind, amount }) => `${kind} ${amount}`);
    expect([receipts.sort(), await dueAtCounter()]).toEqual([['refund 36000', 'sale 45000'], []]);
  });

  test('names a wrong number', async () => {
    const { sell } = await shop();
    await expectRefusal(sell({ phone: '1234' }), 'invalid-phone');
    await expectRefusal(sell({ phone: '010-0000-0000' }), 'no-member-with-number');
  });

  test("is closed to players and to another venue's staff", async () => {
    const { world, player, id, sell, refund, dueAtCounter } = await shop();
    const outsider = await world.addMember({ staffVenueId: (await world.addVenue()).id });
    await sell();
    const holder = { phone: player.phone };
    expect((await world.call(outsider, 'findPassHolder', holder)).passes).toEqual([]);
    await expectRefusal(world.call(player, 'findPassHolder', holder), 'not-staff');
    const callers = [
      [player, 'not-staff'],
      [outsider, 'not-allowed'],
    ];
    for (const [caller, reason] of callers) {
      await expectRefusal(sell({}, caller), reason);
      await expectRefusal(sell({ id: randomUUID() }, caller), reason);
      const request = { id: randomUUID(), passId: id, expectedAmount: 45000 };
      await expectRefusal(world.call(caller, 'refundPassAtCounter', request), reason);
    }
    await refund(45000);
    const [due] = await dueAtCounter();
    for (const [caller, reason] of callers)
      await expectRefusal(world.call(caller, 'settlePassRefund', { receiptId: due.id }), reason);
    expect([await dueAtCounter(), (await world.all('passes')).length]).toEqual([[due], 1]);
  });

  test('hands a due refund over once', async () => {
    const { world, venue, staff, sell, refund, dueAtCounter } = await shop();
    await sell();
    await refund(45000);
    const [{ id: receiptId, holder }] = await dueAtCounter();
    expect(holder).toEqual({ nickname: '순자', phoneLast4: '1234' });
    await world.call(staff, 'settlePassRefund', { receiptId });
    const colleague = await world.addMember({ staffVenueId: venue.id });
    await expectRefusal(world.call(colleague, 'settlePassRefund', { receiptId }), 'refund-already-given');
    expect(await dueAtCounter()).toEqual([]);
  });
});

test('closing a wallet refunds both kinds of pass and keeps only nameless records', async () => {
  const { world, player, staff, order, sell, play, dueAtCounter } = await shop();
  await world.finish(await order());
  await play(2);
  const { pass } = await sell({ id: randomUUID() });
  const unpaid = await order({ id: randomUUID() });
  await Promise.all([world.givePoints(player, 500), world.giveCoupon(player)]);
  await world.put('users', { ...(await world.get('users', player.id)), deletingSince: world.now() });
  world.faults.cancel.push(FAULTS.maintenance);
  await closeWallet(world.server, player.id);
  await closeWallet(world.server, player.id);
  await world.finish(unpaid);
  expect(world.moneyHeld()).toBe(45000);
  await world.sweepAt(world.now() + HOUR);
  expect(world.moneyHeld()).toBe(9000);

  const due = await dueAtCounter();
  expect(due).toMatchObject([{ code: pass.code, amount: 45000, userId: null, holder: null }]);
  await world.call(staff, 'settlePassRefund', { receiptId: due[0].id });
  const emptied = ['passes', 'passUses', 'coupons', 'pointEntries', 'payments', 'passReceipts'];
  expect((await Promise.all(emptied.map(world.all))).flat()).toEqual([]);
  const archive = (await Promise.all(['archivedPayments', 'archivedPassReceipts'].map(world.all))).flat();
  expect(archive.map(({ deleteAt }) => deleteAt.toDate().getUTCFullYear())).toEqual([2032, 2032, 2032, 2032]);
  expect(JSON.stringify(archive)).not.toMatch(new RegExp(`${player.id}|순자|"1234"`));
});
