import { useWording } from '@/i18n/useWording';
import { holesOf, tallyOf, type RoundDraft } from '@domain/round/draft';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { Icon } from '../controls/Icon';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';

export function DraftRow({
  draft,
  isEdit,
  onPress,
}: {
  draft: RoundDraft;
  isEdit: boolean;
  onPress(): void;
}) {
  const { t, say } = useWording();
  const progress = t('round.progress', { holes: draft.holes, played: tallyOf(holesOf(draft)).played });
  return (
    <Card tone="highlight" onPress={onPress}>
      <Row spread>
        <Words size="heading">{t('round.resume')}</Words>
        <Icon glyph={chevronRight} size={30} />
      </Row>
      <Words>{`${say.date(draft.playedAt)} · ${isEdit ? t('round.unfinishedEdit') : progress}`}</Words>
    </Card>
  );
}
