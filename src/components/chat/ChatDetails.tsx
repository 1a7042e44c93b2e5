import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@src/components/tree/PersonRow';
import type { JoinedChat } from '@src/hooks/chat/useChat';
import { useChatActions } from '@src/hooks/chat/useChatActions';
import { useAppNavigation } from '@src/navigation/routes';
import {
  BarHeader,
  CardGroup,
  ListRow,
  Screen,
  SectionHeader,
  showConfirmDialog,
  SwitchRow,
} from '@src/ui';

import { MemberMenu } from './MemberMenu';

interface Props {
  joinedChat: JoinedChat;
}

/** A chat's mute setting and members, and for a group, editing and leaving. */
export function ChatDetails({ joinedChat }: Props) {
  const { chat, state, title, members, isGroup } = joinedChat;
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const { leaveGroup, setMuted } = useChatActions();
  const [menuUserId, setMenuUserId] = useState<string | null>(null);
  const openEditor = () => navigation.navigate('GroupEditor', { chatId: chat.id });

  async function confirmLeave() {
    const isConfirmed = await showConfirmDialog({
      title: t('details.leaveTitle', { name: title }),
      message: t('details.leaveMessage'),
      confirmLabel: t('details.leaveConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.popTo('Home', { screen: 'Chat' });
    await leaveGroup(joinedChat);
  }

  return (
    <Screen header={<BarHeader title={title} subtitle={t('room.details')} />}>
      <CardGroup>
        <SwitchRow
          icon="notifications-off-outline"
          title={t('details.mute')}
          subtitle={t('details.muteHint')}
          value={state.isMuted}
          onValueChange={(isMuted) => void setMuted(joinedChat, isMuted)}
        />
        {isGroup && (
          <ListRow icon="create-outline" title={t('details.rename')} onPress={openEditor} />
        )}
      </CardGroup>
      <SectionHeader
        title={t('memberCount', { count: members.length })}
        action={isGroup ? { label: t('details.addPeople'), onPress: openEditor } : undefined}
        className="-mb-1 mt-1"
      />
      <CardGroup>
        {members.map((member) => (
          <PersonRow
            key={member.userId}
            person={member}
            onPress={member.isViewer ? undefined : () => setMenuUserId(member.userId)}
          />
        ))}
      </CardGroup>
      {isGroup && (
        <CardGroup>
          <ListRow
            isDestructive
            icon="exit-outline"
            title={t('details.leave')}
            onPress={confirmLeave}
          />
        </CardGroup>
      )}
      <MemberMenu joinedChat={joinedChat} userId={menuUserId} onClose={() => setMenuUserId(null)} />
    </Screen>
  );
}
