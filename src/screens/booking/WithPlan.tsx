// Guards the steps after the first: opened with no time chosen, they lead back to it.
import { LoadedPage } from '@/components/layout/LoadedPage';
import { PageFrame } from '@/components/layout/PageFrame';
import { Vacant } from '@/components/layout/Vacant';
import { useBookingPlan, type BookingPlan } from '@/hooks/booking/useBookingPlan';
import { useReturnToTimeStep } from '@/hooks/booking/useReturnToTimeStep';
import { useWording } from '@/i18n/useWording';
import clock from '@iconify-icons/mdi/clock-outline';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

interface WithPlanProps {
  venueId: string;
  title: string;
  children(plan: BookingPlan): ReactNode;
}

export function WithPlan({ venueId, title, children }: WithPlanProps) {
  const { t } = useWording();
  const plan = useBookingPlan(venueId);
  const returnToTimeStep = useReturnToTimeStep(venueId);
  // The draft also goes as a finished booking fades out.
  const focused = useIsFocused();
  if (plan.data !== null)
    return (
      <LoadedPage title={title} from={plan}>
        {children}
      </LoadedPage>
    );
  return (
    <PageFrame title={title}>
      {focused && (
        <Vacant
          icon={clock}
          title={t('booking.pickTime')}
          action={{ label: t('booking.startOver'), onPress: returnToTimeStep }}
        />
      )}
    </PageFrame>
  );
}
