import { DAY, HOUR } from '@domain/time';
import { at, TOMORROW } from '../support/stack';
import { expect, test } from './support/fixtures';
import { reachPayment } from './support/steps';

test('a first booking for tomorrow takes at most 10 taps, is found again and is cancelled', async ({
  stage,
  open,
}) => {
  await stage.addVenue({ grades: ['premium', 'standard'] });
  const nearby = { permissions: ['geolocation'], geolocation: { latitude: 35.86, longitude: 128.63 } };
  const phone = await open(await stage.addMember(), { context: nearby });
  for (const name of [
    /솔밭 파크골프/,
    '예약하기',
    /^내일/,
    '오후',
    '2시',
    '2:20',
    '다음',
    '다음',
    '결제 방법 고르기',
    '예약 확정하기',
  ]) {
    await phone.tap(name);
  }
  await phone.sees('예약되었어요');
  expect(phone.taps).toBeLessThanOrEqual(10);
  const [booking] = await stage.all('bookings');
  expect(booking).toMatchObject({
    start: at('14:20', TOMORROW),
    games: 2,
    headcount: 2,
    grade: 'standard',
    paidAt: null,
  });
  await phone.sees('금요일 오후 2:20');
  await phone.sees('매장에서 10,000원 결제');
  await expect(phone.page.getByRole('img', { name: '도착 확인용 큐알 코드' })).toBeVisible();

  for (const name of ['홈으로', '내 예약', /오후 2:20 ~ 2:50/]) await phone.tap(name);
  await phone.page.reload();
  await phone.sees(`${booking.code.slice(0, 3)} ${booking.code.slice(3)}`);
  await phone.sees('내일 오후 12:20까지 무료 취소');
  await phone.tap('예약 취소하기');
  await phone.tap('네, 취소할게요');
  await phone.sees('예약이 취소되었어요.');
  expect((await stage.get('bookings', booking.id)).status).toBe('cancelled');
});

test('Book again takes 3 taps, and skips a week that is taken', async ({ stage, open }) => {
  const [venue, regular] = [await stage.addVenue(), await stage.addMember()];
  await stage.book(regular, venue, at('10:00'), { games: 3, headcount: 4 });
  await stage.book(await stage.addMember(), venue, at('10:30') + 7 * DAY);
  await stage.sweepAt(at('12:00'));
  const phone = await open(regular);
  for (const name of ['다시 예약하기', '결제 방법 고르기', '예약 확정하기']) await phone.tap(name);
  await phone.sees('예약되었어요');
  expect(phone.taps).toBe(3);
  expect(await stage.all('bookings')).toContainEqual(
    expect.objectContaining({ userId: regular.id, start: at('10:00') + 14 * DAY, games: 3, headcount: 4 }),
  );
});

test('acceptance 5: 10:30 is refused once 10:00–10:45 is booked, and the other choices are kept', async ({
  stage,
  open,
}) => {
  const venue = await stage.addVenue();
  const phone = await open(await stage.addMember());
  await reachPayment(phone, venue, { time: '10:30', headcount: 3 });
  await stage.book(await stage.addMember(), venue, at('10:00', TOMORROW), { games: 3 });

  await phone.tap('예약 확정하기');
  await phone.sees('언제 치시겠어요?');
  await phone.sees('방금 다른 분이 그 시간을 예약했어요.');
  await expect(phone.control('10:30 마감')).toBeDisabled();
  await expect(phone.control(/^오전 \d/)).toHaveText(['오전 10:50', '오전 11:00', '오전 11:10']);
  expect(await stage.all('bookings')).toHaveLength(1);
  await phone.tap('오전 10:50');
  await phone.tap('다음');
  await phone.sees('3명');
});

test('free times follow other bookings live, and a grade that cannot fit says when it can', async ({
  stage,
  open,
}) => {
  const venue = await stage.addVenue({ grades: ['standard', 'VIP'] });
  const rival = await stage.addMember();
  await stage.book(rival, venue, at('09:00'), { games: 6, grade: 'VIP' });
  const phone = await open(await stage.addMember(), { path: `/book/${venue.id}/time` });
  await phone.tap('9시');
  await stage.book(rival, venue, at('09:40'));
  await expect(phone.control('9:40 마감')).toBeDisabled();
  await phone.tap('다음');
  await expect(phone.control('VIP 10:30부터 가능')).toBeDisabled();
});

test('a double tap, and a retry after a lost answer, make one booking', async ({ stage, open }) => {
  const venue = await stage.addVenue({ grades: ['standard', 'standard', 'standard'] });
  const phone = await open(await stage.addMember());
  await reachPayment(phone, venue);
  await phone.page.route('**/createBooking', (route) => route.fetch().then(() => route.abort()));
  await phone.doubleTap('예약 확정하기');
  await phone.sees('연결이 되지 않아요');
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.tap('예약 확정하기');
  await phone.sees('예약되었어요');
  expect(await stage.all('bookings')).toHaveLength(1);
});

test('a double tap on the summary does not confirm the booking', async ({ stage, open }) => {
  const venue = await stage.addVenue();
  const phone = await open(await stage.addMember());
  await reachPayment(phone, venue);
  await phone.tap('뒤로');
  await phone.doubleTap('결제 방법 고르기');
  await expect(phone.control('예약 확정하기')).toBeEnabled();
  expect(await stage.all('bookings')).toEqual([]);
});

test('browser Back from the result does not offer the summary again', async ({ stage, open }) => {
  const phone = await open(await stage.addMember());
  await reachPayment(phone, await stage.addVenue());
  await phone.tap('예약 확정하기');
  await phone.page.waitForURL(/result$/);
  await phone.page.goBack();
  await phone.sees('마친 예약은 내 예약에 있어요');
});

test('inside 2 h, Payment shows the no-cancellation warning without scrolling', async ({ stage, open }) => {
  const venue = await stage.addVenue();
  const phone = await open(await stage.addMember(), {
    path: `/book/${venue.id}/time`,
    context: { viewport: { width: 360, height: 640 } },
  });
  for (const name of ['9시', '다음', '다음', '결제 방법 고르기']) await phone.tap(name);
  await expect(phone.page.getByRole('status').filter({ hasText: '2시간이 안 남아' })).toBeInViewport({
    ratio: 1,
  });
});

test('acceptance 7: Cancel is offered 3 h before, and gives way to the phone number at 1 h', async ({
  stage,
  open,
}) => {
  const [venue, player] = [await stage.addVenue(), await stage.addMember()];
  const { id, start } = await stage.book(player, venue, at('14:00'));
  stage.setTime(start - 3 * HOUR);
  const phone = await open(player, { path: `/bookings/${id}` });
  await expect(phone.control('예약 취소하기')).toBeEnabled();
  stage.setTime(start - HOUR);
  await expect(phone.control(venue.phone)).toBeVisible();
  await expect(phone.control('예약 취소하기')).toHaveCount(0);
});

test('a club shares the booking as text and takes one more bay at the same time', async ({ stage, open }) => {
  const [venue, host] = [await stage.addVenue({ grades: ['standard', 'standard'] }), await stage.addMember()];
  const first = await stage.book(host, venue, at('14:00'), { games: 3 });
  const phone = await open(host, {
    path: `/bookings/${first.id}`,
    context: { permissions: ['clipboard-read', 'clipboard-write'] },
  });
  await phone.tap('가족에게 알림');
  await phone.sees('예약 내용을 복사했어요');
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toContain(
    '목요일 오후 2:00\n솔밭 파크골프 · 1번 타석 · 3게임',
  );
  for (const name of ['타석 하나 더', '다음', '결제 방법 고르기', '예약 확정하기']) await phone.tap(name);
  await phone.sees('2번 타석');
  expect((await stage.all('bookings')).map(({ start, games }) => [start, games])).toEqual([
    [first.start, 3],
    [first.start, 3],
  ]);
});
