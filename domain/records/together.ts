import type { Instant } from '../time';
import type { Booking } from './booking';

/** What someone without a seat may know of a booking. */
export type Outing = Pick<
  Booking,
  'venueId' | 'venueName' | 'start' | 'end' | 'grade' | 'games' | 'headcount'
>;

/** A member as other members see them. */
export interface Person {
  userId: string;
  nickname: string;
}

/** A booking has at most one for each member. A withdrawn one is erased. */
export interface Invitation extends Outing {
  id: string;
  bookingId: string;
  fromUserId: string;
  toUserId: string;
  status: 'sent' | 'accepted' | 'declined' | 'expired';
  fromNickname: string;
  toNickname: string;
  sentAt: Instant;
  /** The start, while it is unanswered. */
  dueAt: Instant | null;
}

/** The board's copy of a join, under the same id. It leaves out the booking's id, which is the check-in QR. */
export interface JoinPost extends Outing {
  id: string;
  /** Both null after the host deletes their account. */
  hostId: string | null;
  hostNickname: string | null;
  openSeats: number;
  status: 'open' | 'full' | 'closed';
}

/** Read only by its members: the host and every companion, invited or joined. */
export interface Join extends JoinPost {
  bookingId: string;
  memberIds: string[];
  /** Everyone who has ever been a member, so that their messages keep a name. */
  namedIds: string[];
  nicknames: Record<string, string>;
  /** Members whose request has no answer yet. */
  waitingIds: string[];
  /** False once the host has taken it off the board. */
  listed: boolean;
  chatUntil: Instant;
  /** The start, until it is closed. */
  dueAt: Instant | null;
}

/** Erased when it is accepted or withdrawn, or the join closes. A refusal stays, and bars asking again. */
export interface JoinRequest extends Person {
  id: string;
  joinId: string;
  hostId: string;
  status: 'waiting' | 'declined' | 'removed';
  at: Instant;
}

export interface ChatMessage {
  id: string;
  joinId: string;
  /** Null after the sender deletes their account. */
  senderId: string | null;
  /** Null after the operator removes it. */
  text: string | null;
  sentAt: Instant;
  /** Firestore's own timestamp, which orders the chat. Null on the sender's device until it is stored. */
  storedAt: { seconds: number; nanoseconds: number } | null;
}

export const REPORT_REASONS = ['abuse', 'advert', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export interface ChatReport {
  id: string;
  joinId: string;
  messageId: string;
  /** The message as it was reported. */
  text: string;
  senderId: string | null;
  reporterId: string | null;
  reason: ReportReason;
  at: Instant;
  status: 'open' | 'dismissed' | 'removed';
}

export interface TogetherCollections {
  invitations: Invitation;
  joins: Join;
  joinPosts: JoinPost;
  joinRequests: JoinRequest;
  messages: ChatMessage;
  chatReports: ChatReport;
}
