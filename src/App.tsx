// The app's providers. An entry point hands in the Firebase settings, Billing and Push.
import { AppShell } from '@/components/layout/AppShell';
import { ConnectionProvider } from '@/contexts/ConnectionProvider';
import { DisplayProvider } from '@/contexts/DisplayProvider';
import { MemberCacheProvider } from '@/contexts/MemberCacheProvider';
import { OfflineUpkeep } from '@/contexts/OfflineUpkeep';
import { ServicesContext, type AppServices } from '@/contexts/ServicesContext';
import { SessionProvider } from '@/contexts/SessionContext';
import { AppNavigator } from '@/navigation/AppNavigator';
import { connectFirebase } from '@/services/firebase/connection';
import type { FirebaseOptions } from 'firebase/app';
import { SafeAreaProvider } from 'react-native-safe-area-context';

export function createApp({ firebase, ...services }: AppServices & { firebase: FirebaseOptions }) {
  connectFirebase(firebase);
  return function App() {
    return (
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <DisplayProvider>
            <MemberCacheProvider>
              <SessionProvider>
                <ConnectionProvider>
                  <OfflineUpkeep />
                  <AppShell>
                    <AppNavigator />
                  </AppShell>
                </ConnectionProvider>
              </SessionProvider>
            </MemberCacheProvider>
          </DisplayProvider>
        </ServicesContext>
      </SafeAreaProvider>
    );
  };
}
