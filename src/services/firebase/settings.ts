import type { FirebaseOptions } from 'firebase/app';

/** The project's settings from the build's environment. Throws, naming any that are missing. */
export function readFirebaseSettings(): FirebaseOptions {
  // Expo fills these in only where they are spelled out.
  const settings = {
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  const missing = Object.entries(settings).flatMap(([name, value]) => (value ? [] : name));
  if (missing.length > 0)
    throw new Error(`The app was built without ${missing.join(', ')}. See .env.example.`);
  return {
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}
