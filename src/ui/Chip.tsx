import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getToneColors, useTheme, type Tone } from '@src/theme';

import { getControlColors } from './controlColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** The look while not selected: `tonal` for a value or a suggestion, `translucent` on a hero. */
  variant?: 'secondary' | 'tonal' | 'translucent';
  icon?: IconName;
  iconTone?: Tone;
  /** Replaces the icon, for example with a small avatar. */
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** `radio` and `checkbox` report `isSelected` as checked; the others report it as selected. */
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

/** A filter, choice or value. It is 36 points tall inside a 44-point touch target. */
export function Chip({
  label,
  onPress,
  isSelected,
  variant = 'secondary',
  icon,
  iconTone,
  leading,
  trailingIcon,
  role = 'button',
  isDisabled,
  accessibilityLabel,
}: Props) {
  const theme = useTheme();
  const { color, ...surfaceStyle } = getControlColors(theme, isSelected ? 'primary' : variant);
  const iconColor = iconTone && !isSelected ? getToneColors(theme, iconTone).color : color;
  const isCheckable = role === 'radio' || role === 'checkbox';
  return (
    <Touchable
      role={role}
      onPress={onPress}
      isDisabled={isDisabled}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isCheckable ? Boolean(isSelected) : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      className="max-w-full py-1"
    >
      <View
        className="min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-chip border px-3 py-1"
        style={surfaceStyle}
      >
        {leading}
        {icon && <Icon name={icon} size={16} color={iconColor} />}
        <Text variant="calloutStrong" className="shrink" style={{ color }}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}
