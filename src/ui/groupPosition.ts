export type GroupPosition = 'only' | 'first' | 'middle' | 'last';

export function getGroupPosition(index: number, rowCount: number): GroupPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}
