import { useWording } from '@/i18n/useWording';
import type { Booking } from '@domain/records/booking';
import { Column } from '../layout/Column';
import { Fact } from '../layout/Fact';

type Price = Pick<Booking, 'pricePerGame' | 'games' | 'passGames' | 'couponDiscount' | 'pointsUsed'>;

/** The list price, and each thing that comes off it. */
export function PriceLines({ price }: { price: Price }) {
  const { t, say } = useWording();
  const { pricePerGame, games, passGames, couponDiscount, pointsUsed } = price;
  const less = (label: string, amount: number) =>
    amount > 0 && <Fact label={label} value={`−${say.won(amount)}`} />;
  return (
    <Column gap="xs">
      <Fact
        label={t('booking.priceLine', { price: say.won(pricePerGame), games: say.games(games) })}
        value={say.won(pricePerGame * games)}
      />
      {less(t('payment.passLine', { games: say.games(passGames) }), pricePerGame * passGames)}
      {less(t('payment.coupon'), couponDiscount)}
      {less(t('payment.methods.points'), pointsUsed)}
    </Column>
  );
}
