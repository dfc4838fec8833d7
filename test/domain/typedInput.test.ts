import { parseNickname } from '@domain/member/nickname';
import { localNumber, parseMobile } from '@domain/member/phone';
import { findSignInCode } from '@domain/member/signInCode';

test.each([
  '01000001234',
  '010-0000-1234',
  ' 010 0000 1234 ',
  '010.0000.1234',
  '+82 10-0000-1234',
  '+82 (0)10 0000 1234',
  '０１０００００１２３４',
  '\u202d010‑0000‑1234\u202c',
])('%j is a mobile number', (typed) => expect(parseMobile(typed)).toBe('+821000001234'));

test.each([
  '',
  '011-000-1234',
  '010-000-1234',
  '010000012345',
  '02-0000-1234',
  '+1 010 0000 1234',
  '010-0000-123a',
])('%j is not', (typed) => expect(parseMobile(typed)).toBeNull());

test('a number is shown the way that Koreans write it', () =>
  expect(localNumber('+821000001234')).toBe('010-0000-1234'));

test.each([
  [' 순자 ', '순자'],
  ['순자'.normalize('NFD'), '순자'],
  ['가'.repeat(12), '가'.repeat(12)],
  ['가'.repeat(13), null],
  ['순'.normalize('NFD'), null],
  ['순\n자', null],
  ['\u200b\u200b', null],
])('the nickname %j is stored as %j', (typed, stored) => expect(parseNickname(typed)).toBe(stored));

test.each([
  ['012345', '012345'],
  ['012 345', '012345'],
  ['[파크한판] 인증번호 012345\n3분 안에 입력해 주세요.', '012345'],
  ['01234', null],
  ['0123456', null],
])('the code in %j is %j', (text, code) => expect(findSignInCode(text)).toBe(code));
