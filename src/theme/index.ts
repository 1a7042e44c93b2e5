export { THEME_NAMES } from '@domain/fields';

export type { Accent, Theme } from './createTheme';
export { loadThemeFonts } from './fonts';
export { useNavigationTheme } from './libraryThemes';
export { useTheme } from './ThemeContext';
export { ThemeProvider } from './ThemeProvider';
export {
  ACCENT_NAMES,
  getAccentName,
  MIN_TOUCH_SIZE,
  spacing,
  TRANSITION_DURATION_MS,
  type AccentName,
  type ThemeName,
} from './tokens';
export { getToneColors, type Tone } from './tones';
export { TEXT_SIZES, type TextSize, type TextVariant } from './typography';
export { useFontScale } from './useFontScale';
