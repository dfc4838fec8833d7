import { useWording } from '@/i18n/useWording';
import { radius, space } from '@/theme/metrics';
import { tones } from '@/theme/palette';
import { useTextFactor } from '@/theme/type';
import type { Coupon } from '@domain/records/wallet';
import { dayOf, type Day } from '@domain/time';
import ticketPercent from '@iconify-icons/mdi/ticket-percent';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../controls/Icon';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { useWalletWords } from './useWalletWords';

const TEXT_WIDTH = 170;

export function CouponCard({ coupon, today }: { coupon: Coupon; today: Day }) {
  const { t, say } = useWording();
  const words = useWalletWords();
  const { title, minSpend, usedAt, validUntil } = coupon;
  const badge = usedAt || validUntil < today ? tones.muted : tones.highlight;
  return (
    <Card gap="m" style={styles.coupon}>
      <View style={[styles.badge, { backgroundColor: badge.ground }]}>
        <Icon glyph={ticketPercent} size={32} color={badge.text} />
      </View>
      {/* With large text, the words drop below the badge. */}
      <View style={[styles.text, { flexBasis: TEXT_WIDTH * useTextFactor() }]}>
        <Words size="heading">{words.discount(coupon)}</Words>
        <Words bold>{title}</Words>
        {minSpend > 0 && <Words soft>{t('wallet.minSpend', { amount: say.won(minSpend) })}</Words>}
        <Words soft>
          {usedAt
            ? t('wallet.usedOn', { date: words.date(dayOf(usedAt), today) })
            : words.until(validUntil, today)}
        </Words>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  coupon: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  badge: { padding: space.m, borderRadius: 2 * radius.pill },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
