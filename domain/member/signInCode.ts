// The life of a sign-in code.
import type { SignInCode } from '../records/signIn';
import { Refusal, refuse } from '../refusal';
import { DAY, MINUTE, type Instant } from '../time';

export const SIGN_IN_CODE_LENGTH = 6;
const CODE_LIFE = 3 * MINUTE;
const RESEND_WAIT = MINUTE;
const MAX_FAILURES = 5;
const LOCK = 10 * MINUTE;

/** The six digits in what was typed or pasted, be it the whole text message. */
export const findSignInCode = (text: string) =>
  /(?:^|\D)(\d{6})(?!\d)/.exec(text.normalize('NFKC').replace(/\b(\d{3})[ -](\d{3})\b/, '$1$2'))?.[1] ?? null;

function refuseIfLocked(code: SignInCode | null, now: Instant) {
  if (code?.lockedUntil && now < code.lockedUntil) refuse('locked', { retryAt: code.lockedUntil });
}

/** A resend voids the old code and keeps the count of failures. */
export function issueCode(
  previous: SignInCode | null,
  id: string,
  codeHash: string,
  now: Instant,
): SignInCode {
  refuseIfLocked(previous, now);
  if (previous?.codeHash && now < previous.resendAt) {
    refuse('resend-too-soon', { retryAt: previous.resendAt, expiresAt: previous.expiresAt });
  }
  return {
    id,
    codeHash,
    expiresAt: now + CODE_LIFE,
    resendAt: now + RESEND_WAIT,
    failures: previous?.failures ?? 0,
    lockedUntil: null,
    deleteAt: new Date(now + DAY),
  };
}

/** A wrong guess is returned, not thrown, because its count has to be stored. */
export function judgeGuess(
  code: SignInCode | null,
  guessHash: string,
  now: Instant,
): { code: SignInCode; refusal?: Refusal } {
  refuseIfLocked(code, now);
  if (!code?.codeHash || now >= code.expiresAt) refuse('code-expired');
  if (guessHash === code.codeHash) return { code: { ...code, codeHash: null, failures: 0 } };
  const failures = code.failures + 1;
  if (failures < MAX_FAILURES) {
    return {
      code: { ...code, failures },
      refusal: new Refusal('wrong-code', { triesLeft: MAX_FAILURES - failures }),
    };
  }
  return {
    code: { ...code, codeHash: null, failures: 0, lockedUntil: now + LOCK },
    refusal: new Refusal('locked', { retryAt: now + LOCK }),
  };
}
