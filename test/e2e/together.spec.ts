import { shiftDay } from '@domain/time';
import { addChat, partyOn } from '../../dev/sample/party';
import { at, TOMORROW } from '../support/stack';
import { expect, test } from './support/fixtures';
import { tapping } from './support/steps';

const MARKUP = '<img src=x onerror="alert(1)"> $t(general.appName) {{count}}';

async function setScene(stage, { headcount = 2, guestName = '영호' } = {}) {
  const venue = await stage.addVenue();
  const host = await stage.addMember({ nickname: '순자' });
  const guest = await stage.addMember({ nickname: guestName, phone: '+821000005678' });
  const third = await stage.addMember({ nickname: '말숙' });
  const booking = await stage.book(host, venue, at('10:00', TOMORROW), { headcount });
  return { venue, host, guest, third, booking, party: partyOn(stage, booking) };
}

async function search(phone, text) {
  await phone.field('별명이나 휴대폰 뒤 4자리').fill(text);
  await phone.tap('회원 찾기');
}

async function say(phone, text) {
  await phone.field('할 말').fill(text);
  await phone.tap('보내기');
}

/** The messages that match, from the top of the screen down. */
const linesOn = (phone, pattern) =>
  phone
    .text(pattern)
    .evaluateAll((lines) =>
      lines
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((line) => line.textContent),
    );

test('headcount 2: one member accepts an invitation, and a second is refused', async ({ stage, open }) => {
  const { host, guest, booking } = await setScene(stage);
  const [hosts, guests] = await Promise.all([
    open(host, { path: `/bookings/${booking.id}/result` }),
    open(guest),
  ]);
  await hosts.tap('일행 초대');
  await hosts.sees('1자리 남음');
  await search(hosts, '5678');
  await hosts.tap('영호 님 초대하기');
  await hosts.sees('답 기다리는 중');

  await expect(guests.control('알림, 안 읽은 알림 1건')).toBeVisible();
  await tapping('내 예약, 받은 초대 1건', '함께 칠게요')(guests);
  await guests.sees('순자 님과 함께');
  await tapping('뒤로', /다음 예약/)(guests);
  await guests.sees(`${booking.code.slice(0, 3)} ${booking.code.slice(3)}`);
  await expect(guests.control('예약 취소하기')).toHaveCount(0);

  await hosts.sees('함께 쳐요');
  await search(hosts, '말숙');
  await hosts.tap('말숙 님 초대하기');
  await hosts.sees('남은 자리가 없어요.');
  expect(await stage.all('invitations')).toMatchObject([{ toUserId: guest.id, status: 'accepted' }]);

  await tapping('이 예약에서 빠지기', '네, 빠질게요')(guests);
  await guests.sees('잡아 둔 예약이 없어요');
  await hosts.sees('1자리 남음');
});

test('a member joins from the board and chats through a dropped connection, and a non-member cannot', async ({
  stage,
  open,
}) => {
  const { host, guest, third, booking } = await setScene(stage, { headcount: 3, guestName: '<b>영호</b>' });
  const [hosts, guests, outsiders] = await Promise.all([
    open(host, { path: `/bookings/${booking.id}` }),
    open(guest),
    open(third),
  ]);
  await tapping('조인 열기', '네, 조인을 열게요')(hosts);
  await hosts.sees('게시판에 올라가 있어요');
  await tapping('조인', /2자리 남음/, '함께 치기 신청')(guests);
  await guests.sees('신청했어요');
  await expect(guests.control('대화하기')).toHaveCount(0);
  await tapping('<b>영호</b> 님 받기', '대화하기')(hosts);
  await guests.tap('대화하기');
  await guests.sees('아직 나눈 말이 없어요');

  await say(hosts, '글 1');
  await expect(guests.text('글 1')).toBeVisible({ timeout: 2000 });
  await say(guests, MARKUP);
  for (const words of [MARKUP, '<b>영호</b>']) await hosts.sees(words);
  await expect(hosts.page.locator('#root b, img[src="x"]')).toHaveCount(0);

  await outsiders.page.goto(guests.page.url());
  await expect(outsiders.control('함께 치기 신청')).toBeVisible();
  await outsiders.doesNotSee('글 1');
  await expect(outsiders.field('할 말')).toHaveCount(0);

  await guests.context.setOffline(true);
  await guests.sees('연결되면 이어져요');
  await say(hosts, '글 2');
  await expect.poll(async () => (await stage.all('messages')).length).toBe(3);
  await say(guests, '글 3');
  await guests.sees('보내는 중');
  await guests.context.setOffline(false);
  for (const phone of [hosts, guests]) {
    await expect.poll(() => linesOn(phone, /^글 \d$/)).toEqual(['글 1', '글 2', '글 3']);
    for (const words of ['보내는 중', '연결되면 이어져요']) await phone.doesNotSee(words);
  }
  expect(await stage.all('messages')).toHaveLength(4);

  await tapping('조인 정보', '<b>영호</b> 님 내보내기', '네, 내보낼게요')(hosts);
  await guests.sees('방장이 이 조인에서 내보냈어요');
  await guests.doesNotSee('글 1');
});

test('a chat reads back on demand, keeps what it cannot send, and reports and blocks', async ({
  stage,
  open,
}) => {
  const { host, guest, party } = await setScene(stage);
  const joinId = await party.admit(guest);
  await addChat(
    stage,
    joinId,
    Array.from({ length: 35 }, (_, index) => [guest, `옛글 ${index + 1}.`]),
  );
  const phone = await open(host, { path: `/joins/${joinId}/chat` });
  await phone.sees('옛글 35.');
  await phone.doesNotSee('옛글 5.');
  await phone.tap('이전 대화 보기');
  await phone.sees('옛글 1.');

  await phone.field('할 말').fill('가'.repeat(503));
  await phone.sees('3자를 줄여 주세요');
  await expect(phone.control('보내기')).toBeDisabled();

  // Addressing it to a join that does not exist makes the rules refuse it.
  await phone.page.route('**/Write/**', (route) =>
    route.continue({ postData: route.request().postData()?.replace(joinId, 'another') }),
  );
  await say(phone, '안녕하세요');
  await phone.sees('보내지 못했어요');
  await phone.page.unroute('**/Write/**');
  await phone.page.waitForFunction(() => Object.values(localStorage).join().includes('"state":"failed"'));
  await phone.page.reload();
  await phone.tap('다시 보내기');
  await expect.poll(async () => (await stage.all('messages')).length).toBe(36);
  await expect(phone.text('안녕하세요')).toHaveCount(1);

  await tapping('옛글 35.', '광고나 사기', '신고하기')(phone);
  await phone.sees('신고했어요');
  expect(await stage.all('chatReports')).toMatchObject([
    { text: '옛글 35.', reason: 'advert', senderId: guest.id },
  ]);
  await tapping('영호 님 차단하기', '네, 차단할게요')(phone);
  await phone.doesNotSee('옛글');
  await phone.page.goto('/settings/blocked');
  await phone.tap('영호 님 차단 풀기');
  await phone.sees('차단한 회원이 없어요');
});

test('the board filters by date and venue, and a request waits under my joins', async ({ stage, open }) => {
  const { guest, third, party } = await setScene(stage);
  await party.open();
  const elsewhere = await stage.addVenue({ name: '강변 파크골프' });
  await partyOn(stage, await stage.book(third, elsewhere, at('14:30', shiftDay(TOMORROW, 1)))).open();
  const phone = await open(guest, { path: '/joins' });
  await expect.poll(() => linesOn(phone, /^\S+ 파크골프$/)).toEqual(['솔밭 파크골프', '강변 파크골프']);

  await tapping('날짜: 모든 날짜', /^내일/)(phone);
  await expect.poll(() => linesOn(phone, /^\S+ 파크골프$/)).toEqual(['솔밭 파크골프']);
  await tapping('매장: 모든 매장', /^강변 파크골프/)(phone);
  await phone.sees('조건에 맞는 조인이 없어요');
  await tapping(/^날짜:/, '모든 날짜', /방장 말숙/, '함께 치기 신청')(phone);
  await phone.sees('신청했어요');
  await tapping('뒤로', '내 조인', /신청함/, '신청 취소', '네, 취소할게요')(phone);
  await expect(phone.control('함께 치기 신청')).toBeVisible();
  expect(await stage.all('joinRequests')).toEqual([]);
});

test('a push opens its screen, the inbox is read, and the token leaves with its member', async ({
  stage,
  open,
}) => {
  const { host, guest, third, party } = await setScene(stage);
  const tokensOf = async ({ id }) => (await stage.get('users', id)).pushTokens;
  await party.invite(third);
  const joinId = await party.open();
  const phone = await open(host, { devPanel: true });
  await expect.poll(() => tokensOf(host)).toHaveLength(1);

  await stage.call(guest, 'requestJoin', { joinId });
  await phone.sees('푸시 · 영호 님이 조인을 신청했어요');
  await tapping('푸시 열기', '영호 님 받기')(phone);
  await phone.sees('말숙 님께 보낸 초대가 맡고 있어요');
  await phone.tap('초대 취소하고 받기');
  await phone.sees('자리 다 참');

  await tapping('뒤로', '알림, 안 읽은 알림 1건', /새 알림.*예약이 확정되었어요/)(phone);
  await phone.sees('예약번호');
  await tapping('뒤로', '뒤로')(phone);
  await expect(phone.control('알림')).toBeVisible();

  await phone.tap('설정');
  await phone.context.setOffline(true);
  await tapping('로그아웃', '네, 로그아웃할게요')(phone);
  await phone.sees('인증번호 받기');
  await phone.context.setOffline(false);
  await expect.poll(() => tokensOf(host)).toEqual([]);
});
