import { useId } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { COVER_PALETTES } from '@src/theme/coverPalettes';

interface Props {
  /** From 0 to `COVER_PRESET_COUNT` - 1. */
  preset: number;
  /** The size and corners. By default the cover fills its parent. */
  className?: string;
  style?: StyleProp<ViewStyle>;
}

interface Landscape {
  sun: readonly [x: number, y: number];
  /** The outlines of the far, middle and near ground, from x = 0 to x = 360. */
  ridges: readonly [string, string, string];
}

/** The sun and the skyline lie within y = 70-170, which a wide card's crop keeps. */
const LANDSCAPES = [
  {
    sun: [222, 98],
    ridges: [
      'M0 150C50 122 96 104 136 116s46 40 92 36 88-30 132-46',
      'M0 158c40 22 110 22 170 6s116-34 190-6',
      'M0 206c90-20 220-20 360 6',
    ],
  },
  {
    sun: [150, 100],
    ridges: [
      'M0 146c24-32 56-42 96-24s74 40 130 26 90-34 134-26',
      'M0 160c60 14 130 14 190-4s104-22 170 6',
      'M0 196c110-22 240-8 360 18',
    ],
  },
  {
    sun: [240, 102],
    ridges: [
      'M0 128c30-20 62-22 96-4s60 16 100 16h164',
      'M0 150q30-9 60 0t60 0 60 0 60 0 60 0 60 0',
      'M0 158c90 2 190 34 360 44',
    ],
  },
  {
    sun: [128, 98],
    ridges: [
      'M0 148l52-34q8-5 16 0l62 36 88-48q8-4 16 0l66 40 60-26',
      'M0 152c70-10 110 18 180 12s110-24 180-10',
      'M0 210c120-26 240-26 360-4',
    ],
  },
  {
    sun: [204, 100],
    ridges: [
      'M0 122c60-14 100 26 170 22s110-46 190-24',
      'M0 168c70-40 130-18 190-6s110 2 170-14',
      'M0 190c110 16 230-16 360 8',
    ],
  },
  {
    sun: [232, 96],
    ridges: [
      'M0 142l40-20 30 12 58-42q6-4 12 0l70 52 74-30q6-2 12 1l64 31',
      'M0 160l60-22q8-3 16 0l84 28 96-22q8-2 16 0l88 20',
      'M0 172c110-14 230-10 360 14',
    ],
  },
] as const satisfies readonly Landscape[];

/** A drawn landscape that crops to any shape, for a space without a cover photo. */
export function CoverArt({ preset, className = 'absolute inset-0', style }: Props) {
  const gradientId = useId();
  const palette = COVER_PALETTES[preset] ?? COVER_PALETTES[0];
  const { sun, ridges } = LANDSCAPES[preset] ?? LANDSCAPES[0];
  return (
    <View aria-hidden className={`overflow-hidden ${className}`} style={style}>
      <Svg width="100%" height="100%" viewBox="0 0 360 240" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0.1" x2="0" y2="0.68">
            <Stop offset={0} stopColor={palette.sky[0]} />
            <Stop offset={1} stopColor={palette.sky[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={240} fill={`url(#${gradientId})`} />
        <Circle cx={sun[0]} cy={sun[1]} r={20} fill={palette.sun} />
        {ridges.map((ridge, index) => (
          <Path key={ridge} d={`${ridge}V240H0z`} fill={palette.hills[index]} />
        ))}
      </Svg>
    </View>
  );
}
