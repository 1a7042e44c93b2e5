import { View } from 'react-native';

import { getToneColors, useTheme } from '@src/theme';

import { Icon, type IconName } from './Icon';
import type { LabelledAction } from './labelledAction';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
  warning: { tone: 'warning', icon: 'warning-outline' },
  danger: { tone: 'danger', icon: 'alert-circle-outline' },
  // The heritage theme's primary colour is red, which would read as an error.
  info: { tone: 'teal', icon: 'information-circle-outline' },
  success: { tone: 'success', icon: 'checkmark-circle-outline' },
} as const;

interface Props {
  message: string;
  variant?: keyof typeof VARIANTS;
  /** Replaces the variant's icon. */
  icon?: IconName;
  action?: LabelledAction;
  /** With two actions, such as Retry and Discard, both go below the message. */
  secondaryAction?: LabelledAction;
  className?: string;
}

/** A tinted notice within a screen. */
export function Banner({
  message,
  variant = 'warning',
  icon,
  action,
  secondaryAction,
  className = '',
}: Props) {
  const { tone, icon: variantIcon } = VARIANTS[variant];
  const { tint } = getToneColors(useTheme(), tone);
  const buttons = [secondaryAction, action].map(
    (buttonAction) =>
      buttonAction && (
        <Touchable
          key={buttonAction.label}
          onPress={buttonAction.onPress}
          className="min-h-11 min-w-11 items-center justify-center px-3"
        >
          <Text variant="calloutStrong" tone={tone} className="underline">
            {buttonAction.label}
          </Text>
        </Touchable>
      ),
  );
  return (
    <View
      className={`flex-row flex-wrap items-center justify-end rounded-tile ${className}`}
      style={{ backgroundColor: tint }}
    >
      <View
        accessible
        role={variant === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        className={`grow flex-row items-center gap-2 px-3 ${
          secondaryAction ? 'basis-full pt-2.5' : 'basis-52 py-2.5'
        }`}
      >
        <Icon name={icon ?? variantIcon} size={20} tone={tone} />
        <Text variant="callout" tone={tone} className="flex-1">
          {message}
        </Text>
      </View>
      {buttons}
    </View>
  );
}
