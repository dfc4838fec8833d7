import { useWording } from '@/i18n/useWording';
import { CARD_SHADOW, radius, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import { StyleSheet, View } from 'react-native';
import { Touch } from '../controls/Touch';
import { Words } from '../controls/Words';

export const CODE_LENGTH = 6;
const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['clear', '0', 'erase'],
] as const;
type Key = (typeof ROWS)[number][number];

function after(code: string, key: Key) {
  if (key === 'clear') return '';
  return key === 'erase' ? code.slice(0, -1) : (code + key).slice(0, CODE_LENGTH);
}

/** A booking code on keys far larger than a keyboard's. It keeps three columns at any text size, as a phone does. */
export function CodePad({ code, onChange }: { code: string; onChange(code: string): void }) {
  const { t, say } = useWording();
  return (
    <View style={styles.pad}>
      <View
        role="status"
        accessible
        aria-label={t('staff.checkIn.codeSoFar', { digits: [...code].join(' ') })}
        style={styles.display}
      >
        <Words size="figure" centered color={code ? palette.ink : palette.inkSoft}>
          {say.code(code.padEnd(CODE_LENGTH, '•'))}
        </Words>
      </View>
      {ROWS.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((key) => (
            <Touch key={key} onPress={() => onChange(after(code, key))} style={styles.key}>
              {key === 'clear' || key === 'erase' ? (
                <Words bold centered color={palette.green}>
                  {t(`staff.checkIn.${key}`)}
                </Words>
              ) : (
                <Words size="title">{key}</Words>
              )}
            </Touch>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: space.s },
  display: {
    paddingVertical: space.s,
    borderWidth: 2,
    borderColor: palette.green,
    borderRadius: radius.control,
    backgroundColor: palette.white,
  },
  row: { flexDirection: 'row', gap: space.s },
  key: {
    flex: 1,
    minHeight: 68,
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: palette.white,
    boxShadow: CARD_SHADOW,
  },
});
