import { useWording } from '@/i18n/useWording';
import { CLOSURE_REASONS, type BaySummary } from '@domain/records/venue';
import { bayStatusAt, type BayStatus } from '@domain/schedule/bayState';
import type { BaySpans } from '@domain/schedule/spans';
import type { Instant } from '@domain/time';
import type { Shut } from '@domain/venue/vacancy';
import { StyleSheet, View } from 'react-native';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Grid } from '../layout/Grid';
import { TONE_OF_BAY, whatComesNext } from './bayWords';

interface Moment {
  now: Instant;
  /** While the venue is shut, an empty bay says so instead of "free". */
  shut: Shut | null;
}

function BayTile({ bay, status, now, shut }: Moment & { bay: BaySummary; status: BayStatus }) {
  const wording = useWording();
  const { t } = wording;
  const { state, span } = status;
  const idle = state === 'free' ? shut : null;
  const reason = CLOSURE_REASONS.find((known) => known === span?.ref) ?? 'other';
  return (
    <Card tone={idle ? 'muted' : TONE_OF_BAY[state]} style={styles.tile}>
      <View accessible role="group">
        <Words>{`${t('units.bayNumber', { label: bay.label })} · ${t(`units.grades.${bay.grade}`)}`}</Words>
        <Words size="heading">{idle ? t(`venue.shut.${idle.kind}`) : t(`venue.states.${state}`)}</Words>
        {state === 'closed' && <Words>{t(`venue.closureReasons.${reason}`)}</Words>}
        {(!idle || span) && <Words>{whatComesNext(wording, status, now)}</Words>}
      </View>
    </Card>
  );
}

export function BayBoard({ bays, taken, ...moment }: Moment & { bays: BaySummary[]; taken: BaySpans }) {
  return (
    <Grid columns={2} minWidth={128}>
      {bays.map((bay) => (
        <BayTile key={bay.id} bay={bay} status={bayStatusAt(taken[bay.id], moment.now)} {...moment} />
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: 10 },
});
