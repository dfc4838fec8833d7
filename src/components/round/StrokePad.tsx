import { useWording } from '@/i18n/useWording';
import { CARD_SHADOW, radius, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import { useTextFactor } from '@/theme/type';
import { MAX_STROKES } from '@domain/records/round';
import type { Hole } from '@domain/round/draft';
import { StyleSheet } from 'react-native';
import { Touch } from '../controls/Touch';
import { Words } from '../controls/Words';
import { Grid } from '../layout/Grid';

const KEYS = Array.from({ length: MAX_STROKES }, (_, index) => index + 1);
const TERMS: Record<number, 'birdie' | 'par' | 'bogey'> = { [-1]: 'birdie', 0: 'par', 1: 'bogey' };
/** Past this text size, a key has room for "par" alone. */
const ROOM_FOR_TERMS = 1.25;

export function StrokePad({ hole, onEnter }: { hole: Hole; onEnter(strokes: number): void }) {
  const { t } = useWording();
  const roomy = useTextFactor() <= ROOM_FOR_TERMS;
  return (
    <Grid columns={3} minWidth={48}>
      {KEYS.map((strokes) => {
        const term = TERMS[strokes - hole.par];
        return (
          <Touch
            key={strokes}
            aria-label={[t('round.strokes', { count: strokes }), term && t(`round.terms.${term}`)]
              .filter(Boolean)
              .join(' ')}
            onPress={() => onEnter(strokes)}
            style={[styles.key, term === 'par' && styles.par, strokes === hole.strokes && styles.entered]}
          >
            <Words size="title">{strokes}</Words>
            {term && (roomy || term === 'par') && <Words bold>{t(`round.terms.${term}`)}</Words>}
          </Touch>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  key: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    minHeight: 62,
    borderRadius: radius.control,
    backgroundColor: palette.white,
    boxShadow: CARD_SHADOW,
  },
  par: { backgroundColor: palette.gold },
  entered: { boxShadow: `inset 0 0 0 3px ${palette.green}` },
});
