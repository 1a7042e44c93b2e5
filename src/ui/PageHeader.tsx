import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useFontScale } from '@src/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** The small line above the title, usually the space's name. */
  eyebrow?: string;
  /** Adds a chevron and makes the eyebrow a button, whose touch target extends over the title. */
  onEyebrowPress?: () => void;
  /** Replaces `eyebrow` for screen readers. */
  eyebrowLabel?: string;
  /** An `IconButton` before the title. */
  leading?: ReactNode;
  /** Up to three `IconButton`s. */
  actions?: ReactNode;
}

/** The window's width, at the standard text size, that fits a two-word title beside two actions. */
const MIN_PAGE_TITLE_WIDTH = 280;

/** The large header of a tab or another top-level screen. */
export function PageHeader({
  title,
  eyebrow,
  onEyebrowPress,
  eyebrowLabel,
  leading,
  actions,
}: Props) {
  const isNarrow = useWindowDimensions().width / useFontScale() < MIN_PAGE_TITLE_WIDTH;
  const eyebrowText = (
    <Text variant="label" tone="muted" numberOfLines={1} className="shrink">
      {eyebrow}
    </Text>
  );
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2 pt-2">
      {leading}
      <View className="flex-1 items-start">
        {onEyebrowPress ? (
          <Touchable
            onPress={onEyebrowPress}
            aria-label={eyebrowLabel ?? eyebrow}
            className="z-10 -mb-[26px] max-w-full flex-row items-center gap-1 pb-[26px]"
          >
            {eyebrowText}
            <Icon name="chevron-down" size={14} tone="muted" />
          </Touchable>
        ) : (
          Boolean(eyebrow) && eyebrowText
        )}
        <Text role="heading" variant={isNarrow ? 'title' : 'pageTitle'} className="max-w-full">
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}
