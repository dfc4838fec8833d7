import { useWording } from '@/i18n/useWording';
import { palette } from '@/theme/palette';
import type { PointEntry } from '@domain/records/wallet';
import { dayOf, type Day } from '@domain/time';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { useWalletWords } from './useWalletWords';

export function PointEntryCard({ entry, today }: { entry: PointEntry; today: Day }) {
  const { t, say } = useWording();
  const words = useWalletWords();
  const { reason, delta, at, venueName, expiresAt } = entry;
  return (
    <Card>
      <Row spread>
        <Words bold>{t(`wallet.entries.${reason === 'earn' && delta < 0 ? 'takenBack' : reason}`)}</Words>
        <Words size="heading" color={delta > 0 ? palette.green : undefined}>
          {`${delta > 0 ? '+' : '−'}${say.points(Math.abs(delta))}`}
        </Words>
      </Row>
      <Words soft>{[words.date(dayOf(at), today), venueName].filter(Boolean).join(' · ')}</Words>
      {expiresAt !== null && <Words soft>{words.until(expiresAt, today)}</Words>}
    </Card>
  );
}
