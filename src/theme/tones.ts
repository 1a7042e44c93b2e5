import type { Theme } from './createTheme';
import type { AccentName } from './tokens';

/** A foreground colour by meaning, or one of the accents. */
export type Tone =
  'default' | 'muted' | 'primary' | 'success' | 'warning' | 'danger' | 'inverse' | AccentName;

/** Returns the foreground colour of `tone` and the pale background that pairs with it. */
export function getToneColors({ colors, accents }: Theme, tone: Tone) {
  switch (tone) {
    case 'default':
      return { color: colors.text, tint: colors.background };
    case 'muted':
      return { color: colors.textMuted, tint: colors.background };
    case 'primary':
    case 'success':
    case 'warning':
    case 'danger':
    case 'inverse':
      return { color: colors[tone], tint: colors[`${tone}Tint`] };
    default:
      return accents[tone];
  }
}
