import { SECOND } from '@domain/time';
import pRetry from 'p-retry';

export type FirestoreSdk = typeof import('firebase/firestore');

let sdkPromise: Promise<FirestoreSdk> | undefined;

/**
 * Sign-in and cached screens render without the Firestore SDK, which is a quarter of the JavaScript, so it loads on
 * first use. On the web it is a separate download, and the app counts as offline until that succeeds.
 */
export function loadFirestore() {
  sdkPromise ??= pRetry(() => import('firebase/firestore'), { forever: true, maxTimeout: 5 * SECOND });
  return sdkPromise;
}
