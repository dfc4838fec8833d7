// A saved round as a paper scorecard: hole, par and strokes, with fewer holes a line as the text grows.
import { useWording } from '@/i18n/useWording';
import { COLUMN_WIDTH, radius, space } from '@/theme/metrics';
import { palette, tones } from '@/theme/palette';
import { useTextFactor } from '@/theme/type';
import type { Hole } from '@domain/round/draft';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Tag } from '../controls/Tag';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { spokenHole } from './roundWords';

const LABEL_WIDTH = 52;
const HOLE_WIDTH = 30;
const RESULTS = ['under', 'even', 'over'] as const;
const TONES = { under: 'highlight', even: 'soft', over: 'inUse' } as const;

const resultOf = ({ par, strokes }: Hole) =>
  strokes === par ? 'even' : (strokes ?? par) < par ? 'under' : 'over';

export function FullCard({ holes }: { holes: Hole[] }) {
  const wording = useWording();
  const { t } = wording;
  const factor = useTextFactor();
  const room = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * (space.gutter + space.m);
  const fitting = (room / factor - LABEL_WIDTH) / HOLE_WIDTH;
  const perLine = [9, 8, 6, 4, 3].find((count) => count <= fitting && holes.length % count === 0) ?? 2;
  return (
    <Card gap="m" style={styles.card}>
      {holes
        .filter(({ index }) => index % perLine === 0)
        .map(({ index: first }) => (
          <View key={first} style={styles.line}>
            <View aria-hidden style={{ width: LABEL_WIDTH * factor }}>
              <Cells
                hole={t('round.rows.hole')}
                par={t('round.rows.par')}
                strokes={t('round.rows.strokes')}
              />
            </View>
            {holes.slice(first, first + perLine).map((hole) => (
              <View
                key={hole.index}
                role="img"
                accessible
                aria-label={spokenHole(wording, hole)}
                style={styles.hole}
              >
                <Cells
                  hole={hole.index + 1}
                  par={hole.par}
                  strokes={hole.strokes ?? ''}
                  result={resultOf(hole)}
                />
              </View>
            ))}
          </View>
        ))}
      <Row centered>
        {RESULTS.map((result) => (
          <Tag key={result} tone={TONES[result]}>
            {t(`round.results.${result}`, {
              count: holes.filter((hole) => resultOf(hole) === result).length,
            })}
          </Tag>
        ))}
      </Row>
    </Card>
  );
}

type CellsProps = Record<'hole' | 'par' | 'strokes', string | number> & { result?: keyof typeof TONES };

function Cells({ hole, par, strokes, result }: CellsProps) {
  const { text, ground } = tones[result ? TONES[result] : 'card'];
  return (
    <>
      <Words bold centered color={palette.white} style={[styles.cell, styles.heading]}>
        {hole}
      </Words>
      <Words soft centered style={styles.cell}>
        {par}
      </Words>
      <Words bold centered color={text} style={[styles.strokes, { backgroundColor: ground }]}>
        {strokes}
      </Words>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m },
  line: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radius.tag,
  },
  hole: { flex: 1, borderLeftWidth: 1, borderLeftColor: palette.divider },
  cell: { paddingVertical: 3 },
  heading: { backgroundColor: palette.green },
  strokes: { paddingVertical: space.s },
});
