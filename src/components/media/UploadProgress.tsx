import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@src/theme';
import { Icon } from '@src/ui';

const SIZE = 40;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 15, strokeWidth: 3, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface Props {
  /** From 0 to 1. */
  progress: number;
}

/** A ring that fills as a file uploads. */
export function UploadProgress({ progress }: Props) {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      className="absolute h-10 w-10 items-center justify-center rounded-full bg-scrim"
    >
      <View className="absolute -rotate-90">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.inverseTint} />
          <Circle
            {...RING}
            stroke={colors.inverse}
            strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Icon name="arrow-up" size={16} tone="inverse" />
    </View>
  );
}
