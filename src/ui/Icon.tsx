import Ionicons from '@expo/vector-icons/Ionicons';

import { getToneColors, useTheme, type Tone } from '@src/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A colour from the theme; overrides `tone`. */
  color?: string;
  /** Set only where no adjacent text says the same; without it the icon is decorative. */
  label?: string;
}

/** An Ionicons glyph: outline by default, filled when selected. */
export function Icon({ name, size = 22, tone = 'default', color, label }: Props) {
  const theme = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={color ?? getToneColors(theme, tone).color}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
