// Renders a booking step only if the draft has a start time.
import { LoadedPage } from '@/components/layout/LoadedPage';
import { PageFrame } from '@/components/layout/PageFrame';
import { Vacant } from '@/components/layout/Vacant';
import { useBookingDraft } from '@/hooks/booking/useBookingDraft';
import { useBookingPlan, type BookingPlan } from '@/hooks/booking/useBookingPlan';
import { useReturnToTimeStep } from '@/hooks/booking/useReturnToTimeStep';
import { useWording } from '@/i18n/useWording';
import clock from '@iconify-icons/mdi/clock-outline';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

interface WithPlanProps {
  venueId: string;
  title: string;
  children(plan: BookingPlan): ReactNode;
}

/** A draft is deleted on confirmation, and the browser's Back button can then reopen a step. */
function NoDraftPage() {
  const { t } = useWording();
  const navigation = useNavigation();
  const openBookings = () => navigation.dispatch(StackActions.replace('MyBookings'));
  return (
    <PageFrame title={t('general.appName')}>
      <Vacant
        title={t('booking.noDraft')}
        detail={t('booking.noDraftDetail')}
        action={{ label: t('booking.listTitle'), onPress: openBookings }}
      />
    </PageFrame>
  );
}

export function WithPlan({ venueId, title, children }: WithPlanProps) {
  const { t } = useWording();
  const plan = useBookingPlan(venueId);
  const hasDraft = useBookingDraft(venueId).id !== undefined;
  const returnToTimeStep = useReturnToTimeStep(venueId);
  const isFocused = useIsFocused();
  if (plan.data !== null)
    return (
      <LoadedPage title={title} from={plan}>
        {children}
      </LoadedPage>
    );
  // Stays blank during the exit transition that follows a confirmation.
  if (!isFocused) return <PageFrame title={title} />;
  if (!hasDraft) return <NoDraftPage />;
  return (
    <PageFrame title={title}>
      <Vacant
        icon={clock}
        title={t('booking.pickTime')}
        action={{ label: t('booking.startOver'), onPress: returnToTimeStep }}
      />
    </PageFrame>
  );
}
