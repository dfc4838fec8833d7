import { CancelTerms } from '@/components/booking/CancelTerms';
import { OptionRow } from '@/components/controls/OptionRow';
import { Problem } from '@/components/controls/Problem';
import { Fact } from '@/components/layout/Fact';
import { PageFrame } from '@/components/layout/PageFrame';
import type { BookingPlan } from '@/hooks/booking/useBookingPlan';
import { useConfirmBooking } from '@/hooks/booking/useConfirmBooking';
import { useWording } from '@/i18n/useWording';
import { quote } from '@domain/money/price';
import type { StaticScreenProps } from '@react-navigation/native';
import { WithPlan } from '../booking/WithPlan';

function PaymentStep(plan: BookingPlan) {
  const { t, say } = useWording();
  const { request, pricePerGame, now } = plan;
  const { confirm, busy, error } = useConfirmBooking(plan);
  const price = quote({ pricePerGame, games: request.games });
  return (
    <PageFrame
      title={t('payment.title')}
      corner={t('payment.caption')}
      footer={<Problem error={error} />}
      summary={<Fact total label={t('payment.dueAtVenue')} value={say.won(price.total)} />}
      action={{
        label: t('payment.confirm'),
        onPress: () => confirm({ cashMethod: 'onSite', expectedTotal: price.total }),
        busy,
        needsServer: true,
      }}
    >
      <OptionRow label={t('payment.onSite')} value={t('payment.noCard')} selected onPress={() => {}} />
      <Fact
        label={t('booking.priceLine', { price: say.won(pricePerGame), games: say.games(request.games) })}
        value={say.won(price.listPrice)}
      />
      <CancelTerms start={request.start} now={now} />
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
