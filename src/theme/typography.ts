import type { TextStyle } from 'react-native';

import type { Language } from '@domain/fields';

import type { ThemeName } from './tokens';

export const TEXT_SIZES = ['standard', 'large', 'largest'] as const;
export type TextSize = (typeof TEXT_SIZES)[number];

/** Multiplies the system's font scale. */
export const TEXT_SCALES: Record<TextSize, number> = { standard: 1, large: 1.15, largest: 1.3 };

export type FontFamily =
  | 'Rubik_400Regular'
  | 'Rubik_500Medium'
  | 'Rubik_600SemiBold'
  | 'SourceSerif4_400Regular'
  | 'SourceSerif4_600SemiBold'
  | 'IBMPlexMono_500Medium'
  | 'NotoSerifSC_700Bold'
  | 'NotoSerifTC_700Bold';

type FontRole = 'heading' | 'body' | 'strong' | 'label' | 'figure';
/** A role without a family uses the system font. */
export type FontSet = Partial<Record<FontRole, FontFamily>>;

const SERIF_HEADING_FONTS: Record<Language, FontFamily> = {
  en: 'SourceSerif4_600SemiBold',
  'zh-Hans': 'NotoSerifSC_700Bold',
  'zh-Hant': 'NotoSerifTC_700Bold',
};

/** Chinese characters in a Latin family fall back to the system's Chinese font. */
export function getFontSet(themeName: ThemeName, language: Language): FontSet {
  const serifHeading = SERIF_HEADING_FONTS[language];
  const rubik = {
    body: 'Rubik_400Regular',
    strong: 'Rubik_500Medium',
    figure: 'Rubik_500Medium',
  } as const;
  switch (themeName) {
    case 'modern':
      // A Chinese fallback from Rubik has the regular weight, so headings use the system font.
      if (language !== 'en') return { ...rubik, label: 'Rubik_500Medium' };
      return { ...rubik, heading: 'Rubik_600SemiBold', label: 'Rubik_500Medium' };
    case 'heritage':
      return { ...rubik, heading: serifHeading, label: serifHeading };
    case 'archive':
      return {
        heading: serifHeading,
        body: 'SourceSerif4_400Regular',
        strong: 'SourceSerif4_600SemiBold',
        label: 'IBMPlexMono_500Medium',
        figure: 'IBMPlexMono_500Medium',
      };
  }
}

interface VariantDefinition {
  role: FontRole;
  size: number;
  lineHeight: number;
  style?: TextStyle;
}

const VARIANTS = {
  display: { role: 'heading', size: 34, lineHeight: 42 },
  pageTitle: { role: 'heading', size: 28, lineHeight: 35 },
  title: { role: 'heading', size: 24, lineHeight: 31 },
  heroTitle: { role: 'heading', size: 21, lineHeight: 28 },
  barTitle: { role: 'heading', size: 18, lineHeight: 24 },
  sectionTitle: { role: 'heading', size: 16, lineHeight: 22 },
  body: { role: 'body', size: 16, lineHeight: 22 },
  bodyStrong: { role: 'strong', size: 16, lineHeight: 22 },
  amount: { role: 'figure', size: 16, lineHeight: 22, style: { fontVariant: ['tabular-nums'] } },
  callout: { role: 'body', size: 14, lineHeight: 20 },
  calloutStrong: { role: 'strong', size: 14, lineHeight: 20 },
  secondary: { role: 'body', size: 13, lineHeight: 18 },
  secondaryStrong: { role: 'strong', size: 13, lineHeight: 18 },
  label: { role: 'label', size: 13, lineHeight: 18 },
  overline: {
    role: 'label',
    size: 12,
    lineHeight: 16,
    style: { letterSpacing: 0.5, textTransform: 'uppercase' },
  },
  caption: { role: 'strong', size: 11, lineHeight: 15 },
} satisfies Record<string, VariantDefinition>;

export type TextVariant = keyof typeof VARIANTS;
export type Typography = Record<TextVariant, TextStyle & { fontSize: number; lineHeight: number }>;

/** `fontSet` is null while no font has loaded, which selects the system font. */
export function createTypography(fontSet: FontSet | null, textScale: number): Typography {
  const entries = Object.entries<VariantDefinition>(VARIANTS).map(([variant, definition]) => [
    variant,
    {
      fontFamily: fontSet?.[definition.role],
      ...(definition.role === 'heading' && !fontSet?.heading && { fontWeight: '600' }),
      fontSize: Math.round(definition.size * textScale),
      lineHeight: Math.round(definition.lineHeight * textScale),
      ...definition.style,
    },
  ]);
  return Object.fromEntries(entries) as Typography;
}
