// Where each part of a cancelled booking's payment stands.
import { useWording } from '@/i18n/useWording';
import type { Booking } from '@domain/records/booking';
import cashRefund from '@iconify-icons/mdi/cash-refund';
import wallet from '@iconify-icons/mdi/wallet';
import { Callout } from '../controls/Callout';
import { OnlineRefund } from './OnlineRefund';

export function BookingRefund({ booking }: { booking: Booking }) {
  const { t, say } = useWording();
  const { refund, payMethod, passGames, couponId, pointsUsed } = booking;
  if (!refund) return null;
  const collected = refund.counterSettledAt !== null;
  const benefits = [
    passGames > 0 && t('payment.passLine', { games: say.games(passGames) }),
    couponId && t('payment.coupon'),
    pointsUsed > 0 && say.points(pointsUsed),
  ].filter(Boolean);
  return (
    <>
      <OnlineRefund method={payMethod} amount={refund.online} settled={refund.onlineSettledAt !== null} />
      {refund.counter > 0 && (
        <Callout tone={collected ? 'soft' : 'booked'} icon={cashRefund}>
          {t(collected ? 'payment.refundedAtCounter' : 'payment.refundAtCounter', {
            amount: say.won(refund.counter),
          })}
        </Callout>
      )}
      {benefits.length > 0 && (
        <Callout icon={wallet}>{t('payment.benefitsReturned', { benefits: benefits.join(' · ') })}</Callout>
      )}
    </>
  );
}
