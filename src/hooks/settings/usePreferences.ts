// A change of settings takes effect at once, and waits on the device until the server has it.
import { sendPreferences } from '@/services/firebase/preferences';
import type { MemberPreferences } from '@domain/records/member';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { useSendWhenConnected } from '../account/useSendWhenConnected';
import { useStoredValue } from '../useStoredValue';

type Change = Partial<MemberPreferences>;

const mutationKey = ['sendPreferences'];

export const useUnsentPreferences = () => useStoredValue<Change>('unsentPreferences');

export function useChangePreferences() {
  const [, setUnsent] = useUnsentPreferences();
  return {
    change: (change: Change) => setUnsent((unsent) => ({ ...unsent, ...change })),
    error: useMutationState({ filters: { mutationKey } }).at(-1)?.error,
  };
}

export function usePreferenceSync(userId: string) {
  const [unsent, setUnsent] = useUnsentPreferences();
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (change: Change) => sendPreferences(userId, change),
    onSuccess: (_, sent) => setUnsent((current) => (current === sent ? null : (current ?? null))),
  });
  useSendWhenConnected(unsent, mutate);
}
