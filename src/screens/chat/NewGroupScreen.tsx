import { GroupForm } from '@src/components/chat/GroupForm';
import { useSpaceMembers } from '@src/hooks/chat/useChat';
import { useChatActions } from '@src/hooks/chat/useChatActions';
import type { ScreenProps } from '@src/navigation/routes';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>) {
  const { createGroup } = useChatActions();
  const candidates = useSpaceMembers().filter((member) => !member.isViewer);
  return (
    <GroupForm
      currentName={null}
      candidates={candidates}
      onSave={async (input) => navigation.replace('ChatRoom', { chatId: await createGroup(input) })}
    />
  );
}
