import type * as v from 'valibot';
import { accountCalls } from './account';
import { bookingCalls } from './booking';
import { paymentCalls } from './payments';
import { signInCalls } from './signIn';
import { staffCalls } from './staff';
import { togetherCalls } from './together';
import { walletCalls } from './wallet';

export const contracts = {
  ...signInCalls,
  ...bookingCalls,
  ...staffCalls,
  ...paymentCalls,
  ...walletCalls,
  ...togetherCalls,
  ...accountCalls,
};

export const FUNCTIONS_REGION = 'asia-northeast3';

export type Contracts = typeof contracts;
export type CallName = keyof Contracts;
/** What the app sends, and what a handler gets once defaults are filled in. */
export type CallInput<Name extends CallName> = v.InferInput<Contracts[Name]['input']>;
export type CheckedInput<Name extends CallName> = v.InferOutput<Contracts[Name]['input']>;
export type CallAnswer<Name extends CallName> = NonNullable<Contracts[Name]['answer']>;
