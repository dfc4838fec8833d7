// A phone-width column above the keyboard, on a drawn backdrop when the window is wider.
import { CARD_SHADOW, COLUMN_WIDTH } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import { paperTheme } from '@/theme/paper';
import { StatusBar } from 'expo-status-bar';
import { useReducer, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';
import { SheetCountContext } from './Sheet';

export function AppShell({ children }: PropsWithChildren) {
  const [openSheets, countSheets] = useReducer((count: number, change: number) => count + change, 0);
  const covered = openSheets > 0;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.window}>
      <StatusBar style="dark" />
      {useWindowDimensions().width > COLUMN_WIDTH && (
        <Svg
          aria-hidden
          width="100%"
          height="45%"
          viewBox="0 0 100 40"
          preserveAspectRatio="none"
          style={styles.hills}
        >
          <Path d="M0 12Q18 0 42 12T100 6V40H0Z" fill={palette.hillFar} opacity={0.45} />
          <Path d="M0 28Q25 32 55 22T100 20V40H0Z" fill={palette.hillMiddle} opacity={0.35} />
        </Svg>
      )}
      <View style={styles.column}>
        <SheetCountContext value={countSheets}>
          <PaperProvider theme={paperTheme}>
            {/* `inert` also keeps a browser's keyboard focus out. */}
            <View style={styles.pages} aria-hidden={covered} {...{ inert: covered }}>
              {children}
            </View>
          </PaperProvider>
        </SheetCountContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.backdrop },
  hills: { position: 'absolute', bottom: 0 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
    backgroundColor: palette.page,
    boxShadow: CARD_SHADOW,
  },
  pages: { flex: 1 },
});
