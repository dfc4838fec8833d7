import type { ChatMessage } from '@domain/records/together';
import type { FirestoreError } from 'firebase/firestore';
import { loadFirestore } from './loadFirestore';
import { getRecordRef, readRecord, toRefusal } from './records';

type Outgoing = Omit<ChatMessage, 'storedAt'>;

const pendingWrites = new Map<string, Promise<void>>();

async function writeMessage(message: Outgoing) {
  const sdk = await loadFirestore();
  try {
    await sdk.setDoc(getRecordRef(sdk, 'messages', message.id), {
      ...message,
      storedAt: sdk.serverTimestamp(),
    });
  } catch (error) {
    // The rules deny updates, so a retry after a lost acknowledgement also throws.
    if (!(await readRecord('messages', message.id))) throw toRefusal(error as FirestoreError);
  }
}

/** Stores a message once, however often it is sent. Offline, it waits for the connection. */
export function storeMessage(message: Outgoing) {
  const { id } = message;
  const sending = pendingWrites.get(id) ?? writeMessage(message).finally(() => pendingWrites.delete(id));
  pendingWrites.set(id, sending);
  return sending;
}
