// Jest has no native modules and no server, so both are replaced at the app's edge.
import 'react-native-gesture-handler/jestSetup';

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
