// The base of everything that can be tapped: large enough, and it shows the press.
import { MIN_TARGET } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import { createTapFilter } from '@/utils/doubleTap';
import { useId, type ReactNode } from 'react';
import {
  StyleSheet,
  type AccessibilityProps,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchProps extends AccessibilityProps {
  onPress(): unknown;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

const acceptTap = createTapFilter();

export function Touch({ children, style, onPress, role = 'button', ...rest }: TouchProps) {
  const controlId = useId();

  function handlePress({ nativeEvent, timeStamp }: GestureResponderEvent) {
    // On a phone, only nativeEvent.timestamp excludes the time that the event waited for the JavaScript thread.
    const { pageX, pageY, timestamp = timeStamp } = nativeEvent;
    if (acceptTap({ controlId, x: pageX, y: pageY, timestamp })) onPress();
  }

  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={palette.pressed}
      onPress={handlePress}
      style={[styles.target, style]}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET, maxWidth: '100%', justifyContent: 'center' },
});
