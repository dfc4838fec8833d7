import { space } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Icon, type Glyph } from '../controls/Icon';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';

interface DeskBannerProps {
  tone: Tone;
  icon: Glyph;
  label: string;
  onPress(): void;
}

/** Work that is waiting elsewhere. It is read out when it appears or changes. */
export function DeskBanner({ tone, icon, label, onPress }: DeskBannerProps) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);
  return (
    <Card tone={tone} onPress={onPress} style={styles.banner}>
      <Icon glyph={icon} />
      <Words bold aria-live="polite" style={styles.label}>
        {label}
      </Words>
      <Icon glyph={chevronRight} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: space.s },
  label: { flex: 1 },
});
