import { CancelTerms } from '@/components/booking/CancelTerms';
import { Callout } from '@/components/controls/Callout';
import { Problem } from '@/components/controls/Problem';
import { Fact } from '@/components/layout/Fact';
import { PageFrame } from '@/components/layout/PageFrame';
import { MethodChoices } from '@/components/payment/MethodChoices';
import { PriceLines } from '@/components/payment/PriceLines';
import type { BookingPlan } from '@/hooks/booking/useBookingPlan';
import { useConfirmBooking } from '@/hooks/booking/useConfirmBooking';
import { useTender, type Tender } from '@/hooks/payment/useTender';
import { useWording } from '@/i18n/useWording';
import { cancelDeadline } from '@domain/booking/lifecycle';
import checkCircle from '@iconify-icons/mdi/check-circle';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { WithPlan } from '../booking/WithPlan';
import { BenefitPickers } from './BenefitPickers';

function PaymentStep(plan: BookingPlan) {
  const { t, say } = useWording();
  const { request, pricePerGame, now } = plan;
  const { confirm, busy, error } = useConfirmBooking(plan);
  const liveTender = useTender(plan);
  // The wallet shows what was taken before the answer arrives, which would make the total jump.
  const [sent, setSent] = useState<Tender | null>(null);
  const tender = busy && sent ? sent : liveTender;
  const { methods, cashMethod, couponId, passId, price, pick } = tender;
  const paysCash = price.total > 0;
  const isCancellable = now <= cancelDeadline(request.start);
  const cancelTerms = <CancelTerms start={request.start} now={now} />;

  function send() {
    setSent(tender);
    return confirm({ cashMethod, couponId, passId, points: price.pointsUsed, expectedTotal: price.total });
  }
  return (
    <PageFrame
      title={t('payment.title')}
      corner={t('payment.caption')}
      footer={<Problem error={error} />}
      summary={
        <Fact
          total
          label={t(paysCash && cashMethod === 'onSite' ? 'payment.dueAtVenue' : 'payment.dueNow')}
          value={say.won(price.total)}
        />
      }
      action={{
        label: t(paysCash && cashMethod !== 'onSite' ? 'payment.pay' : 'payment.confirm'),
        onPress: send,
        busy,
        needsServer: true,
      }}
    >
      {/* The no-cancellation warning must be visible without scrolling. */}
      {!isCancellable && cancelTerms}
      {paysCash ? (
        <MethodChoices
          methods={methods}
          selected={cashMethod}
          onSelect={(method) => pick({ cashMethod: method })}
        />
      ) : (
        <Callout icon={checkCircle}>{t('payment.nothingDue')}</Callout>
      )}
      <BenefitPickers tender={tender} />
      <PriceLines price={{ ...price, pricePerGame, games: request.games }} />
      {isCancellable && cancelTerms}
    </PageFrame>
  );
}

export function PaymentScreen({ route }: StaticScreenProps<{ venueId: string }>) {
  const { t } = useWording();
  return (
    <WithPlan venueId={route.params.venueId} title={t('payment.title')}>
      {(plan) => <PaymentStep {...plan} />}
    </WithPlan>
  );
}
