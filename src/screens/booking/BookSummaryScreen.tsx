// Step 3: everything chosen, before Payment.
import { CancelTerms } from '@/components/booking/CancelTerms';
import { NearestTimes } from '@/components/booking/NearestTimes';
import { StepFrame } from '@/components/booking/StepFrame';
import { Button } from '@/components/controls/Button';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/layout/Fact';
import { Grid } from '@/components/layout/Grid';
import { useBookingDraft } from '@/hooks/booking/useBookingDraft';
import type { BookingPlan } from '@/hooks/booking/useBookingPlan';
import { useReturnToTimeStep } from '@/hooks/booking/useReturnToTimeStep';
import { useWording } from '@/i18n/useWording';
import { quote } from '@domain/money/price';
import { nearestFreeStarts } from '@domain/schedule/offers';
import { dayOf } from '@domain/time';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { Divider } from 'react-native-paper';
import { WithPlan } from './WithPlan';

function SummaryStep({ venue, taken, request, period, pricePerGame, problem, now }: BookingPlan) {
  const { t, say } = useWording();
  const navigation = useNavigation();
  const { choose } = useBookingDraft(venue.id);
  const returnToTimeStep = useReturnToTimeStep(venue.id);
  const venueId = venue.id;
  return (
    <StepFrame
      step={3}
      title={t('booking.summaryTitle')}
      summary={
        <Fact
          total
          label={t('booking.price')}
          value={say.won(quote({ pricePerGame, games: request.games }).total)}
        />
      }
      action={{
        label: t('booking.toPayment'),
        onPress: () => navigation.navigate('Payment', { venueId }),
        disabled: problem !== null,
        needsServer: true,
      }}
    >
      {problem && (
        <NearestTimes
          reason={t(`refusals.${problem}`)}
          starts={nearestFreeStarts(venue, taken, request, now)}
          onSelect={(start) => choose({ start })}
        />
      )}
      <Card gap="s">
        <Words size="heading">{venue.name}</Words>
        <Words soft>{venue.address}</Words>
        <Divider />
        <Fact label={t('booking.date')} value={say.day(dayOf(request.start))} />
        <Fact label={t('booking.time')} value={say.period(period)} />
        <Fact label={t('booking.grade')} value={t(`units.grades.${request.grade}`)} />
        <Fact label={t('booking.games')} value={say.games(request.games)} />
        <Fact label={t('booking.headcount')} value={say.people(request.headcount)} />
      </Card>
      <Grid columns={2} minWidth={150}>
        <Button label={t('booking.changeTime')} onPress={returnToTimeStep} />
        <Button
          label={t('booking.changeOptions')}
          onPress={() => navigation.navigate('BookOptions', { venueId }, { pop: true })}
        />
      </Grid>
      <CancelTerms start={request.start} now={now} />
      <Words soft>{t('booking.priceNote')}</Words>
    </StepFrame>
  );
}

export function BookSummaryScreen({ route }: StaticScreenProps<{ venueId: string }>) {
  const { t } = useWording();
  return (
    <WithPlan venueId={route.params.venueId} title={t('booking.summaryTitle')}>
      {(plan) => <SummaryStep {...plan} />}
    </WithPlan>
  );
}
