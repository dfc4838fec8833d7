import { Words } from '@/components/controls/Words';
import { Sheet } from '@/components/layout/Sheet';
import { Row } from '@/components/layout/Row';
import { guestLabelOf } from '@/components/staff/deskWords';
import { StageTag } from '@/components/staff/StageTag';
import { useMinute } from '@/hooks/staff/useMinute';
import { useWording } from '@/i18n/useWording';
import type { DeskEntry } from '@domain/staff/dayBook';
import { CheckInOffer } from '../booking/CheckInOffer';
import { CounterMoney } from '../booking/CounterMoney';

export function PaymentSheet({ entry, onClose }: { entry: DeskEntry; onClose(): void }) {
  const wording = useWording();
  const { t, say } = wording;
  const { booking } = entry;
  return (
    <Sheet title={t('staff.money.title')} onClose={onClose}>
      <Row spread>
        <Words bold>{`${guestLabelOf(wording, entry)} · ${say.bay(booking.bayLabel)}`}</Words>
        <StageTag booking={booking} now={useMinute()} />
      </Row>
      <CounterMoney booking={booking} isMainAction />
      <CheckInOffer booking={booking} />
    </Sheet>
  );
}
