// A line in a card that leads somewhere.
import { radius, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Row } from '../layout/Row';
import { Icon, type Glyph } from './Icon';
import { Touch } from './Touch';
import { Words } from './Words';

interface LinkRowProps {
  label: string;
  value?: string;
  /** Makes the value stand out. */
  strong?: boolean;
  icon?: Glyph;
  onPress(): unknown;
}

export function LinkRow({ label, value, strong = false, icon, onPress }: LinkRowProps) {
  return (
    <Touch onPress={onPress} aria-label={value ? `${label} ${value}` : label} style={styles.row}>
      {icon && <Icon glyph={icon} color={palette.green} />}
      <View style={styles.text}>
        <Row spread>
          <Words bold>{label}</Words>
          {value !== undefined && (
            <Words soft bold={strong} color={strong ? palette.green : undefined}>
              {value}
            </Words>
          )}
        </Row>
      </View>
      <Icon glyph={chevronRight} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderRadius: radius.tag,
    paddingVertical: space.xs,
  },
  text: { flex: 1 },
});
