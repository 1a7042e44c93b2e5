import { useSession } from '@src/hooks/auth/useSession';
import { usePeople } from '@src/hooks/tree/usePeople';
import type { SentenceContext } from '@src/models/memos/historyText';

import { useTextContext } from './useTextContext';

/** Returns the text context with the viewer's names for people, as a sentence needs them. */
export function useSentenceContext(): SentenceContext {
  const context = useTextContext();
  const { t } = context;
  const { userId: viewerId } = useSession();
  const { getPerson, getPersonByUserId } = usePeople();
  return {
    ...context,
    getUserName: (userId, position) => {
      if (userId === viewerId)
        return t(position === 'subject' ? 'detail.you' : 'detail.youInSentence');
      return getPersonByUserId(userId)?.spokenName ?? t('detail.formerMember');
    },
    getPersonName: (personId) => getPerson(personId)?.name ?? t('detail.formerMember'),
  };
}
