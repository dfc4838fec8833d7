import { select } from '../query';
import { MOST_COUNTED_NOTICES } from '../records/notice';
import type { Instant } from '../time';

export const noticesOf = (userId: string) =>
  select('notices', { where: [['userId', '==', userId]], orderBy: [['at', 'desc']], limit: 20 });

export const unreadNoticesOf = (userId: string) =>
  select('notices', {
    where: [
      ['userId', '==', userId],
      ['read', '==', false],
    ],
    orderBy: [['at', 'desc']],
    limit: MOST_COUNTED_NOTICES + 1,
  });

export function unreadNoticesBetween(userId: string, from: Instant, through: Instant) {
  const { where = [], orderBy } = unreadNoticesOf(userId);
  return select('notices', { where: [...where, ['at', '>=', from], ['at', '<=', through]], orderBy });
}

export const noticesNaming = (userId: string) => select('notices', { where: [['actorId', '==', userId]] });

export const holdersOfPushToken = (token: string) =>
  select('users', { where: [['pushTokens', 'array-contains', token]] });
