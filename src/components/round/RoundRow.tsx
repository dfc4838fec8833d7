import { useWording } from '@/i18n/useWording';
import { palette } from '@/theme/palette';
import type { Round } from '@domain/records/round';
import { holesOf, tallyOf } from '@domain/round/draft';
import type { Instant } from '@domain/time';
import { Tag } from '../controls/Tag';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { outingWords, playDayWords, toParWords } from './roundWords';

interface RoundRowProps {
  round: Round;
  now: Instant;
  isBest: boolean;
  isUnsent: boolean;
  onPress(): void;
}

export function RoundRow({ round, now, isBest, isUnsent, onPress }: RoundRowProps) {
  const wording = useWording();
  const { t } = wording;
  return (
    <Card onPress={onPress}>
      <Row spread>
        <Words bold>{playDayWords(wording, round.playedAt, now)}</Words>
        <Words size="title" color={palette.green}>
          {t('round.strokes', { count: round.total })}
        </Words>
      </Row>
      <Row spread>
        <Words soft>{outingWords(wording, round)}</Words>
        <Words soft>{toParWords(wording, tallyOf(holesOf(round)).toPar)}</Words>
      </Row>
      {(isBest || isUnsent) && (
        <Row>
          {isBest && <Tag>{t('round.best')}</Tag>}
          {isUnsent && <Tag tone="muted">{t('round.waiting')}</Tag>}
        </Row>
      )}
    </Card>
  );
}
