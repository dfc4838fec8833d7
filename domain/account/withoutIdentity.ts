import { parseMobile } from '../member/phone';
import type { User } from '../records/member';

const BLANK = '○○';
const MOBILE = /(?:\+82[\s.-]*0?|0)10[\s.)-]*\d{4}[\s.-]*\d{4}/g;

/** A member's own message, without the nickname or number that they may have typed into it. */
export const withoutIdentity = (text: string, { nickname, phone }: Pick<User, 'nickname' | 'phone'>) =>
  text.replace(MOBILE, (typed) => (parseMobile(typed) === phone ? BLANK : typed)).replaceAll(nickname, BLANK);
