// What stands in for missing content: a picture, a sentence and the next step.
import { radius, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../controls/Button';
import { Icon, type Glyph } from '../controls/Icon';
import { Words } from '../controls/Words';
import { Landscape } from './Landscape';

export interface VacantProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  action?: ButtonProps;
}

export function Vacant({ title, detail, icon, action }: VacantProps) {
  return (
    <View style={styles.vacant}>
      <View style={styles.picture}>
        <Landscape crop="square" style={styles.landscape} />
        {icon && (
          <View style={styles.badge}>
            <Icon glyph={icon} color={palette.ink} size={28} />
          </View>
        )}
      </View>
      <View role="status" style={styles.words}>
        <Words size="heading" centered>
          {title}
        </Words>
        {detail !== undefined && (
          <Words soft centered>
            {detail}
          </Words>
        )}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  vacant: { gap: space.l, paddingVertical: space.gutter },
  picture: { alignSelf: 'center' },
  landscape: { width: 132, height: 132, borderRadius: 66 },
  badge: {
    position: 'absolute',
    right: -8,
    bottom: -4,
    padding: 10,
    borderRadius: radius.pill,
    backgroundColor: palette.gold,
  },
  words: { gap: space.xs },
});
