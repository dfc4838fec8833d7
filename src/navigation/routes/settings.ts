import { useSession } from '@/contexts/SessionContext';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { FarewellScreen } from '@/screens/settings/FarewellScreen';
import { PrivacyScreen, TermsScreen } from '@/screens/settings/LegalDocument';
import { LicencesScreen } from '@/screens/settings/LicencesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

const useIsLeaving = () => ['deleting', 'deleted'].includes(useSession().stage);

export const settingsRoutes = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
  DeleteAccount: { screen: DeleteAccountScreen, linking: 'settings/delete-account' },
};

/** Those that need no membership. */
export const legalRoutes = {
  Farewell: { screen: FarewellScreen, linking: 'goodbye', if: useIsLeaving },
  Terms: { screen: TermsScreen, linking: 'terms' },
  Privacy: { screen: PrivacyScreen, linking: 'privacy' },
  Licences: { screen: LicencesScreen, linking: 'licences' },
};
