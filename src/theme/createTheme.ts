import type { ViewStyle } from 'react-native';

import { blendColors } from './color';
import {
  ACCENT_COLORS,
  ACCENT_NAMES,
  SHARED_COLORS,
  THEME_TOKENS,
  type AccentName,
  type ThemeName,
} from './tokens';
import { createTypography, TEXT_SCALES, type FontSet, type TextSize } from './typography';

export interface Accent {
  color: string;
  /** Opaque, so that a shadow or a parent's colour does not show through it. */
  tint: string;
}

const CARD_SHADOW = '0 2px 2px -1px rgba(20, 32, 31, 0.07)';
const FLOATING_SHADOW = '0 6px 14px rgba(20, 24, 24, 0.26)';

/** Derives everything that components read from the tokens of `name`. */
export function createTheme(name: ThemeName, textSize: TextSize, fontSet: FontSet | null) {
  const tokens = THEME_TOKENS[name];
  const { surface, primary, primaryTint, text, textMuted, success, border } = tokens.colors;
  const textScale = TEXT_SCALES[textSize];
  const accentEntries = ACCENT_NAMES.map((accentName) => {
    const baseColor = ACCENT_COLORS[accentName];
    const color = blendColors(text, baseColor, tokens.accentShade);
    return [accentName, { color, tint: blendColors(baseColor, surface, 0.11) }];
  });
  const edgeStyle: ViewStyle =
    tokens.edge === 'shadow' ? { boxShadow: CARD_SHADOW } : { borderWidth: 1, borderColor: border };
  const floatingStyle: ViewStyle = { boxShadow: FLOATING_SHADOW };

  return {
    ...tokens,
    name,
    colors: {
      ...tokens.colors,
      ...SHARED_COLORS,
      /** Empty check circles, switches that are off and connectors: 3:1 against the surface. */
      outline: blendColors(textMuted, surface, 0.72),
      primarySoft: blendColors(primary, primaryTint, 0.13),
      primaryMedium: blendColors(primary, primaryTint, 0.5),
      successTint: blendColors(success, surface, 0.11),
      dangerTint: blendColors(SHARED_COLORS.danger, surface, 0.1),
    },
    accents: Object.fromEntries(accentEntries) as Record<AccentName, Accent>,
    /** The edge of a card: a soft shadow or a hairline. */
    edgeStyle,
    /** The shadow of a control that floats above content. */
    floatingStyle,
    textSize,
    textScale,
    typography: createTypography(fontSet, textScale),
  };
}

export type Theme = ReturnType<typeof createTheme>;
