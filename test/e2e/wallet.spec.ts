import { shiftDay } from '@domain/time';
import { at, TODAY } from '../support/stack';
import { expect, test } from './support/fixtures';
import { reachPayment, tapping } from './support/steps';

async function shop(stage) {
  const venue = await stage.addVenue();
  return {
    venue,
    product: await stage.addPassProduct(venue),
    player: await stage.addMember({ nickname: '순자', phone: '+821000001234' }),
  };
}

test('acceptance 11: a pass of 10 is bought after a failed and a cancelled try, shows 8 after 2, and is refunded', async ({
  stage,
  open,
}) => {
  const { venue, player } = await shop(stage);
  const phone = await open(player, { devPanel: true });
  await tapping(
    '지갑',
    '이용권 사기',
    /솔밭 파크골프/,
    /일반 10게임/,
    '개발 도구',
    '실패',
    '결제하기',
  )(phone);
  await phone.sees('이용권을 사지 못했어요');
  await tapping('취소', '신용카드', '결제하기')(phone);
  await phone.sees('결제를 그만두셨어요');
  expect(await stage.all('passes')).toEqual([]);
  await tapping('성공', '결제하기')(phone);
  await phone.sees('이용권을 샀어요.');

  await reachPayment(phone, venue);
  await tapping('이용권 10게임 남음', /^솔밭 파크골프 10게임 남음/)(phone);
  await phone.sees('더 낼 돈이 없어요');
  await tapping('예약 확정하기', '홈으로', '지갑', /8게임 남음/)(phone);
  await expect(phone.control(/오전 10:00 2게임$/)).toBeVisible();
  await tapping('남은 게임 환불받기', '네, 환불할게요')(phone);
  await phone.sees('신용카드로 36,000원을 돌려드렸어요.');
});

test('a purchase whose answer is lost is checked, and not made again', async ({ stage, open }) => {
  const { venue, product, player } = await shop(stage);
  const phone = await open(player, { path: `/wallet/shop/${venue.id}/${product.id}` });
  await phone.page.route('**/answer', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tapping('결제하기', '결제 결과 확인하기')(phone);
  await phone.sees('이용권을 샀어요.');
  expect(await stage.all('payments')).toMatchObject([{ charged: 45000 }]);
});

test('staff sell and refund at the counter, and see a due refund until they settle it', async ({
  stage,
  open,
}) => {
  const { venue, player } = await shop(stage);
  const counter = await open(await stage.addMember({ staffVenueId: venue.id }), { path: '/staff/passes' });
  await counter.field('회원 휴대폰 번호').fill('010 0000 4321');
  await counter.tap('회원 찾기');
  await counter.sees('이 번호로 가입한 회원이 없어요');
  await counter.field('회원 휴대폰 번호').fill('010 0000 1234');
  await tapping(
    '회원 찾기',
    '이용권 팔기',
    '45,000원 받았어요',
    '45,000원 환불하기',
    '네, 환불할게요',
  )(counter);
  await counter.sees('환불했어요. 45,000원을 지금 매장에서 돌려드리세요.');
  await tapping('이용권 팔기', '45,000원 받았어요')(counter);

  const phone = await open(player);
  await tapping('지갑', /10게임 남음/, '남은 게임 환불받기', '네, 환불할게요')(phone);
  await phone.sees('솔밭 파크골프에서 45,000원을 돌려받으세요');
  await tapping('45,000원 돌려드렸어요', '네, 돌려드렸어요')(counter);
  await counter.doesNotSee('돌려드릴 돈');
  await phone.doesNotSee('돌려받으세요');
});

test('the Wallet says what expires next, pages its history, and sorts coupons', async ({ stage, open }) => {
  const { venue, player } = await shop(stage);
  await stage.givePoints(player, 120, shiftDay(TODAY, 3));
  for (let entry = 0; entry < 20; entry += 1) await stage.givePoints(player, 100);
  await stage.giveCoupon(player, { title: '지난 쿠폰', validUntil: shiftDay(TODAY, -1) });
  await stage.giveCoupon(player, { title: '오늘까지 쿠폰', validUntil: TODAY });
  const used = await stage.giveCoupon(player, { title: '예약에 낸 쿠폰' });
  await stage.book(player, venue, at('14:00'), { couponId: used.id, expectedTotal: 8000 });

  const phone = await open(player);
  await phone.tap('지갑');
  await phone.sees('120 P가 사라져요');
  await phone.tap(/2,120 P.*사라져요/);
  await phone.sees('+100 P');
  await phone.doesNotSee('+120 P');
  await phone.tap('더 보기');
  await phone.sees('+120 P');
  await tapping('뒤로', '쿠폰함 모두 보기')(phone);
  for (const [shelf, title] of [
    ['쓴 쿠폰', '예약에 낸 쿠폰'],
    ['기간 지남', '지난 쿠폰'],
    ['쓸 쿠폰', '오늘까지 쿠폰'],
  ]) {
    await phone.tap(shelf);
    await expect(phone.text(/^(예약에 낸|지난|오늘까지) 쿠폰$/)).toHaveText([title]);
  }
});
