import type * as ko from '../ko/signIn';
import type { Translation } from '../translation';

export const signIn: Translation<typeof ko.signIn> = {
  tagline: 'Book screen park golf nearby, with no phone call',
  phone: 'Mobile number',
  phoneHint: 'We will text you a 6-digit code.',
  getCode: 'Get a code',
  offline: 'You are offline. Carry on once you reconnect.',
  display: 'Text size · 언어',
  displayTitle: 'Easier reading',
  textSize: 'Text size',
  textSizes: { L: 'Large', XL: 'Extra large' },
  language: 'Language',
  codeTitle: 'Check your texts',
  sentTo: 'We sent a code to {{phone}}.',
  code: '6-digit code',
  codeIncomplete: 'Please enter all 6 digits.',
  timeLeft: 'Time left',
  verify: 'Confirm',
  resend: 'Resend the code',
  resendIn: 'Resend in {{wait}}',
  changeNumber: 'Change number',
  nicknameTitle: 'What shall we call you?',
  nickname: 'Nickname',
  nicknameHint: '2–12 characters. Venues and companions see it.',
  consent: 'I am 14 or older, and agree to the terms and the privacy policy',
  consentNeeded: 'Please tick the box to agree.',
  readTerms: 'Read the terms',
  readPrivacy: 'Read the privacy policy',
  otherNumber: 'Use another number',
  start: 'Start',
};

export const signInRefusals: Translation<typeof ko.signInRefusals> = {
  'invalid-phone': 'Enter 11 digits starting with 010.',
  'resend-too-soon': 'We just sent a text. You can ask again after a minute.',
  'wrong-code': 'That code is not right. Tries left: {{triesLeft}}.',
  'code-expired': 'That code has expired. Please ask for a new one.',
  locked: 'Sign-in is locked for 10 minutes after 5 wrong codes. Wait, then ask for a new one.',
  'sms-unavailable': 'We cannot send texts right now. Please try again shortly.',
  'invalid-nickname': 'A nickname has 2–12 visible characters.',
};
