import * as v from 'valibot';
import { LANGUAGES, TEXT_SCALES, type User } from '../records/member';
import type { Instant } from '../time';
import { contract } from './contract';

const typed = v.pipe(v.string(), v.maxLength(200));

export const signInCalls = {
  requestCode: contract('anyone', v.object({ phone: typed })).answers<{
    expiresAt: Instant;
    resendAt: Instant;
  }>(),
  verifyCode: contract('anyone', v.object({ phone: typed, code: typed })).answers<{ token: string }>(),
  completeSignUp: contract(
    'verified',
    v.object({
      nickname: typed,
      consent: v.literal(true),
      textScale: v.picklist(TEXT_SCALES),
      language: v.picklist(LANGUAGES),
    }),
  ).answers<{ user: User }>(),
};

export type SignInReason =
  | 'invalid-phone'
  | 'resend-too-soon'
  | 'wrong-code'
  | 'code-expired'
  | 'locked'
  | 'sms-unavailable'
  | 'invalid-nickname';
