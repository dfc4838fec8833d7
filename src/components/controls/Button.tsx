import { radius, space } from '@/theme/metrics';
import { palette, tones } from '@/theme/palette';
import { useTextFactor } from '@/theme/type';
import { useOnline } from '@/utils/online';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Tag } from './Tag';
import { Touch } from './Touch';
import { InkContext, Words } from './Words';

const LOOKS = {
  main: tones.brand,
  secondary: tones.soft,
  destructive: tones.error,
  plain: { text: palette.green, ground: 'transparent' },
};

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  /** A screen has one `main` button at most. */
  kind?: keyof typeof LOOKS;
  icon?: Glyph;
  trailingIcon?: Glyph;
  /** A count beside the label. */
  badge?: string;
  busy?: boolean;
  disabled?: boolean;
  /** Disabled while offline. */
  needsServer?: boolean;
  /** For screen readers, where the label alone is ambiguous. */
  spoken?: string;
}

export function Button({
  label,
  onPress,
  kind = 'secondary',
  icon,
  trailingIcon,
  badge,
  busy,
  disabled,
  needsServer,
  spoken,
}: ButtonProps) {
  const online = useOnline();
  const textFactor = useTextFactor();
  // At a large textFactor, the icon is omitted so that the label does not wrap.
  const maxTextFactorWithIcon = badge === undefined ? 1.5 : 1;
  const showIcon = textFactor <= maxTextFactorWithIcon;
  const unavailable = disabled || (needsServer && !online);
  const { text, ground } = unavailable ? tones.muted : LOOKS[kind];
  return (
    <Touch
      onPress={onPress}
      disabled={unavailable || busy}
      aria-busy={busy}
      aria-label={spoken ?? label}
      testID={kind === 'main' ? 'main-action' : undefined}
      style={[
        styles.button,
        { backgroundColor: ground },
        kind === 'main' && styles.main,
        kind === 'plain' && styles.plain,
      ]}
    >
      <InkContext value={text}>
        {busy ? <ActivityIndicator color={text} aria-hidden /> : showIcon && icon && <Icon glyph={icon} />}
        <Words bold centered size={kind === 'main' ? 'heading' : 'body'}>
          {label}
        </Words>
        {badge !== undefined && <Tag>{badge}</Tag>}
        {trailingIcon && <Icon glyph={trailingIcon} />}
      </InkContext>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.pill,
    paddingHorizontal: 10,
    paddingVertical: space.s,
  },
  main: { minHeight: 64, paddingHorizontal: space.l },
  plain: { paddingHorizontal: space.xs, gap: space.xs, borderRadius: radius.control },
});
