import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google's map crashes an Android build that has no key. Expo Go, the store client, brings its own. */
export const canShowMap = () =>
  Platform.OS !== 'android' ||
  Constants.executionEnvironment === 'storeClient' ||
  Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
