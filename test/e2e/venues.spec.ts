import { HOUR, MINUTE } from '@domain/time';
import { COMMIT_LAG } from '@domain/venue/directory';
import { urls } from '../../dev/stack/environment';
import { closeBay } from '../support/closeBay';
import { manyVenues, storeVenues } from '../support/manyVenues';
import { at } from '../support/stack';
import { expect, test } from './support/fixtures';

const HERE = { latitude: 35.84317, longitude: 128.61793 };
const LOCATED = { permissions: ['geolocation'], geolocation: HERE };
const DENIED = { permissions: [] };
const northBy = (km) => ({ lat: HERE.latitude + km / 111.32, lon: 128.618 });
const GYEONGJU = { name: '달빛 파크골프', address: '경상북도 경주시 원화로 8', lat: 35.84, lon: 129.21 };

const cards = (phone) => phone.control(/원부터/);
const search = (phone, words) => phone.field('매장 이름이나 동네').fill(words);

test.beforeEach(({ stage }) => stage.setTime(at('14:00')));

test('acceptance 2: the venue at 1 km is listed first, and the position is neither sent nor stored', async ({
  stage,
  open,
}) => {
  const busy = await stage.addVenue({ name: '가람 스크린', ...northBy(5), pricePerGame: { standard: 4500 } });
  await stage.addVenue({ name: '하늘 파크골프', ...northBy(1), grades: ['standard', 'VIP'] });
  await stage.addVenue({ ...GYEONGJU, daysOff: [4] });
  await stage.book(await stage.addMember(), busy, at('14:10'), { games: 3 });
  const phone = await open(null, { context: LOCATED });
  const sent = [];
  phone.context.on('request', (request) =>
    sent.push(request.url(), request.postData(), JSON.stringify(request.headers())),
  );
  await phone.signInAs(await stage.addMember());

  const nearestFirst = [
    '하늘 파크골프1.0km · 5,000원부터빈 타석 2개',
    '가람 스크린5.0km · 4,500원부터오후 3:00부터',
    '달빛 파크골프경북 경주시53km · 5,000원부터오늘 쉬는 날',
  ];
  await expect(cards(phone)).toHaveText(nearestFirst);
  await phone.tap('찾기');
  await expect(cards(phone)).toHaveText(nearestFirst);
  for (const [words, name] of [
    ['ㅎㄴ', /하늘/],
    ['경북', /달빛/],
    ['가람슼', /가람/],
  ]) {
    await search(phone, words);
    await expect(cards(phone)).toHaveText([name]);
  }
  await search(phone, '없는 이름');
  for (const name of ['모든 매장 보기', '지도', '하늘 파크골프, 빈 타석 2개']) await phone.tap(name);
  await phone.sees('2번 · VIP');

  const stored = await phone.page.evaluate(() => JSON.stringify(localStorage));
  expect(sent.join()).toContain('schedules');
  expect(stored).toContain('하늘 파크골프');
  expect(sent.join()).not.toMatch(/35\.8|128\.6/);
  expect(stored).not.toMatch(/35\.843|128\.617/);
});

test('acceptance 3: without permission the region picker is shown, and Home remembers the choice', async ({
  stage,
  open,
}) => {
  await stage.addVenue({ name: '가람 스크린' });
  await stage.addVenue(GYEONGJU);
  const phone = await open(await stage.addMember(), { path: '/venues', context: DENIED });
  await phone.sees('위치 사용이 허용되지 않았어요');
  for (const name of ['경북', '경주시']) await phone.tap(name);
  await phone.sees('경북 경주시 중심에서 가까운 순서예요');
  await expect(cards(phone)).toHaveText([/달빛/, /가람/]);

  await phone.tap('홈');
  await expect(phone.control('내 기록')).toBeVisible();
  await phone.page.reload();
  await expect(cards(phone)).toHaveText([/달빛/, /가람/]);
  await phone.context.grantPermissions(LOCATED.permissions);
  await phone.context.setGeolocation(HERE);
  for (const name of ['경주시, 찾을 곳 바꾸기', '내 위치로 찾기']) await phone.tap(name);
  await expect(cards(phone)).toHaveText([/가람/, /달빛/]);
  for (const name of ['내 주변, 찾을 곳 바꾸기', '울산', '울주군']) await phone.tap(name);
  await expect(cards(phone)).toHaveText([/달빛/, /가람/]);
});

test('crowded pins are shared and part at a tap; the map zooms, pans and finds its way back', async ({
  stage,
  open,
}) => {
  const venue = await stage.addVenue({ name: '하늘 파크골프', ...northBy(5) });
  await stage.addVenue({ name: '일층 스크린', ...northBy(5.3) });
  await stage.addVenue({ name: '이층 스크린', ...northBy(5.3) });
  const phone = await open(await stage.addMember(), { path: '/venues?view=map', context: LOCATED });
  await phone.tap('매장 3곳');
  await expect(phone.control('하늘 파크골프, 빈 타석 1개')).toBeVisible();
  await stage.book(await stage.addMember(), venue, at('14:10'));
  await expect(phone.control('하늘 파크골프, 오후 2:40부터')).toContainText('0개');
  for (const name of ['축소', '축소']) await phone.tap(name);
  await expect(phone.control('매장 3곳')).toBeVisible();
  for (const name of ['확대', '확대', '매장 2곳', /이층 스크린/]) await phone.tap(name);
  await expect(phone.page.getByRole('heading', { name: '이층 스크린' })).toBeVisible();

  await phone.tap('뒤로');
  await expect(phone.control('매장 2곳')).toBeVisible();
  const map = phone.page.getByRole('region', { name: '매장 지도' });
  await map.dragTo(map, { sourcePosition: { x: 20, y: 200 }, targetPosition: { x: 370, y: 200 }, steps: 5 });
  await phone.sees('이 근처에는 매장이 없어요');
  await phone.tap('내 위치');
  await expect(phone.control('매장 3곳')).toBeInViewport();
});

test('a bay change reaches a second browser within 2 s, and an offline board shows its age', async ({
  stage,
  open,
}) => {
  const venue = await stage.addVenue({ grades: ['standard', 'room'] });
  await closeBay(stage, venue, venue.bays[1], at('16:00'), 'cleaning');
  const watcher = await open(await stage.addMember());
  await watcher.page.clock.install();
  await watcher.page.goto(`/venues/${venue.id}`);
  const tiles = watcher.page.getByRole('group');
  await expect(tiles).toHaveText(['1번 · 일반비어 있음남은 예약 없음', '2번 · 룸사용 중지청소오후 4:00까지']);

  const booker = await open(await stage.addMember(), { path: `/book/${venue.id}/time` });
  for (const name of ['2시', '2:20', '다음', '다음', '결제 방법 고르기']) await booker.tap(name);
  await Promise.all([booker.page.waitForResponse('**/createBooking'), booker.tap('예약 확정하기')]);
  await expect(tiles.first()).toHaveText('1번 · 일반예약됨오후 2:20부터', { timeout: 2000 });

  await watcher.context.setOffline(true);
  await watcher.sees(/조금 전.*모습이에요/);
  await watcher.page.clock.fastForward(3 * MINUTE);
  await watcher.sees(/3분 전\(오후 2:0\d\) 모습이에요/);
  await expect(watcher.control('예약하기')).toBeDisabled();
});

test('photos turn by buttons, a broken one is drawn instead, and a shut venue has no free bay', async ({
  stage,
  open,
}) => {
  const photos = [`${urls.standIns}/photos/0/0.svg`, `${urls.standIns}/no-such-photo.jpg`];
  const venue = await stage.addVenue({ photos, daysOff: [4] });
  const phone = await open(await stage.addMember(), { path: `/venues/${venue.id}` });
  await expect(phone.page.locator('img')).toHaveAttribute('src', photos[0]);
  await phone.tap('다음 사진');
  await phone.sees('2 / 2');
  await expect(phone.page.locator('img')).toHaveCount(0);
  await expect(phone.page.getByRole('group')).toHaveText(['1번 · 일반쉬는 날']);
  await phone.sees('내일 오전 9:00에 열어요');
  await phone.sees('매주 목요일');
});

test('the stored list is virtualised, follows changes and late commits, and opens without the server', async ({
  stage,
  open,
}) => {
  await storeVenues(stage, manyVenues(120, stage.now() - HOUR));
  const leaving = await stage.addVenue({ name: '하늘 파크골프', ...northBy(0.1) });
  const phone = await open(await stage.addMember(), { context: LOCATED });
  await phone.tap('찾기');
  await search(phone, '파크골프');
  await phone.sees('매장 121곳을 찾았어요');
  expect(await cards(phone).count()).toBeLessThan(50);
  const scrollBy = async (pixels) => {
    await phone.page.mouse.move(200, 500);
    await phone.page.mouse.wheel(0, pixels);
  };
  await expect(async () => {
    await scrollBy(1500);
    await expect(phone.control(/경기 .*빈 타석 8개/).first()).toBeVisible({ timeout: 700 });
  }).toPass({ intervals: [0] });
  await scrollBy(-1e5);

  await phone.tap(/하늘 파크골프/);
  await phone.sees('비어 있음');
  await stage.put('venues', { ...leaving, hidden: true, updatedAt: stage.now() });
  await phone.sees('이 매장은 지금 예약을 받지 않아요');
  await expect(phone.control('예약하기')).toHaveCount(0);
  await phone.tap('다른 매장 찾기');
  await phone.sees('매장 120곳을 찾았어요');

  await stage.addVenue({ name: '늦둥이 스크린', ...northBy(0.2), updatedAt: leaving.updatedAt });
  stage.setTime(stage.now() + COMMIT_LAG);
  await expect(async () => {
    await phone.page.reload();
    await expect(cards(phone).first()).toContainText('늦둥이', { timeout: 3000 });
  }).toPass();

  await phone.page.route('**/google.firestore.*/**', (route) => route.abort());
  await phone.page.reload();
  await phone.tap(/늦둥이.*영업 중/);
  await expect(phone.control('053-000-0012 전화 걸기')).toBeVisible();
});
