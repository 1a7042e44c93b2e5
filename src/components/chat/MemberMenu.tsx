import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@src/components/safety/ReportSheet';
import type { JoinedChat } from '@src/hooks/chat/useChat';
import { useChatCommands } from '@src/hooks/chat/useChatCommands';
import { useBlocks } from '@src/hooks/safety/useBlocks';
import type { ReportTarget } from '@src/hooks/safety/useReportActions';
import { usePeople } from '@src/hooks/tree/usePeople';
import { useAppNavigation } from '@src/navigation/routes';
import { ActionSheet, type SheetAction } from '@src/ui';

interface Props {
  joinedChat: JoinedChat;
  /** Another member, or a former one. Null hides the menu. */
  userId: string | null;
  /** Adds the Mention action. */
  onMention?: (name: string) => void;
  onClose: () => void;
}

/** What the viewer can do about a person in a chat. */
export function MemberMenu({ joinedChat, userId, onMention, onClose }: Props) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const person = usePeople().getPersonByUserId(userId);
  const { sendNudge } = useChatCommands();
  const { isBlocked, blockUser, unblockUser } = useBlocks();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  function listActions(): SheetAction[] {
    if (!person || !userId) return [];
    const target = { userId, name: person.name };
    const isInChat = joinedChat.members.some((member) => member.userId === userId);
    const actions: (SheetAction | false | undefined)[] = [
      isInChat && {
        label: t('nudge.action'),
        description: t('nudge.hint'),
        icon: 'hand-left-outline',
        onPress: () => sendNudge(joinedChat.chat.id, userId),
      },
      isInChat &&
        onMention && {
          label: t('actions.mention'),
          icon: 'at-outline',
          onPress: () => onMention(person.name),
        },
      {
        label: t('actions.viewProfile'),
        icon: 'person-outline',
        onPress: () => navigation.navigate('Profile', { personId: person.id }),
      },
      {
        label: t('safety.report'),
        icon: 'flag-outline',
        onPress: () => setReportTarget({ type: 'person', id: userId }),
      },
      {
        label: t(isBlocked(userId) ? 'safety.unblock' : 'safety.block'),
        icon: 'ban-outline',
        isDestructive: !isBlocked(userId),
        onPress: () => void (isBlocked(userId) ? unblockUser : blockUser)(target),
      },
    ];
    return actions.filter((action) => typeof action === 'object');
  }

  return (
    <>
      <ActionSheet
        isVisible={person !== undefined}
        title={person?.label}
        actions={listActions()}
        onClose={onClose}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
