import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { firebase } from './connection';

/** Firestore waits up to a minute between tries, and on a phone is not told that the network is back. */
export async function reconnectNow() {
  const { db } = firebase();
  await disableNetwork(db);
  await enableNetwork(db);
}
