import { useWording } from '@/i18n/useWording';
import type { PassReceipt } from '@domain/records/wallet';
import type { Instant } from '@domain/time';
import type { PropsWithChildren } from 'react';
import { Tag } from '../controls/Tag';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';

export function ReceiptCard({
  receipt,
  now,
  children,
}: PropsWithChildren<{ receipt: PassReceipt; now: Instant }>) {
  const { t, say } = useWording();
  const { kind, amount, holder, games, code, at, settledAt } = receipt;
  const who = holder ? `${holder.nickname} (${holder.phoneLast4})` : t('wallet.counter.leftMember');
  return (
    <Card>
      <Row spread>
        <Words size="heading">{say.won(amount)}</Words>
        <Tag tone={kind === 'sale' ? 'soft' : 'booked'}>{t(`wallet.counter.kinds.${kind}`)}</Tag>
      </Row>
      <Words bold>{`${who} · ${say.games(games)}`}</Words>
      <Words soft>{`${t('wallet.passCode')} ${say.code(code)}`}</Words>
      <Words soft>{say.nearMoment(settledAt ?? at, now)}</Words>
      {children}
    </Card>
  );
}
