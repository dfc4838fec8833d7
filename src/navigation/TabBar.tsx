// Four labelled tabs on a green hill.
import { Icon } from '@/components/controls/Icon';
import { Touch } from '@/components/controls/Touch';
import { Words } from '@/components/controls/Words';
import { useWording } from '@/i18n/useWording';
import { radius, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { TABS, type TabName } from './tabs';

const CREST = 26;

export function TabBar({ current, onSelect }: { current: TabName; onSelect(name: TabName): unknown }) {
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={styles.bar}>
      <Svg
        aria-hidden
        width="100%"
        height={CREST}
        viewBox="0 0 390 26"
        preserveAspectRatio="none"
        style={styles.crest}
      >
        <Path d="M0 10Q70 -6 170 14T390 4V26H0Z" fill={palette.hillFar} />
        <Path d="M0 23Q90 29 190 17T390 20V26H0Z" fill={palette.green} />
      </Svg>
      <View role="tablist" style={[styles.tabs, { paddingBottom: Math.max(bottom, 6) }]}>
        {TABS.map(({ name, icon }) => {
          const selected = name === current;
          const color = selected ? palette.gold : palette.white;
          return (
            <Touch
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => onSelect(name)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Icon glyph={icon} color={color} size={28} />
              <Words bold={selected} color={color}>
                {t(`general.tabs.${name}`)}
              </Words>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.page },
  // Overlaps the bar by a point, which hides the seam between them.
  crest: { marginBottom: -1 },
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.s,
    paddingTop: 2,
    backgroundColor: palette.green,
  },
  tab: {
    flexGrow: 1,
    minWidth: '25%',
    alignItems: 'center',
    borderRadius: radius.card,
    paddingVertical: 6,
    paddingHorizontal: space.xs,
  },
  selected: { backgroundColor: palette.greenDeep },
});
