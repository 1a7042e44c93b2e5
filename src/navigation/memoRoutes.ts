import type { OccurrenceKey } from '@src/hooks/memos/useOccurrence';
import type { MemoPrefill } from '@src/models/memos/memoDraft';
import { MemoDetailScreen } from '@src/screens/memos/MemoDetailScreen';
import { MemoEditorScreen } from '@src/screens/memos/MemoEditorScreen';
import { MemoHistoryScreen } from '@src/screens/memos/MemoHistoryScreen';
import { MemoSearchScreen } from '@src/screens/memos/MemoSearchScreen';

import { EDITOR_OPTIONS, type ScreenDefinitions } from './screenDefinition';

export type MemoRoutes = {
  /** With `memoId` it edits that memo; otherwise it adds one. */
  MemoEditor: (MemoPrefill & Partial<OccurrenceKey>) | undefined;
  MemoDetail: OccurrenceKey;
  MemoHistory: { memoId: string };
  MemoSearch: undefined;
};

export const MEMO_SCREENS: ScreenDefinitions<MemoRoutes> = {
  MemoEditor: { getComponent: () => MemoEditorScreen, options: EDITOR_OPTIONS },
  MemoDetail: { getComponent: () => MemoDetailScreen },
  MemoHistory: { getComponent: () => MemoHistoryScreen },
  MemoSearch: { getComponent: () => MemoSearchScreen },
};
