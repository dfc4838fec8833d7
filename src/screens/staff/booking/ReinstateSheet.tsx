import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Problem } from '@/components/controls/Problem';
import { Words } from '@/components/controls/Words';
import { Fact } from '@/components/layout/Fact';
import { Sheet } from '@/components/layout/Sheet';
import { BayChoices } from '@/components/staff/BayChoices';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import { likeliestBaysFirst, reinstated, type Floor } from '@domain/booking/rearrange';
import type { Booking } from '@domain/records/booking';
import { useState } from 'react';

export function ReinstateSheet({
  booking,
  floor,
  onClose,
}: {
  booking: Booking;
  floor: Floor;
  onClose(): void;
}) {
  const { t, say } = useWording();
  const reinstate = useCall('reinstateBooking');
  const [chosenId, setChosenId] = useState<string | null>(null);
  const outcomes = likeliestBaysFirst(floor.venue, booking).flatMap(
    (bay) => reinstated(booking, bay, floor) ?? [],
  );
  const outcome = outcomes.find(({ bayId }) => bayId === chosenId) ?? outcomes[0];
  return (
    <Sheet title={t('staff.reinstate.open')} onClose={onClose}>
      <Words>{t('staff.reinstate.terms')}</Words>
      <BayChoices
        bays={floor.venue.bays}
        selectedId={outcome?.bayId}
        hasRoom={(bay) => outcomes.some(({ bayId }) => bayId === bay.id)}
        onSelect={(bay) => setChosenId(bay.id)}
      />
      {outcome ? (
        <>
          <Fact label={t('booking.time')} value={say.period({ start: floor.now, end: outcome.end })} />
          {outcome.start < floor.now && <Callout tone="booked">{t('staff.reinstate.onlyTheRest')}</Callout>}
          <Problem error={reinstate.error} />
          <Button
            kind="main"
            label={t('staff.reinstate.action')}
            onPress={async () =>
              (await reinstate.run({ bookingId: booking.id, bayId: outcome.bayId })) && onClose()
            }
            busy={reinstate.busy}
            needsServer
          />
        </>
      ) : (
        <Callout tone="error">{t('staff.reinstate.noBay')}</Callout>
      )}
    </Sheet>
  );
}
