import { MINUTE } from '@domain/time';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { booking, member, NOW, openApp, sees, tap, venue } from './support/openApp';
import { pass, product } from './support/passFixtures';

const owned = { userId: member.id, venueId: venue.id, venueName: venue.name };
const coupon = { ...owned, id: 'coupon', title: '새해', kind: 'amount', value: 2000, minSpend: 0 };
const records = {
  passes: [pass],
  coupons: [{ ...coupon, validUntil: '2027-01-31', usedBookingId: null }],
  pointEntries: [{ ...owned, id: 'entry', reason: 'earn', delta: 120, at: NOW, expiresAt: '2028-01-07' }],
};
const user = { ...member, pointsBalance: 120, pointLots: [{ points: 120, expiresAt: '2028-01-07' }] };
const held = { ...booking, status: 'pending', payMethod: 'kakaopay', holdUntil: NOW + 10 * MINUTE };

test.each([
  ['/wallet', '2028년 1월 7일 지나면 120 P가 사라져요'],
  ['/wallet/points', '+120 P'],
  ['/wallet/coupons', '2,000원 할인'],
  ['/wallet/passes', '일반 10게임 · 4월 7일까지'],
  ['/wallet/passes/pass', '123 456'],
  ['/wallet/shop/venue', '5,000원 아껴요'],
  ['/wallet/shop/venue/product', '1게임 4,500원 · 90일 동안'],
])('%s shows %s', async (path, words) => {
  await openApp(path, { user, records, services: { billing: { listProducts: async () => [product] } } });
  await sees(words);
});

test('without Billing, passes are sold only at the counter', async () => {
  await openApp('/wallet');
  await sees('이용권은 매장에서 살 수 있어요.');
  expect(screen.queryByText('이용권 사기')).toBeNull();
});

test("staff see a former member's refund under its code", async () => {
  const receipt = { ...owned, id: 'due', kind: 'refund', code: '123456', games: 8, amount: 36000, at: NOW };
  await openApp('/staff/passes', {
    user: { ...member, role: 'staff', staffVenueId: venue.id },
    records: { passReceipts: [{ ...receipt, userId: null, holder: null, settledAt: null }] },
  });
  for (const words of ['탈퇴한 회원', '이용권 번호 123 456', '36,000원 돌려드렸어요']) await sees(words);
});

test("paying opens the provider's page in the system's browser, once, and waits", async () => {
  const bookings = [];
  const openURL = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
  const answers = {
    createBooking: ({ id }) => ({ booking: bookings[bookings.push({ ...held, id }) - 1] }),
    startPayment: ({ provider, device }) => ({
      payment: { checkoutUrl: `https://pay.example/${provider}/${device}` },
    }),
  };
  await openApp('/book/venue/time', { records: { bookings }, answers });
  for (const words of ['내일', '10시', '10:20']) await tap(words);
  await sees('1월 8일 금요일 오전 10:20');
  for (const words of ['다음', '다음', '결제 방법 고르기', '카카오페이', '결제하기']) await tap(words);
  await sees('결제를 기다리고 있어요');
  expect(openURL.mock.calls).toEqual([['https://pay.example/kakaopay/app']]);
});

test.each([
  ['a held booking', held],
  [
    'a refund',
    { ...booking, status: 'cancelled', refund: { online: 0, counter: 15000, counterSettledAt: null } },
  ],
])("a companion sees the ticket, and nothing of the host's for %s", async (_name, hosts) => {
  await openApp('/bookings/booking/result', { records: { bookings: [{ ...hosts, userId: 'host' }] } });
  await sees('482 915');
  expect(screen.queryByText(/결제하기|결제 이어서 하기|예약 확정하기|돌려받으세요/)).toBeNull();
});
