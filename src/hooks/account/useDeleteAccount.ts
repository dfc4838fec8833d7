import { useSession } from '@/contexts/SessionContext';
import { leaveDeletedAccount } from '@/services/account';
import { call } from '@/services/firebase/calls';
import { useMutation, useMutationState } from '@tanstack/react-query';

const mutationKey = ['deleteAccount'];

/** The state is shared, since the screen that asks is gone as soon as the server begins. */
export function useDeleteAccount() {
  const { lastKnown } = useSession();
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: () => call('deleteAccount', { confirmed: true }),
    onSuccess: () => lastKnown && leaveDeletedAccount(lastKnown.id),
  });
  const latest = useMutationState({ filters: { mutationKey } }).at(-1);
  return { run: () => mutate(), busy: latest?.status === 'pending', error: latest?.error };
}
