import { useTranslation } from 'react-i18next';

import { useSession } from '@src/hooks/auth/useSession';
import { usePeople } from '@src/hooks/tree/usePeople';
import type { Message } from '@src/lib/api/generated';
import type { Mentionable } from '@src/models/chat/messageText';

const MAX_SUMMARY_LENGTH = 300;

/** Words for a message wherever it is not drawn in full. */
export function useMessageText() {
  const { t } = useTranslation('chat');
  const { userId: viewerId } = useSession();
  const { getPersonByUserId, getUserLabel } = usePeople();

  /** As the family speaks of the user: "Grandma", "Wei" or "You". */
  function getSpokenName(userId: string | null): string {
    if (userId === viewerId) return t('you');
    return getPersonByUserId(userId)?.spokenName ?? getUserLabel(userId);
  }

  function describeNudge({ senderId, nudgedUserId }: Message): string {
    const names = { sender: getSpokenName(senderId), nudged: getSpokenName(nudgedUserId) };
    if (senderId === viewerId) return t('nudge.byViewer', names);
    if (nudgedUserId === viewerId) return t('nudge.toViewer', names);
    // A second term of address would read as the sender's relative, not the viewer's.
    const nudged = getPersonByUserId(nudgedUserId)?.name ?? names.nudged;
    return t('nudge.betweenOthers', { ...names, nudged });
  }

  /** One line without the sender: the start of the text, or what kind of message it is. */
  function getSummary(message: Message): string {
    const { state, type, body, media } = message;
    if (state !== 'sent') return t(`states.${state}`);
    if (type === 'nudge') return describeNudge(message);
    if (type === 'text') return (body ?? '').slice(0, MAX_SUMMARY_LENGTH).replace(/\s+/g, ' ');
    return t(media ? `kinds.${type}` : `deletedKinds.${type}`);
  }

  /** The summary after its sender: "Wei: Dentist Tue 3pm". */
  function getPreview(message: Message): string {
    const text = getSummary(message);
    if (message.state !== 'sent' || message.type === 'nudge') return text;
    return t('list.preview', { name: getSpokenName(message.senderId), text });
  }

  function listMentionedPeople({ mentionedUserIds }: Message): Mentionable[] {
    return mentionedUserIds.flatMap((userId) => {
      const name = getPersonByUserId(userId)?.name;
      return name ? [{ userId, name }] : [];
    });
  }

  return { getSpokenName, getSummary, getPreview, listMentionedPeople };
}
