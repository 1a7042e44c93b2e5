import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Input, type InputProps } from './Input';

interface Props extends Omit<InputProps, 'className'> {
  icon?: IconName;
  error?: string | null;
  trailing?: ReactNode;
}

/** A text input as a row of a `CardGroup`. Its label is also the default placeholder. */
export function InputRow({ icon, error, trailing, ...inputProps }: Props) {
  return (
    <View className="px-3.5">
      <View className="flex-row items-start gap-3">
        {icon && (
          <View className="h-[50px] justify-center">
            <Icon name={icon} tone={error ? 'danger' : 'primary'} />
          </View>
        )}
        <Input
          placeholder={inputProps.label}
          {...inputProps}
          className="min-h-[50px] flex-1 px-0 py-[15px]"
        />
        {Boolean(trailing) && <View className="min-h-[50px] justify-center">{trailing}</View>}
      </View>
      <FieldError message={error} className="pb-3" />
    </View>
  );
}
