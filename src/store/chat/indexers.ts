import type { RecordIndexers } from '@src/store/records';

/** Sorts above every sequence key, so that unsent messages follow the server's. */
export const UNSENT_KEY_PREFIX = '~';

export function formatSequenceKey(sequence: number): string {
  return String(Math.max(sequence, 0)).padStart(10, '0');
}

export const CHAT_INDEXERS: RecordIndexers = {
  block: (block) => ({ sortKey: block.createdAt }),
  report: (report) => ({ sortKey: report.createdAt }),
  // A message has `sequence` 0 until the server has numbered it.
  message: ({ chatId, sequence, sentAt }) => ({
    groupKey: chatId,
    sortKey: sequence > 0 ? formatSequenceKey(sequence) : UNSENT_KEY_PREFIX + sentAt,
  }),
};
