import { staffLink } from '@domain/member/newMember';
import { counterOf } from '../../dev/sample/counter';
import { at, TOMORROW } from '../support/stack';
import { PHONE } from './support/browser';
import { launchBrowserFilming } from './support/camera';
import { expect, test } from './support/fixtures';
import { openPhone } from './support/phone';
import { tapping } from './support/steps';

async function openVenue(stage, time) {
  stage.setTime(at(time));
  const venue = await stage.addVenue({ grades: ['standard', 'standard'] });
  const staff = await stage.addMember({ nickname: '솔밭지기', staffVenueId: venue.id });
  const player = await stage.addMember({ nickname: '순자', phone: '+821000001234' });
  return { venue, staff, player, counter: counterOf(stage, staff, venue) };
}

const offers = (desk, words) => expect(desk.control(words)).toBeVisible();

test('a booking is made, scanned, paid and completed, and the player’s screens follow', async ({
  stage,
  open,
}) => {
  const { venue, staff, player } = await openVenue(stage, '09:40');
  const phone = await open(player, { path: `/book/${venue.id}/time` });
  await tapping('10시', '다음', '다음', '결제 방법 고르기', '예약 확정하기')(phone);
  await phone.sees('예약되었어요');
  await tapping('홈으로', /다음 예약/)(phone);
  await phone.sees('매장에서 10,000원 결제');
  const qr = await phone.page.getByRole('img', { name: '도착 확인용 큐알 코드' }).screenshot();

  const browser = await launchBrowserFilming(qr);
  try {
    const desk = await openPhone(await browser.newContext({ ...PHONE, permissions: ['camera'] }), staff);
    const requests = [];
    desk.page.on(
      'request',
      (request) => request.method() !== 'OPTIONS' && requests.push(new URL(request.url())),
    );
    await desk.tap('매장 관리');
    await offers(desk, '1번 타석, 예약됨, 오전 10:00부터');
    const decoders = () =>
      requests.filter(({ pathname }) => pathname.endsWith('.wasm')).map(({ origin }) => origin);
    expect(decoders()).toEqual([]);
    await desk.tap('도착 확인하기');
    await desk.sees('도착을 확인했어요');
    await phone.sees(/^도착 확인$/);
    expect(decoders()).toEqual([PHONE.baseURL]);

    await desk.tap('10,000원 받았어요');
    await desk.sees(/솔밭지기 · 오늘 오전 9:4/);
    await phone.doesNotSee(/^매장에서 10,000원 결제$/);
    expect(requests.filter(({ pathname }) => pathname.endsWith('/checkIn'))).toHaveLength(1);
    await desk.tap('다음 손님 확인');
    await desk.sees('이미 도착을 확인한 예약이에요.');
    await desk.tap('뒤로');
    await offers(desk, '1번 타석, 이용 중, 오전 10:30까지');

    await stage.sweepAt(at('10:30'));
    await phone.sees('이용 완료');
    await offers(desk, /^1번 타석, 빈 타석/);
    await phone.tap('뒤로');
    await phone.sees('100 P');
    expect(desk.complaints).toEqual([]);
  } finally {
    await browser.close();
  }
});

test('a walk-in takes 3 taps and a phone booking 6, and each bay state does the true thing', async ({
  stage,
  open,
}) => {
  const { staff } = await openVenue(stage, '10:00');
  const desk = await open(staff, { path: '/staff' });
  await tapping(/^1번 타석/, /^이용 중/, '이용 시작하기')(desk);
  await offers(desk, /^1번 타석, 이용 중, 오전 10:3\d까지/);
  expect(desk.taps).toBe(3);
  await tapping(/^2번 타석/, /^예약됨/, '오후', '4시', '4:20', '예약 적기')(desk);
  await desk.sees('전화 손님');
  expect(desk.taps).toBe(3 + 6);
  await desk.tap('이름·번호 고치기');
  await desk.field(/^이름/).fill('박 선생님');
  await desk.tap('저장하기');
  await desk.sees('박 선생님');
  await desk.tap('뒤로');
  await offers(desk, '2번 타석, 빈 타석, 오후 4:20 예약');

  await tapping(/^1번 타석/, /^빈 타석/, '네, 끝낼게요')(desk);
  await offers(desk, /^1번 타석, 빈 타석/);
  await tapping(/^2번 타석/, /^중지/, '오늘 하루', '사용 중지하기')(desk);
  await desk.sees('오늘 오후 10:00까지 새 예약을 받지 않아요.');
  await tapping(/오후 4:20 · 2번/, '옮기기', '여기로 옮기기')(desk);
  await desk.sees('1번 타석 · 일반 · 2게임');
  await desk.tap('뒤로');
  await desk.sees('그 시간에 걸린 예약이 없어요.');
  await tapping('타석 현황으로', /^2번 타석, 중지/, /^빈 타석/)(desk);
  await offers(desk, /^2번 타석, 빈 타석/);
  await offers(desk, '1번 타석, 빈 타석, 오후 4:20 예약');
});

test('a caller is booked by name, found, given a game, paid for, cancelled and refunded', async ({
  stage,
  open,
}) => {
  const { staff } = await openVenue(stage, '10:00');
  const desk = await open(staff, { path: '/staff' });
  await tapping('전화 예약', /^내일/, '11시')(desk);
  await desk.field(/^이름/).fill('김말순');
  await desk.field(/^전화번호/).fill('7788');
  await desk.tap('예약 적기');
  await desk.sees('010이나 지역번호부터');
  await tapping('뒤로', '그대로 두기')(desk);
  await desk.field(/^전화번호/).fill('053 000 7788');
  await desk.tap('예약 적기');
  await offers(desk, '053-000-7788 전화');

  await tapping('뒤로', '예약 찾기')(desk);
  await desk.field(/^예약번호/).fill('7788');
  await tapping(/김말순 \(7788\)/, '1게임 추가')(desk);
  await desk.doubleTap('추가하기');
  await tapping('15,000원 받았어요', '받은 기록 되돌리기', '네, 되돌릴게요', '15,000원 받았어요')(desk);
  await desk.sees('매장에서 받음');
  await tapping('예약 취소하기', '네, 취소할게요')(desk);
  await desk.sees('이유를 고르거나');
  await tapping('손님 요청', '네, 취소할게요')(desk);
  await desk.sees('이유: 손님 요청');
  await desk.page.goto('/staff');
  await tapping('돌려드릴 돈 1건', '15,000원 돌려드렸어요', '네, 돌려드렸어요')(desk);
  await desk.sees('돌려드릴 돈이 없어요');
  expect(await stage.all('bookings')).toMatchObject([
    { start: at('11:00', TOMORROW), games: 3, refund: { counter: 15000 } },
  ]);
});

test('app bookings stand out as they arrive, and a no-show is found by code and reinstated', async ({
  stage,
  open,
}) => {
  const { venue, staff, player } = await openVenue(stage, '13:50');
  const desk = await open(staff, { path: '/staff' });
  await desk.sees('이날은 예약이 없어요');
  const booking = await stage.book(player, venue, at('14:00'), { games: 4 });
  const dropped = await stage.book(player, venue, at('14:00', TOMORROW));
  await desk.sees('새 예약 2건');
  await stage.call(player, 'cancelBooking', { bookingId: dropped.id });
  await desk.tap('새 예약 1건 · 취소 1건');
  await desk.sees('손님이 취소');
  await desk.tap('모두 확인했어요');
  await offers(desk, /^1번 타석, 예약됨/);

  await stage.sweepAt(at('14:15'));
  await desk.sees('오지 않음');
  await offers(desk, /^1번 타석, 빈 타석/);
  await desk.page.reload();
  await desk.sees('순자 (1234)');
  await desk.doesNotSee('새 예약');
  await desk.tap('도착 확인하기');
  await desk.sees('카메라를 쓸 수 없어요');
  await tapping(
    ...booking.code,
    '도착 확인하기',
    '이 예약 보기',
    '늦게 온 손님 받기',
    '이 타석으로 안내',
  )(desk);
  await desk.sees('이용 중');

  await stage.put('users', { ...staff, ...staffLink(null) });
  await offers(desk, '내 기록');
  await desk.doesNotSee(/매장 관리|010-0000-1234/);
});

test('settings change what is sold next, and name the bookings that they leave outside', async ({
  stage,
  open,
}) => {
  const { venue, staff, counter } = await openVenue(stage, '10:00');
  await counter.book(at('11:00', TOMORROW), { name: '김말순' });
  const desk = await open(staff, { path: '/staff/totals' });
  await tapping('매장 설정', /^일반/)(desk);
  await desk.field('금액 (원)').fill('5,500원');
  await tapping('저장하기', /^임시 휴무일/, '휴무일 더하기', /^내일/, '저장하기')(desk);
  await desk.sees('쉬는 시간에 걸린 예약 1건');
  await tapping(/^영업시간/, '닫는 시 늘리기', '닫는 분 줄이기', '저장하기')(desk);
  await desk.sees('저장했어요.');
  expect(await stage.get('venues', venue.id)).toMatchObject({
    pricePerGame: { standard: 5500 },
    closedDates: [TOMORROW],
    closeTime: '23:50',
  });
  await desk.page.goto('/staff');
  await tapping('날짜', /^내일/, /김말순/)(desk);
  await offers(desk, '10,000원 받았어요');
});
