import { MINUTE, SECOND } from '@domain/time';
import { expect, test } from './support/fixtures';
import { askForCode, getLastSmsCode, wrongCode } from './support/steps';

test('a newcomer pastes the text from its notification, gives a nickname, and stays signed in', async ({
  stage,
  open,
}) => {
  const phone = await open(null, { devPanel: true });
  await askForCode(phone, stage, '+82 10-0000-7777');
  await phone.field('인증번호').fill(await phone.text('[파크한판] 인증번호').innerText());
  await phone.sees('뭐라고 불러 드릴까요?');

  await phone.page.reload();
  await phone.field('별명').fill('순');
  await phone.tap('시작하기');
  await phone.sees('별명은 눈에 보이는 글자 2~12자로');
  await phone.sees('동의 칸을 눌러 주세요.');
  await phone.field('별명').fill(' 순자 ');
  for (const name of ['이용약관 읽기', '뒤로', /^만 14세/, '시작하기']) await phone.tap(name);
  await phone.sees('순자 님, 한판 치실까요?');
  await phone.page.reload();
  await phone.sees('순자 님, 한판 치실까요?');
  expect(await stage.all('users')).toMatchObject([
    { phone: '+821000007777', nickname: '순자', role: 'player' },
  ]);
});

test('acceptance 1: the right code after 3 min 10 s is rejected, and a resend is offered', async ({
  stage,
  open,
}) => {
  await stage.addMember({ phone: '+821000007777', nickname: '영호' });
  const phone = await open(null);
  const code = await askForCode(phone, stage);
  stage.setTime(stage.now() + 3 * MINUTE + 10 * SECOND);
  const answer = phone.page.waitForResponse(
    (response) => response.url().endsWith('verifyCode') && response.request().method() === 'POST',
  );
  await phone.field('인증번호').fill(code);
  expect((await (await answer).json()).error.details.reason).toBe('code-expired');
  await phone.sees('인증 시간이 지났어요');
  await phone.tap('문자 다시 받기');
  await phone.sees('남은 시간');
  await phone.field('인증번호').fill(await getLastSmsCode(stage));
  await phone.sees('영호 님');
});

test('coming back keeps the step and the true time left', async ({ stage, open }) => {
  const phone = await open(null);
  await askForCode(phone, stage);
  await expect(phone.control(/뒤에 다시 받기/)).toBeDisabled();
  stage.setTime(stage.now() + 70 * SECOND);
  await phone.page.reload();
  await phone.sees(/^1분 [34]\d초$/);
  await expect(phone.control('문자 다시 받기')).toBeEnabled();
  await phone.tap('번호 고치기');
  await expect(phone.field('휴대폰 번호')).toBeVisible();
});

test('wrong codes count down to a lock, which ends after ten minutes', async ({ stage, open }) => {
  const phone = await open(null);
  const code = await askForCode(phone, stage);
  for (const guess of [1, 2, 3, 4]) {
    await phone.field('인증번호').fill(wrongCode(code, guess));
    await phone.sees(`${5 - guess}번 더 넣을 수 있어요`);
    await phone.tap('확인');
  }
  await phone.field('인증번호').fill(wrongCode(code, 5));
  await phone.sees('10분 동안 잠겼어요');
  await phone.sees(/^9분 \d+초$/);
  await expect(phone.control('문자 다시 받기')).toBeDisabled();
  stage.setTime(stage.now() + 10 * MINUTE);
  await phone.tap('문자 다시 받기');
  await expect(phone.field('인증번호')).toBeEmpty();
});

test('a bad number and an unreachable server are each explained, in the chosen language and size', async ({
  open,
}) => {
  const phone = await open(null);
  for (const name of ['글자 크기 · Language', '아주 크게', 'English', 'Close']) await phone.tap(name);
  await expect(phone.text('Mobile number')).toHaveCSS('font-size', '24px');
  await phone.field('Mobile number').fill('011-123-4567');
  await phone.tap('Get a code');
  await phone.sees('Enter 11 digits starting with 010.');
  await phone.page.route('**/requestCode', (route) => route.abort());
  await phone.field('Mobile number').fill('01000007777');
  await phone.tap('Get a code');
  await phone.sees('We could not connect.');
  await expect(phone.field('Mobile number')).toHaveValue('01000007777');
});
