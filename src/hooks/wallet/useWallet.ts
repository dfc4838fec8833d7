import { useMember } from '@/contexts/SessionContext';
import { mapLoaded } from '@/utils/loadable';
import { usableLots } from '@domain/money/points';
import { passesWithGamesOf, passRefundsDueTo, usableCouponsOf } from '@domain/queries/wallet';
import type { Pass } from '@domain/records/wallet';
import { dayOf, daysBetween } from '@domain/time';
import { useLiveRecords } from '../useLive';
import { useNow } from '../useNow';

export const useToday = () => dayOf(useNow());

/** From the member's own document, so the balance costs no read. */
export const usePointLots = () => usableLots(useMember().pointLots, useToday());

export function useUsableCoupons() {
  const today = useToday();
  // The listener, and the stored copy, can be from an earlier day.
  return mapLoaded(useLiveRecords(usableCouponsOf(useMember().id, today), 'usableCoupons'), (coupons) =>
    coupons.filter((coupon) => coupon.validUntil >= today),
  );
}

/** The soonest to expire first, and expired ones last. */
export function usePassesWithGames() {
  const today = useToday();
  const hasExpired = (pass: Pass) => Number(pass.validUntil < today);
  return mapLoaded(useLiveRecords(passesWithGamesOf(useMember().id), 'passesWithGames'), (passes) =>
    [...passes].sort((a, b) => hasExpired(a) - hasExpired(b) || daysBetween(b.validUntil, a.validUntil)),
  );
}

export const useRefundsToCollect = () =>
  useLiveRecords(passRefundsDueTo(useMember().id), 'passRefundsDue').data;
