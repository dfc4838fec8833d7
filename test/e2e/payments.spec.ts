import { HOUR, MINUTE } from '@domain/time';
import { answerCheckout } from '../../dev/stand-ins/payments/answerCheckout';
import { at, TOMORROW } from '../support/stack';
import { expect, test } from './support/fixtures';
import { reachPayment, tapping } from './support/steps';

const venueAndPlayer = (stage) => Promise.all([stage.addVenue(), stage.addMember()]);

test('acceptance 4: 3 games less a 2,000 coupon is 13,000, also after a refused card gives way to the venue', async ({
  stage,
  open,
}) => {
  const [venue, player] = await venueAndPlayer(stage);
  await stage.giveCoupon(player);
  await stage.giveCoupon(player, { kind: 'percent', value: 15, minSpend: 20000 });
  const phone = await open(player);
  await reachPayment(phone, venue, { games: 3 });
  await expect(phone.control(/^매장에서 결제/)).toBeChecked();
  await phone.tap('쿠폰 1장 있음');
  await expect(phone.control('15% 할인 20,000원 이상 결제해야 쓸 수 있어요')).toBeDisabled();
  await phone.tap(/^2,000원 할인/);
  await phone.sees('13,000원');

  await tapping('신용카드', '결제하기', '결제 거절')(phone);
  await phone.sees('결제가 거절되었어요');
  await tapping(/^매장에서 결제/, '예약 확정하기')(phone);
  await phone.sees('매장에서 13,000원 결제');
  expect(await stage.all('bookings')).toMatchObject([{ status: 'confirmed', amount: 13000, paidAt: null }]);
});

test('KakaoPay is refused, left and then approved, is preselected next time, and is refunded', async ({
  stage,
  open,
}) => {
  const [venue, player] = await venueAndPlayer(stage);
  const phone = await open(player);
  await reachPayment(phone, venue);
  await tapping('카카오페이', '결제하기', '결제 거절')(phone);
  await phone.sees('결제가 거절되었어요');
  await tapping('다시 결제하기', '그만두기')(phone);
  await phone.sees('결제를 그만두셨어요');
  await tapping('다시 결제하기', '결제 승인')(phone);
  await phone.sees('예약되었어요');
  await phone.sees('카카오페이 결제 완료');

  await tapping('홈으로', '다시 예약하기', '결제 방법 고르기')(phone);
  await expect(phone.control('카카오페이')).toBeChecked();

  await phone.page.goto(`/bookings/${(await stage.all('bookings'))[0].id}`);
  await tapping('예약 취소하기', '네, 취소할게요')(phone);
  await phone.sees('카카오페이로 10,000원을 돌려드리는 중이에요.');
  await stage.sweepAt(stage.now());
  await phone.sees('카카오페이로 10,000원을 돌려드렸어요.');
});

test('a card page that was abandoned is resumed, and confirms the booking with the app closed', async ({
  stage,
  open,
}) => {
  const [venue, player] = await venueAndPlayer(stage);
  const { id } = await stage.book(player, venue, at('14:00'), { cashMethod: 'card' });
  const phone = await open(player);
  await tapping(/결제 대기/, '결제 이어서 하기', '결제하기')(phone);
  await phone.sees('신용카드 시험 결제');
  await phone.page.goBack();
  await expect(phone.page.getByRole('timer')).toHaveText(/^[89]분 \d+초$/);
  await phone.tap('결제 이어서 하기');
  await phone.sees('신용카드 시험 결제');

  const checkoutUrl = phone.page.url();
  await phone.page.close();
  await fetch(await answerCheckout(checkoutUrl, 'approved'), { redirect: 'manual' });
  expect(await stage.get('bookings', id)).toMatchObject({ status: 'confirmed', paidOnline: 10000 });
});

test('a payment approved after the ten minutes takes no money, and says that the hold has gone', async ({
  stage,
  open,
}) => {
  const [venue, player] = await venueAndPlayer(stage);
  const { id, holdUntil } = await stage.book(player, venue, at('14:00'), { cashMethod: 'kakaopay' });
  const phone = await open(player, { path: `/bookings/${id}/result` });
  await phone.tap('결제하기');
  await phone.sees('카카오페이 시험 결제');
  stage.setTime(holdUntil + MINUTE);
  await phone.tap('결제 승인');
  await phone.sees('10분 안에 결제되지 않아 취소되었어요.');
  expect(await stage.all('payments')).toMatchObject([{ status: 'failed', approvalAskedAt: null }]);
});

test('acceptance 7: 1,000 points and the card money come back 3 h before, and at 1 h cancel is blocked', async ({
  stage,
  open,
}) => {
  const [venue, player] = await venueAndPlayer(stage);
  await stage.givePoints(player, 3250);
  const later = await stage.book(player, venue, at('14:00', TOMORROW));
  const balance = async () => (await stage.get('users', player.id)).pointsBalance;
  const phone = await open(player);
  await reachPayment(phone, venue);
  await phone.tap('포인트 3,250 P 있음');
  await phone.field('쓸 포인트').fill('4000');
  await phone.tap('적은 만큼 쓰기');
  await phone.sees('3,250 P까지만 쓸 수 있어요.');
  await phone.field('쓸 포인트').fill('1,000');
  await tapping('적은 만큼 쓰기', '신용카드', '결제하기', '결제 승인')(phone);
  await phone.sees('신용카드 결제 완료');
  expect(await balance()).toBe(2250);

  stage.setTime(at('10:00', TOMORROW) - 3 * HOUR);
  await tapping('홈으로', /다음 예약/, '예약 취소하기', '네, 취소할게요')(phone);
  await phone.sees('예약이 취소되었어요.');
  await phone.sees('지갑에 돌려드렸어요: 1,000 P');
  await phone.sees('신용카드로 9,000원을 돌려드리는 중이에요.');
  expect(await balance()).toBe(3250);

  stage.setTime(later.start - HOUR);
  await phone.page.goto(`/bookings/${later.id}`);
  await phone.sees('시작 2시간 전부터는 앱에서 취소할 수 없어요');
  await expect(phone.control('예약 취소하기')).toHaveCount(0);
});
