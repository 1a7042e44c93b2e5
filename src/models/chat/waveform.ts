import { MAX_WAVEFORM_LEVEL, WAVEFORM_BAR_COUNT } from '@domain/chat';

/** Quieter input draws as silence. */
const FLOOR_DECIBELS = -55;

export function convertDecibelsToLevel(decibels: number): number {
  const fraction = Math.min(Math.max(1 - decibels / FLOOR_DECIBELS, 0), 1);
  return Math.round(fraction * MAX_WAVEFORM_LEVEL);
}

/** Resamples any number of levels to `WAVEFORM_BAR_COUNT` bars, each the mean of its span. */
export function createWaveform(levels: readonly number[]): number[] {
  const step = levels.length / WAVEFORM_BAR_COUNT;
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, barIndex) => {
    const start = Math.floor(barIndex * step);
    const span = levels.slice(start, Math.max(Math.floor((barIndex + 1) * step), start + 1));
    return Math.round(span.reduce((sum, level) => sum + level, 0) / Math.max(span.length, 1));
  });
}
