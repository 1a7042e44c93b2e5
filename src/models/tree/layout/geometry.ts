/** All lengths are in points at a zoom of 1. */
export const NODE_WIDTH = 88;
export const NODE_HEIGHT = 100;
export const COLUMN_PITCH = NODE_WIDTH + 12;
export const ROW_GAP = 42;
export const ROW_PITCH = NODE_HEIGHT + ROW_GAP;

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

export function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
