import { FUNCTIONS_REGION } from '@domain/calls';
import { getApp, initializeApp, type FirebaseOptions } from 'firebase/app';
import { getAuth, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { signInPersistence } from './signInPersistence';

export function connectFirebase(settings: FirebaseOptions) {
  initializeAuth(initializeApp(settings), { persistence: signInPersistence });
}

export const firebase = () => ({
  auth: getAuth(),
  db: getFirestore(),
  functions: getFunctions(getApp(), FUNCTIONS_REGION),
});
