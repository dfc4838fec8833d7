import { Button } from '@/components/controls/Button';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { Heading } from '@/components/layout/Heading';
import { Loaded } from '@/components/layout/Loaded';
import { PageFrame } from '@/components/layout/PageFrame';
import { Row } from '@/components/layout/Row';
import { CouponCard } from '@/components/wallet/CouponCard';
import { PassCard } from '@/components/wallet/PassCard';
import { PointsCard } from '@/components/wallet/PointsCard';
import { RefundsToCollect } from '@/components/wallet/RefundsToCollect';
import { useCanBuyPasses } from '@/hooks/wallet/useBilling';
import {
  usePassesWithGames,
  usePointLots,
  useRefundsToCollect,
  useToday,
  useUsableCoupons,
} from '@/hooks/wallet/useWallet';
import { useWording } from '@/i18n/useWording';
import { space } from '@/theme/metrics';
import type { Loadable } from '@/utils/loadable';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const MOST_SHOWN = 3;

interface ShelfProps<Item> {
  title: string;
  items: Loadable<Item[]>;
  empty: { title: string; detail: string };
  onSeeAll(): void;
  children(item: Item): ReactNode;
}

function Shelf<Item>({ title, items, empty, onSeeAll, children }: ShelfProps<Item>) {
  const { t } = useWording();
  const seeAll = t('wallet.seeAll');
  return (
    <>
      <View style={styles.heading}>
        <Row spread>
          <Heading>{title}</Heading>
          <Button
            kind="plain"
            label={seeAll}
            spoken={`${title} ${seeAll}`}
            trailingIcon={chevronRight}
            onPress={onSeeAll}
          />
        </Row>
      </View>
      <Loaded from={items} cards={1}>
        {(all) =>
          all.length > 0 ? (
            all.slice(0, MOST_SHOWN).map(children)
          ) : (
            <Card>
              <Words bold>{empty.title}</Words>
              <Words soft>{empty.detail}</Words>
            </Card>
          )
        }
      </Loaded>
    </>
  );
}

export function WalletScreen() {
  const { t } = useWording();
  const navigation = useNavigation();
  const today = useToday();
  const canBuy = useCanBuyPasses();
  return (
    <PageFrame title={t('wallet.title')}>
      <RefundsToCollect receipts={useRefundsToCollect()} />
      <PointsCard
        lots={usePointLots()}
        today={today}
        onOpenHistory={() => navigation.navigate('PointHistory')}
      />
      <Shelf
        title={t('wallet.myPasses')}
        items={usePassesWithGames()}
        empty={{
          title: t('wallet.noPasses'),
          detail: t(canBuy ? 'wallet.aboutPasses' : 'wallet.soldAtCounter'),
        }}
        onSeeAll={() => navigation.navigate('MyPasses')}
      >
        {(pass) => (
          <PassCard
            key={pass.id}
            pass={pass}
            today={today}
            onPress={() => navigation.navigate('PassDetail', { passId: pass.id })}
          />
        )}
      </Shelf>
      {canBuy && (
        <Button
          kind="main"
          label={t('wallet.buy')}
          onPress={() => navigation.navigate('PassShop')}
          needsServer
        />
      )}
      <Shelf
        title={t('wallet.couponBox')}
        items={useUsableCoupons()}
        empty={{ title: t('wallet.noCoupons.usable'), detail: t('wallet.howToUseCoupons') }}
        onSeeAll={() => navigation.navigate('CouponBox')}
      >
        {(coupon) => <CouponCard key={coupon.id} coupon={coupon} today={today} />}
      </Shelf>
    </PageFrame>
  );
}

// The button beside a heading brings its own space.
const styles = StyleSheet.create({ heading: { marginTop: -space.s, marginBottom: -space.m } });
