import { useChatSummaries } from './useChatSummaries';

/** Counts the unread messages of every chat in a space, muted ones included. */
export function useUnreadCount(spaceId: string): number {
  const summaries = useChatSummaries(spaceId).data ?? [];
  return summaries.reduce((total, summary) => total + summary.unreadCount, 0);
}
