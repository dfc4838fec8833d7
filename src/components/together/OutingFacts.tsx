// When and where, for someone who is deciding whether to come.
import { useWording } from '@/i18n/useWording';
import type { Outing } from '@domain/records/together';
import { dayOf } from '@domain/time';
import { Words } from '../controls/Words';
import { Column } from '../layout/Column';

export function OutingFacts({ outing, large = false }: { outing: Outing; large?: boolean }) {
  const { t, say } = useWording();
  return (
    <Column gap="xs">
      <Words bold>{say.day(dayOf(outing.start))}</Words>
      <Words size={large ? 'title' : 'heading'}>{say.period(outing)}</Words>
      <Words bold>{outing.venueName}</Words>
      <Words soft>
        {[t(`together.bayOf.${outing.grade}`), say.games(outing.games), say.people(outing.headcount)].join(
          ' · ',
        )}
      </Words>
    </Column>
  );
}
