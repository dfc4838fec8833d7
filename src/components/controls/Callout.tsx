// A notice, result or error that stays on the screen, and is read out when it appears.
import { radius, space } from '@/theme/metrics';
import { tones, type Tone } from '@/theme/palette';
import alert from '@iconify-icons/mdi/alert-circle-outline';
import information from '@iconify-icons/mdi/information-outline';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Words } from './Words';

interface CalloutProps {
  tone?: Tone;
  icon?: Glyph;
  children: string;
}

export function Callout({
  tone = 'soft',
  icon = tone === 'error' ? alert : information,
  children,
}: CalloutProps) {
  const { text, ground } = tones[tone];
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children]);
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} style={[styles.callout, { backgroundColor: ground }]}>
      <Icon glyph={icon} color={text} />
      <Words color={text} bold={tone === 'error'}>
        {children}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderRadius: radius.control,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});
