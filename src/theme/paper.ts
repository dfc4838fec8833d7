import { DefaultTheme, type MD3Theme } from 'react-native-paper';
import { palette } from './palette';

// Under its other name, MD3LightTheme, the same theme pulls all of Paper into the bundle.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: palette.green,
    onPrimary: palette.white,
    background: palette.page,
    surface: palette.white,
    onSurface: palette.ink,
    surfaceVariant: palette.divider,
    outline: palette.outline,
    outlineVariant: palette.divider,
    error: palette.red,
    backdrop: palette.scrim,
  },
};
