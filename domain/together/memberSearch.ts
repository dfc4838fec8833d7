import { nicknameKeyOf, parseNickname } from '../member/nickname';
import { parseMobile } from '../member/phone';

/** Exactly four digits, or the start of a nickname. Null for anything else, a whole number included. */
export function parseMemberSearch(typed: string): { last4: string } | { prefix: string } | null {
  const digits = typed.normalize('NFKC').trim();
  if (/^\d{4}$/.test(digits)) return { last4: digits };
  const nickname = parseMobile(typed) ? null : parseNickname(typed);
  return nickname ? { prefix: nicknameKeyOf(nickname) } : null;
}
