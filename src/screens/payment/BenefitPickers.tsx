// The coupon, pass and points rows of Payment, and the sheet behind each.
import { LinkRow } from '@/components/controls/LinkRow';
import { Card } from '@/components/layout/Card';
import { BenefitSheet } from '@/components/payment/BenefitSheet';
import { PointsSheet } from '@/components/payment/PointsSheet';
import { useWalletWords } from '@/components/wallet/useWalletWords';
import type { Tender } from '@/hooks/payment/useTender';
import { useToday } from '@/hooks/wallet/useWallet';
import { useWording } from '@/i18n/useWording';
import { mapLoaded } from '@/utils/loadable';
import { useState } from 'react';

export function BenefitPickers({ tender }: { tender: Tender }) {
  const { t, say } = useWording();
  const words = useWalletWords();
  const today = useToday();
  const [sheet, setSheet] = useState<'coupon' | 'pass' | 'points' | null>(null);
  const { coupons, couponId, passes, passId, balance, mostPoints, price, pick } = tender;
  const close = () => setSheet(null);

  function onHand<Benefit extends { problem: unknown }>(
    all: Benefit[] | undefined,
    describe: (usable: Benefit[]) => string,
  ) {
    if (!all) return undefined;
    const usable = all.filter(({ problem }) => !problem);
    if (usable.length > 0) return describe(usable);
    return t(all.length > 0 ? 'payment.unusable' : 'payment.none');
  }
  const couponWords = couponId
    ? t('wallet.off', { amount: say.won(price.couponDiscount) })
    : onHand(coupons.data, ({ length }) => t('payment.couponsToUse', { count: length }));
  const passWords = passId
    ? t('payment.passInUse', { games: say.games(price.passGames) })
    : onHand(passes.data, (usable) => words.gamesLeft(usable.reduce((sum, pass) => sum + pass.gamesLeft, 0)));
  const pointsOnHand =
    balance > 0 ? t('payment.pointsHeld', { points: say.points(balance) }) : t('payment.none');
  const usesPoints = price.pointsUsed > 0;

  const couponOptions = mapLoaded(coupons, (all) =>
    all.map((coupon) => ({
      id: coupon.id,
      label: words.discount(coupon),
      detail: coupon.problem
        ? t(`payment.couponProblems.${coupon.problem}`, { amount: say.won(coupon.minSpend) })
        : `${coupon.title} · ${words.until(coupon.validUntil, today)}`,
      disabled: coupon.problem !== null,
    })),
  );
  const passOptions = mapLoaded(passes, (all) =>
    all.map((pass) => ({
      id: pass.id,
      label: pass.venueName,
      value: words.gamesLeft(pass.gamesLeft),
      detail: pass.problem
        ? t(`payment.passProblems.${pass.problem}`, {
            date: words.date(pass.validUntil, today),
            grade: t(`units.grades.${pass.grade}`),
          })
        : words.passTerms(pass, today),
      disabled: pass.problem !== null,
    })),
  );

  return (
    <>
      <Card rows>
        <LinkRow
          label={t('payment.coupon')}
          value={couponWords}
          strong={couponId !== null}
          onPress={() => setSheet('coupon')}
        />
        <LinkRow
          label={t('wallet.pass')}
          value={passWords}
          strong={passId !== null}
          onPress={() => setSheet('pass')}
        />
        <LinkRow
          label={t('payment.methods.points')}
          value={
            usesPoints ? t('payment.pointsInUse', { points: say.points(price.pointsUsed) }) : pointsOnHand
          }
          strong={usesPoints}
          onPress={() => setSheet('points')}
        />
      </Card>
      {sheet === 'coupon' && (
        <BenefitSheet
          title={t('payment.pickCoupon')}
          options={couponOptions}
          selectedId={couponId}
          empty={{ title: t('wallet.noCoupons.usable') }}
          onSelect={(id) => pick({ couponId: id })}
          onClose={close}
        />
      )}
      {sheet === 'pass' && (
        <BenefitSheet
          title={t('payment.pickPass')}
          options={passOptions}
          selectedId={passId}
          empty={{ title: t('wallet.noPasses'), detail: t('wallet.aboutPasses') }}
          onSelect={(id) => pick({ passId: id })}
          onClose={close}
        />
      )}
      {sheet === 'points' && (
        <PointsSheet
          balance={balance}
          most={mostPoints}
          used={price.pointsUsed}
          onSelect={(points) => pick({ points })}
          onClose={close}
        />
      )}
    </>
  );
}
