import { Callout } from '@/components/controls/Callout';
import { Problem } from '@/components/controls/Problem';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/layout/Fact';
import { LoadedPage } from '@/components/layout/LoadedPage';
import { PageFrame } from '@/components/layout/PageFrame';
import { MethodChoices } from '@/components/payment/MethodChoices';
import { useWalletWords } from '@/components/wallet/useWalletWords';
import { useProviders, useSelectedMethod } from '@/hooks/payment/usePayMethods';
import { usePassProducts, usePassPurchase } from '@/hooks/wallet/useBilling';
import { useWording } from '@/i18n/useWording';
import { mapLoaded } from '@/utils/loadable';
import type { Provider } from '@domain/records/payment';
import type { PassProduct } from '@domain/records/wallet';
import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

function PassPayment({ product }: { product: PassProduct }) {
  const { t, say } = useWording();
  const words = useWalletWords();
  const navigation = useNavigation();
  const { run, busy, error, outcome, open } = usePassPurchase((passId) =>
    navigation.dispatch(
      CommonActions.reset({
        index: 2,
        routes: [
          { name: 'Home' },
          { name: 'Wallet' },
          { name: 'PassDetail', params: { passId, after: 'purchase' } },
        ],
      }),
    ),
  );
  const [picked, setPicked] = useState<Provider | null>(null);
  const providers = useProviders();
  const methods = open ? [open.provider] : providers;
  const provider = useSelectedMethod(methods, picked);
  return (
    <PageFrame
      title={t('payment.title')}
      corner={t('payment.caption')}
      footer={<Problem error={error} />}
      summary={<Fact total label={t('payment.dueNow')} value={say.won(product.price)} />}
      action={{
        label: t(open ? 'wallet.checkPurchase' : 'payment.pay'),
        onPress: () => provider && run({ product, provider }),
        disabled: !provider,
        busy,
        needsServer: true,
      }}
    >
      {outcome && (
        <Callout tone={outcome === 'failed' ? 'error' : 'booked'}>{t(`wallet.purchases.${outcome}`)}</Callout>
      )}
      <Card tone="brand">
        <Words>{product.venueName}</Words>
        <Words size="title">{words.passName(product.grade, product.games)}</Words>
        <Words>{words.productTerms(product)}</Words>
      </Card>
      <MethodChoices methods={methods} selected={provider} onSelect={setPicked} />
      <Callout>{t('wallet.passTerms', { grade: t(`units.grades.${product.grade}`) })}</Callout>
      <Words soft>{t('wallet.alsoAtCounter')}</Words>
    </PageFrame>
  );
}

export function PassPaymentScreen({ route }: StaticScreenProps<{ venueId: string; productId: string }>) {
  const { t } = useWording();
  const { venueId, productId } = route.params;
  const onSale = mapLoaded(usePassProducts(venueId), (all) => all.find(({ id }) => id === productId) ?? null);
  return (
    <LoadedPage title={t('payment.title')} from={onSale}>
      {(product) => <PassPayment product={product} />}
    </LoadedPage>
  );
}
