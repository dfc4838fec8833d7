import { space } from '@/theme/metrics';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Side by side, wrapping when the text is large. `spread` pushes the children apart. */
export function Row({
  spread,
  centered,
  children,
}: PropsWithChildren<{ spread?: boolean; centered?: boolean }>) {
  return <View style={[styles.row, spread && styles.spread, centered && styles.centered]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    rowGap: 2,
    maxWidth: '100%',
  },
  spread: { justifyContent: 'space-between' },
  centered: { justifyContent: 'center' },
});
