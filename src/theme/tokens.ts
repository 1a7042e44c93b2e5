import type { THEME_NAMES } from '@domain/fields';

export type ThemeName = (typeof THEME_NAMES)[number];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

/** The smallest width and height of a touch target, in points. */
export const MIN_TOUCH_SIZE = 44;
export const TRANSITION_DURATION_MS = 220;

export const ACCENT_NAMES = ['teal', 'blue', 'rose', 'amber', 'violet', 'green'] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];

/** Colours of people, memo kinds and ledger categories. */
export const ACCENT_COLORS: Record<AccentName, string> = {
  teal: '#17756B',
  blue: '#2F62B5',
  rose: '#B23A62',
  amber: '#96600A',
  violet: '#6A4BB5',
  green: '#3D7330',
};

/** Returns the accent of a person's `colorIndex`; indexes past the last accent wrap around. */
export function getAccentName(colorIndex: number): AccentName {
  return ACCENT_NAMES[colorIndex % ACCENT_NAMES.length] ?? 'teal';
}

export const SHARED_COLORS = {
  /** Text and icons on primary, accent, hero and media backgrounds. */
  inverse: '#FFFFFF',
  /** Translucent fill of controls and tracks on those backgrounds. */
  inverseTint: 'rgba(255, 255, 255, 0.16)',
  danger: '#B3261E',
  /** The logo's lantern and the warm detail of illustrations. Never a text colour. */
  highlight: '#F6B667',
  /** Background of the camera and the full-screen viewer. */
  media: '#000000',
  /** Behind sheets and dialogs, and behind text on a photo. */
  scrim: 'rgba(12, 16, 16, 0.56)',
};

const PILL_RADIUS = 999;

export interface ThemeTokens {
  colors: {
    background: string;
    surface: string;
    text: string;
    textMuted: string;
    border: string;
    primary: string;
    primaryTint: string;
    warning: string;
    warningTint: string;
    success: string;
  };
  heroGradient: readonly [string, string];
  radii: { card: number; hero: number; button: number; tile: number; chip: number; sheet: number };
  /** The share of the text colour mixed into each accent, which keeps 4.5:1 on a darker page. */
  accentShade: number;
  edge: 'shadow' | 'hairline';
  heroMotif: 'circles' | 'waves' | 'postmark';
  badgeShape: 'pill' | 'seal' | 'stamp';
}

export const THEME_TOKENS: Record<ThemeName, ThemeTokens> = {
  modern: {
    colors: {
      background: '#F4F6F5',
      surface: '#FFFFFF',
      text: '#14201F',
      textMuted: '#566563',
      border: '#E1E7E5',
      primary: '#0B4F4A',
      primaryTint: '#E0EFEC',
      warning: '#B04A14',
      warningTint: '#FBEBDF',
      success: '#1D7044',
    },
    heroGradient: ['#0B4F4A', '#1B766B'],
    radii: { card: 18, hero: 22, button: 16, tile: 12, chip: PILL_RADIUS, sheet: 28 },
    accentShade: 0,
    edge: 'shadow',
    heroMotif: 'circles',
    badgeShape: 'pill',
  },
  heritage: {
    colors: {
      background: '#F8F1E4',
      surface: '#FFFBF2',
      text: '#2B1A14',
      textMuted: '#6C5748',
      border: '#E7D8BF',
      primary: '#A3281F',
      primaryTint: '#F7E2D8',
      warning: '#7D5A10',
      warningTint: '#F4E7C6',
      success: '#2F6B4F',
    },
    heroGradient: ['#861C17', '#B23527'],
    radii: { card: 12, hero: 16, button: 12, tile: 10, chip: 8, sheet: 18 },
    accentShade: 0.05,
    edge: 'hairline',
    heroMotif: 'waves',
    badgeShape: 'seal',
  },
  archive: {
    colors: {
      background: '#ECE5D6',
      surface: '#F9F5EA',
      text: '#262219',
      textMuted: '#5F5645',
      border: '#CFC3A8',
      primary: '#2C4668',
      primaryTint: '#DFE2E2',
      warning: '#8F3A22',
      warningTint: '#EEDCCB',
      success: '#44612F',
    },
    heroGradient: ['#342D21', '#55492F'],
    radii: { card: 4, hero: 8, button: 4, tile: 4, chip: 3, sheet: 8 },
    accentShade: 0.1,
    edge: 'hairline',
    heroMotif: 'postmark',
    badgeShape: 'stamp',
  },
};
