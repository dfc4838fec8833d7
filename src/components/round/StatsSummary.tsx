import { useWording } from '@/i18n/useWording';
import { radius, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import type { Round } from '@domain/records/round';
import type { Logbook } from '@domain/round/logbook';
import type { Instant } from '@domain/time';
import trophy from '@iconify-icons/mdi/trophy';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../controls/Icon';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Grid } from '../layout/Grid';
import { Row } from '../layout/Row';
import { playDayWords } from './roundWords';
import { TrendChart } from './TrendChart';

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Card style={styles.figure}>
      <Words soft>{label}</Words>
      <Words size="title" color={palette.green}>
        {value}
      </Words>
    </Card>
  );
}

interface StatsSummaryProps extends Pick<Logbook, 'stats' | 'count'> {
  now: Instant;
  onOpen(round: Round): void;
}

export function StatsSummary({ stats, count, now, onOpen }: StatsSummaryProps) {
  const wording = useWording();
  const { t } = wording;
  return (
    <>
      {stats && (
        <Card tone="brand" onPress={() => onOpen(stats.best)} style={styles.best}>
          <Row spread>
            <View>
              <Words>{t('round.best')}</Words>
              <Words size="figure" color={palette.gold}>
                {t('round.strokes', { count: stats.best.total })}
              </Words>
            </View>
            <View style={styles.medal}>
              <Icon glyph={trophy} size={40} color={palette.green} />
            </View>
          </Row>
          <Words>
            {[playDayWords(wording, stats.best.playedAt, now), stats.best.venueName]
              .filter(Boolean)
              .join(' · ')}
          </Words>
        </Card>
      )}
      <Grid columns={stats ? 2 : 1} minWidth={125}>
        {stats && (
          <Figure
            label={t('round.average', { count: stats.trend.length })}
            value={stats.average.toFixed(1)}
          />
        )}
        <Figure label={t('round.roundCount')} value={t('round.times', { count })} />
      </Grid>
      {stats && <TrendChart rounds={stats.trend} />}
      <Words soft>{t('round.fullRoundsOnly')}</Words>
    </>
  );
}

const styles = StyleSheet.create({
  best: { padding: space.gutter },
  medal: { padding: 14, borderRadius: 2 * radius.pill, backgroundColor: palette.gold },
  figure: { flexGrow: 1, justifyContent: 'space-between', gap: 0, paddingVertical: space.m },
});
