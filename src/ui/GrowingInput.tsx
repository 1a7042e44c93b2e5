import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '@src/theme';

import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface Props extends Omit<InputProps, 'className' | 'multiline' | 'style'> {
  value: string;
  padding: Pick<ViewStyle, 'paddingHorizontal' | 'paddingTop' | 'paddingBottom'>;
  /** Longer text scrolls. Without it, the input grows without limit. */
  maxLineCount?: number;
}

/** A text input that wraps. A hidden copy of its text sets its height. */
export function GrowingInput({ padding, maxLineCount, variant = 'body', ...inputProps }: Props) {
  const { lineHeight } = useTheme().typography[variant];
  return (
    <View>
      <View aria-hidden className="opacity-0" style={padding}>
        {/* The zero-width space keeps a last, empty line. */}
        <Text variant={variant} numberOfLines={maxLineCount}>
          {`${inputProps.value}\u200b`}
        </Text>
      </View>
      <Input
        {...inputProps}
        multiline
        variant={variant}
        style={[StyleSheet.absoluteFill, padding, { lineHeight }]}
      />
    </View>
  );
}
