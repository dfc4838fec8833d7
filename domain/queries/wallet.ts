import { select } from '../query';
import type { Day, Instant } from '../time';

const PAGE = 20;

export const membersWithLapsedPoints = (now: Instant) =>
  select('users', { where: [['pointsDueAt', '<=', now]], orderBy: [['pointsDueAt', 'asc']] });

export const pointEntriesOf = (userId: string) =>
  select('pointEntries', { where: [['userId', '==', userId]], orderBy: [['at', 'desc']], limit: PAGE });

export const couponsOf = (userId: string) => select('coupons', { where: [['userId', '==', userId]] });

export const usableCouponsOf = (userId: string, today: Day) =>
  select('coupons', {
    where: [
      ['userId', '==', userId],
      ['usedBookingId', '==', null],
      ['validUntil', '>=', today],
    ],
    orderBy: [['validUntil', 'asc']],
  });

export const usedCouponsOf = (userId: string) =>
  select('coupons', {
    where: [
      ['userId', '==', userId],
      ['usedAt', '>', 0],
    ],
    orderBy: [['usedAt', 'desc']],
    limit: PAGE,
  });

export const expiredCouponsOf = (userId: string, today: Day) =>
  select('coupons', {
    where: [
      ['userId', '==', userId],
      ['usedBookingId', '==', null],
      ['validUntil', '<', today],
    ],
    orderBy: [['validUntil', 'desc']],
    limit: PAGE,
  });

export const passProductsAt = (venueId: string) =>
  select('passProducts', {
    where: [
      ['venueId', '==', venueId],
      ['retired', '==', false],
    ],
    orderBy: [['price', 'asc']],
  });

export const passesOf = (userId: string) =>
  select('passes', { where: [['userId', '==', userId]], orderBy: [['purchasedAt', 'desc']], limit: PAGE });

/** Expired ones too, since their games can still be refunded. */
export const passesWithGamesOf = (userId: string) =>
  select('passes', {
    where: [
      ['userId', '==', userId],
      ['gamesLeft', '>', 0],
    ],
    orderBy: [['gamesLeft', 'asc']],
  });

export const passUsesOf = (userId: string) => select('passUses', { where: [['userId', '==', userId]] });

export const usesOfPass = (userId: string, passId: string) =>
  select('passUses', {
    where: [
      ['userId', '==', userId],
      ['passId', '==', passId],
    ],
    orderBy: [['playAt', 'desc']],
    limit: PAGE,
  });

export const passReceiptsOf = (userId: string) =>
  select('passReceipts', { where: [['userId', '==', userId]] });

export const passRefundsDueTo = (userId: string) =>
  select('passReceipts', {
    where: [
      ['userId', '==', userId],
      ['settledAt', '==', null],
    ],
  });

export const passRefundsDueAt = (venueId: string) =>
  select('passReceipts', {
    where: [
      ['venueId', '==', venueId],
      ['settledAt', '==', null],
    ],
  });

export const settledPassReceiptsAt = (venueId: string) =>
  select('passReceipts', {
    where: [
      ['venueId', '==', venueId],
      ['settledAt', '>', 0],
    ],
    orderBy: [['settledAt', 'desc']],
    limit: PAGE,
  });
