import { select } from '../query';
import type { Instant } from '../time';

export const VENUES_A_PAGE = 100;
/** The most values that Firestore's `in` takes. */
export const MOST_VENUES_IN_VIEW = 30;

/** Hidden venues too, which is how a device learns to drop them. */
export const venuesChangedSince = (since: Instant) =>
  select('venues', {
    where: [['updatedAt', '>', since]],
    orderBy: [['updatedAt', 'asc']],
    limit: VENUES_A_PAGE,
  });

export const schedulesWithIds = (ids: string[]) => select('schedules', { where: [['id', 'in', ids]] });
