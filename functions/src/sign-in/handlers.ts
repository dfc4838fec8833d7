import type { signInCalls } from '@domain/calls/signIn';
import type { HandlersOf } from '../calls/handler';
import { completeSignUp } from './completeSignUp';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

export const signInHandlers: HandlersOf<typeof signInCalls> = { requestCode, verifyCode, completeSignUp };
