// Asking for a code and answering it.
import { call } from '@/services/firebase/calls';
import { signInWithToken } from '@/services/firebase/session';
import { deviceStore } from '@/services/storage/deviceStore';
import { parseMobile } from '@domain/member/phone';
import { Refusal, refuse } from '@domain/refusal';
import { useRef } from 'react';
import { useAction } from '../useAction';

export const forgetAwaitedCode = () => deviceStore.setState({ awaitedCode: null });

/** A lock, or a code already on its way, is shown on the code step with its true time left. */
function awaitCodeDespite(error: unknown, phone: string) {
  if (!(error instanceof Refusal) || (error.reason !== 'locked' && error.reason !== 'resend-too-soon'))
    throw error;
  const resendAt = Number(error.facts.retryAt);
  const lockedUntil = error.reason === 'locked' ? resendAt : undefined;
  deviceStore.setState({
    awaitedCode: { phone, resendAt, lockedUntil, expiresAt: Number(error.facts.expiresAt ?? 0) },
  });
}

export const useRequestCode = () =>
  useAction(async (typed: string) => {
    const phone = parseMobile(typed) ?? refuse('invalid-phone');
    try {
      const { expiresAt, resendAt } = await call('requestCode', { phone });
      deviceStore.setState({ awaitedCode: { phone, expiresAt, resendAt } });
    } catch (error) {
      awaitCodeDespite(error, phone);
    }
  });

export function useVerifyCode(phone: string) {
  // A code works once, so its token is kept in case the connection drops before sign-in.
  const token = useRef<string>(null);
  return useAction(async (code: string) => {
    try {
      token.current = token.current ?? (await call('verifyCode', { phone, code })).token;
      await signInWithToken(token.current).catch(() => refuse('unreachable'));
    } catch (error) {
      awaitCodeDespite(error, phone);
    }
  });
}
