import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent } from 'react-native';

import { isDelivered } from '@src/models/chat/messageRules';
import { spacing, useTheme } from '@src/theme';
import { IconButton } from '@src/ui';

import { RoomRowView, type StoredRoomRow } from './RoomRowView';

const FOLLOWING_OPTIONS = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };
/**
 * Near the end, FlashList scrolls there after any change of rows, older ones included, which would
 * undo a jump to a quoted message. A scroll that it has already planned must end before the jump.
 */
const JUMPING_OPTIONS = { startRenderingFromBottom: true, animateAutoScrollToBottom: false };
const CONTENT_STYLE = { paddingBottom: spacing.md };
/** In points from the end, past which the jump button shows. */
const JUMP_DISTANCE = 300;
/** After new rows, FlashList restores its position and ignores scrolling for 100 ms. */
const SETTLE_DELAY_MS = 250;
const HIGHLIGHT_DURATION_MS = 2000;

interface Props {
  rows: StoredRoomRow[];
  header: ReactElement;
  isLoadingHistory: boolean;
  /** The message to scroll to and mark, as soon as it is among `rows`. */
  highlightedId: string | null;
  onHighlightEnd: () => void;
  onStartReached: () => void;
}

function getRowType(row: StoredRoomRow): string {
  return row.type === 'bubble' ? row.message.type : row.type;
}

/** A room's history. It opens at the first unread message, or else at the latest. */
export function MessageList({
  rows,
  header,
  isLoadingHistory,
  highlightedId,
  onHighlightEnd,
  onStartReached,
}: Props) {
  const { t } = useTranslation('chat');
  const { floatingStyle } = useTheme();
  const listRef = useRef<FlashListRef<StoredRoomRow>>(null);
  const [markerIndex] = useState(() => rows.findIndex((row) => row.type === 'unreadMarker'));
  const [isAwayFromEnd, setIsAwayFromEnd] = useState(false);
  const highlightedIndex = rows.findIndex((row) => row.key === highlightedId);
  const lastRow = rows.at(-1);
  const unsentId = lastRow?.type === 'bubble' && !isDelivered(lastRow.message) && lastRow.key;
  const endHighlight = useEffectEvent(onHighlightEnd);

  useEffect(() => {
    if (unsentId) listRef.current?.scrollToEnd({ animated: true });
  }, [unsentId]);

  useEffect(() => {
    if (highlightedIndex < 0) return;
    const target = { index: highlightedIndex, viewPosition: 0.3 };
    const timers = [
      setTimeout(() => listRef.current?.scrollToIndex(target), SETTLE_DELAY_MS),
      setTimeout(() => endHighlight(), HIGHLIGHT_DURATION_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [highlightedIndex]);

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    setIsAwayFromEnd(
      contentSize.height - contentOffset.y - layoutMeasurement.height > JUMP_DISTANCE,
    );
  }

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        data={rows}
        extraData={highlightedId}
        keyExtractor={(row) => row.key}
        getItemType={getRowType}
        renderItem={({ item }) => (
          <RoomRowView row={item} isHighlighted={item.key === highlightedId} />
        )}
        ListHeaderComponent={header}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={
          isLoadingHistory || highlightedIndex >= 0 ? JUMPING_OPTIONS : FOLLOWING_OPTIONS
        }
        initialScrollIndex={markerIndex < 0 ? undefined : markerIndex}
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {isAwayFromEnd && (
        <View className="absolute bottom-3 right-4 rounded-full" style={floatingStyle}>
          <IconButton
            icon="chevron-down"
            label={t('room.jumpToLatest')}
            onPress={() => listRef.current?.scrollToEnd({ animated: false })}
          />
        </View>
      )}
    </View>
  );
}
