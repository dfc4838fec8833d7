import type { Device } from '@domain/records/payment';
import { Linking } from 'react-native';

export const checkoutDevice = (): Device => 'app';

/** The provider's page opens in the system's browser, so no card number passes through the app. */
export async function openCheckout(url: string) {
  await Linking.openURL(url);
}
