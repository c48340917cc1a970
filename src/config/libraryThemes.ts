import { DarkTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colors, fontFamilies } from './theme';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: 'normal' } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.background,
    surface: colors.panel,
    onSurface: colors.textPrimary,
    surfaceVariant: colors.control,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.outline,
    error: colors.danger,
    backdrop: colors.backdrop,
  },
};

/** Screens are transparent, because the map lies beneath the navigators. */
export const navigationTheme: NavigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.transparent, card: colors.panel },
};
