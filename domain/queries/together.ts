import { select } from '../query';
import type { Instant } from '../time';
import { CHAT_PAGE, MAX_SEARCH_RESULTS } from '../together/limits';

const PAGE = 20;
// Some matches are dropped afterwards: the searcher, and anyone blocked either way.
const CANDIDATES = 2 * MAX_SEARCH_RESULTS;
const LAST_CHARACTER = '\u{10FFFF}';

export const membersByNickname = (prefix: string) =>
  select('users', {
    where: [
      ['searchable', '==', true],
      ['nicknameKey', '>=', prefix],
      ['nicknameKey', '<', prefix + LAST_CHARACTER],
    ],
    orderBy: [['nicknameKey', 'asc']],
    limit: CANDIDATES,
  });

export const membersByLast4 = (last4: string) =>
  select('users', {
    where: [
      ['searchable', '==', true],
      ['phoneLast4', '==', last4],
    ],
    limit: CANDIDATES,
  });

export const membersBlocking = (userId: string) =>
  select('users', { where: [['blockedIds', 'array-contains', userId]] });

export const bookingsSeating = (userId: string) =>
  select('bookings', { where: [['memberIds', 'array-contains', userId]] });

export const invitationsAwaiting = (userId: string) =>
  select('invitations', {
    where: [
      ['toUserId', '==', userId],
      ['status', '==', 'sent'],
    ],
  });

export const invitationsToBooking = (hostId: string, bookingId: string) =>
  select('invitations', {
    where: [
      ['fromUserId', '==', hostId],
      ['bookingId', '==', bookingId],
    ],
  });

export const invitationsTo = (userId: string) =>
  select('invitations', { where: [['toUserId', '==', userId]] });

export const invitationsFrom = (userId: string) =>
  select('invitations', { where: [['fromUserId', '==', userId]] });

export const dueInvitations = (now: Instant) =>
  select('invitations', { where: [['dueAt', '<=', now]], orderBy: [['dueAt', 'asc']] });

export const openJoins = (from: Instant, until: Instant) =>
  select('joinPosts', {
    where: [
      ['status', '==', 'open'],
      ['start', '>=', from],
      ['start', '<', until],
    ],
    orderBy: [['start', 'asc']],
    limit: PAGE,
  });

export function openJoinsAt(venueId: string, from: Instant, until: Instant) {
  const { where = [], ...anywhere } = openJoins(from, until);
  return select('joinPosts', { ...anywhere, where: [['venueId', '==', venueId], ...where] });
}

export const joinsOf = (userId: string) =>
  select('joins', {
    where: [['memberIds', 'array-contains', userId]],
    orderBy: [['start', 'desc']],
    limit: PAGE,
  });

/** Empty for a non-member, where reading the document would be refused and end the listener. */
export const joinIfMember = (joinId: string, userId: string) =>
  select('joins', {
    where: [
      ['id', '==', joinId],
      ['memberIds', 'array-contains', userId],
    ],
  });

export const joinsNaming = (userId: string) =>
  select('joins', { where: [['namedIds', 'array-contains', userId]] });

export const dueJoins = (now: Instant) =>
  select('joins', { where: [['dueAt', '<=', now]], orderBy: [['dueAt', 'asc']] });

export const requestsAwaiting = (hostId: string, joinId: string) =>
  select('joinRequests', {
    where: [
      ['hostId', '==', hostId],
      ['joinId', '==', joinId],
      ['status', '==', 'waiting'],
    ],
  });

export const requestToJoin = (userId: string, joinId: string) =>
  select('joinRequests', {
    where: [
      ['userId', '==', userId],
      ['joinId', '==', joinId],
    ],
  });

export const waitingRequestsBy = (userId: string) =>
  select('joinRequests', {
    where: [
      ['userId', '==', userId],
      ['status', '==', 'waiting'],
    ],
  });

export const requestsBy = (userId: string) => select('joinRequests', { where: [['userId', '==', userId]] });

export const requestsTo = (hostId: string) => select('joinRequests', { where: [['hostId', '==', hostId]] });

export const messagesOf = (joinId: string) =>
  select('messages', {
    where: [['joinId', '==', joinId]],
    orderBy: [['storedAt', 'desc']],
    limit: CHAT_PAGE,
  });

export const messagesBy = (userId: string) => select('messages', { where: [['senderId', '==', userId]] });

export const openChatReports = () =>
  select('chatReports', { where: [['status', '==', 'open']], orderBy: [['at', 'asc']] });

export const reportsOfMessage = (messageId: string) =>
  select('chatReports', { where: [['messageId', '==', messageId]] });

export const reportsBy = (userId: string) => select('chatReports', { where: [['reporterId', '==', userId]] });

export const reportsAbout = (userId: string) =>
  select('chatReports', { where: [['senderId', '==', userId]] });
