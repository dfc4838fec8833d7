import { Button } from '@/components/controls/Button';
import { OptionRow } from '@/components/controls/OptionRow';
import { Problem } from '@/components/controls/Problem';
import { Words } from '@/components/controls/Words';
import { Loaded } from '@/components/layout/Loaded';
import { Sheet } from '@/components/layout/Sheet';
import { Vacant } from '@/components/layout/Vacant';
import { useWalletWords } from '@/components/wallet/useWalletWords';
import { useCall } from '@/hooks/useCall';
import { useLiveRecords } from '@/hooks/useLive';
import { useWording } from '@/i18n/useWording';
import { passProductsAt } from '@domain/queries/wallet';
import type { PassProduct } from '@domain/records/wallet';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

interface SaleSheetProps {
  venueId: string;
  buyer: { phone: string; nickname: string };
  onSold(): void;
  onClose(): void;
}

export function SaleSheet({ venueId, buyer: { phone, nickname }, onSold, onClose }: SaleSheetProps) {
  const { t, say } = useWording();
  const words = useWalletWords();
  const products = useLiveRecords(passProductsAt(venueId));
  const { run, busy, error } = useCall('sellPassAtCounter');
  const [id] = useState(() => randomUUID());
  const [pickedId, setPickedId] = useState<string>();
  const selected = products.data?.find((product) => product.id === pickedId) ?? products.data?.[0];

  async function sell(product: PassProduct) {
    if (await run({ id, phone, productId: product.id, expectedPrice: product.price })) onSold();
  }
  return (
    <Sheet title={t('wallet.counter.sell')} onClose={onClose}>
      <Words bold>{t('wallet.counter.holder', { nickname })}</Words>
      <Loaded from={products} cards={1}>
        {(all) =>
          all.length === 0 ? (
            <Vacant title={t('wallet.counter.noProducts')} detail={t('wallet.counter.noProductsDetail')} />
          ) : (
            all.map((product) => (
              <OptionRow
                key={product.id}
                label={words.passName(product.grade, product.games)}
                value={say.won(product.price)}
                detail={words.productTerms(product)}
                selected={product === selected}
                onPress={() => setPickedId(product.id)}
              />
            ))
          )
        }
      </Loaded>
      <Problem error={error} />
      {selected && (
        <Button
          kind="main"
          label={t('wallet.counter.received', { amount: say.won(selected.price) })}
          onPress={() => sell(selected)}
          busy={busy}
          needsServer
        />
      )}
    </Sheet>
  );
}
