import { useWording } from '@/i18n/useWording';
import type { Grade } from '@domain/records/venue';
import type { Coupon, Pass, PassProduct } from '@domain/records/wallet';
import { calendarOf, type Day } from '@domain/time';

/** How coupons and passes are named, wherever they appear. */
export function useWalletWords() {
  const { t, say } = useWording();
  const date = (day: Day, today: Day) =>
    calendarOf(day).year === calendarOf(today).year ? say.date(day) : say.dateWithYear(day);
  const until = (day: Day, today: Day) => t('wallet.until', { date: date(day, today) });
  const passName = (grade: Grade, games: number) =>
    t('wallet.passName', { grade: t(`units.grades.${grade}`), games: say.games(games) });
  return {
    /** With its year, unless that is this year. */
    date,
    until,
    passName,
    discount: ({ kind, value }: Coupon) =>
      t('wallet.off', { amount: kind === 'amount' ? say.won(value) : `${value}%` }),
    gamesLeft: (games: number) => t('wallet.gamesLeft', { games: say.games(games) }),
    passTerms: (pass: Pass, today: Day) =>
      `${passName(pass.grade, pass.gamesTotal)} · ${until(pass.validUntil, today)}`,
    productTerms: ({ price, games, validDays }: PassProduct) =>
      t('wallet.productTerms', { price: say.won(Math.round(price / games)), days: validDays }),
  };
}
