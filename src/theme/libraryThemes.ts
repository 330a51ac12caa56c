import {
  DefaultTheme as NavigationDefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  configureFonts,
  DefaultTheme as PaperDefaultTheme,
  type MD3Theme,
} from 'react-native-paper';

import { brand, fonts, type Theme } from './tokens';

/** The default theme is light, so this sets every colour that Modal and Snackbar show. */
export function createPaperTheme({ colors, isDark }: Theme): MD3Theme {
  return {
    ...PaperDefaultTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal' } }),
    colors: {
      ...PaperDefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.border,
      error: colors.error,
      backdrop: brand.backdrop,
      inverseSurface: colors.text,
      inverseOnSurface: colors.surface,
      inversePrimary: isDark ? colors.onPrimary : colors.highlight,
    },
  };
}

export function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: NavigationDefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };
}
