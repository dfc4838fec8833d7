// A strip above the app, so that it covers nothing: the fake SMS and the dev panel.
import { palette } from '@/theme/palette';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { DeliveryBanner } from './DeliveryBanner';
import { DevPanel } from './DevPanel';
import { signInAs } from './stack';

// `/?login=UID` signs in as anyone.
const requestedLogin = new URLSearchParams(globalThis.location?.search).get('login');

export function DevFrame({ children }: PropsWithChildren) {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    void AsyncStorage.getItem('dev/panel').then((setting) => setShown(setting !== 'hidden'));
    if (requestedLogin) void signInAs(requestedLogin);
  }, []);
  return (
    <View style={styles.fill}>
      {shown && (
        <View style={styles.strip}>
          <DevPanel />
          <DeliveryBanner />
        </View>
      )}
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: { backgroundColor: palette.ink, alignItems: 'center', paddingTop: initialWindowMetrics?.insets.top },
});
