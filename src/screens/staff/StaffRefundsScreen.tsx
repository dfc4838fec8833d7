import { ListFrame } from '@/components/layout/ListFrame';
import { useMember } from '@/contexts/SessionContext';
import { useLiveRecords } from '@/hooks/useLive';
import { useWording } from '@/i18n/useWording';
import { counterRefundsDue } from '@domain/queries/staff';
import cashRefund from '@iconify-icons/mdi/cash-refund';
import { GiveBackButton } from './booking/GiveBackButton';
import { LiveEntry } from './LiveEntry';

export function StaffRefundsScreen() {
  const { t } = useWording();
  const { staffVenueId } = useMember();
  return (
    <ListFrame
      corner={t('staff.title')}
      title={t('staff.refunds.title')}
      offlineNotice={t('staff.offline')}
      items={useLiveRecords(staffVenueId ? counterRefundsDue(staffVenueId) : null)}
      renderItem={(booking) => (
        <LiveEntry id={booking.id}>
          <GiveBackButton booking={booking} />
        </LiveEntry>
      )}
      empty={{ icon: cashRefund, title: t('staff.refunds.empty'), detail: t('staff.refunds.emptyDetail') }}
    />
  );
}
