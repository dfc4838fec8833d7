import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Words } from '@/components/controls/Words';
import { AskFirst } from '@/components/layout/AskFirst';
import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/layout/Fact';
import { Heading } from '@/components/layout/Heading';
import { Loaded } from '@/components/layout/Loaded';
import { PageFrame } from '@/components/layout/PageFrame';
import { PartingRefundCard } from '@/components/settings/PartingRefundCard';
import { useMember } from '@/contexts/SessionContext';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { useDeletionOutcome } from '@/hooks/account/useDeletionOutcome';
import { useLogbook } from '@/hooks/round/useLogbook';
import { useWording } from '@/i18n/useWording';
import { cashPaid } from '@domain/booking/balance';
import type { Booking } from '@domain/records/booking';
import { useState } from 'react';

function Forfeited({ booking }: { booking: Booking }) {
  const { t, say } = useWording();
  const paid = [
    cashPaid(booking) > 0 && say.won(cashPaid(booking)),
    booking.passGames > 0 && t('settings.deletion.pass', { games: say.games(booking.passGames) }),
  ].filter(Boolean);
  return (
    <Card>
      <Words bold>{say.moment(booking.start)}</Words>
      <Words soft>{booking.venueName}</Words>
      {paid.length > 0 && <Fact label={t('settings.deletion.paid')} value={paid.join(' + ')} />}
      <Callout tone="inUse">{t('settings.deletion.tooNear')}</Callout>
    </Card>
  );
}

export function DeleteAccountScreen() {
  const { t, say } = useWording();
  const { pointsBalance, staffVenueId } = useMember();
  const { count } = useLogbook();
  const outcome = useDeletionOutcome();
  const deletion = useDeleteAccount();
  const [asking, setAsking] = useState(false);
  return (
    <PageFrame
      title={t('settings.deletion.title')}
      corner={t('settings.deletion.action')}
      offlineNotice={t('settings.deletion.offline')}
    >
      <Loaded from={outcome}>
        {({ refunds, forfeited, coupons }) => (
          <>
            <Heading>{t('settings.deletion.refunded')}</Heading>
            {refunds.length === 0 && <Words soft>{t('settings.deletion.nothingRefunded')}</Words>}
            {refunds.map((refund) => (
              <PartingRefundCard key={refund.id} refund={refund} />
            ))}
            <Heading>{t('settings.deletion.lost')}</Heading>
            {forfeited.map((booking) => (
              <Forfeited key={booking.id} booking={booking} />
            ))}
            <Card gap="s">
              <Fact label={t('settings.deletion.points')} value={say.points(pointsBalance)} />
              <Fact
                label={t('settings.deletion.coupons')}
                value={t('settings.deletion.couponCount', { count: coupons })}
              />
              <Fact label={t('settings.deletion.rounds')} value={t('round.times', { count })} />
              <Words>{t('settings.deletion.identity')}</Words>
              {staffVenueId !== null && <Words>{t('settings.deletion.staffLink')}</Words>}
            </Card>
            <Heading>{t('settings.deletion.kept')}</Heading>
            <Card gap="s">
              <Words>{t('settings.deletion.keptPayments')}</Words>
              <Words>{t('settings.deletion.keptMessages')}</Words>
            </Card>
            <Button
              kind="destructive"
              label={t('settings.deletion.proceed')}
              onPress={() => setAsking(true)}
              needsServer
            />
          </>
        )}
      </Loaded>
      {asking && (
        <AskFirst
          question={t('settings.deletion.question')}
          consequence={t('settings.deletion.consequence')}
          confirm={{
            label: t('settings.deletion.confirm'),
            onPress: deletion.run,
            busy: deletion.busy,
            needsServer: true,
          }}
          error={deletion.error}
          onClose={() => setAsking(false)}
        >
          {/* The last chance to note these codes. */}
          {outcome.data?.refunds.map(
            (refund) => refund.counter > 0 && <PartingRefundCard key={refund.id} refund={refund} />,
          )}
        </AskFirst>
      )}
    </PageFrame>
  );
}
