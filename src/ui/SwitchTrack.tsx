import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS, useTheme } from '@src/theme';

interface Props {
  value: boolean;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 18;

/** The drawing of a switch, without a touch target. */
export function SwitchTrack({ value }: Props) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TRANSITION_DURATION_MS }) },
    ],
  }));
  return (
    <View className={`w-[46px] rounded-full p-0.5 ${value ? 'bg-primary' : 'bg-outline'}`}>
      <Animated.View
        style={[
          {
            width: THUMB_SIZE,
            height: THUMB_SIZE,
            borderRadius: THUMB_SIZE / 2,
            backgroundColor: colors.inverse,
          },
          thumbStyle,
        ]}
      />
    </View>
  );
}
