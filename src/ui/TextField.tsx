import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface Props extends InputProps {
  error?: string | null;
  /** Shown below the field while there is no error. */
  hint?: string;
  icon?: IconName;
  /** Content inside the frame, after the input. */
  trailing?: ReactNode;
}

/** A framed text input with its label above and its error below. */
export function TextField({
  error,
  hint,
  icon,
  trailing,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-primary' : 'border-border';
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label" tone="muted" className="px-1">
        {inputProps.label}
      </Text>
      <View
        className={`flex-row items-center gap-2.5 rounded-button border-[1.5px] bg-surface px-3.5 ${
          error ? 'border-danger' : validBorderClassName
        }`}
      >
        {icon && <Icon name={icon} size={20} tone="muted" />}
        <Input
          {...inputProps}
          className={`flex-1 px-0 py-3 ${inputProps.multiline ? 'min-h-28' : 'min-h-[50px]'}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      <FieldError message={error} className="px-1" />
      {Boolean(hint) && !error && (
        <Text variant="secondary" tone="muted" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}
