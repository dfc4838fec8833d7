// Sample passes on sale, and the regular's wallet.
import { dayOf, DAY, shiftDay } from '@domain/time';
import { randomUUID } from 'node:crypto';
import type { Cast } from './cast';
import { stageAt, type Stage } from './stage';

const BUNDLES = [
  { grade: 'standard', games: 10, paidGames: 9, validDays: 90 },
  { grade: 'standard', games: 30, paidGames: 24, validDays: 180 },
  { grade: 'premium', games: 10, paidGames: 9, validDays: 90 },
] as const;

export async function addSampleWallet(stage: Stage, { venues, home, regular, companion, staff }: Cast) {
  const today = dayOf(stage.now());
  await Promise.all(
    venues.flatMap((venue) =>
      BUNDLES.flatMap(({ paidGames, ...terms }, index) => {
        const perGame = venue.pricePerGame[terms.grade];
        const id = `${venue.id}-pass-${index + 1}`;
        return perGame ? stage.addPassProduct(venue, { ...terms, id, price: perGame * paidGames }) : [];
      }),
    ),
  );
  await Promise.all([
    stage.giveCoupon(regular),
    stage.giveCoupon(regular, {
      title: '단골 감사 쿠폰',
      kind: 'percent',
      value: 15,
      minSpend: 20000,
      validUntil: shiftDay(today, 60),
    }),
    stage.giveCoupon(regular, {
      title: '가입 환영 쿠폰',
      value: 1000,
      minSpend: 0,
      validUntil: shiftDay(today, -40),
    }),
    stage.giveCoupon(companion),
    stageAt(stage, stage.now() - 3 * DAY).call(staff, 'sellPassAtCounter', {
      id: randomUUID(),
      phone: regular.phone,
      productId: `${home.id}-pass-1`,
      expectedPrice: (home.pricePerGame.standard ?? 0) * BUNDLES[0].paidGames,
    }),
  ]);
  await stageAt(stage, stage.now() - 338 * DAY).givePoints(regular, 120);
  await stageAt(stage, stage.now() - 60 * DAY).givePoints(regular, 2530);
}
