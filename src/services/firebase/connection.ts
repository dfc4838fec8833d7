import { FUNCTIONS_REGION } from '@domain/calls';
import { getApp, initializeApp, type FirebaseOptions } from 'firebase/app';
import { getAuth, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { signInPersistence } from './signInPersistence';

export function connectFirebase(settings: FirebaseOptions) {
  initializeAuth(initializeApp(settings), { persistence: signInPersistence });
}

export const firebase = () => ({
  auth: getAuth(),
  functions: getFunctions(getApp(), FUNCTIONS_REGION),
});
