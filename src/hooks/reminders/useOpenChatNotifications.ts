import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAdapters } from '@src/adapters/AdaptersContext';
import type { Notifications } from '@src/adapters/notifications';
import { runInBackground } from '@src/lib/notifications/notificationScheduler';
import { notificationStateStore } from '@src/lib/notifications/notificationState';

async function dismissChatNotifications(
  notifications: Notifications,
  chatId: string,
): Promise<void> {
  for (const { id, data } of await notifications.listPresented()) {
    if (data.chatId === chatId) await notifications.dismiss(id);
  }
}

/** While the calling screen is focused, takes down the chat's notifications and raises no more. */
export function useOpenChatNotifications(chatId: string): void {
  const { notifications } = useAdapters();
  useFocusEffect(
    useCallback(() => {
      notificationStateStore.setState({ openChatId: chatId });
      runInBackground(dismissChatNotifications(notifications, chatId));
      return () => notificationStateStore.setState({ openChatId: null });
    }, [chatId, notifications]),
  );
}
