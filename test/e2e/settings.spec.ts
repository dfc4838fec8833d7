import { DEV_PROJECT } from '../../dev/ports';
import { HOST, ports } from '../../dev/stack/environment';
import { at, TOMORROW } from '../support/stack';
import { tracesOf } from '../support/traces';
import { expect, test } from './support/fixtures';
import { giveRounds, storedOn } from './support/scoreSteps';

test('settings take effect at once with the server unreachable, survive a restart, and then reach the account', async ({
  stage,
  open,
}) => {
  const member = await stage.addMember({ nickname: '순자' });
  const phone = await open(member, { path: '/settings' });
  const preview = phone.text('금요일 오전 10:00');
  await expect(preview).toHaveCSS('font-size', '30px');
  await phone.context.route('**/google.firestore.*/**', (route) => route.abort());
  await phone.page.reload();
  await expect(phone.control('별명 바꾸기')).toBeDisabled();
  await phone.tap('아주 크게');
  await expect(preview).toHaveCSS('font-size', '36px');
  for (const name of [/^미리 알림 켜짐/, /^나를 찾을 수 있게 켜짐/, 'English']) await phone.tap(name);
  await expect.poll(() => storedOn(phone)).toContain('"searchable":false,"language":"en"');

  await phone.page.reload();
  await expect(phone.text('Friday 10:00 AM')).toHaveCSS('font-size', '36px');
  await expect(phone.control(/^Reminders Off/)).not.toBeChecked();
  await phone.context.unrouteAll();
  await expect
    .poll(() => stage.get('users', member.id))
    .toMatchObject({
      textScale: 'XL',
      language: 'en',
      searchable: false,
      notify: { bookings: true, reminders: false, together: true },
    });
  for (const name of ['Back', 'Scores']) await phone.tap(name);
  await phone.sees('No rounds yet');
});

test('the nickname is checked and changed, and Settings leads to the terms, privacy and licences', async ({
  stage,
  open,
}) => {
  const phone = await open(await stage.addMember(), { path: '/settings' });
  await phone.tap('별명 바꾸기');
  await phone.field('별명').fill('순');
  await phone.tap('이 별명으로 하기');
  await phone.sees('별명은 눈에 보이는 글자 2~12자');
  await phone.field('별명').fill(' 홀인원 순자 ');
  await phone.tap('이 별명으로 하기');
  for (const words of ['별명을 바꿨어요', /^홀인원 순자$/, /^\d+\.\d+\.\d+$/]) await phone.sees(words);

  for (const [page, words] of [
    ['이용약관', '취소와 환불'],
    ['개인정보 처리방침', '위치와 카메라'],
    ['자료 출처와 라이선스', 'vuski/admdongkor'],
  ]) {
    await phone.tap(page);
    await phone.sees(words);
    await phone.tap('뒤로');
  }
});

test('deletion lists what is refunded and lost, then leaves nothing on the server or on either phone', async ({
  stage,
  open,
}) => {
  const [venue, member] = [await stage.addVenue(), await stage.addMember({ nickname: '떠나는순자' })];
  const pass = await stage.givePass(member, venue, { code: '123456' });
  await stage.givePoints(member, 3250);
  await stage.book(member, venue, at('09:00'));
  await stage.book(member, venue, at('10:00', TOMORROW), { passId: pass.id, expectedTotal: 0 });
  await giveRounds(stage, member, [70]);
  const callWithOldToken = await stage.overHttp(member);
  const tablet = await open(member);
  const phone = await open(member, { path: '/settings' });
  const [, oldToken] = (await storedOn(phone)).match(/"accessToken":"([^"]+)"/);
  const venueAddress = `http://${HOST}:${ports.firestore}/v1/projects/${DEV_PROJECT}/databases/(default)/documents/venues/${venue.id}`;
  const readWithOldToken = async () =>
    (await fetch(venueAddress, { headers: { authorization: `Bearer ${oldToken}` } })).status;
  expect(await readWithOldToken()).toBe(200);

  await phone.tap('회원 탈퇴');
  for (const words of ['이용권 10게임', '매장에서 45,000원', '123 456', '환불 없이 취소돼요', '3,250 P'])
    await phone.sees(words);
  for (const name of ['탈퇴하기', '네, 탈퇴할게요']) await phone.tap(name);
  for (const device of [phone, tablet]) {
    await device.sees('탈퇴가 끝났어요');
    await expect
      .poll(() => storedOn(device))
      .not.toMatch(new RegExp(`떠나는순자|${member.phone.slice(3)}|member/`));
  }
  await phone.tap('처음 화면으로');
  await phone.sees('인증번호 받기');

  expect(await tracesOf(stage.server, member)).toEqual([]);
  expect(await readWithOldToken()).toBe(403);
  const rejoin = { nickname: '다시', consent: true, textScale: 'L', language: 'ko' };
  for (const name of ['changeNickname', 'completeSignUp'])
    await expect(callWithOldToken(name, rejoin)).rejects.toMatchObject({ reason: 'signed-out' });
});
