import { Linking } from 'react-native';

/** Opens the dialler. A device without one does nothing, so screens also print the number. */
export const dial = (number: string) =>
  void Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`).catch(() => {});
