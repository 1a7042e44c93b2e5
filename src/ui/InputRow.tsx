import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFontScale } from '@src/theme';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Input, type InputProps } from './Input';

interface Props extends Omit<InputProps, 'className'> {
  icon?: IconName;
  error?: string | null;
  trailing?: ReactNode;
}

const VERTICAL_PADDING = 15;
const LINE_HEIGHT = 20;

/** A text input as a row of a `CardGroup`. Its label is also the default placeholder. */
export function InputRow({ icon, error, trailing, ...inputProps }: Props) {
  const firstLineHeight = 2 * VERTICAL_PADDING + LINE_HEIGHT * useFontScale();
  return (
    <View className="px-3.5">
      <View className="flex-row items-start gap-3">
        {icon && (
          <View className="justify-center" style={{ height: firstLineHeight }}>
            <Icon name={icon} tone={error ? 'danger' : 'primary'} />
          </View>
        )}
        <Input
          placeholder={inputProps.label}
          {...inputProps}
          className="min-h-[50px] flex-1 px-0"
          style={[{ paddingVertical: VERTICAL_PADDING }, inputProps.style]}
        />
        {Boolean(trailing) && <View className="min-h-[50px] justify-center">{trailing}</View>}
      </View>
      <FieldError message={error} className="pb-3" />
    </View>
  );
}
