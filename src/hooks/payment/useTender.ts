// What the player pays a booking with. Like the draft, it survives Back, a reload and a taken slot.
import { mapLoaded } from '@/utils/loadable';
import { pointsIn } from '@domain/money/points';
import { couponProblem, passProblem, quote } from '@domain/money/price';
import type { CashMethod } from '@domain/records/booking';
import { dayOf } from '@domain/time';
import { businessDayAt } from '@domain/venue/hours';
import type { BookingPlan } from '../booking/useBookingPlan';
import { useStoredValue } from '../useStoredValue';
import { usePassesWithGames, usePointLots, useUsableCoupons } from '../wallet/useWallet';
import { useCashMethods, useSelectedMethod } from './usePayMethods';

interface Picks {
  cashMethod: CashMethod | null;
  passId: string | null;
  couponId: string | null;
  points: number;
}

const NOTHING_PICKED: Picks = { cashMethod: null, passId: null, couponId: null, points: 0 };

/** Each with why it cannot be used, and the usable ones first. */
const judged = <Benefit, Problem>(benefits: Benefit[], problemOf: (benefit: Benefit) => Problem) =>
  benefits
    .map((benefit) => ({ ...benefit, problem: problemOf(benefit) }))
    .sort((a, b) => Number(a.problem !== null) - Number(b.problem !== null));

export function useTender({ id, venue, request, pricePerGame, now }: BookingPlan) {
  const [stored, store] = useStoredValue<Picks & { bookingId: string }>('tender');
  const picksIn = (value: typeof stored | undefined) => (value?.bookingId === id ? value : NOTHING_PICKED);
  const picks = picksIn(stored);
  const { start, games, grade } = request;

  const passes = mapLoaded(usePassesWithGames(), (all) =>
    judged(all, (pass) => passProblem(pass, venue, grade, businessDayAt(venue, start))),
  );
  const pass = passes.data?.find((each) => each.id === picks.passId && !each.problem);
  const { afterPass } = quote({ pricePerGame, games, pass });
  const coupons = mapLoaded(useUsableCoupons(), (all) =>
    judged(all, (coupon) => couponProblem(coupon, afterPass, dayOf(now))),
  );
  const coupon = coupons.data?.find((each) => each.id === picks.couponId && !each.problem);
  const balance = pointsIn(usePointLots());
  const priceWith = (points: number) => quote({ pricePerGame, games, pass, coupon, points });
  const methods = useCashMethods();

  return {
    methods,
    cashMethod: useSelectedMethod(methods, picks.cashMethod) ?? 'onSite',
    passes,
    passId: pass?.id ?? null,
    coupons,
    couponId: coupon?.id ?? null,
    balance,
    mostPoints: priceWith(balance).pointsUsed,
    price: priceWith(Math.min(picks.points, balance)),
    pick: (change: Partial<Picks>) => store((current) => ({ ...picksIn(current), ...change, bookingId: id })),
  };
}

export type Tender = ReturnType<typeof useTender>;
