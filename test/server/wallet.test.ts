import { become, cancelWithRefund } from '@domain/booking/lifecycle';
import { shiftDay } from '@domain/time';
import { changeBooking } from '@functions/bookings/changeBooking';
import { createPayingWorld } from '../support/providers';
import { at, expectRefusal, tally, TODAY } from '../support/world';

const NEXT_WEEK = shiftDay(TODAY, 7);

async function member() {
  const world = await createPayingWorld();
  const [venue, player] = await Promise.all([
    world.addVenue({ grades: ['standard', 'premium'] }),
    world.addMember(),
  ]);
  const change = ({ id }, how) => changeBooking(world.server, id, how);
  return {
    world,
    venue,
    player,
    change,
    book: (wishes, start = at('14:00')) => world.book(player, venue, start, wishes),
    cancel: ({ id }) => world.call(player, 'cancelBooking', { bookingId: id }),
    cancelAsVenue: (booking) =>
      change(booking, (live) => cancelWithRefund(live, { by: 'venue', at: world.now(), reason: '정전' })),
    wallet: () => world.get('users', player.id),
    ledger: async () =>
      (await world.all('pointEntries')).map(({ reason, delta }) => `${reason} ${delta}`).sort(),
  };
}

test('1 pass game, a 2,000 coupon, 1,000 points and 12,000 by card, cancelled twice: each comes back once', async () => {
  const { world, venue, player, book, cancel, wallet, ledger } = await member();
  const [pass, coupon] = [
    await world.givePass(player, venue, { gamesLeft: 1 }),
    await world.giveCoupon(player),
  ];
  await world.givePoints(player, 1000);
  const holdings = async () => [
    (await world.get('passes', pass.id)).gamesLeft,
    (await world.get('coupons', coupon.id)).usedBookingId,
    (await wallet()).pointsBalance,
    world.moneyHeld(),
  ];
  const tender = { passId: pass.id, couponId: coupon.id, points: 1000, cashMethod: 'card' };
  const booking = await book({ ...tender, games: 4, expectedTotal: 12000 });
  await world.pay(booking, 'card');
  expect(await holdings()).toEqual([0, booking.id, 0, 12000]);
  expect(await world.all('passUses')).toMatchObject([{ id: booking.passUseId, games: 1 }]);

  await Promise.all([cancel(booking), cancel(booking)]);
  await world.sweepAt(at('08:01'));
  await cancel(booking);
  expect(await holdings()).toEqual([1, null, 1000, 0]);
  expect(await world.all('passUses')).toEqual([]);
  expect(await ledger()).toEqual(['earn 1000', 'refund 1000', 'spend -1000']);
});

test('a lapsed hold gives its points back', async () => {
  const { world, player, book, wallet } = await member();
  await world.givePoints(player, 700);
  await book({ points: 700, cashMethod: 'kakaopay', expectedTotal: 9300 });
  await world.sweepAt(at('08:10'));
  expect((await wallet()).pointsBalance).toBe(700);
});

test('a total of 0 confirms at once, as paid by the pass or else by points', async () => {
  const { world, venue, player, book, wallet } = await member();
  await world.givePoints(player, 12000);
  const pass = await world.givePass(player, venue);
  const free = { cashMethod: 'card', expectedTotal: 0 };
  const paid = { status: 'confirmed', amount: 0, paidAt: at('08:00') };
  expect(await book({ ...free, passId: pass.id })).toMatchObject({ ...paid, payMethod: 'pass' });
  expect(await book({ ...free, points: 12000 }, at('16:00'))).toMatchObject({ ...paid, payMethod: 'points' });
  expect([(await world.get('passes', pass.id)).gamesLeft, (await wallet()).pointsBalance]).toEqual([8, 2000]);
});

test('a refused booking takes nothing', async () => {
  const { world, venue, player, book, wallet } = await member();
  const [other, elsewhere] = [await world.addMember(), await world.addVenue()];
  await world.givePoints(player, 500);
  const coupon = async (owner, sketch) => ({ couponId: (await world.giveCoupon(owner, sketch)).id });
  const pass = async (owner, place, sketch) => ({ passId: (await world.givePass(owner, place, sketch)).id });
  const attempts = [
    [{ ...(await coupon(player)), points: 500 }, 'price-changed', { total: 7500 }],
    [{ points: 501, expectedTotal: 9499 }, 'not-enough-points'],
    [await coupon(other), 'not-allowed'],
    [await pass(other, venue), 'not-allowed'],
    [await coupon(player, { validUntil: shiftDay(TODAY, -1) }), 'coupon-unusable', { problem: 'expired' }],
    [
      { ...(await coupon(player)), ...(await pass(player, venue, { gamesLeft: 1 })) },
      'coupon-unusable',
      { problem: 'belowMinimum' },
    ],
    [await pass(player, elsewhere), 'pass-unusable', { problem: 'otherVenue' }],
    [
      await pass(player, venue, { validUntil: shiftDay(NEXT_WEEK, -1) }),
      'pass-unusable',
      { problem: 'expired' },
    ],
    [{ ...(await pass(player, venue)), grade: 'premium' }, 'pass-unusable', { problem: 'dearerGrade' }],
  ];
  const everything = () =>
    Promise.all([wallet(), ...['coupons', 'passes', 'passUses', 'bookings'].map(world.all)]);
  const before = await everything();
  for (const [wishes, reason, facts] of attempts)
    await expectRefusal(book(wishes, at('14:00', NEXT_WEEK)), reason, facts);
  expect(await everything()).toEqual(before);
});

test('a coupon counts on the day of booking, and a pass on the day of play, last days included', async () => {
  const { world, venue, player, book } = await member();
  const coupon = await world.giveCoupon(player, { validUntil: TODAY });
  const pass = await world.givePass(player, venue, { gamesLeft: 1, grade: 'premium', validUntil: NEXT_WEEK });
  expect(
    await book(
      { games: 3, passId: pass.id, couponId: coupon.id, expectedTotal: 8000 },
      at('21:00', NEXT_WEEK),
    ),
  ).toMatchObject({ passGames: 1, couponDiscount: 2000, amount: 8000, payMethod: 'onSite' });
});

test('two venues race for the same points, coupon or last pass game: one gets it', async () => {
  const tenders = {
    'not-enough-points': async ({ world, player }) => {
      await world.givePoints(player, 1000);
      return { points: 1000, expectedTotal: 9000 };
    },
    'coupon-unusable': async ({ world, player }) => ({
      couponId: (await world.giveCoupon(player)).id,
      expectedTotal: 8000,
    }),
    'pass-unusable': async ({ world, player, venue }) => ({
      passId: (await world.givePass(player, venue, { gamesLeft: 1 })).id,
      expectedTotal: 5000,
    }),
  };
  await Promise.all(
    Object.entries(tenders).map(async ([reason, prepare]) => {
      const scene = await member();
      const { world, venue, player } = scene;
      const wishes = await prepare(scene);
      // A pass has one venue, so a third racer comes for it there through another instance.
      const racers = [
        [world, venue, at('14:00')],
        [world, await world.addVenue(), at('14:00')],
        [world.instance(), venue, at('14:00', NEXT_WEEK)],
      ];
      const outcomes = await tally(
        racers.map(([via, place, start]) => via.book(player, place, start, wishes)),
      );
      expect([outcomes.ok, (outcomes[reason] ?? 0) + (outcomes.busy ?? 0)]).toEqual([1, 2]);
      expect(await world.all('bookings')).toHaveLength(1);
    }),
  );
});

describe('earning', () => {
  const arrive = (booking) => become(booking, 'checkedIn');
  const pay = (booking) => ({
    ...booking,
    paidAt: booking.start,
    counterPayments: [{ amount: booking.amount, at: booking.start, staffId: 'staff' }],
  });
  const undo = (booking) => ({ ...booking, paidAt: null, counterPayments: [] });

  test('is 1% of the cash, rounded down, at completion, and lasts 12 months', async () => {
    const { world, player, book, change, wallet, ledger } = await member();
    await world.givePoints(player, 1);
    const booking = await book({ points: 1, cashMethod: 'kakaopay', expectedTotal: 9999 });
    await world.pay(booking, 'kakaopay');
    await change(booking, arrive);
    expect((await wallet()).pointsBalance).toBe(0);
    await Promise.all([world.sweepAt(at('15:00')), world.sweepAt(at('15:00'))]);
    await world.sweepAt(at('23:59', '2028-01-08'));
    expect((await wallet()).pointLots).toEqual([{ points: 99, expiresAt: '2028-01-08' }]);
    await world.sweepAt(at('00:00', '2028-01-09'));
    expect(await wallet()).toMatchObject({ pointsBalance: 0, pointsDueAt: null });
    expect(await ledger()).toEqual(['earn 1', 'earn 99', 'expire -99', 'spend -1']);
  });

  test('waits for a late payment, and is taken back by an undo or a refund', async () => {
    const { world, book, change, cancelAsVenue, wallet } = await member();
    const booking = await book();
    await change(booking, arrive);
    const balances = [];
    for (const step of [
      () => world.sweepAt(at('15:00')),
      () => change(booking, pay),
      () => change(booking, undo),
      () => change(booking, pay),
      () => cancelAsVenue(booking),
    ]) {
      await step();
      balances.push((await wallet()).pointsBalance);
    }
    expect(balances).toEqual([0, 100, 0, 100, 0]);
  });

  test('already spent is taken back only down to 0, and is not earned a second time', async () => {
    const { world, book, change, wallet } = await member();
    const booking = await book();
    await change(booking, (live) => pay(arrive(live)));
    await world.sweepAt(at('15:00'));
    await book({ points: 70, expectedTotal: 9930 }, at('20:00'));
    await change(booking, undo);
    expect((await wallet()).pointsBalance).toBe(0);
    await change(booking, pay);
    expect((await wallet()).pointsBalance).toBe(30);
  });

  test('does not come from a prepaid no-show', async () => {
    const { world, book, ledger } = await member();
    await world.pay(await book({ cashMethod: 'card' }), 'card');
    await world.sweepAt(at('15:00'));
    expect([await ledger(), world.moneyHeld()]).toEqual([[], 10000]);
  });
});

describe('dates on return', () => {
  const DAY_OF_CANCEL = shiftDay(TODAY, 2);

  async function spentThenLapsed() {
    const scene = await member();
    const { world, player, book, wallet } = scene;
    await world.givePoints(player, 500, '2027-06-01');
    await world.givePoints(player, 300, TODAY);
    const coupon = await world.giveCoupon(player, { validUntil: TODAY });
    const booking = await book(
      { points: 400, couponId: coupon.id, expectedTotal: 7600 },
      at('14:00', NEXT_WEEK),
    );
    expect((await wallet()).pointLots).toEqual([{ points: 400, expiresAt: '2027-06-01' }]);
    world.setTime(at('08:00', DAY_OF_CANCEL));
    return { ...scene, booking };
  }

  test('are kept when the player cancels', async () => {
    const { world, booking, cancel, wallet } = await spentThenLapsed();
    await cancel(booking);
    expect((await wallet()).pointLots).toEqual([{ points: 500, expiresAt: '2027-06-01' }]);
    expect(await world.all('coupons')).toMatchObject([{ usedBookingId: null, validUntil: TODAY }]);
  });

  test('that have lapsed get 30 days when the venue cancels', async () => {
    const { world, booking, cancelAsVenue, wallet } = await spentThenLapsed();
    await cancelAsVenue(booking);
    const extended = shiftDay(DAY_OF_CANCEL, 30);
    expect((await wallet()).pointLots).toEqual([
      { points: 300, expiresAt: extended },
      { points: 500, expiresAt: '2027-06-01' },
    ]);
    expect(await world.all('coupons')).toMatchObject([{ validUntil: extended }]);
  });

  test('a no-show gets nothing back until the venue refunds it, and its lapsed pass then gets 30 days', async () => {
    const { world, venue, player, book, cancelAsVenue } = await member();
    const { id } = await world.givePass(player, venue, { validUntil: TODAY });
    const booking = await book({ passId: id, expectedTotal: 0 });
    await world.sweepAt(at('08:00', DAY_OF_CANCEL));
    expect((await world.get('passes', id)).gamesLeft).toBe(8);
    await cancelAsVenue(booking);
    expect(await world.get('passes', id)).toMatchObject({
      gamesLeft: 10,
      validUntil: shiftDay(DAY_OF_CANCEL, 30),
    });
  });
});
