import { Text as NativeText, type TextProps } from 'react-native';

import { getToneColors, useTheme, type TextVariant, type Tone } from '@src/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Layout and alignment only; `variant` and `tone` set the font and colour. */
  className?: string;
}

/** Text grows with the system's font scale up to this size, so that a title's words still fit. */
const MAX_FONT_SIZE = 44;

/** Text in the theme's font, scaled by the text-size setting. */
export function Text({ variant = 'body', tone = 'default', style, ...textProps }: Props) {
  const theme = useTheme();
  const variantStyle = theme.typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, MAX_FONT_SIZE / variantStyle.fontSize)}
      style={[variantStyle, { color: getToneColors(theme, tone).color }, style]}
      {...textProps}
    />
  );
}
