import { useWording } from '@/i18n/useWording';
import type { BaySummary } from '@domain/records/venue';
import { Choice } from '../controls/Choice';
import { Words } from '../controls/Words';
import { Grid } from '../layout/Grid';

interface BayChoicesProps {
  bays: BaySummary[];
  selectedId: string | null | undefined;
  /** When moving a booking, the bay that it occupies now. */
  currentBayId?: string;
  hasRoom(bay: BaySummary): boolean;
  onSelect(bay: BaySummary): void;
}

export function BayChoices({ bays, selectedId, currentBayId, hasRoom, onSelect }: BayChoicesProps) {
  const { t } = useWording();
  return (
    <>
      <Words bold>{t('staff.guest.whichBay')}</Words>
      <Grid columns={3} minWidth={96}>
        {bays.map((bay) => {
          const free = hasRoom(bay);
          return (
            <Choice
              key={bay.id}
              label={t('units.bayNumber', { label: bay.label })}
              detail={
                free
                  ? t(`units.grades.${bay.grade}`)
                  : t(bay.id === currentBayId ? 'staff.move.currentBay' : 'staff.guest.bayTaken')
              }
              selected={bay.id === selectedId}
              disabled={!free}
              onPress={() => onSelect(bay)}
            />
          );
        })}
      </Grid>
    </>
  );
}
