import { AskFirst } from '@/components/layout/AskFirst';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import type { Booking } from '@domain/records/booking';

export function EndPlayQuestion({ booking, onClose }: { booking: Booking; onClose(): void }) {
  const { t, say } = useWording();
  const end = useCall('endPlay');
  return (
    <AskFirst
      question={t('staff.booking.endQuestion', { bay: say.bay(booking.bayLabel) })}
      consequence={t('staff.booking.endConsequence', { time: say.time(booking.end) })}
      confirm={{
        label: t('staff.booking.confirmEnd'),
        onPress: async () => (await end.run({ bookingId: booking.id })) && onClose(),
        busy: end.busy,
        needsServer: true,
      }}
      error={end.error}
      onClose={onClose}
    />
  );
}
