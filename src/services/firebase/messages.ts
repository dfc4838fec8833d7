import type { ChatMessage } from '@domain/records/together';
import { serverTimestamp, setDoc, type FirestoreError } from 'firebase/firestore';
import { readRecord, recordRef, refusalOf } from './records';

type Outgoing = Omit<ChatMessage, 'storedAt'>;

const onTheirWay = new Map<string, Promise<void>>();

async function write(message: Outgoing) {
  try {
    await setDoc(recordRef('messages', message.id), { ...message, storedAt: serverTimestamp() });
  } catch (error) {
    // The rules refuse a second write, so a message whose receipt was lost also ends up here.
    if (!(await readRecord('messages', message.id))) throw refusalOf(error as FirestoreError);
  }
}

/** Stores a message once, however often it is sent. Offline, it waits for the connection. */
export function storeMessage(message: Outgoing) {
  const { id } = message;
  const sending = onTheirWay.get(id) ?? write(message).finally(() => onTheirWay.delete(id));
  onTheirWay.set(id, sending);
  return sending;
}
