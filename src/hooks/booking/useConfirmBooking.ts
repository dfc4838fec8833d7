import type { CallInput } from '@domain/calls';
import type { Reason } from '@domain/calls/reasons';
import { reasonOf } from '@domain/refusal';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { checkOutOnArrival } from '../payment/useCheckout';
import { useCall } from '../useCall';
import { useBookingDraft } from './useBookingDraft';
import type { BookingPlan } from './useBookingPlan';
import { useReturnToTimeStep } from './useReturnToTimeStep';

const NEEDS_ANOTHER_TIME: Reason[] = [
  'slot-taken',
  'start-passed',
  'outside-hours',
  'past-closing',
  'venue-shut',
];

type Tender = Omit<CallInput<'createBooking'>, 'id' | 'venueId' | keyof BookingPlan['request']>;

/** Makes the booking, then shows its result, or returns to the time step if the time has gone. */
export function useConfirmBooking({ id, venue, request }: BookingPlan) {
  const navigation = useNavigation();
  const client = useQueryClient();
  const { discard } = useBookingDraft(venue.id);
  const returnToTimeStep = useReturnToTimeStep(venue.id);

  function showResult() {
    navigation.dispatch(
      CommonActions.reset({
        index: 1,
        routes: [{ name: 'Home' }, { name: 'BookingResult', params: { bookingId: id } }],
      }),
    );
    discard();
  }

  const { run, ...state } = useCall('createBooking', (error) => {
    const reason = reasonOf(error);
    if (NEEDS_ANOTHER_TIME.includes(reason)) returnToTimeStep();
    // An earlier try went through though its answer was lost, and the choices were changed since.
    if (reason === 'id-reused') showResult();
  });

  async function confirm(tender: Tender) {
    const answer = await run({ id, venueId: venue.id, ...request, ...tender });
    if (!answer) return;
    client.setQueryData(['bookings', id], answer.booking);
    if (tender.cashMethod !== 'onSite') checkOutOnArrival(id, tender.cashMethod);
    showResult();
  }
  return { confirm, ...state };
}
