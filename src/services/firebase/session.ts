import { onAuthStateChanged, signInWithCustomToken, signOut as endFirebaseSession } from 'firebase/auth';
import { firebase } from './connection';

export const watchSignedInUid = (listener: (uid: string | null) => void) =>
  onAuthStateChanged(firebase().auth, (user) => listener(user?.uid ?? null));

export const signInWithToken = (token: string) => signInWithCustomToken(firebase().auth, token);

export const signOut = () => endFirebaseSession(firebase().auth);
