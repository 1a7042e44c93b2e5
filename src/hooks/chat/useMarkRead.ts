import { useEffect } from 'react';

import { useEnqueueMutation } from '@src/hooks/sync/useOutbox';

import type { JoinedChat } from './useChat';
import { useIsOnScreen } from './useIsOnScreen';

/** Messages that arrive this close together move the cursor in one write. */
const DEBOUNCE_MS = 200;

/** Moves the read cursor up to `readSequence` while the room is on screen. */
export function useMarkRead({ state, title }: JoinedChat, readSequence: number): void {
  const enqueueMutation = useEnqueueMutation();
  const shouldMark = useIsOnScreen() && readSequence > state.readSequence;
  const { id, chatId } = state;

  useEffect(() => {
    if (!shouldMark) return;
    const timer = setTimeout(() => {
      void enqueueMutation({
        operation: 'markChatRead',
        path: { chatId },
        body: { readSequence },
        label: title,
        effects: [{ action: 'patch', type: 'chatState', id, fields: { readSequence } }],
      });
    }, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [chatId, enqueueMutation, id, readSequence, shouldMark, title]);
}
