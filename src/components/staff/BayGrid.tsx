import { useWording } from '@/i18n/useWording';
import { radius, space } from '@/theme/metrics';
import type { BaySummary } from '@domain/records/venue';
import { bayStatusAt, type BayStatus } from '@domain/schedule/bayState';
import type { BaySpans } from '@domain/schedule/spans';
import { dayOf, type Instant } from '@domain/time';
import { StyleSheet } from 'react-native';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Grid } from '../layout/Grid';
import { TONE_OF_BAY, whatComesNext } from '../venue/bayWords';

interface BayGridProps {
  bays: BaySummary[];
  taken: BaySpans;
  now: Instant;
  onPress(bay: BaySummary): void;
}

export function BayGrid({ bays, taken, now, onPress }: BayGridProps) {
  const wording = useWording();
  const { t, say } = wording;

  // Three tiles across leave no room for 오전 and 오후, which only screen readers get.
  function briefNext({ state, span }: BayStatus) {
    if (!span) return t('staff.tile.nothingNext');
    const at = span.start > now ? span.start : span.end;
    const outlastsToday = state === 'closed' && dayOf(at) !== dayOf(now);
    return t(`staff.tile.next.${state}`, { time: outlastsToday ? say.date(dayOf(at)) : say.shortTime(at) });
  }

  return (
    <Grid columns={3} minWidth={100}>
      {bays.map((bay) => {
        const status = bayStatusAt(taken[bay.id], now);
        const state = t(`staff.tile.states.${status.state}`);
        return (
          <Card
            key={bay.id}
            tone={TONE_OF_BAY[status.state]}
            spoken={[say.bay(bay.label), state, whatComesNext(wording, status, now)].join(', ')}
            onPress={() => onPress(bay)}
            style={styles.tile}
          >
            <Words>{t('units.bayNumber', { label: bay.label })}</Words>
            <Words size="heading">{state}</Words>
            <Words>{briefNext(status)}</Words>
          </Card>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: 0,
    borderRadius: radius.control,
    paddingLeft: space.m,
    paddingRight: 2,
    paddingVertical: space.s,
  },
});
