import type { ReactNode } from 'react';

import { Text, Touchable } from '@src/ui';

interface Props {
  /** An avatar, or an icon in a circle of the same size. */
  children: ReactNode;
  label: string;
  accessibilityLabel: string;
  /** Undefined makes the choice a plain button. */
  isSelected?: boolean;
  onPress: () => void;
}

/** One item of a `PersonPicker`: a picture above a short label. */
export function PersonChoice({ children, label, accessibilityLabel, isSelected, onPress }: Props) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="min-w-16 max-w-28 items-center gap-1.5 px-1 pt-1"
    >
      {children}
      <Text
        variant={isSelected ? 'secondaryStrong' : 'secondary'}
        tone={isSelected ? 'primary' : 'muted'}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}
