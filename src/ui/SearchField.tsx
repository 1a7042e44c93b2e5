import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '@src/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface Props extends Omit<InputProps, 'label'> {
  value: string;
  onChangeText: (text: string) => void;
  /** The screen-reader label; "Search" by default. */
  label?: string;
}

/** A search box with a clear button. */
export function SearchField({ label, className = '', ...inputProps }: Props) {
  const { t } = useTranslation();
  const { edgeStyle } = useTheme();
  return (
    <View
      className={`flex-row items-center gap-2 rounded-chip bg-surface pl-3.5 ${className}`}
      style={edgeStyle}
    >
      <Icon name="search" size={19} tone="muted" />
      <Input
        role="searchbox"
        label={label ?? t('actions.search')}
        placeholder={label ?? t('actions.search')}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...inputProps}
        className="min-h-11 flex-1 py-2 pl-0 pr-2"
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          tone="muted"
          label={t('actions.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
