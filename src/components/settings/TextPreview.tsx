// A booking as Home would show it, in the text size and language just chosen.
import { useWording } from '@/i18n/useWording';
import { Tag } from '../controls/Tag';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';

const FRIDAY = 5;

export function TextPreview() {
  const { t, say } = useWording();
  return (
    <Card tone="brand">
      <Row>
        <Tag>{t('settings.preview')}</Tag>
      </Row>
      <Words size="title">{`${say.weekdayName(FRIDAY)} ${say.clock('10:00')}`}</Words>
      <Words>{[say.bay('2'), say.games(3), say.people(4)].join(' · ')}</Words>
    </Card>
  );
}
