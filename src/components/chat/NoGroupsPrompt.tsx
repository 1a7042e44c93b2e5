import { useTranslation } from 'react-i18next';

import { useMembers } from '@src/hooks/members/useMembers';
import { useAppNavigation } from '@src/navigation/routes';
import { EmptyState } from '@src/ui';

/** Explains groups, or leads a space's only member to invite someone to talk to. */
export function NoGroupsPrompt() {
  const { t } = useTranslation(['chat', 'members']);
  const navigation = useAppNavigation();
  const isAlone = useMembers().members.length === 1;
  const inviteAction = {
    label: t('members:invite.title'),
    onPress: () => navigation.navigate('Invite'),
  };
  return (
    <EmptyState
      isCompact
      illustration="chat"
      title={t(isAlone ? 'list.aloneTitle' : 'list.noGroupsTitle')}
      message={t(isAlone ? 'list.aloneMessage' : 'list.noGroupsMessage')}
      action={isAlone ? inviteAction : undefined}
      className="mt-10"
    />
  );
}
