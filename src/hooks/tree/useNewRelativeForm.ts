import { useTranslation } from 'react-i18next';

import { getRelationshipGender } from '@domain/tree/relationship';

import { usePersonForm } from './usePersonForm';
import { useTreeActions } from './useTreeActions';

const EMPTY_DETAILS = { name: '', gender: 'unknown', birthday: null, isDeceased: false } as const;

/** The form for a new relative of `anchorPersonId`, whose gender follows from the relationship. */
export function useNewRelativeForm(anchorPersonId: string, onAdded: (personId: string) => void) {
  const { t } = useTranslation('tree');
  const { addRelative } = useTreeActions();
  const personForm = usePersonForm(EMPTY_DETAILS, async ({ relationship, ...details }) => {
    const impliedGender = getRelationshipGender(relationship);
    const gender = impliedGender === 'unknown' ? details.gender : impliedGender;
    onAdded(await addRelative({ ...details, gender }, anchorPersonId, relationship));
  });
  const { form, saveError } = personForm;
  const isRelationshipMissing = form.formState.errors.relationship !== undefined;

  return {
    ...personForm,
    relationshipError: isRelationshipMissing ? t('relationship.required') : saveError,
  };
}
