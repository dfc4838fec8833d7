import { shiftDay } from '@domain/time';
import { at, TODAY } from '../support/stack';
import { expect, test } from './support/fixtures';
import { giveRounds, storedOn, tapStrokes } from './support/scoreSteps';

test('acceptance 10: after 74 and 78, a 70 takes 22 taps from Home and gives best 70, average 74.0', async ({
  stage,
  open,
}) => {
  const player = await stage.addMember();
  await giveRounds(stage, player, [74, 78]);
  const phone = await open(player);
  await phone.tap('내 기록');
  await phone.sees('76.0');
  for (const name of ['새 점수 적기', '점수 적기 시작']) await phone.tap(name);
  await tapStrokes(phone, [3, 3, ...Array(16).fill(4)]);
  await phone.sees('70타 · 4 오버파');
  await phone.tap('기록 저장하기');
  await phone.sees('새 최고 기록');
  expect(phone.taps).toBeLessThanOrEqual(22);

  await phone.tap('뒤로');
  await expect(phone.control(/^최고 기록/)).toContainText('70타');
  await phone.sees('74.0');
  await expect(phone.page.getByRole('img', { name: '오래된 것부터 74, 78, 70타' })).toBeVisible();
  await phone.doesNotSee('전송 대기');
  expect(await stage.all('rounds')).toContainEqual(
    expect.objectContaining({ userId: player.id, total: 70, holes: 18, playedAt: TODAY }),
  );
});

test("a booking's card survives a restart, is corrected, edited and deleted, and its pars are remembered", async ({
  stage,
  open,
}) => {
  const [venue, player] = [await stage.addVenue(), await stage.addMember()];
  const booking = await stage.book(player, venue, at('10:00'));
  await stage.sweepAt(at('12:00', shiftDay(TODAY, 1)));
  const phone = await open(player, { path: `/bookings/${booking.id}` });
  for (const name of ['점수 적기', '8홀', '점수 적기 시작', '파 5']) await phone.tap(name);
  await tapStrokes(phone, [5, 15, 5]);
  await expect.poll(() => storedOn(phone)).toContain('"current":3');

  await phone.page.goto('/scores');
  await phone.sees('아직 기록이 없어요');
  await phone.tap(/^이어서 적기/);
  await phone.sees('합계 25타');
  await phone.tap('2번 홀, 파 3, 15타');
  await tapStrokes(phone, [2]);
  await phone.sees('12타 · 1 언더파');
  await phone.tap('기록 저장하기');
  await phone.sees('4번 홀이 비어 있어요');
  await tapStrokes(phone, Array(5).fill(4));
  await phone.doubleTap('기록 저장하기');
  await expect
    .poll(() => stage.all('rounds'))
    .toMatchObject([
      {
        bookingId: booking.id,
        venueId: venue.id,
        playedAt: TODAY,
        pars: [5, 3, 5, 3, 4, 4, 3, 4],
        total: 32,
      },
    ]);

  for (const name of ['고치기', '전체 홀']) await phone.tap(name);
  await phone.tap('8번 홀, 파 4, 4타');
  await tapStrokes(phone, [1]);
  await phone.tap('기록 저장하기');
  await expect
    .poll(() => stage.all('rounds'))
    .toMatchObject([{ strokes: [5, 2, 5, 4, 4, 4, 4, 1], total: 29 }]);

  for (const name of ['뒤로', '새 점수 적기', '점수 적기 시작']) await phone.tap(name);
  await expect(phone.control('파 5')).toBeChecked();
  for (const name of ['뒤로', /29타/, '지우기', '네, 지울게요']) await phone.tap(name);
  await phone.sees('아직 기록이 없어요');
  await expect.poll(() => stage.all('rounds')).toEqual([]);
});

test('a round by hand takes any venue and an earlier date', async ({ stage, open }) => {
  await stage.addVenue({ name: '강변 파크골프' });
  const phone = await open(await stage.addMember(), { path: '/scores/new' });
  await phone.tap('매장 매장 없음');
  await phone.field('매장 이름이나 동네').fill('강변');
  for (const name of [/^강변 파크골프/, /^날짜/, '지난달', /월 15일/]) await phone.tap(name);
  await expect(phone.control('매장 강변 파크골프')).toBeVisible();
  await expect(phone.control(/^날짜 .*월 15일/)).toBeVisible();
});

test('a long history is counted and searched for its best without being listed', async ({ stage, open }) => {
  const player = await stage.addMember();
  await giveRounds(stage, player, [58, ...Array(34).fill(80), ...Array(10).fill(71)]);
  const phone = await open(player, { path: '/scores' });
  for (const figure of ['71.0', '45회']) await phone.sees(figure);
  for (const name of [/^최고 기록 58타/, '지우기', '네, 지울게요']) await phone.tap(name);
  await expect(phone.control(/^최고 기록/)).toContainText('71타');
  await phone.sees('44회');
});
