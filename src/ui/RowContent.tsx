import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@src/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  /** A string is shown as muted secondary text. */
  subtitle?: ReactNode;
  icon?: IconName;
  iconTone?: Tone;
  /** Replaces the icon with an `IconTile` or an `Avatar`. */
  leading?: ReactNode;
  /** Muted text at the end. It moves below the title when both do not fit. */
  value?: string;
  /** Sets the title in the medium weight. True by default with `leading`. */
  isStrong?: boolean;
  isDestructive?: boolean;
  titleLineCount?: number;
}

/** The icon and text that `ListRow` and `SwitchRow` share. */
export function RowContent({
  title,
  subtitle,
  icon,
  iconTone = 'primary',
  leading,
  value,
  isStrong = Boolean(leading),
  isDestructive = false,
  titleLineCount,
}: RowContentProps) {
  return (
    <>
      {leading}
      {icon && <Icon name={icon} tone={isDestructive ? 'danger' : iconTone} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text
            variant={isStrong ? 'bodyStrong' : 'body'}
            tone={isDestructive ? 'danger' : 'default'}
            numberOfLines={titleLineCount}
            className="max-w-full"
          >
            {title}
          </Text>
          {Boolean(value) && (
            <Text tone="muted" className="max-w-full">
              {value}
            </Text>
          )}
        </View>
        {typeof subtitle === 'string'
          ? subtitle !== '' && (
              <Text variant="secondary" tone="muted">
                {subtitle}
              </Text>
            )
          : subtitle}
      </View>
    </>
  );
}
