import { cancelWithRefund } from '@domain/booking/lifecycle';
import { paymentsNeedingAPerson } from '@domain/queries/payments';
import { HOUR, MINUTE } from '@domain/time';
import { changeBooking } from '@functions/bookings/changeBooking';
import { readRecords } from '@functions/store/reads';
import { closeWallet } from '@functions/wallet/closeWallet';
import { answerCheckout } from '../../dev/stand-ins/payments/answerCheckout';
import { standInGateways } from '../../dev/stand-ins/payments/gateways';
import { createPayingWorld, FAULTS, WEB_APP } from '../support/providers';
import { at, createWorld, expectRefusal, times } from '../support/world';

async function heldBooking(provider) {
  const world = await createPayingWorld();
  const [venue, player] = await Promise.all([world.addVenue(), world.addMember()]);
  const booking = await world.book(player, venue, at('14:00'), { cashMethod: provider });
  return {
    world,
    venue,
    player,
    booking,
    current: () => world.get('bookings', booking.id),
    ask: (name) => world.call(player, name, { bookingId: booking.id }),
    later: (wait) => world.sweepAt(world.now() + wait),
    refundsTold: async () =>
      (await world.all('notices')).filter(({ kind }) => kind === 'refunded').map(({ amount }) => amount),
  };
}

const count = (world, step) => world.steps.filter((each) => each === step).length;

describe.each(['kakaopay', 'card'])('%s', (provider) => {
  test('the return alone confirms the booking, however often it comes, and links back', async () => {
    const { world, booking, current } = await heldBooking(provider);
    expect(booking).toMatchObject({ status: 'pending', holdUntil: at('08:10') });
    const payment = await world.startPayment(booking, provider);
    const returnUrl = await answerCheckout(payment.checkoutUrl, 'approved');
    await Promise.all(times(3, () => world.visit(returnUrl)));
    const { headers } = await world.visit(returnUrl);

    expect(headers.get('location')).toBe(`${WEB_APP}/bookings/${booking.id}/result`);
    expect(await current()).toMatchObject({ status: 'confirmed', paidAt: at('08:00'), paidOnline: 10000 });
    expect(await world.all('payments')).toMatchObject([{ status: 'succeeded', provider, dueAt: null }]);
    expect(world.steps).toEqual(['start', 'confirm']);
    expect(world.moneyHeld()).toBe(10000);
  });

  test.each(['declined', 'left'])('a payment that is %s leaves the hold for another try', async (how) => {
    const { world, booking, current } = await heldBooking(provider);
    expect(await world.pay(booking, provider, how)).toMatchObject({ status: 'failed', failure: how });
    expect((await current()).status).toBe('pending');
    await world.pay(booking, provider);
    expect((await current()).status).toBe('confirmed');
    expect(world.moneyHeld()).toBe(10000);
  });

  test('an order that cannot be opened records nothing', async () => {
    const { world, booking } = await heldBooking(provider);
    world.faults.start.push(...Object.values(FAULTS));
    while (world.faults.start.length > 0)
      await expectRefusal(world.startPayment(booking, provider), 'provider-unavailable');
    expect(await world.all('payments')).toEqual([]);
  });

  test('a lost approval is looked up at once', async () => {
    const { world, booking, current } = await heldBooking(provider);
    world.faults.confirm.push(FAULTS.answerLost);
    await world.pay(booking, provider);
    expect((await current()).status).toBe('confirmed');
    expect(world.moneyHeld()).toBe(10000);
  });

  test('a lost refund answer, with the look-up down too, is not refunded again', async () => {
    const { world, booking, current, ask, later, refundsTold } = await heldBooking(provider);
    await world.pay(booking, provider);
    await ask('cancelBooking');
    world.faults.cancel.push(FAULTS.answerLost);
    world.faults.lookUp.push(null, FAULTS.dropped);
    await later(0);
    expect((await current()).refund).toMatchObject({ online: 10000, onlineSettledAt: null });
    await later(MINUTE);
    expect((await current()).refund.onlineSettledAt).toBe(at('08:01'));
    expect([count(world, 'cancel'), world.moneyHeld(), await refundsTold()]).toEqual([1, 0, [10000]]);
  });

  test('a provider that never answers times out as unknown', async () => {
    const world = await createPayingWorld();
    for (const queue of Object.values(world.faults)) queue.push(() => {});
    const gateway = standInGateways(world.origin, 50)[provider];
    const order = { id: 'order', userId: 'player', amount: 1000 };
    await expect(gateway.start({ ...order, title: '', returnUrls: {} })).rejects.toMatchObject({
      name: 'TimeoutError',
    });
    expect([
      await gateway.confirm('T1', order, {}),
      await gateway.cancel('T1', { amount: 1000 }),
      await gateway.lookUp('T1'),
    ]).toMatchObject(times(3, () => ({ state: 'unknown' })));
  });
});

describe('an unclear approval', () => {
  test.each([
    ['already approved', { error_code: -702 }],
    [
      'an open answer from the bank',
      { error_code: -780, extras: { method_result_code: 'BANK_FIRM_UNKNOWN' } },
    ],
    ['something that is not the protocol', 'Bad gateway'],
  ])('%s blocks a second charge until the sweep has looked it up', async (_name, body) => {
    const { world, booking, current, later } = await heldBooking('kakaopay');
    world.faults.confirm.push((_request, response, next) => {
      response.json = () => response.status(400).end(JSON.stringify(body));
      next();
    });
    world.faults.lookUp.push(FAULTS.maintenance);
    expect((await world.pay(booking, 'kakaopay')).status).toBe('pending');
    await expectRefusal(world.startPayment(booking, 'card'), 'payment-in-progress');
    await later(MINUTE);
    expect((await current()).status).toBe('confirmed');
    expect(world.moneyHeld()).toBe(10000);
  });

  test('that never arrived frees the player to pay again, and is refunded if it lands after all', async () => {
    const { world, booking, current, later, refundsTold } = await heldBooking('kakaopay');
    world.faults.confirm.push(FAULTS.dropped);
    const first = await world.pay(booking, 'kakaopay');
    await later(MINUTE);
    expect(await world.get('payments', first.id)).toMatchObject({ status: 'failed', failure: 'unanswered' });
    await world.pay(booking, 'card');
    Object.assign(world.till.orders.get(first.providerRef), { state: 'paid', charged: 10000 });
    await later(20 * MINUTE);
    expect(await current()).toMatchObject({ status: 'confirmed', payMethod: 'card', refund: null });
    expect([world.moneyHeld(), await refundsTold()]).toEqual([10000, [10000]]);
  });

  test('is refunded if the player has switched to the venue meanwhile', async () => {
    const { world, booking, current, ask, later } = await heldBooking('card');
    world.faults.confirm.push(FAULTS.answerLost);
    world.faults.lookUp.push(FAULTS.dropped);
    await world.pay(booking, 'card');
    await ask('switchToPayAtVenue');
    await later(MINUTE);
    expect(await current()).toMatchObject({ status: 'confirmed', payMethod: 'onSite', paidOnline: 0 });
    expect(world.moneyHeld()).toBe(0);
  });
});

describe('the hold', () => {
  test('once lapsed, nothing is approved, even before the sweep has run', async () => {
    const { world, booking, current } = await heldBooking('kakaopay');
    const payment = await world.startPayment(booking, 'kakaopay');
    world.setTime(at('08:10'));
    await world.finish(payment);
    await expectRefusal(world.startPayment(booking, 'card'), 'booking-moved-on');
    expect(world.steps).toEqual(['start']);
    world.faults.lookUp.push(FAULTS.maintenance);
    await world.sweepAt(at('08:20'));
    expect((await current()).cancellation.by).toBe('holdLapsed');
    expect(await world.all('payments')).toMatchObject([{ status: 'failed', dueAt: null }]);
  });

  test('given up, its open order is never approved', async () => {
    const { world, booking, ask } = await heldBooking('kakaopay');
    const payment = await world.startPayment(booking, 'kakaopay');
    await ask('cancelBooking');
    await world.finish(payment);
    await expectRefusal(ask('switchToPayAtVenue'), 'booking-moved-on');
    expect(world.steps).toEqual(['start']);
  });

  test('released and resold during the approval: the money goes back and the player is told', async () => {
    const { world, venue, booking, current, refundsTold } = await heldBooking('kakaopay');
    world.faults.confirm.push(async (_request, _response, next) => {
      world.setTime(at('08:10'));
      await world.book(await world.addMember(), venue, booking.start);
      next();
    });
    expect(await world.pay(booking, 'kakaopay')).toMatchObject({ status: 'refunded', failure: 'tooLate' });
    expect((await current()).status).toBe('cancelled');
    expect([world.moneyHeld(), await refundsTold()]).toEqual([0, [10000]]);
  });

  test('with two pages open and both approved at once, one is charged', async () => {
    const { world, booking, current, ask, later } = await heldBooking('kakaopay');
    const orders = [await world.startPayment(booking, 'kakaopay'), await world.startPayment(booking, 'card')];
    await Promise.all(orders.map((order) => world.finish(order)));
    expect([(await current()).status, count(world, 'confirm'), world.moneyHeld()]).toEqual([
      'confirmed',
      1,
      10000,
    ]);
    await ask('cancelBooking');
    await later(0);
    expect(world.moneyHeld()).toBe(0);
  });

  test('3 games, a 2,000 coupon, card refused, switch: confirmed at 13,000', async () => {
    const world = await createPayingWorld();
    const [venue, player] = await Promise.all([world.addVenue(), world.addMember()]);
    const wishes = { games: 3, cashMethod: 'card', couponId: (await world.giveCoupon(player)).id };
    const held = await world.book(player, venue, at('14:00'), { ...wishes, expectedTotal: 13000 });
    await world.pay(held, 'card', 'declined');
    await world.call(player, 'switchToPayAtVenue', { bookingId: held.id });
    await world.sweepAt(at('09:00'));
    expect(await world.all('bookings')).toMatchObject([
      { id: held.id, status: 'confirmed', payMethod: 'onSite', amount: 13000, paidAt: null },
    ]);
  });
});

test('a charge of the wrong amount buys nothing and goes back whole', async () => {
  const { world, booking, current } = await heldBooking('kakaopay');
  world.till.charge = (order) => void Object.assign(order, { state: 'paid', charged: 100 });
  expect(await world.pay(booking, 'kakaopay')).toMatchObject({ failure: 'wrongAmount', refunded: 100 });
  expect([(await current()).status, world.moneyHeld()]).toEqual(['pending', 0]);
});

describe('the return', () => {
  test('changes nothing when its address is made up, and confirms nothing with a made-up token', async () => {
    const { world, booking, current } = await heldBooking('kakaopay');
    const payment = await world.startPayment(booking, 'kakaopay');
    const { approved, left } = world.till.orders.get(payment.providerRef).returnUrls;
    for (const url of [
      approved.replace(/\w{32}$/, '0'.repeat(32)),
      approved.replace(/\/\w{32}$/, ''),
      left.replace('/left/', '/approved/'),
      left.replace(payment.id, booking.id),
    ])
      expect((await world.visit(`${url}?pg_token=made-up`)).status).toBe(404);
    expect(await world.get('payments', payment.id)).toEqual(payment);

    await world.visit(`${approved}?pg_token=made-up`);
    expect([(await current()).status, world.moneyHeld()]).toEqual(['pending', 0]);
  });

  test('may be a form, and gives a phone a link into the app', async () => {
    const { world, booking, current } = await heldBooking('card');
    const payment = await world.startPayment(booking, 'card', 'app');
    const [url, fields] = (await answerCheckout(payment.checkoutUrl, 'approved')).split('?');
    const page = await world.visit(url, { method: 'POST', body: new URLSearchParams(fields) });
    expect(await page.text()).toContain(`href="park-hanpan://bookings/${booking.id}/result"`);
    expect((await current()).status).toBe('confirmed');
  });
});

describe('a refund', () => {
  test('is sent once by sweeps that overlap', async () => {
    const { world, booking, ask, later } = await heldBooking('kakaopay');
    await world.pay(booking, 'kakaopay');
    await ask('cancelBooking');
    await Promise.all(times(3, () => later(0)));
    expect(await world.all('payments')).toMatchObject([{ status: 'refunded', dueAt: null }]);
    expect(count(world, 'cancel')).toBe(1);
  });

  test('that keeps failing is shown to the operator, and retried until it succeeds', async () => {
    const { world, booking, ask, later } = await heldBooking('kakaopay');
    const { id } = await world.pay(booking, 'kakaopay');
    await ask('cancelBooking');
    const refused = (_request, response) => response.status(400).json({ error_code: -781 });
    world.faults.cancel.push(refused, FAULTS.dropped, FAULTS.maintenance, refused, refused);
    const stuck = () => readRecords(world.server, paymentsNeedingAPerson());
    while (world.faults.cancel.length > 0) await later(HOUR);
    expect([await stuck(), world.moneyHeld()]).toMatchObject([[{ id, refundOwed: 10000 }], 10000]);
    expect(world.logs).toContainEqual(
      expect.objectContaining({ level: 'error', id, cause: expect.stringContaining('-781') }),
    );
    await later(HOUR);
    expect([await stuck(), world.moneyHeld()]).toEqual([[], 0]);
  });

  test('reaches a member who has left, out of the archive and back into it', async () => {
    const { world, player, booking, later } = await heldBooking('kakaopay');
    await world.pay(booking, 'kakaopay');
    await closeWallet(world.server, player.id);
    await changeBooking(world.server, booking.id, (paid) =>
      cancelWithRefund({ ...paid, userId: null }, { by: 'venue', at: world.now(), reason: '정전' }),
    );
    await later(0);
    expect(await world.all('archivedPayments')).toMatchObject([{ status: 'refunded', userId: null }]);
    expect([await world.all('payments'), world.moneyHeld()]).toEqual([[], 0]);
  });
});

test("nobody pays for, or switches, another member's booking", async () => {
  const { world, booking, current } = await heldBooking('card');
  const stranger = await world.addMember();
  await expectRefusal(world.startPayment({ ...booking, userId: stranger.id }, 'card'), 'not-allowed');
  await expectRefusal(world.call(stranger, 'switchToPayAtVenue', { bookingId: booking.id }), 'not-allowed');
  expect([await current(), world.steps]).toEqual([booking, []]);
});

test('a member opens at most 30 orders an hour', async () => {
  const { world, booking } = await heldBooking('card');
  world.faults.start.push(...times(30, () => FAULTS.maintenance));
  while (world.faults.start.length > 0) await world.startPayment(booking, 'card').catch(() => {});
  await expectRefusal(world.startPayment(booking, 'card'), 'rate-limited');
});

test('a method without a gateway is neither offered nor accepted', async () => {
  const world = createWorld();
  const [venue, player] = await Promise.all([world.addVenue(), world.addMember()]);
  expect((await world.call(null, 'describeService', {})).providers).toEqual([]);
  await expectRefusal(world.book(player, venue, at('14:00'), { cashMethod: 'card' }), 'method-unavailable');
});
