// Every save and deletion goes through the outbox, online or not.
import { useMember } from '@/contexts/SessionContext';
import { sendRoundChange } from '@/services/firebase/rounds';
import { dequeue, queueChange, readOutbox } from '@/services/storage/roundOutbox';
import { reasonOf } from '@domain/refusal';
import type { RoundChange } from '@domain/round/logbook';
import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useSendWhenConnected } from '../account/useSendWhenConnected';
import { useAction } from '../useAction';
import { outboxQuery, serverRoundsQuery } from './roundQueries';

const SEND = 'sendRounds';

const rereadOutbox = (client: QueryClient, userId: string) =>
  client.invalidateQueries({ queryKey: outboxQuery(userId).queryKey });

async function sendOutbox(client: QueryClient, userId: string) {
  const changes = await readOutbox(userId);
  const outcomes = await Promise.allSettled(changes.map(sendRoundChange));
  const accepted = changes.filter((_, index) => outcomes[index]?.status === 'fulfilled');
  if (accepted.length > 0) {
    // A change leaves the outbox only once the device's copy has it, so a round is never in neither.
    await client.cancelQueries({ queryKey: serverRoundsQuery(userId).queryKey });
    await client.infiniteQuery(serverRoundsQuery(userId));
    await Promise.all(accepted.map(dequeue));
  }
  await rereadOutbox(client, userId);
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}

/** Fails only when the device cannot store the change. */
export function useQueueRoundChange() {
  const client = useQueryClient();
  const { id } = useMember();
  return useAction(async (change: RoundChange) => {
    await queueChange(id, change);
    await rereadOutbox(client, id);
    return change;
  });
}

/** One sending runs at a time. `error` is that of the latest, whoever began it. */
export function useSendOutbox() {
  const client = useQueryClient();
  const { id } = useMember();
  const { mutate } = useMutation({
    mutationKey: [SEND],
    scope: { id: SEND },
    mutationFn: () => sendOutbox(client, id),
    retry: (failures, error) => failures < 3 && reasonOf(error) === 'unreachable',
  });
  return {
    send: () => mutate(),
    error: useMutationState({ filters: { mutationKey: [SEND] } }).at(-1)?.error,
  };
}

export function useRoundSync() {
  const { data } = useQuery(outboxQuery(useMember().id));
  useSendWhenConnected(data?.length ? data : null, useSendOutbox().send);
}
