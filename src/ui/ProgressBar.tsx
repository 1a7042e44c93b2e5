import { View } from 'react-native';

import { getToneColors, useTheme, type Tone } from '@src/theme';

interface Props {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  /** The screen-reader label. */
  label: string;
  /** `inverse` on a hero. */
  tone?: Tone;
  className?: string;
}

/** A thin meter. */
export function ProgressBar({ progress, label, tone = 'primary', className = '' }: Props) {
  const { color, tint } = getToneColors(useTheme(), tone);
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-2 overflow-hidden rounded-full ${className}`}
      style={{ backgroundColor: tint }}
    >
      <View
        className={`h-full rounded-full ${progress > 0 ? 'min-w-2' : ''}`}
        style={{ width: `${percent}%`, backgroundColor: color }}
      />
    </View>
  );
}
