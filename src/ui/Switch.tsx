import type { ReactNode } from 'react';

import { SwitchTrack } from './SwitchTrack';
import { Touchable } from './Touchable';

export interface SwitchProps {
  /** The screen-reader label. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
  /** Content before the track that is part of the touch target. */
  children?: ReactNode;
  className?: string;
}

/** An on-off control. In a card, use `SwitchRow`. */
export function Switch({
  label,
  value,
  onValueChange,
  isDisabled,
  children,
  className = 'min-h-11',
}: SwitchProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onValueChange(!value)}
      className={`flex-row items-center gap-3 ${className}`}
    >
      {children}
      <SwitchTrack value={value} />
    </Touchable>
  );
}
