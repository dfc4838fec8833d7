import { readRecords, watchRecords } from '@/services/firebase/records';
import { messagesOf } from '@domain/queries/together';
import { withNewestPage, withOlderPage, type Transcript } from '@domain/together/chat';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useLive } from '../useLive';

/** A chat's newest page, live, and the pages before it on demand. */
export function useTranscript(joinId: string) {
  const client = useQueryClient();
  const key = ['chat', joinId];
  const wanted = messagesOf(joinId);
  const transcript = useLive<Transcript>(key, (watcher) =>
    watchRecords(wanted, {
      ...watcher,
      onData: (page) => watcher.onData(withNewestPage(client.getQueryData(key), page)),
    }),
  );
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const cursor = transcript.data?.messages.at(-1);
      if (!cursor) return;
      const page = await readRecords(wanted, cursor);
      client.setQueryData<Transcript>(key, (known) => known && withOlderPage(known, cursor, page));
    },
  });
  return { transcript, older: { load: () => mutate(), busy: isPending, error } };
}
