import { useWindowDimensions } from 'react-native';

import { useTheme } from './ThemeContext';

/** Returns the system's font scale times the text-size setting, for layouts that grow with text. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * useTheme().textScale;
}
