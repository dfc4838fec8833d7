import { i18n } from '@/i18n';
import { en } from '@/i18n/en';
import { ko } from '@/i18n/ko';
import { phrasesIn } from '@/i18n/phrases';
import { Refusal } from '@domain/refusal';
import { instantOf } from '@domain/time';

const [korean, english] = ['ko', 'en'].map((language) => phrasesIn(i18n.getFixedT(language)));
const at = (time) => instantOf('2027-01-08', time);
const sentencesOf = (texts) =>
  Object.values(texts).flatMap((text) => (typeof text === 'string' ? text : sentencesOf(text)));

test.each([
  ['moment', at('10:00'), '1월 8일 금요일 오전 10:00', 'Friday, Jan 8 10:00 AM'],
  ['time', at('00:10'), '오전 12:10', '12:10 AM'],
  ['period', { start: at('10:00'), end: at('10:45') }, '오전 10:00 ~ 10:45', '10:00 – 10:45 AM'],
  ['period', { start: at('11:30'), end: at('12:15') }, '오전 11:30 ~ 오후 12:15', '11:30 AM – 12:15 PM'],
  ['won', 13000, '13,000원', '₩13,000'],
  ['problem', new Refusal('slot-taken'), '방금 다른 분이 그 시간을 예약했어요.', 'That time was just booked'],
  ['problem', new Refusal('from-a-newer-server'), ko.refusals.unexpected, en.refusals.unexpected],
])('%s (case %#)', (phrase, value, ...words) =>
  expect([korean[phrase](value), english[phrase](value)]).toEqual(words),
);

test("a member's text is never read as a template", () => {
  expect(i18n.t('home.greeting', { nickname: '$t(home.x){{a}}<b>' })).toBe(
    '$t(home.x){{a}}<b> 님, 한판 치실까요?',
  );
});

test('English is complete: Hangul appears only to name the app and the way back to Korean', () => {
  expect(sentencesOf(en).filter((sentence) => /[가-힣]/.test(sentence.replace('파크한판', '')))).toEqual([
    en.signIn.display,
  ]);
});
