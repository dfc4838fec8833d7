import { shiftDay } from '@domain/time';
import { answerCheckout } from '../../dev/stand-ins/payments/answerCheckout';
import { tapping } from '../e2e/support/steps';
import { at, TODAY } from '../support/stack';

export async function prepare({ stage, regular, home }) {
  const grand = await stage.addVenue({
    name: '팔공산 맑은 바람 프리미엄 스크린 파크골프 아카데미 2호점',
    grades: ['VIP', 'VIP'],
    pricePerGame: { VIP: 250_000 },
  });
  const [patron, newcomer] = await Promise.all(
    ['열두글자별명을가진회원님', '새내기'].map((nickname) => stage.addMember({ nickname })),
  );
  const nextWeek = at('10:00', shiftDay(TODAY, 7));
  const pass = (await stage.all('passes')).find(({ userId }) => userId === regular.id);
  await stage.book(regular, home, nextWeek, { passId: pass.id, expectedTotal: 0 });

  await stage.givePoints(patron, 1_234_567);
  await stage.givePass(patron, grand, { grade: 'VIP', gamesTotal: 100, gamesLeft: 100, price: 20_000_000 });
  await stage.givePass(patron, home, { gamesLeft: 3, validUntil: shiftDay(TODAY, -400) });
  await stage.call(patron, 'refundPass', {
    passId: (await stage.givePass(patron, home)).id,
    expectedAmount: 45000,
  });

  async function payOnline(provider, how, wishes = {}) {
    const booking = await stage.book(patron, grand, nextWeek, {
      grade: 'VIP',
      games: 6,
      cashMethod: provider,
      ...wishes,
    });
    const { payment } = await stage.call(patron, 'startPayment', {
      bookingId: booking.id,
      provider,
      device: 'app',
    });
    await fetch(await answerCheckout(payment.checkoutUrl, how));
    return booking;
  }
  const couponId = (await stage.giveCoupon(patron)).id;
  const cancelled = await payOnline('kakaopay', 'approved', {
    couponId,
    points: 1000,
    expectedTotal: 1_497_000,
  });
  await stage.call(patron, 'cancelBooking', { bookingId: cancelled.id });
  return { patron, newcomer, pass, cancelled, refused: await payOnline('card', 'declined') };
}

const onPayment = (...taps) => ({
  route: 'Payment',
  path: ({ home }) => `/book/${home.id}/time`,
  act: tapping(/^내일/, '11시', '다음', '게임 늘리기', '다음', '결제 방법 고르기', ...taps),
});
const atCounter = (...taps) => ({
  route: 'CounterPasses',
  as: 'staff',
  path: () => '/staff/passes',
  async act(phone) {
    await phone.field('회원 휴대폰 번호').fill('010 0000 1234');
    await phone.tap('회원 찾기');
    await phone.sees('순자 님');
    await tapping(...taps)(phone);
  },
});

export const scenes = [
  { name: 'payment', ...onPayment(/^쿠폰/, /^2,000원 할인/), states: true },
  { name: 'pick-coupon', ...onPayment(/^쿠폰/) },
  { name: 'pick-pass-unusable', as: 'patron', ...onPayment(/^이용권/) },
  { name: 'pick-points', ...onPayment(/^포인트/) },
  {
    name: 'refused',
    route: 'BookingResult',
    as: 'patron',
    path: ({ refused }) => `/bookings/${refused.id}/result`,
  },
  {
    name: 'refunding',
    route: 'BookingDetail',
    as: 'patron',
    path: ({ cancelled }) => `/bookings/${cancelled.id}`,
  },
  { name: 'wallet', route: 'Wallet', path: () => '/wallet', states: true },
  { name: 'wallet-empty', route: 'Wallet', as: 'newcomer', path: () => '/wallet' },
  { name: 'wallet-long', route: 'Wallet', as: 'patron', path: () => '/wallet' },
  { name: 'points', route: 'PointHistory', path: () => '/wallet/points', states: true },
  { name: 'coupons', route: 'CouponBox', path: () => '/wallet/coupons', states: true },
  { name: 'no-passes', route: 'MyPasses', as: 'newcomer', path: () => '/wallet/passes', states: true },
  { name: 'pass', route: 'PassDetail', path: ({ pass }) => `/wallet/passes/${pass.id}`, states: true },
  { name: 'shop-venues', route: 'PassShop', as: 'newcomer', path: () => '/wallet/shop' },
  { name: 'shop', route: 'PassShop', path: ({ home }) => `/wallet/shop/${home.id}`, states: true },
  {
    name: 'pass-payment',
    route: 'PassPayment',
    path: ({ home }) => `/wallet/shop/${home.id}`,
    act: tapping(/^일반 10게임/),
    states: true,
  },
  { name: 'counter', ...atCounter(), states: true },
  { name: 'counter-sale', ...atCounter('이용권 팔기') },
];
