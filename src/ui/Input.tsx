import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme, type TextVariant } from '@src/theme';

import { NO_OUTLINE_STYLE } from './layout';

/** There is no `maxLength`, which would cut pasted text silently: validate and show an error. */
export interface InputProps extends Omit<TextInputProps, 'maxLength'> {
  /** The screen-reader label. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A text input in the theme's font, without a frame. */
export function Input({ label, variant = 'body', style, ...inputProps }: InputProps) {
  const { colors, typography } = useTheme();
  const { fontFamily, fontWeight, fontSize } = typography[variant];
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      style={[
        { fontFamily, fontWeight, fontSize, color: colors.text, minWidth: 0 },
        // The enclosing field draws the focus state.
        NO_OUTLINE_STYLE,
        style,
      ]}
      {...inputProps}
    />
  );
}
