import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google's map crashes an Android build that has no key. Expo Go brings its own. */
export const canShowMap = () =>
  Platform.OS !== 'android' || isRunningInExpoGo() || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
