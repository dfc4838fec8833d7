import { useWording } from '@/i18n/useWording';
import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import { pointsIn } from '@domain/money/points';
import type { PointLot } from '@domain/records/wallet';
import type { Day } from '@domain/time';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { Icon } from '../controls/Icon';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { useWalletWords } from './useWalletWords';

interface PointsCardProps {
  lots: PointLot[];
  today: Day;
  onOpenHistory?(): void;
}

export function PointsCard({ lots, today, onOpenHistory }: PointsCardProps) {
  const { t, say } = useWording();
  const words = useWalletWords();
  const [soonest] = lots;
  return (
    <Card tone="brand" onPress={onOpenHistory} style={{ padding: space.gutter }}>
      <Row spread>
        <Words>{t('wallet.myPoints')}</Words>
        {onOpenHistory && (
          <Row>
            <Words>{t('wallet.history')}</Words>
            <Icon glyph={chevronRight} />
          </Row>
        )}
      </Row>
      <Words size="figure" color={palette.gold}>
        {say.points(pointsIn(lots))}
      </Words>
      <Words>
        {soonest
          ? t('wallet.nextExpiry', {
              date: words.date(soonest.expiresAt, today),
              points: say.points(soonest.points),
            })
          : t('wallet.howToEarn')}
      </Words>
    </Card>
  );
}
