import { ports } from '../../dev/stack/environment';
import { at, TOMORROW } from '../support/stack';
import { expect, test } from './support/fixtures';
import { giveRounds, recordShortRound, storedOn, tapStrokes } from './support/scoreSteps';

/** The app itself still loads, as it does on a phone. */
const cutOffServers = (phone) =>
  phone.context.route(
    ({ port }) => port !== String(ports.app),
    (route) => route.abort(),
  );
const totalsIn = async (stage) => (await stage.all('rounds')).map(({ total }) => total).sort();

test('acceptance 12: a round saved, one edited and one deleted in airplane mode are synced once', async ({
  stage,
  open,
}) => {
  const player = await stage.addMember();
  await giveRounds(stage, player, [74, 78]);
  const phone = await open(player);
  await expect.poll(() => storedOn(phone)).toContain('"total":78');
  await phone.context.setOffline(true);

  await phone.tap('내 기록');
  await recordShortRound(phone);
  await phone.sees('전송 대기');
  for (const name of ['뒤로', /78타/, '지우기', '네, 지울게요', /^최고 기록/, '고치기'])
    await phone.tap(name);
  await tapStrokes(phone, [1]);
  await phone.tap('기록 저장하기');
  await phone.sees('새 최고 기록');
  await phone.tap('뒤로');
  for (const words of ['기록 3건이 이 휴대폰에서 기다리고', '71.0', '2회']) await phone.sees(words);
  expect(await totalsIn(stage)).toEqual([74, 78]);

  await phone.context.setOffline(false);
  await phone.doesNotSee('전송 대기');
  await expect(phone.control(/32타/)).toHaveCount(1);
  expect(await totalsIn(stage)).toEqual([32, 71]);
  expect(await storedOn(phone)).not.toContain('outbox/');
});

test('restarted with the server unreachable, it shows tickets and rounds, and comes back by itself', async ({
  stage,
  open,
}) => {
  const [venue, player] = [await stage.addVenue(), await stage.addMember()];
  const past = await stage.book(player, venue, at('09:00'));
  const next = await stage.book(player, venue, at('10:00', TOMORROW));
  await stage.sweepAt(at('12:00'));
  const [round] = await giveRounds(stage, player, [74]);
  const phone = await open(player);
  for (const { id } of [past, next, round]) await expect.poll(() => storedOn(phone)).toContain(id);

  await cutOffServers(phone);
  await phone.page.goto('/scores');
  await phone.sees('인터넷이 끊겼어요');
  await recordShortRound(phone);
  await phone.page.goto('/scores');
  for (const words of ['74.0', '32타', '전송 대기']) await phone.sees(words);

  await phone.page.goto('/bookings');
  await phone.tap(/오전 10:00/);
  await phone.sees(`${next.code.slice(0, 3)} ${next.code.slice(3)}`);
  await expect(phone.page.getByRole('img', { name: '도착 확인용 큐알 코드' })).toBeVisible();
  await expect(phone.control('예약 취소하기')).toBeDisabled();
  for (const name of ['뒤로', '지난 예약']) await phone.tap(name);
  await phone.sees('오전 9:00 ~ 9:30');
  await phone.tap('뒤로');
  await phone.sees('예약과 결제는 다시 연결되면');
  await expect(phone.control('다시 예약하기')).toBeDisabled();

  await phone.context.unrouteAll();
  await phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(phone.control('다시 예약하기')).toBeEnabled();
  await expect.poll(() => totalsIn(stage)).toEqual([32, 74]);
});

test('a sync cut off after the server stored the round is repeated, and the round is stored once', async ({
  stage,
  open,
}) => {
  const phone = await open(await stage.addMember(), { path: '/scores' });
  await phone.sees('아직 기록이 없어요');
  // The round goes through, and the phone is offline before the server answers.
  await phone.page.route('**/google.firestore.v1.Firestore/Write/**', async (route) => {
    const request = route.request();
    if (!request.postData()?.includes('strokes')) return route.continue();
    await cutOffServers(phone);
    await phone.page.goto('about:blank');
    await fetch(request.url(), { method: 'POST', headers: request.headers(), body: request.postData() });
  });
  for (const name of ['새 점수 적기', '8홀', '점수 적기 시작']) await phone.tap(name);
  await tapStrokes(phone, Array(8).fill(4));
  await phone.tap('기록 저장하기');
  await expect.poll(() => totalsIn(stage)).toEqual([32]);
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });

  await phone.page.goto('/scores');
  await phone.sees('전송 대기');
  await phone.context.unrouteAll();
  await phone.page.reload();
  await expect(phone.control(/32타/)).toHaveCount(1);
  await phone.doesNotSee('전송 대기');
  await phone.sees('1회');
  expect(await totalsIn(stage)).toEqual([32]);
});

test('a failed download of the Firestore SDK is retried', async ({ stage, open }) => {
  const member = await stage.addMember();
  const phone = await open(member);
  const entryScriptUrl = await phone.page.locator('script[defer]').last().getAttribute('src');
  const isAsyncChunk = ({ pathname }) => pathname.endsWith('.js') && pathname !== entryScriptUrl;
  await phone.page.route(isAsyncChunk, (route) => route.abort(), { times: 1 });
  const failedRequest = phone.page.waitForEvent('requestfailed', (request) => request.url().endsWith('.js'));
  await phone.page.reload();
  await failedRequest;
  await stage.givePoints(member, 777);
  await phone.sees('777 P');
});

test('with no signal, a ticket is not called a no-show', async ({ stage, open }) => {
  const [venue, player] = [await stage.addVenue(), await stage.addMember()];
  const { id } = await stage.book(player, venue, at('10:00'), { games: 4 });
  const phone = await open(player, { path: `/bookings/${id}` });
  stage.setTime(at('10:20'));
  await phone.sees('오지 않음');
  await phone.context.setOffline(true);
  await expect(phone.page.getByRole('img', { name: '도착 확인용 큐알 코드' })).toBeVisible();
  await expect(phone.control('점수 적기')).toBeEnabled();
});

test('sign-out leaves only the unsent round, which a second account never sees and its owner later sends', async ({
  stage,
  open,
}) => {
  const [first, second] = [
    await stage.addMember({ nickname: '첫째' }),
    await stage.addMember({ nickname: '둘째' }),
  ];
  const booking = await stage.book(first, await stage.addVenue(), at('10:00', TOMORROW));
  const [round] = await giveRounds(stage, first, [74]);
  const phone = await open(first, { path: '/scores' });
  await phone.sees('74.0');
  await phone.context.setOffline(true);
  await recordShortRound(phone);
  await phone.tap('뒤로');
  await phone.sees('지난 라운드');
  for (const name of ['뒤로', '설정', '로그아웃']) await phone.tap(name);
  await phone.sees('아직 보내지 못한 기록이 1건');
  await phone.tap('네, 로그아웃할게요');
  await phone.sees('인증번호 받기');
  await phone.context.setOffline(false);
  const traces = async () => {
    const stored = await storedOn(phone);
    return ['첫째', first.phone, booking.id, round.id, `member/${first.id}`].filter((trace) =>
      stored.includes(trace),
    );
  };
  await expect.poll(traces).toEqual([]);

  await phone.signInAs(second);
  await phone.sees('둘째 님');
  await phone.tap('내 기록');
  await phone.sees('아직 기록이 없어요');
  await phone.page.goto(`/scores/${round.id}`);
  await phone.sees('찾으시는 내용이 없어요');
  expect([await traces(), await totalsIn(stage)]).toEqual([[], [74]]);

  await phone.signInAs(first);
  await expect
    .poll(() => stage.all('rounds'))
    .toContainEqual(expect.objectContaining({ userId: first.id, total: 32 }));
});
