import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { PersonRow } from '@src/components/tree/PersonRow';
import type { ChatMember } from '@src/hooks/chat/useChat';
import { useBlocks } from '@src/hooks/safety/useBlocks';
import { normalizeSearchText } from '@src/models/searchText';

interface Props {
  members: ChatMember[];
  /** What follows the @ sign. It matches a name or a term of address. */
  query: string;
  onSelect: (name: string) => void;
}

/** The members who can be mentioned, above the composer. */
export function MentionPicker({ members, query, onSelect }: Props) {
  const { t } = useTranslation('chat');
  const { isBlocked } = useBlocks();
  const matches = members.filter(
    ({ isViewer, userId, label }) =>
      !isViewer &&
      !isBlocked(userId) &&
      normalizeSearchText(label).includes(normalizeSearchText(query)),
  );
  if (matches.length === 0) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="always" className="max-h-52 border-b border-border">
      {matches.map((member) => (
        <PersonRow
          key={member.userId}
          person={member}
          hasChevron={false}
          accessibilityLabel={t('composer.mentionPerson', { name: member.label })}
          onPress={() => onSelect(member.name)}
        />
      ))}
    </ScrollView>
  );
}
