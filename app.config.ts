import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const IDENTIFIER = 'kr.parkhanpan.app';
const PAGE_COLOUR = '#F6FAF4';

const config: ExpoConfig = {
  name: '파크한판',
  slug: 'park-hanpan',
  scheme: 'park-hanpan',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: IDENTIFIER, infoPlist: { CFBundleDevelopmentRegion: 'ko' } },
  android: {
    package: IDENTIFIER,
    // A backup would carry the sign-in and stored bookings to another phone.
    allowBackup: false,
    // Expo's template asks for these; the app uses none.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: PAGE_COLOUR },
  },
  web: { favicon: './assets/images/favicon.png', lang: 'ko', output: 'single', themeColor: PAGE_COLOUR },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 180, backgroundColor: PAGE_COLOUR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          '가까운 매장을 먼저 보여 드리려고 위치를 사용해요. 위치는 휴대폰 밖으로 보내지 않아요.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never asked for, but the library links Core Motion and otherwise adds an English text.
        motionUsagePermission: '파크한판은 동작 정보를 사용하지 않아요.',
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: '매장 직원이 예약 QR을 찍어 도착을 확인할 때 카메라를 사용해요.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_KEY }],
  ],
  // Google's map crashes an Android build that has no key, so the app has to know.
  extra: { hasAndroidMapsKey: Boolean(process.env.ANDROID_MAPS_KEY) },
};

export default config;
