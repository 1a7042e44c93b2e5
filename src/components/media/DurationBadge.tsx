import { View } from 'react-native';

import { useFormat } from '@src/i18n';
import { Icon, Text } from '@src/ui';

interface Props {
  durationMs: number | null;
}

/** Marks a video and gives its length, in the top corner of a `MediaImage`. */
export function DurationBadge({ durationMs }: Props) {
  const { formatSeconds } = useFormat();
  return (
    <View className="absolute right-1.5 top-1.5 flex-row items-center gap-1 rounded-chip bg-scrim px-2 py-0.5">
      <Icon name="play" size={10} tone="inverse" />
      {durationMs !== null && (
        <Text variant="secondaryStrong" tone="inverse" maxFontSizeMultiplier={1.3}>
          {formatSeconds(durationMs / 1000)}
        </Text>
      )}
    </View>
  );
}
