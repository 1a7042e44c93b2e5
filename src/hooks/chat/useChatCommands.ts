import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect } from 'react';

import { NUDGE_INTERVAL_MS } from '@domain/chat';
import { useSession } from '@src/hooks/auth/useSession';
import { showErrorSnackbar } from '@src/hooks/showErrorSnackbar';
import { useSpaceId } from '@src/hooks/spaces/useSpaceId';
import type { WriteCommand } from '@src/lib/sync/socketClient';

/** Recall and nudge, which need a connection. A refusal shows in a snackbar. */
export function useChatCommands() {
  const { socket } = useSession().sync;
  const spaceId = useSpaceId();
  const createEnvelope = () => ({ spaceId, idempotencyKey: randomUUID() });

  function sendCommand(command: WriteCommand): void {
    socket.sendCommand(command).catch(showErrorSnackbar);
  }

  return {
    recallMessage(messageId: string) {
      sendCommand({ event: 'message.recall', data: { ...createEnvelope(), messageId } });
    },
    sendNudge(chatId: string, nudgedUserId: string) {
      void impactAsync(ImpactFeedbackStyle.Medium);
      sendCommand({ event: 'nudge', data: { ...createEnvelope(), chatId, nudgedUserId } });
    },
  };
}

/** Vibrates when the user is nudged in this chat. */
export function useNudgeHaptics(chatId: string): void {
  const { sync, userId } = useSession();
  useEffect(
    () =>
      sync.socket.onEvent.subscribe((event) => {
        if (event.event !== 'nudge' || event.data.change.type !== 'message') return;
        const nudge = event.data.change.record;
        if (nudge?.chatId !== chatId || nudge.nudgedUserId !== userId) return;
        // A group's old messages are published again when a member leaves it.
        if (Date.now() - Date.parse(nudge.sentAt) < NUDGE_INTERVAL_MS)
          void impactAsync(ImpactFeedbackStyle.Heavy);
      }),
    [chatId, sync, userId],
  );
}
