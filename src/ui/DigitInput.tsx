import { useState } from 'react';
import { View } from 'react-native';

import { extractDigits } from './digits';
import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface Props extends Omit<InputProps, 'style' | 'className' | 'onFocus' | 'onBlur'> {
  /** The number of boxes. */
  length: number;
  value: string;
  /** Receives ASCII digits only. */
  onChangeText: (digits: string) => void;
  error?: string | null;
}

/** iOS delivers no touches to a view whose opacity is 0.01 or less. */
const INPUT_STYLE = { opacity: 0.02, color: 'transparent' };

/** One box per digit, over a single input, so that paste and one-time-code autofill work. */
export function DigitInput({ length, value, onChangeText, error, ...inputProps }: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : -1;

  function getBorderClassName(index: number): string {
    if (error) return 'border-2 border-danger';
    return index === activeIndex ? 'border-2 border-primary' : 'border border-border';
  }

  return (
    <View className="gap-3">
      <View>
        <View aria-hidden className="flex-row justify-center gap-2">
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              className={`max-w-[68px] flex-1 items-center justify-center rounded-button bg-surface ${
                length > 4 ? 'min-h-16' : 'min-h-20'
              } ${getBorderClassName(index)}`}
            >
              <Text variant={length > 4 ? 'pageTitle' : 'display'}>{value[index]}</Text>
              {index === activeIndex && index === value.length && (
                <View className="absolute h-8 w-0.5 bg-primary" />
              )}
            </View>
          ))}
        </View>
        <Input
          inputMode="numeric"
          caretHidden
          {...inputProps}
          value={value}
          onChangeText={(text) => onChangeText(extractDigits(text, length))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="absolute left-0 top-0 h-full w-full"
          style={INPUT_STYLE}
        />
      </View>
      <FieldError message={error} className="justify-center" />
    </View>
  );
}
