import type { Instant } from '../time';
import type { PointLot } from './wallet';

export const TEXT_SCALES = ['L', 'XL'] as const;
export type TextScale = (typeof TEXT_SCALES)[number];
export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export const NOTICE_TOPICS = ['bookings', 'reminders', 'together'] as const;
export type NoticeTopic = (typeof NOTICE_TOPICS)[number];

/** The only fields of their user document that members write themselves. */
export interface MemberPreferences {
  textScale: TextScale;
  language: Language;
  notify: Record<NoticeTopic, boolean>;
  searchable: boolean;
}

export interface User extends MemberPreferences {
  id: string;
  /** E.164. */
  phone: string;
  nickname: string;
  createdAt: Instant;
  role: 'player' | 'staff';
  staffVenueId: string | null;
  pointsBalance: number;
  /** The balance split by expiry date, soonest first. */
  pointLots: PointLot[];
  pointsDueAt: Instant | null;
  /** Member search matches these two. */
  nicknameKey: string;
  phoneLast4: string;
  consentedAt: Instant;
  /** The start of each unpaid booking by its id, so that the limit costs no query. */
  unpaidStarts: Record<string, Instant>;
  pushTokens: string[];
  /** Members whose messages, invitations and requests do not reach this one, latest first. */
  blockedIds: string[];
  /** Set as deletion begins; from then on the member can only finish it. */
  deletingSince: Instant | null;
}

/** Ties a number to its random uid from the first correct code, or from an earlier staff grant. */
export interface PhoneAccount {
  /** The number in E.164. */
  id: string;
  userId: string;
  /** A staff link that waits for the nickname step. */
  grantedVenueId: string | null;
}
