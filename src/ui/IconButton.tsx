import { ActivityIndicator } from 'react-native';

import { getToneColors, useTheme, type Tone } from '@src/theme';

import { getControlColors } from './controlColors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** The screen-reader label. */
  label: string;
  onPress: () => void;
  /** `secondary` is the white disc of headers; `translucent` is for a hero or a photo. */
  variant?: 'secondary' | 'primary' | 'tonal' | 'plain' | 'translucent';
  /** Overrides the variant's icon colour. */
  tone?: Tone;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

/** A round 44-point button with an icon and no visible label. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  tone,
  isLoading = false,
  isDisabled = false,
  className = '',
}: Props) {
  const theme = useTheme();
  const { color: variantColor, backgroundColor } = getControlColors(theme, variant);
  const color = tone ? getToneColors(theme, tone).color : variantColor;
  return (
    <Touchable
      onPress={onPress}
      isDisabled={isDisabled || isLoading}
      aria-label={label}
      aria-busy={isLoading}
      className={`h-11 w-11 items-center justify-center rounded-full ${className}`}
      style={[{ backgroundColor }, variant === 'secondary' && theme.edgeStyle]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Touchable>
  );
}
