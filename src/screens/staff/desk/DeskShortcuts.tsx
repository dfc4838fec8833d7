import { Button } from '@/components/controls/Button';
import { Grid } from '@/components/layout/Grid';
import { DeskBanner } from '@/components/staff/DeskBanner';
import { useLiveRecords } from '@/hooks/useLive';
import { useWording } from '@/i18n/useWording';
import { counterRefundsDue } from '@domain/queries/staff';
import { passRefundsDueAt } from '@domain/queries/wallet';
import type { Day } from '@domain/time';
import cashRefund from '@iconify-icons/mdi/cash-refund';
import magnify from '@iconify-icons/mdi/magnify';
import phonePlus from '@iconify-icons/mdi/phone-plus';
import storeCog from '@iconify-icons/mdi/store-cog-outline';
import walk from '@iconify-icons/mdi/walk';
import { useNavigation } from '@react-navigation/native';

/** `day` is left out for today. */
export function DeskShortcuts({ venueId, day }: { venueId: string; day?: Day }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const refunds = useLiveRecords(counterRefundsDue(venueId)).data?.length ?? 0;
  const passRefunds = useLiveRecords(passRefundsDueAt(venueId)).data?.length ?? 0;
  const onDay = day ? { day } : undefined;
  return (
    <>
      <Grid columns={2} minWidth={128}>
        <Button
          icon={phonePlus}
          label={t('staff.sources.phone')}
          onPress={() => navigation.navigate('StaffPhoneBooking', onDay)}
          needsServer
        />
        <Button
          icon={walk}
          label={t('staff.sources.walkIn')}
          onPress={() => navigation.navigate('StaffWalkIn')}
          needsServer
        />
        <Button
          icon={magnify}
          label={t('staff.search.title')}
          onPress={() => navigation.navigate('StaffSearch', onDay)}
        />
        <Button
          icon={storeCog}
          label={t('staff.totals.open')}
          onPress={() => navigation.navigate('StaffTotals', onDay)}
        />
      </Grid>
      {refunds > 0 && (
        <DeskBanner
          tone="error"
          icon={cashRefund}
          label={t('staff.refunds.count', { count: refunds })}
          onPress={() => navigation.navigate('StaffRefunds')}
        />
      )}
      {passRefunds > 0 && (
        <DeskBanner
          tone="error"
          icon={cashRefund}
          label={t('staff.refunds.passCount', { count: passRefunds })}
          onPress={() => navigation.navigate('CounterPasses')}
        />
      )}
    </>
  );
}
