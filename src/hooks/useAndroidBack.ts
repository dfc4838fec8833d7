import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` in place of Android's default Back action, for a step that is not a route of its own. */
export function useAndroidBack(onBack: () => void) {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}
