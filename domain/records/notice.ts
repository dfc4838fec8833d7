import type { Instant } from '../time';
import type { NoticeTopic } from './member';

/** The Settings toggle that governs each kind. */
export const TOPIC_OF_NOTICE = {
  confirmed: 'bookings',
  changedByVenue: 'bookings',
  cancelledByVenue: 'bookings',
  refunded: 'bookings',
  dayBefore: 'reminders',
  threeHoursBefore: 'reminders',
} as const satisfies Record<string, NoticeTopic>;
export type NoticeKind = keyof typeof TOPIC_OF_NOTICE;

/** An inbox entry. It holds facts, and the app words them in the reader's language. */
export interface Notice {
  id: string;
  userId: string;
  kind: NoticeKind;
  at: Instant;
  read: boolean;
  bookingId: string | null;
  venueId: string;
  venueName: string;
  start: Instant | null;
  amount: number | null;
}
