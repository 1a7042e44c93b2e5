import { createContext, use } from 'react';
import type { AccessibilityProps } from 'react-native';

import type { Message } from '@src/lib/api/generated';

/** What a room's rows ask of the room. */
export interface RoomActions {
  openMessageMenu(message: Message): void;
  openMemberMenu(userId: string): void;
  nudgeMember(userId: string): void;
  showOriginal(original: Message): void;
}

export const RoomContext = createContext<RoomActions | null>(null);

export function useRoomActions(): RoomActions {
  const actions = use(RoomContext);
  if (!actions) throw new Error('useRoomActions was called outside a chat room');
  return actions;
}

/** The props that open a message's menu: a long press, or a screen reader's custom action. */
export function createMenuProps(label: string, openMenu: () => void) {
  return {
    onLongPress: openMenu,
    accessibilityActions: [{ name: 'longpress', label }],
    onAccessibilityAction: openMenu,
  } satisfies AccessibilityProps & { onLongPress: () => void };
}

export type MenuProps = ReturnType<typeof createMenuProps>;
