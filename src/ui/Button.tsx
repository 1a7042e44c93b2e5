import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@src/theme';

import { getControlColors, type ControlVariant } from './controlColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** `inverse` and `translucent` are for a hero or a photo. */
  variant?: ControlVariant;
  /** `large` is a screen's action; `small` sits inside a card or row and is shaped like a chip. */
  size?: 'large' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons have the same label. */
  accessibilityLabel?: string;
  className?: string;
}

/** A labelled action. It stretches in a column and takes its own width in a row. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  className = '',
}: Props) {
  const theme = useTheme();
  const { color, ...surfaceStyle } = getControlColors(theme, variant);
  const isLarge = size === 'large';
  return (
    <Touchable
      onPress={onPress}
      isDisabled={isDisabled || isLoading}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      className={`max-w-full ${isLarge ? '' : 'py-1'} ${className}`}
    >
      <View
        className={`flex-row items-center justify-center border ${
          isLarge
            ? 'min-h-[52px] gap-2 rounded-button px-4 py-2'
            : 'min-h-9 min-w-11 gap-1.5 rounded-chip px-3.5 py-1'
        }`}
        style={surfaceStyle}
      >
        {isLoading && <ActivityIndicator aria-hidden color={color} />}
        {icon && !isLoading && <Icon name={icon} size={isLarge ? 20 : 16} color={color} />}
        <Text
          variant={isLarge ? 'bodyStrong' : 'calloutStrong'}
          className="shrink text-center"
          style={{ color }}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
