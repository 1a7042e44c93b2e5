import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getChatStateId } from '@domain/chat';
import { useSession } from '@src/hooks/auth/useSession';
import { useRecord } from '@src/hooks/sync/useRecords';
import { useIsSpaceLoaded } from '@src/hooks/sync/useSyncStatus';
import { usePeople } from '@src/hooks/tree/usePeople';
import type { Chat, ChatState } from '@src/lib/api/generated';
import type { Relative } from '@src/models/tree/familyDirectory';

export type ChatMember = Relative & { userId: string };

export interface JoinedChat {
  chat: Chat;
  state: ChatState;
  title: string;
  /** The viewer first. */
  members: ChatMember[];
  isGroup: boolean;
}

/** Lists the space's active members, the viewer first. */
export function useSpaceMembers(): ChatMember[] {
  const { people } = usePeople();
  return useMemo(
    () =>
      people.filter(
        (person): person is ChatMember => person.isActiveMember && person.userId !== null,
      ),
    [people],
  );
}

/** `joinedChat` is undefined while loading, and null when the user is not in the chat. */
export function useChat(chatId: string) {
  const { t } = useTranslation('chat');
  const { userId } = useSession();
  const isSpaceLoaded = useIsSpaceLoaded('message');
  const spaceMembers = useSpaceMembers();
  const chatQuery = useRecord('chat', chatId);
  const stateQuery = useRecord('chatState', getChatStateId(chatId, userId));
  const { data: chat } = chatQuery;
  const { data: state } = stateQuery;

  const joinedChat = useMemo((): JoinedChat | null | undefined => {
    if (!isSpaceLoaded || chat === undefined || state === undefined) return undefined;
    if (!chat || !state) return null;
    const members = spaceMembers.filter(
      (member) => chat.memberIds?.includes(member.userId) ?? true,
    );
    const title = chat.name ?? t('familyChat');
    return { chat, state, title, members, isGroup: chat.memberIds !== null };
  }, [chat, isSpaceLoaded, spaceMembers, state, t]);

  return {
    joinedChat,
    isError: chatQuery.isError || stateQuery.isError,
    refetch: () => void Promise.all([chatQuery.refetch(), stateQuery.refetch()]),
  };
}
