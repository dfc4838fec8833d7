// The device's position. It is handed to the caller, and never stored or sent.
import { MINUTE, SECOND } from '@domain/time';
import type { Fix } from '@domain/venue/fix';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';

const FIX_WAIT = 5 * SECOND;
const RECENT = { maxAge: 2 * MINUTE };
// Without `maximumAge`, a browser answers with a position of any age.
const FRESH = { accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false, maximumAge: 0 };

async function currentFix(): Promise<Fix> {
  const { coords } = (await getLastKnownPositionAsync(RECENT)) ?? (await getCurrentPositionAsync(FRESH));
  return { point: { lat: coords.latitude, lon: coords.longitude } };
}

// `getCurrentPositionAsync` can wait for ever.
const fixInTime = () =>
  new Promise<Fix>((resolve, reject) => {
    const timer = setTimeout(() => resolve({ trouble: 'noFix' }), FIX_WAIT);
    void currentFix()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

/** Only with `mayAsk` does the system show its permission dialog. */
export async function locate({ mayAsk }: { mayAsk: boolean }): Promise<Fix> {
  try {
    if (!(await hasServicesEnabledAsync())) return { trouble: 'off' };
    const readPermission = mayAsk ? requestForegroundPermissionsAsync : getForegroundPermissionsAsync;
    const { status, canAskAgain } = await readPermission();
    if (status === 'undetermined') return { trouble: 'unasked' };
    if (status === 'denied') return { trouble: canAskAgain ? 'denied' : 'blocked' };
    return await fixInTime();
  } catch {
    return { trouble: 'noFix' };
  }
}

export const openSystemSettings = () => void Linking.openSettings();
