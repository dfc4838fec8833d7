// The base of everything that can be tapped: large enough, and it shows the press.
import { MIN_TARGET } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchProps extends AccessibilityProps {
  onPress(): unknown;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Touch({ children, style, onPress, role = 'button', ...rest }: TouchProps) {
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={palette.pressed}
      onPress={() => onPress()}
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
