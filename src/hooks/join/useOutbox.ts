// The member's messages until they show in the chat. Kept on the device, so that closing the app loses none.
import { useMember } from '@/contexts/SessionContext';
import { serverNow } from '@/services/clock';
import { storeMessage } from '@/services/firebase/messages';
import type { ChatMessage } from '@domain/records/together';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';
import { useStoredValue } from '../useStoredValue';

export interface UnsentMessage {
  id: string;
  joinId: string;
  text: string;
  /** `stored` lasts from the server's receipt until the listener has it. */
  state: 'sending' | 'stored' | 'failed';
}

export function useOutbox(joinId: string, shown: ChatMessage[] | undefined) {
  const senderId = useMember().id;
  const [outbox, setOutbox] = useStoredValue<UnsentMessage[]>('chatOutbox');
  const isShown = ({ id }: UnsentMessage) => shown?.some((message) => message.id === id);
  const ofThisChat = outbox?.filter((entry) => entry.joinId === joinId) ?? [];

  const discard = (id: string) => setOutbox((all) => all?.filter((entry) => entry.id !== id) ?? null);
  const mark = (id: string, state: UnsentMessage['state']) =>
    setOutbox((all) => all?.map((entry) => (entry.id === id ? { ...entry, state } : entry)) ?? null);

  function deliver({ id, text }: UnsentMessage) {
    mark(id, 'sending');
    storeMessage({ id, joinId, senderId, text, sentAt: serverNow() }).then(
      () => mark(id, 'stored'),
      () => mark(id, 'failed'),
    );
  }

  function send(text: string) {
    const entry: UnsentMessage = { id: randomUUID(), joinId, text, state: 'sending' };
    setOutbox((all) => [...(all ?? []), entry]);
    deliver(entry);
  }

  const dropShown = useEffectEvent(() => ofThisChat.filter(isShown).forEach(({ id }) => discard(id)));
  useEffect(() => dropShown(), [shown]);

  const unsent = ofThisChat.filter((entry) => !isShown(entry));
  const resume = useEffectEvent(() => {
    for (const entry of unsent) {
      if (entry.state === 'stored') discard(entry.id);
      if (entry.state === 'sending') deliver(entry);
    }
  });
  const hasOpened = shown !== undefined;
  useEffect(() => {
    if (hasOpened) resume();
  }, [hasOpened]);

  return { unsent, send, resend: deliver, discard };
}
