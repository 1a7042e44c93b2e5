import { useTranslation } from 'react-i18next';

import { usePeople } from '@src/hooks/tree/usePeople';
import { useLanguage } from '@src/i18n';
import type { Invitation } from '@src/lib/api/generated';
import { formatRelationshipInSentence } from '@src/models/tree/relationshipText';

/** Returns "Your daughter" or "Wei’s sister". */
export function useInvitationSentence({ anchorPersonId, relationship }: Invitation): string {
  const { t } = useTranslation('members');
  const anchor = usePeople().getPerson(anchorPersonId);
  const term = formatRelationshipInSentence(relationship, useLanguage());
  return anchor?.isViewer
    ? t('relationship.toViewer', { term })
    : t('relationship.toOther', { term, name: anchor?.spokenName ?? '' });
}
