import { useWording } from '@/i18n/useWording';
import type { BaySummary } from '@domain/records/venue';
import { bayStatusAt } from '@domain/schedule/bayState';
import type { BaySpans } from '@domain/schedule/spans';
import type { Instant } from '@domain/time';
import { StyleSheet } from 'react-native';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Grid } from '../layout/Grid';
import { TONE_OF_BAY, whatComesNext } from './bayWords';

export function BayBoard({ bays, taken, now }: { bays: BaySummary[]; taken: BaySpans; now: Instant }) {
  const wording = useWording();
  const { t } = wording;
  return (
    <Grid columns={2} minWidth={128}>
      {bays.map(({ id, label, grade }) => {
        const status = bayStatusAt(taken[id], now);
        return (
          <Card key={id} tone={TONE_OF_BAY[status.state]} style={styles.tile}>
            <Words>{`${t('units.bayNumber', { label })} · ${t(`units.grades.${grade}`)}`}</Words>
            <Words size="heading">{t(`venue.states.${status.state}`)}</Words>
            <Words>{whatComesNext(wording, status, now)}</Words>
          </Card>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, paddingHorizontal: 14, paddingVertical: 10 },
});
