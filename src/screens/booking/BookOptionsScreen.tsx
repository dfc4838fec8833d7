// Step 2: games, headcount and grade.
import { NearestTimes } from '@/components/booking/NearestTimes';
import { PartySize } from '@/components/booking/PartySize';
import { StepFrame } from '@/components/booking/StepFrame';
import { OptionRow } from '@/components/controls/OptionRow';
import { Words } from '@/components/controls/Words';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { useBookingDraft } from '@/hooks/booking/useBookingDraft';
import type { BookingPlan } from '@/hooks/booking/useBookingPlan';
import { useWording } from '@/i18n/useWording';
import { quote } from '@domain/money/price';
import type { Grade } from '@domain/records/venue';
import { gradesOnSale, nearestFreeStarts, requestProblem } from '@domain/schedule/offers';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { WithPlan } from './WithPlan';

function OptionsStep({ venue, taken, request, period, pricePerGame, problem, now }: BookingPlan) {
  const { t, say } = useWording();
  const navigation = useNavigation();
  const { choose } = useBookingDraft(venue.id);

  function whyNot(grade: Grade) {
    if (!requestProblem(venue, taken, { ...request, grade }, now)) return null;
    const [nearest] = nearestFreeStarts(venue, taken, { ...request, grade }, now);
    if (nearest === undefined) return t('booking.full');
    return t(nearest > request.start ? 'booking.freeFrom' : 'booking.freeAt', {
      time: say.shortTime(nearest),
    });
  }
  function next() {
    choose({ grade: request.grade });
    navigation.navigate('BookSummary', { venueId: venue.id }, { pop: true });
  }

  return (
    <StepFrame
      step={2}
      title={t('booking.howTitle')}
      summary={
        <Row spread>
          <Words>{say.period(period)}</Words>
          <Words size="heading">{say.won(quote({ pricePerGame, games: request.games }).total)}</Words>
        </Row>
      }
      action={{ label: t('general.next'), onPress: next, disabled: problem !== null, needsServer: true }}
    >
      <PartySize games={request.games} headcount={request.headcount} onChange={choose} />
      {problem && (
        <NearestTimes
          reason={
            problem === 'slot-taken'
              ? t('booking.noRoom', { games: say.games(request.games) })
              : t(`refusals.${problem}`)
          }
          starts={nearestFreeStarts(venue, taken, request, now)}
          onSelect={(start) => choose({ start })}
        />
      )}
      <Column>
        <Row spread>
          <Words bold>{t('booking.grade')}</Words>
          <Words soft>{t('booking.perGame')}</Words>
        </Row>
        {gradesOnSale(venue).map(({ grade, price }) => {
          const reason = whyNot(grade);
          return (
            <OptionRow
              key={grade}
              label={t(`units.grades.${grade}`)}
              value={reason ?? say.won(price)}
              disabled={reason !== null}
              selected={grade === request.grade}
              onPress={() => choose({ grade })}
            />
          );
        })}
      </Column>
    </StepFrame>
  );
}

export function BookOptionsScreen({ route }: StaticScreenProps<{ venueId: string }>) {
  const { t } = useWording();
  return (
    <WithPlan venueId={route.params.venueId} title={t('booking.howTitle')}>
      {(plan) => <OptionsStep {...plan} />}
    </WithPlan>
  );
}
