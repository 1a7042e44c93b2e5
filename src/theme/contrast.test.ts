import { THEME_NAMES } from '@domain/fields';

import { createTheme } from './createTheme';
import { ACCENT_NAMES } from './tokens';
import { getToneColors } from './tones';

const TEXT_TONES = [
  'default',
  'muted',
  'primary',
  'success',
  'warning',
  'danger',
  ...ACCENT_NAMES,
] as const;

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrast(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrast(foreground: string, backgrounds: readonly string[]): string[] {
  return backgrounds.filter((background) => getContrast(foreground, background) < 4.5);
}

describe.each(THEME_NAMES)('the %s theme', (themeName) => {
  const theme = createTheme(themeName, 'standard', null);
  const { colors } = theme;
  const tones = TEXT_TONES.map((tone) => ({ tone, ...getToneColors(theme, tone) }));

  it.each(tones)('has 4.5:1 for $tone text on a card, the page and its tint', ({ color, tint }) => {
    expect(findLowContrast(color, [colors.surface, colors.background, tint])).toEqual([]);
  });

  it('has 4.5:1 for muted text on every tint', () => {
    const tints = tones.map(({ tint }) => tint);

    expect(findLowContrast(colors.textMuted, tints)).toEqual([]);
  });

  it('has 4.5:1 for inverse text on the hero and every solid tone', () => {
    const backgrounds = [...theme.heroGradient, ...tones.map(({ color }) => color)];

    expect(findLowContrast(colors.inverse, backgrounds)).toEqual([]);
  });

  it('has 3:1 for the outline of a control', () => {
    expect(getContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
