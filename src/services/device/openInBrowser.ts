import { Linking } from 'react-native';

export const openInBrowser = (address: string) => Linking.openURL(address);
