import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Problem } from '@/components/controls/Problem';
import { ListFrame } from '@/components/layout/ListFrame';
import { PassCard } from '@/components/wallet/PassCard';
import { useMember } from '@/contexts/SessionContext';
import { usePagedRecords } from '@/hooks/usePagedRecords';
import { useCanBuyPasses, useRestorePasses } from '@/hooks/wallet/useBilling';
import { useToday } from '@/hooks/wallet/useWallet';
import { useWording } from '@/i18n/useWording';
import { passesOf } from '@domain/queries/wallet';
import refresh from '@iconify-icons/mdi/refresh';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

function RestorePasses() {
  const { t } = useWording();
  const { run, busy, error } = useRestorePasses();
  const [count, setCount] = useState<number>();
  return (
    <>
      <Button
        icon={refresh}
        label={t('wallet.restore')}
        onPress={() => run().then(setCount)}
        busy={busy}
        needsServer
      />
      <Problem error={error} />
      {count !== undefined && <Callout>{t('wallet.restored', { count })}</Callout>}
    </>
  );
}

export function MyPassesScreen() {
  const { t } = useWording();
  const navigation = useNavigation();
  const today = useToday();
  const canBuy = useCanBuyPasses();
  const buy = { label: t('wallet.buy'), onPress: () => navigation.navigate('PassShop'), needsServer: true };
  return (
    <ListFrame
      title={t('wallet.myPasses')}
      items={usePagedRecords(passesOf(useMember().id))}
      renderItem={(pass) => (
        <PassCard
          pass={pass}
          today={today}
          onPress={() => navigation.navigate('PassDetail', { passId: pass.id })}
        />
      )}
      empty={{
        title: t('wallet.noPasses'),
        ...(canBuy ? { action: buy } : { detail: t('wallet.soldAtCounter') }),
      }}
    >
      {canBuy && <RestorePasses />}
    </ListFrame>
  );
}
