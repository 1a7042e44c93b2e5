import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import { use, useMemo, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import type { Language } from '@domain/fields';

import { createTheme } from './createTheme';
import { useFontSet } from './fonts';
import { createPaperTheme, createVariableStyle } from './libraryThemes';
import { ThemeContext } from './ThemeContext';
import type { ThemeName } from './tokens';
import type { TextSize } from './typography';

interface Props {
  themeName: ThemeName;
  /** Selects the Chinese heading font. */
  language: Language;
  textSize: TextSize;
  children: ReactNode;
}

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons name={name as keyof typeof Ionicons.glyphMap} color={color} size={size} />
  ),
};

/**
 * Applies a theme to its subtree. The outermost provider fills the screen and configures Paper and
 * the status bar; a nested one takes the size of its content, as a live preview needs.
 */
export function ThemeProvider({ themeName, language, textSize, children }: Props) {
  const isNested = use(ThemeContext) !== null;
  const fontSet = useFontSet(themeName, language);
  const theme = useMemo(
    () => createTheme(themeName, textSize, fontSet),
    [themeName, textSize, fontSet],
  );
  const variableStyle = useMemo(() => createVariableStyle(theme), [theme]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      {isNested ? (
        <View style={variableStyle}>{children}</View>
      ) : (
        <View className="flex-1 bg-background" style={variableStyle}>
          <StatusBar style="dark" />
          <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
            {children}
          </PaperProvider>
        </View>
      )}
    </ThemeContext>
  );
}
