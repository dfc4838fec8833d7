// Equal columns, fewer of them as the text grows.
import { COLUMN_WIDTH, space } from '@/theme/metrics';
import { useTextFactor } from '@/theme/type';
import { Children, isValidElement, useState, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

interface GridProps {
  /** The most that there can be. */
  columns: number;
  /** What a cell needs at the usual text size. */
  minWidth: number;
}

export function Grid({ columns, minWidth, children }: PropsWithChildren<GridProps>) {
  const pageWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.gutter + space.s;
  const [measured, setMeasured] = useState(0);
  const fitting = Math.floor((measured || pageWidth) / (minWidth * useTextFactor() + space.s));
  // Rounded down, or the last cell of a row can wrap.
  const share = Math.floor(10_000 / Math.max(1, Math.min(columns, fitting))) / 100;
  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width)}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={[styles.cell, { width: `${share}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
