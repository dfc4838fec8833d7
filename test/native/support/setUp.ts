// Jest has no native modules and no server, so both are replaced at the app's edge.
import { Platform } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { version as reactNativeVersion } from 'react-native/package.json';

// Hermes implements only Collator, DateTimeFormat and NumberFormat.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'])
  delete Intl[name];

// The preset reports version 1000, which sends React Navigation down a deprecated code path.
const [major, minor, patch] = reactNativeVersion.split('.').map(Number);
Platform.constants.reactNativeVersion = { major, minor, patch };

let consoleSpies;
beforeEach(() => {
  consoleSpies = [jest.spyOn(console, 'warn').mockClear(), jest.spyOn(console, 'error').mockClear()];
});
afterEach(() => expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('pretendard/dist/public/static/Pretendard-Regular.otf', () => 1);
jest.mock('pretendard/dist/public/static/Pretendard-Bold.otf', () => 2);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-linking', () => ({ createURL: (path) => `park-hanpan:/${path}` }));
jest.mock('@/services/device/network', () => ({ watchNetwork: () => () => {} }));
jest.mock('@/services/firebase/connection', () => ({ connectFirebase() {} }));
jest.mock('@/services/firebase/session', () => jest.requireActual('./fakeBackEnd'));
jest.mock('@/services/firebase/calls', () => jest.requireActual('./fakeBackEnd'));
jest.mock('@/services/firebase/records', () => jest.requireActual('./fakeBackEnd'));
jest.mock('@/services/firebase/rounds', () => ({
  countRounds: async () => 0,
  sendRoundChange: async () => {},
}));
jest.mock('@/services/firebase/preferences', () => ({ sendPreferences: async () => {} }));
jest.mock('@/services/firebase/reconnect', () => ({ reconnectNow() {} }));
