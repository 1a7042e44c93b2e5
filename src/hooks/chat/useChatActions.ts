import { randomUUID } from 'expo-crypto';

import { getChatStateId, type GroupInput } from '@domain/chat';
import { useSession } from '@src/hooks/auth/useSession';
import { useEnqueueMutation } from '@src/hooks/sync/useOutbox';

import type { JoinedChat } from './useChat';

/** Queues changes to chats. */
export function useChatActions() {
  const { userId } = useSession();
  const enqueueMutation = useEnqueueMutation();

  /** Returns the new chat's ID. */
  async function createGroup({ name, memberIds }: GroupInput): Promise<string> {
    const id = randomUUID();
    const createdAt = new Date().toISOString();
    const state = { chatId: id, firstSequence: 1, readSequence: 0, isMuted: false };
    await enqueueMutation({
      operation: 'createGroup',
      body: { id, name, memberIds },
      label: name,
      effects: [
        {
          action: 'put',
          type: 'chat',
          record: { id, name, memberIds: [userId, ...memberIds], createdAt },
        },
        { action: 'put', type: 'chatState', record: { ...state, id: getChatStateId(id, userId) } },
      ],
    });
    return id;
  }

  function renameGroup({ chat }: JoinedChat, name: string) {
    return enqueueMutation({
      operation: 'renameGroup',
      path: { chatId: chat.id },
      body: { name },
      label: name,
      effects: [{ action: 'patch', type: 'chat', id: chat.id, fields: { name } }],
    });
  }

  function addMembers({ chat, title }: JoinedChat, addedIds: string[]) {
    const memberIds = [...(chat.memberIds ?? []), ...addedIds];
    return enqueueMutation({
      operation: 'addGroupMembers',
      path: { chatId: chat.id },
      body: { memberIds: addedIds },
      label: title,
      effects: [{ action: 'patch', type: 'chat', id: chat.id, fields: { memberIds } }],
    });
  }

  function leaveGroup({ chat, title }: JoinedChat) {
    return enqueueMutation({
      operation: 'leaveGroup',
      path: { chatId: chat.id },
      label: title,
      effects: [{ action: 'delete', type: 'chat', id: chat.id }],
    });
  }

  function setMuted({ chat, state, title }: JoinedChat, isMuted: boolean) {
    return enqueueMutation({
      operation: 'setChatMuted',
      path: { chatId: chat.id },
      body: { isMuted },
      label: title,
      effects: [{ action: 'patch', type: 'chatState', id: state.id, fields: { isMuted } }],
    });
  }

  return { createGroup, renameGroup, addMembers, leaveGroup, setMuted };
}
