import type { Theme } from '@src/theme';

export type ControlVariant =
  | 'primary'
  | 'secondary'
  | 'tonal'
  | 'plain'
  | 'danger'
  | 'dangerPlain'
  | 'inverse'
  | 'translucent';

interface ControlColors {
  color: string;
  backgroundColor: string;
  borderColor: string;
}

function createColors(color: string, backgroundColor = 'transparent'): ControlColors {
  return { color, backgroundColor, borderColor: 'transparent' };
}

/** Returns the colours that buttons and chips share for `variant`. */
export function getControlColors({ colors }: Theme, variant: ControlVariant): ControlColors {
  switch (variant) {
    case 'primary':
      return createColors(colors.inverse, colors.primary);
    case 'secondary':
      return { ...createColors(colors.text, colors.surface), borderColor: colors.border };
    case 'tonal':
      return createColors(colors.primary, colors.primaryTint);
    case 'plain':
      return createColors(colors.primary);
    case 'danger':
      return createColors(colors.inverse, colors.danger);
    case 'dangerPlain':
      return createColors(colors.danger);
    case 'inverse':
      return createColors(colors.primary, colors.inverse);
    case 'translucent':
      return createColors(colors.inverse, colors.inverseTint);
  }
}
