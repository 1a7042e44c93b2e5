import { useTranslation } from 'react-i18next';

import { PersonRow } from '@src/components/tree/PersonRow';
import type { ChatMember } from '@src/hooks/chat/useChat';
import { CardGroup, CheckCircle, EmptyState } from '@src/ui';

interface Props {
  members: ChatMember[];
  selectedIds: string[];
  onChange: (userIds: string[]) => void;
}

/** Chooses any number of a space's members, of whom there are at most 50. */
export function MemberChecklist({ members, selectedIds, onChange }: Props) {
  const { t } = useTranslation('chat');
  if (members.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="invitation"
        title={t('group.nobodyTitle')}
        message={t('group.nobodyMessage')}
      />
    );
  }
  return (
    <CardGroup>
      {members.map((member) => {
        const isChecked = selectedIds.includes(member.userId);
        const otherIds = selectedIds.filter((userId) => userId !== member.userId);
        const toggleMember = () => onChange(isChecked ? otherIds : [...otherIds, member.userId]);
        return (
          <PersonRow
            key={member.userId}
            person={member}
            onPress={toggleMember}
            trailing={
              <CheckCircle label={member.label} isChecked={isChecked} onPress={toggleMember} />
            }
          />
        );
      })}
    </CardGroup>
  );
}
