import { parseMobile } from '@domain/member/phone';

const DEFAULT_PHONE_NUMBER = '010 0000 7777';

/** Walks the three booking steps for tomorrow morning, and stops on Payment. */
export async function reachPayment(phone, venue, { time = '10:00', games = 2, headcount = 2 } = {}) {
  const stepTo = (label, value) =>
    Array(Math.abs(value - 2)).fill(`${label} ${value > 2 ? '늘리기' : '줄이기'}`);
  await phone.page.goto(`/book/${venue.id}/time`);
  const taps = [
    /^내일/,
    `${parseInt(time)}시`,
    time,
    '다음',
    ...stepTo('게임', games),
    ...stepTo('인원', headcount),
    '다음',
    '결제 방법 고르기',
  ];
  for (const name of taps) await phone.tap(name);
  await phone.sees('어떻게 내시겠어요?');
}

/** Asks for a code on the sign-in screen, and returns the one that was texted. */
export async function askForCode(phone, stage, number = DEFAULT_PHONE_NUMBER) {
  await phone.field('휴대폰 번호').fill(number);
  await phone.tap('인증번호 받기');
  await phone.sees('문자를 확인해 주세요');
  return getLastSmsCode(stage, number);
}

export async function getLastSmsCode(stage, number = DEFAULT_PHONE_NUMBER) {
  const deliveries = await stage.deliveries();
  const sms = deliveries.findLast(({ phone }) => phone === parseMobile(number));
  return sms.text.match(/\d{6}/)[0];
}

export const wrongCode = (code, by = 1) => String((Number(code) + by) % 1e6).padStart(6, '0');

export const tapping =
  (...names) =>
  async (phone) => {
    for (const name of names) await phone.tap(name);
  };
