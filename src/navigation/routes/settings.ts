import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TermsScreen } from '@/screens/settings/TermsScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';

export const settingsRoutes = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
};

export const legalRoutes = {
  Terms: { screen: TermsScreen, linking: 'terms' },
  Privacy: { screen: PrivacyScreen, linking: 'privacy' },
};
