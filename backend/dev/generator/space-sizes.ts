export const SPACE_SIZE_NAMES = ['empty', 'small', 'medium', 'large'] as const;
export type SpaceSizeName = (typeof SPACE_SIZE_NAMES)[number];

export interface SpaceSize {
  memberCount: number;
  /** People in the tree who have no account. */
  relativeCount: number;
  groupCount: number;
  memoCount: number;
  messageCount: number;
  albumItemCount: number;
  ledgerEntryCount: number;
}

function createRecordCounts(count: number) {
  return { memoCount: count, messageCount: count, albumItemCount: count, ledgerEntryCount: count };
}

export const SPACE_SIZES: Record<SpaceSizeName, SpaceSize> = {
  empty: { memberCount: 5, relativeCount: 0, groupCount: 0, ...createRecordCounts(0) },
  small: { memberCount: 5, relativeCount: 7, groupCount: 1, ...createRecordCounts(100) },
  medium: { memberCount: 10, relativeCount: 30, groupCount: 3, ...createRecordCounts(5000) },
  large: {
    memberCount: 50,
    relativeCount: 100,
    groupCount: 8,
    memoCount: 20_000,
    messageCount: 500_000,
    albumItemCount: 50_000,
    ledgerEntryCount: 20_000,
  },
};
