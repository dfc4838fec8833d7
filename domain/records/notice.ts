import type { Instant } from '../time';
import type { NoticeTopic } from './member';

/** The Settings toggle that governs each kind. */
export const TOPIC_OF_NOTICE = {
  confirmed: 'bookings',
  changedByVenue: 'bookings',
  cancelledByVenue: 'bookings',
  cancelledByHost: 'bookings',
  refunded: 'bookings',
  dayBefore: 'reminders',
  threeHoursBefore: 'reminders',
  invited: 'together',
  invitationAccepted: 'together',
  invitationDeclined: 'together',
  invitationWithdrawn: 'together',
  joinRequested: 'together',
  joinAccepted: 'together',
  joinDeclined: 'together',
  joinClosed: 'together',
  companionLeft: 'together',
  removedByHost: 'together',
} as const satisfies Record<string, NoticeTopic>;
export type NoticeKind = keyof typeof TOPIC_OF_NOTICE;

/** More unread notices than this show as "9+". */
export const MOST_COUNTED_NOTICES = 9;

/** An inbox entry. It holds facts, and the app words them in the reader's language. */
export interface Notice {
  id: string;
  userId: string;
  kind: NoticeKind;
  at: Instant;
  read: boolean;
  /** Only for a reader who has a seat. */
  bookingId: string | null;
  joinId: string | null;
  venueId: string;
  venueName: string;
  start: Instant | null;
  amount: number | null;
  /** The other member whom it is about, until they delete their account. */
  actorId: string | null;
  actorNickname: string | null;
}
