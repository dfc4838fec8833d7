import { loadFirestore } from './loadFirestore';

/** Resets the SDK's retry backoff, which reaches a minute. On a phone, the SDK gets no connectivity events. */
export async function reconnectNow() {
  const sdk = await loadFirestore();
  await sdk.disableNetwork(sdk.getFirestore());
  await sdk.enableNetwork(sdk.getFirestore());
}
