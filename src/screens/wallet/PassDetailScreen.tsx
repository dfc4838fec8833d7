import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { LinkRow } from '@/components/controls/LinkRow';
import { AskFirst } from '@/components/layout/AskFirst';
import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/layout/Fact';
import { Heading } from '@/components/layout/Heading';
import { ListFrame } from '@/components/layout/ListFrame';
import { LoadedPage } from '@/components/layout/LoadedPage';
import { OnlineRefund } from '@/components/payment/OnlineRefund';
import { PassCard } from '@/components/wallet/PassCard';
import { RefundsToCollect } from '@/components/wallet/RefundsToCollect';
import { useWalletWords } from '@/components/wallet/useWalletWords';
import { useBeginBooking } from '@/hooks/booking/useBookingDraft';
import { useCall } from '@/hooks/useCall';
import { useLiveRecord } from '@/hooks/useLive';
import { usePagedRecords } from '@/hooks/usePagedRecords';
import { useRefundsToCollect, useToday } from '@/hooks/wallet/useWallet';
import { useWording } from '@/i18n/useWording';
import { passRefundOf } from '@domain/money/passes';
import { refundOutstanding } from '@domain/money/payments';
import { usesOfPass } from '@domain/queries/wallet';
import type { Pass } from '@domain/records/wallet';
import { dayOf } from '@domain/time';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

function RefundUnusedGames({ pass }: { pass: Pass }) {
  const { t, say } = useWording();
  const [asking, setAsking] = useState(false);
  const { run, busy, error } = useCall('refundPass');
  const expectedAmount = passRefundOf(pass);
  return (
    <>
      <Button kind="destructive" label={t('wallet.refund')} onPress={() => setAsking(true)} needsServer />
      {asking && (
        <AskFirst
          question={t('wallet.refundQuestion', { games: say.games(pass.gamesLeft) })}
          consequence={t(pass.paymentId ? 'wallet.refundOnline' : 'wallet.refundAtCounter', {
            amount: say.won(expectedAmount),
          })}
          confirm={{
            label: t('wallet.confirmRefund'),
            onPress: () => run({ passId: pass.id, expectedAmount }),
            busy,
            needsServer: true,
          }}
          error={error}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function PassDetail({ pass, justBought }: { pass: Pass; justBought: boolean }) {
  const { t, say } = useWording();
  const words = useWalletWords();
  const navigation = useNavigation();
  const today = useToday();
  const beginBooking = useBeginBooking();
  const payment = useLiveRecord('payments', pass.paymentId).data;
  const { id, userId, venueId, gamesLeft, validUntil } = pass;

  function book() {
    beginBooking(venueId);
    navigation.navigate('BookTime', { venueId });
  }
  return (
    <ListFrame
      title={t('wallet.pass')}
      action={
        gamesLeft > 0 && validUntil >= today
          ? { label: t('wallet.bookWithPass'), onPress: book, needsServer: true }
          : undefined
      }
      items={usePagedRecords(usesOfPass(userId, id))}
      renderItem={({ bookingId, playAt, games }) => (
        <Card rows>
          <LinkRow
            label={`${words.date(dayOf(playAt), today)} ${say.time(playAt)}`}
            value={say.games(games)}
            onPress={() => navigation.navigate('BookingDetail', { bookingId })}
          />
        </Card>
      )}
      empty={{ title: t('wallet.noUses'), detail: gamesLeft > 0 ? t('wallet.howToUsePasses') : undefined }}
    >
      {justBought && gamesLeft > 0 && <Callout>{t('wallet.purchases.succeeded')}</Callout>}
      <RefundsToCollect receipts={useRefundsToCollect()?.filter(({ passId }) => passId === id)} />
      {payment && (
        <>
          <OnlineRefund method={payment.provider} amount={refundOutstanding(payment)} settled={false} />
          <OnlineRefund method={payment.provider} amount={payment.refunded} settled />
        </>
      )}
      <PassCard pass={pass} today={today} />
      <Card>
        <Fact label={t('wallet.boughtOn')} value={words.date(dayOf(pass.purchasedAt), today)} />
        <Fact label={t('wallet.pricePaid')} value={say.won(pass.price)} />
        <Fact label={t('wallet.passCode')} value={say.code(pass.code)} />
      </Card>
      {gamesLeft > 0 && <RefundUnusedGames pass={pass} />}
      <Heading>{t('wallet.uses')}</Heading>
    </ListFrame>
  );
}

export function PassDetailScreen({ route }: StaticScreenProps<{ passId: string; after?: 'purchase' }>) {
  const { t } = useWording();
  const { passId, after } = route.params;
  return (
    <LoadedPage title={t('wallet.pass')} from={useLiveRecord('passes', passId)}>
      {(pass) => <PassDetail pass={pass} justBought={after === 'purchase'} />}
    </LoadedPage>
  );
}
