import dayjs from 'dayjs';

import type { Message } from '@src/lib/api/generated';

import { countsAsUnread, isDelivered, isHiddenFrom, type ChatViewer } from './messageRules';

/** One sender's messages this close together share a name and an avatar. */
const RUN_GAP_MS = 5 * 60_000;

export type RoomRow<Item extends Message = Message> =
  | { type: 'day'; key: string; sentAt: string }
  | { type: 'unreadMarker'; key: string }
  | { type: 'notice'; key: string; message: Item }
  | { type: 'bubble'; key: string; message: Item; isRunStart: boolean; isRunEnd: boolean };

interface RowOptions {
  /** The sequences that were unread when the room opened, both inclusive. */
  unreadRange: { firstSequence: number; lastSequence: number };
  hasOlderMessages: boolean;
  /** Sequences that were once at the top. They keep their sender's name, and so their height. */
  pageStarts?: readonly number[];
}

/**
 * Returns the newest of `messages` (oldest first) that have no gap in `sequence`. The device can
 * also hold isolated older ones, such as a quoted message.
 */
export function selectContiguousMessages<Item extends Message>(messages: Item[]): Item[] {
  const gapIndex = messages.findLastIndex((message, index) => {
    const previous = messages[index - 1];
    return previous && isDelivered(message) && message.sequence !== previous.sequence + 1;
  });
  return gapIndex < 0 ? messages : messages.slice(gapIndex);
}

export function buildRoomRows<Item extends Message>(
  messages: Item[],
  viewer: ChatViewer,
  { unreadRange, hasOlderMessages, pageStarts = [] }: RowOptions,
): RoomRow<Item>[] {
  const visibleMessages = messages.filter(
    (message) => message.state !== 'erased' && !isHiddenFrom(message, viewer),
  );
  const firstUnread = visibleMessages.find(
    (message) =>
      message.sequence >= unreadRange.firstSequence &&
      message.sequence <= unreadRange.lastSequence &&
      countsAsUnread(message, viewer),
  );
  const rows: RoomRow<Item>[] = [];
  let previousDay = '';

  for (const message of visibleMessages) {
    const { id: key, sentAt } = message;
    const day = dayjs(sentAt).format('YYYY-MM-DD');
    // An unsent message has the time of writing, which can precede that of the message above it.
    if (day > previousDay) {
      rows.push({ type: 'day', key: day, sentAt });
      previousDay = day;
    }
    if (message === firstUnread) rows.push({ type: 'unreadMarker', key: 'unreadMarker' });
    if (message.state !== 'sent' || message.type === 'nudge') {
      rows.push({ type: 'notice', key, message });
      continue;
    }
    const previous = rows.at(-1);
    const continuesRun =
      previous?.type === 'bubble' &&
      !pageStarts.includes(message.sequence) &&
      previous.message.senderId === message.senderId &&
      Date.parse(sentAt) - Date.parse(previous.message.sentAt) < RUN_GAP_MS;
    if (continuesRun) previous.isRunEnd = false;
    rows.push({ type: 'bubble', key, message, isRunStart: !continuesRun, isRunEnd: true });
  }
  // The list keeps its position by its first visible row, which an older page must not move.
  return hasOlderMessages ? rows.slice(1) : rows;
}
