import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { vars } from 'nativewind';
import { useMemo } from 'react';
// Paper's Babel plugin has no mapping for `MD3LightTheme`, so that name would bundle all of Paper.
import { configureFonts, DefaultTheme as PaperTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './createTheme';
import { useTheme } from './ThemeContext';

/** Returns the style that defines the CSS variables named in tailwind.config.js. */
export function createVariableStyle({ colors, radii }: Theme) {
  return vars(
    Object.fromEntries([
      ...Object.entries(colors).map(([name, color]) => [`--color-${name}`, color]),
      ...Object.entries(radii).map(([name, radius]) => [`--radius-${name}`, `${radius}px`]),
    ]),
  );
}

export function createPaperTheme({ colors, radii, typography }: Theme): MD3Theme {
  return {
    ...PaperTheme,
    roundness: radii.tile,
    fonts: configureFonts({
      config: { fontFamily: typography.body.fontFamily, fontWeight: '400' },
    }),
    colors: {
      ...PaperTheme.colors,
      primary: colors.primary,
      onPrimary: colors.inverse,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.primary,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.border,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.danger,
      inverseSurface: colors.text,
      inverseOnSurface: colors.inverse,
      inversePrimary: colors.highlight,
      backdrop: colors.scrim,
    },
  };
}

/** Returns the `theme` prop of React Navigation's `NavigationContainer`. */
export function useNavigationTheme(): NavigationTheme {
  const { colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.warning,
      },
    }),
    [colors],
  );
}
