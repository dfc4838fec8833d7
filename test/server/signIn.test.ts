import { HOUR, MINUTE, SECOND } from '@domain/time';
import { createWorld, expectRefusal, tally, times } from '../support/world';

const PHONE = '010-0000-7777';
const SIGN_UP = { nickname: '순자', consent: true, textScale: 'XL', language: 'ko' };

function scene(services = {}) {
  const world = createWorld(services);
  const verify = (code) => world.call(null, 'verifyCode', { phone: PHONE, code });
  return {
    world,
    verify,
    guessWrong: (code) => verify(code === '000000' ? '111111' : '000000'),
    wait: (duration) => world.setTime(world.now() + duration),
    async request(phone = PHONE) {
      await world.call(null, 'requestCode', { phone });
      return world.texts.at(-1)?.text.match(/\d{6}/)[0];
    },
  };
}

test('a code works once, is stored only as a hash, and gives a random uid', async () => {
  const { world, request, verify } = scene();
  const code = await request('+82 10 0000 7777');
  expect(JSON.stringify(await world.all('signInCodes'))).not.toMatch(new RegExp(`"${code}"|00007777`));
  const { token } = await verify(code);
  const { uid } = JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
  expect(uid).toMatch(/^[0-9a-f-]{36}$/);
  await expectRefusal(verify(code), 'code-expired');
  expect((await world.call({ id: uid }, 'completeSignUp', SIGN_UP)).user).toMatchObject({
    phone: '+821000007777',
    textScale: 'XL',
  });
});

test('nobody signs up without a verified number', () =>
  expectRefusal(scene().world.call({ id: 'someone' }, 'completeSignUp', SIGN_UP), 'signed-out'));

test('a resend opens after 60 s and voids the old code', async () => {
  const { request, verify, wait } = scene();
  const first = await request();
  wait(59 * SECOND);
  await expectRefusal(request(), 'resend-too-soon');
  wait(SECOND);
  const second = await request();
  await expectRefusal(verify(first), 'wrong-code', { triesLeft: 4 });
  expect(await verify(second)).toHaveProperty('token');
});

test('an expired code is not a failure', async () => {
  const { request, verify, guessWrong, wait } = scene();
  const code = await request();
  wait(3 * MINUTE);
  expect(await tally(times(6, () => verify(code)))).toEqual({ 'code-expired': 6 });
  await expectRefusal(guessWrong(await request()), 'wrong-code', { triesLeft: 4 });
});

test('4 wrong, a resend and 1 wrong lock the right code and resends for 10 minutes', async () => {
  const { world, request, verify, guessWrong, wait } = scene();
  const first = await request();
  await tally(times(4, () => guessWrong(first)));
  wait(MINUTE);
  const second = await request();
  await expectRefusal(guessWrong(second), 'locked', { retryAt: world.now() + 10 * MINUTE });
  wait(10 * MINUTE - 1);
  expect(await tally([verify(second), request()])).toEqual({ locked: 2 });
  wait(1);
  expect(await verify(await request())).toHaveProperty('token');
});

test('of 20 wrong guesses at once, 5 are compared', async () => {
  const { request, guessWrong } = scene();
  const code = await request();
  expect(await tally(times(20, () => guessWrong(code)))).toEqual({ 'wrong-code': 4, locked: 16 });
});

test('a failed send starts no wait, and logs neither number nor code', async () => {
  const send = jest
    .fn()
    .mockImplementationOnce((phone, text) => Promise.reject(new Error(`refused ${phone} ${text}`)));
  const { world, request } = scene({ sms: { send } });
  await expectRefusal(request(), 'sms-unavailable');
  await request();
  expect(send).toHaveBeenCalledTimes(2);
  expect(world.logs).toEqual([expect.objectContaining({ error: expect.not.stringMatching(/\d{4}/) })]);
});

test('with no SMS sender, sign-in says so and the log says why', async () => {
  const { world, request } = scene({ sms: undefined });
  await expectRefusal(request(), 'sms-unavailable');
  expect(world.logs[0].message).toContain('no SMS sender');
});

describe('texts are capped', () => {
  test('at 10 a number and day', async () => {
    const { request, wait } = scene();
    for (let sent = 0; sent < 10; sent += 1) await request().then(() => wait(MINUTE));
    await expectRefusal(request(), 'rate-limited');
  });

  test('at 60 an address and hour', async () => {
    const { request, wait } = scene();
    expect(await tally(times(61, (index) => request(`0100000${1000 + index}`)))).toEqual({
      ok: 60,
      'rate-limited': 1,
    });
    wait(HOUR);
    expect(await request()).toHaveLength(6);
  });

  test('at 20,000 a day in all', async () => {
    const { world, request, wait } = scene();
    await request();
    for (const counter of await world.all('rateCounters'))
      await world.put('rateCounters', { ...counter, count: 20_000 });
    wait(HOUR);
    await expectRefusal(request('010-0000-8888'), 'rate-limited');
  });
});
