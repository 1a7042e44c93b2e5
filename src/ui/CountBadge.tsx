import { View } from 'react-native';

import { Text } from './Text';

interface Props {
  /** Zero shows nothing; a number above 99 shows "99+". */
  count: number | string;
  /** Grey, for a muted chat. */
  isMuted?: boolean;
}

const MAX_COUNT = 99;

/** The number of unread or waiting items. */
export function CountBadge({ count, isMuted = false }: Props) {
  if (!count) return null;
  return (
    <View
      className={`min-h-[18px] min-w-[18px] items-center justify-center rounded-full px-[5px] ${
        isMuted ? 'bg-text-muted' : 'bg-warning'
      }`}
    >
      <Text variant="caption" tone="inverse" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {Number(count) > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
