import { readFirebaseSettings } from '@/services/firebase/settings';
import { checkSettings } from '@functions/checkSettings';
import { maskedLog } from '@functions/maskedLog';

const CODE_SECRET = 's'.repeat(32);
afterEach(() => jest.restoreAllMocks());

test.each([
  { CODE_SECRET, KAKAOPAY_SECRET_KEY: 'none' },
  { CODE_SECRET, KAKAOPAY_SECRET_KEY: 'key', KAKAOPAY_CID: 'cid', WEB_APP_URL: 'https://hanpan.example' },
])('the functions start with %j', (env) => {
  expect(() => checkSettings(env)).not.toThrow();
});

test('the functions name every bad setting at once, and quote none', () => {
  const env = {
    CODE_SECRET: 'hush',
    WEB_APP_URL: 'hush.example',
    KAKAOPAY_CID: 'hush',
    KAKAOPAY_SECRET_KEY: 'none\n',
  };
  expect(() => checkSettings(env)).toThrow(
    /CODE_SECRET is missing.*WEB_APP_URL.*KAKAOPAY_SECRET_KEY is missing/,
  );
  expect(() => checkSettings(env)).not.toThrow('hush');
});

test('the app names the settings that it was built without', () => {
  jest.replaceProperty(process, 'env', {
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'hanpan',
    EXPO_PUBLIC_FIREBASE_APP_ID: '',
  });
  expect(readFirebaseSettings).toThrow('without EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID.');
});

test('the log masks numbers and codes that an error quotes, and keeps ids and amounts', () => {
  const error = jest.fn();
  const kept = { id: 'a0101234-5678-4000-8000-010123456789', amount: 120000 };
  maskedLog({ error }).error('No text to 010-0000-1234', {
    ...kept,
    error: 'Aborted: phoneAccounts/+821000001234',
    causes: [new Error('to=01000001234 text=[파크한판] 인증번호 481516\n3분')],
  });
  expect(error).toHaveBeenCalledWith('No text to [number]', {
    ...kept,
    error: 'Aborted: phoneAccounts/[number]',
    causes: [expect.stringContaining('to=[number] text=[파크한판] 인증번호 [code]\n3분')],
  });
});
