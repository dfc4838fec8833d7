import type { User } from '../records/member';
import type { Instant } from '../time';
import { nicknameKeyOf } from './nickname';

export const staffLink = (staffVenueId: string | null): Pick<User, 'role' | 'staffVenueId'> => ({
  role: staffVenueId ? 'staff' : 'player',
  staffVenueId,
});

export const newMember = (who: Pick<User, 'id' | 'phone' | 'nickname'>, now: Instant): User => ({
  ...who,
  ...staffLink(null),
  nicknameKey: nicknameKeyOf(who.nickname),
  phoneLast4: who.phone.slice(-4),
  createdAt: now,
  consentedAt: now,
  textScale: 'L',
  language: 'ko',
  notify: { bookings: true, reminders: true, together: true },
  searchable: true,
  pointsBalance: 0,
  pointLots: [],
  pointsDueAt: null,
  unpaidStarts: {},
  pushTokens: [],
  blockedIds: [],
  deletingSince: null,
});
