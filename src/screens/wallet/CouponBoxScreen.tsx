import { Choice } from '@/components/controls/Choice';
import { Grid } from '@/components/layout/Grid';
import { ListFrame } from '@/components/layout/ListFrame';
import { CouponCard } from '@/components/wallet/CouponCard';
import { useMember } from '@/contexts/SessionContext';
import { usePagedRecords } from '@/hooks/usePagedRecords';
import { useToday, useUsableCoupons } from '@/hooks/wallet/useWallet';
import { useWording } from '@/i18n/useWording';
import { expiredCouponsOf, usedCouponsOf } from '@domain/queries/wallet';
import ticketPercent from '@iconify-icons/mdi/ticket-percent';
import { useState } from 'react';

const SHELVES = ['usable', 'used', 'expired'] as const;

export function CouponBoxScreen() {
  const { t } = useWording();
  const { id } = useMember();
  const today = useToday();
  const [shown, setShown] = useState<(typeof SHELVES)[number]>('usable');
  const coupons = {
    usable: useUsableCoupons(),
    used: usePagedRecords(usedCouponsOf(id)),
    expired: usePagedRecords(expiredCouponsOf(id, today)),
  };
  return (
    <ListFrame
      title={t('wallet.couponBox')}
      items={coupons[shown]}
      renderItem={(coupon) => <CouponCard coupon={coupon} today={today} />}
      empty={{
        icon: ticketPercent,
        title: t(`wallet.noCoupons.${shown}`),
        detail: t('wallet.howToUseCoupons'),
      }}
    >
      <Grid columns={3} minWidth={84}>
        {SHELVES.map((shelf) => (
          <Choice
            key={shelf}
            label={t(`wallet.shelves.${shelf}`)}
            selected={shelf === shown}
            onPress={() => setShown(shelf)}
          />
        ))}
      </Grid>
    </ListFrame>
  );
}
