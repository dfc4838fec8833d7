import { useWording } from '@/i18n/useWording';
import type { Instant } from '@domain/time';
import { Callout } from '../controls/Callout';
import { Choice } from '../controls/Choice';
import { Words } from '../controls/Words';
import { Grid } from '../layout/Grid';

interface NearestTimesProps {
  /** Why the chosen time will not do. */
  reason: string;
  starts: Instant[];
  onSelect(start: Instant): void;
}

export function NearestTimes({ reason, starts, onSelect }: NearestTimesProps) {
  const { t, say } = useWording();
  return (
    <>
      <Callout tone="error">{reason}</Callout>
      {starts.length > 0 && <Words bold>{t('booking.nearestTimes')}</Words>}
      <Grid columns={3} minWidth={76}>
        {[...starts]
          .sort((a, b) => a - b)
          .map((start) => (
            <Choice key={start} label={say.time(start)} onPress={() => onSelect(start)} />
          ))}
      </Grid>
    </>
  );
}
