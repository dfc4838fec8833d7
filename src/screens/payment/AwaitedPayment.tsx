// A held booking: the time left, and the ways to finish paying or to give it up.
import { Callout } from '@/components/controls/Callout';
import { Problem } from '@/components/controls/Problem';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/layout/Fact';
import { PageFrame } from '@/components/layout/PageFrame';
import { MethodChoices } from '@/components/payment/MethodChoices';
import { useCheckout } from '@/hooks/payment/useCheckout';
import { useCashMethods, useSelectedMethod } from '@/hooks/payment/usePayMethods';
import { useCall } from '@/hooks/useCall';
import { useLiveRecord } from '@/hooks/useLive';
import { useWording } from '@/i18n/useWording';
import { palette } from '@/theme/palette';
import { awaitsAnswer } from '@domain/money/payments';
import type { Booking, CashMethod } from '@domain/records/booking';
import type { Payment } from '@domain/records/payment';
import type { Instant } from '@domain/time';
import { useState } from 'react';
import { CancelBooking } from '../booking/CancelBooking';

function nextStepOf(method: CashMethod, lastTry: Payment | null | undefined) {
  if (method === 'onSite') return 'confirm';
  if (lastTry?.provider !== method) return 'pay';
  return lastTry.failure ? 'retry' : 'resume';
}

export function AwaitedPayment({ booking, now }: { booking: Booking; now: Instant }) {
  const { t, say } = useWording();
  const lastTry = useLiveRecord('payments', booking.paymentId).data;
  const checkout = useCheckout(booking.id);
  const payAtVenue = useCall('switchToPayAtVenue');
  const [picked, setPicked] = useState(booking.payMethod);
  const methods = useCashMethods();
  const method = useSelectedMethod(methods, picked) ?? 'onSite';
  const checking = awaitsAnswer(lastTry);
  const atVenue = method === 'onSite';
  return (
    <PageFrame
      title={t(checking ? 'payment.checking' : 'payment.waiting')}
      corner={t('payment.caption')}
      footer={<Problem error={(atVenue ? payAtVenue : checkout).error} />}
      summary={
        <Fact
          total
          label={t(atVenue ? 'payment.dueAtVenue' : 'payment.dueNow')}
          value={say.won(booking.amount)}
        />
      }
      action={{
        label: t(`payment.${nextStepOf(method, lastTry)}`),
        onPress: () => (atVenue ? payAtVenue.run({ bookingId: booking.id }) : checkout.run(method)),
        busy: checkout.busy || payAtVenue.busy,
        disabled: checking && !atVenue,
        needsServer: true,
      }}
    >
      {checking && <Callout>{t('payment.checkingDetail')}</Callout>}
      {lastTry?.failure && (
        <Callout tone={lastTry.failure === 'left' ? 'booked' : 'error'}>
          {t(`payment.failures.${lastTry.failure}`)}
        </Callout>
      )}
      <Card tone="brand">
        <Words>{t('payment.timeLeft')}</Words>
        <Words size="figure" color={palette.gold} role="timer">
          {say.countdown((booking.holdUntil ?? now) - now)}
        </Words>
        <Words bold>{say.moment(booking.start)}</Words>
        <Words>{`${booking.venueName} · ${say.games(booking.games)}`}</Words>
      </Card>
      <MethodChoices methods={methods} selected={method} onSelect={setPicked} />
      <CancelBooking booking={booking} />
    </PageFrame>
  );
}
