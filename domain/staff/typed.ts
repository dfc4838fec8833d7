// What staff type at the counter. The forms and the server check it with the same schemas.
import * as v from 'valibot';

export const MAX_GUEST_NAME = 20;
export const MAX_CANCEL_REASON = 100;

const boundedString = v.pipe(v.string(), v.maxLength(1000));

const oneLine = (most: number) =>
  v.pipe(
    boundedString,
    v.normalize('NFC'),
    v.transform((typed) => typed.replace(/[\s\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ').trim()),
    v.check((line) => [...line].length <= most),
  );

export const cancelReason = v.pipe(oneLine(MAX_CANCEL_REASON), v.nonEmpty());

/** Null when left blank. */
export const guestName = v.pipe(
  oneLine(MAX_GUEST_NAME),
  v.transform((name) => name || null),
);

// Unlike members, guests also call from landlines.
const KOREAN_NUMBER = /^(?:820?|0)(10\d{8}|(?:2|1[16-9]|[3-6][1-5]|70)\d{7,8})$/;
const nationalPartOf = (typed: string) => KOREAN_NUMBER.exec(typed.replace(/\D/g, ''))?.[1];

/** E.164, or null when left blank. */
export const guestPhone = v.pipe(
  boundedString,
  v.normalize('NFKC'),
  v.trim(),
  v.check((typed) => typed === '' || nationalPartOf(typed) !== undefined),
  v.transform((typed) => (typed === '' ? null : `+82${nationalPartOf(typed)}`)),
);

/** "5,000원" as 5000. NaN unless it is a whole amount. */
export function parseWon(typed: string) {
  const digits = typed.normalize('NFKC').replace(/[\s,₩원]/g, '');
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
