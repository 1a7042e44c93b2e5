import type { GroupInput } from '@domain/chat';
import { ChatFallback } from '@src/components/chat/ChatFallback';
import { GroupForm } from '@src/components/chat/GroupForm';
import { useChat, useSpaceMembers } from '@src/hooks/chat/useChat';
import { useChatActions } from '@src/hooks/chat/useChatActions';
import type { ScreenProps } from '@src/navigation/routes';

/** Renames a group and adds people to it. */
export function GroupEditorScreen({ navigation, route }: ScreenProps<'GroupEditor'>) {
  const query = useChat(route.params.chatId);
  const spaceMembers = useSpaceMembers();
  const { addMembers, renameGroup } = useChatActions();
  const { joinedChat } = query;
  if (!joinedChat) return <ChatFallback query={query} />;

  const saveGroup = async ({ name, memberIds }: GroupInput) => {
    if (name !== joinedChat.title) await renameGroup(joinedChat, name);
    if (memberIds.length > 0) await addMembers(joinedChat, memberIds);
    navigation.goBack();
  };
  const candidates = spaceMembers.filter((member) => !joinedChat.members.includes(member));
  return <GroupForm currentName={joinedChat.title} candidates={candidates} onSave={saveGroup} />;
}
