import { MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { palette } from './palette';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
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
