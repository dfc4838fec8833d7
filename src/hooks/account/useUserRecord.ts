import { watchRecord, type Watcher } from '@/services/firebase/records';
import type { User } from '@domain/records/member';
import { SECOND } from '@domain/time';
import { useLive } from '../useLive';

const PATIENCE = 10 * SECOND;

// On a signal too weak to fail, Firestore says nothing until Auth has timed out, which can take a minute.
function watchUser(uid: string, watcher: Watcher<User | null>) {
  const silence = setTimeout(watcher.onStale, PATIENCE);
  const stop = watchRecord('users', uid, {
    ...watcher,
    onData(user) {
      clearTimeout(silence);
      watcher.onData(user);
    },
    onError(refusal) {
      clearTimeout(silence);
      watcher.onError(refusal);
    },
  });
  return () => {
    clearTimeout(silence);
    stop();
  };
}

/** The signed-in uid's own document, live and stored. */
export const useUserRecord = (uid: string | null) =>
  useLive<User | null>(['users', uid], uid ? (watcher) => watchUser(uid, watcher) : null, { stored: true });
