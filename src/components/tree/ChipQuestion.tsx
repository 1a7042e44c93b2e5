import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow, Text } from '@src/ui';

interface Props<Value> {
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  /** Chips that follow the options. */
  children?: ReactNode;
}

/** A short question, answered by one of a row of chips. */
export function ChipQuestion<Value>({ title, options, value, onSelect, children }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={title} className="gap-1">
      <Text variant="overline" tone="muted">
        {title}
      </Text>
      <ChipRow>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onSelect(option.value)}
          />
        ))}
        {children}
      </ChipRow>
    </View>
  );
}
