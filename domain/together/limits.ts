import { DAY, HOUR, MINUTE } from '../time';

export const MAX_SEARCH_RESULTS = 10;
export const MAX_WAITING_REQUESTS = 20;
export const MAX_BLOCKED = 200;
export const MAX_PUSH_TOKENS = 5;

/** In UTF-16 units. firestore.rules holds the same figure. */
export const MAX_MESSAGE_LENGTH = 500;
export const CHAT_PAGE = 30;
export const CHAT_AFTER_END = 24 * HOUR;

/** What one member may do. */
export const RATES = {
  searchBurst: { most: 20, per: 10 * MINUTE },
  searches: { most: 100, per: DAY },
  invitations: { most: 60, per: DAY },
  /** To the same member for the same booking. */
  repeatInvitations: { most: 3, per: DAY },
  requests: { most: 30, per: DAY },
  /** To the same join. */
  repeatRequests: { most: 3, per: DAY },
  reports: { most: 20, per: DAY },
};
