import { useTranslation } from 'react-i18next';

import type { PersonDetails } from '@domain/tree/person';
import { pickChangedFields } from '@domain/values';
import { usePersonForm } from '@src/hooks/tree/usePersonForm';
import { useTreeActions } from '@src/hooks/tree/useTreeActions';
import { getBirthday } from '@src/models/tree/birthdays';
import { useAppNavigation } from '@src/navigation/routes';
import type { StoredRecord } from '@src/store/records';
import { CardGroup, EditorShell, FieldError, ListRow } from '@src/ui';

import { NameRow } from './NameRow';
import { PersonDetailsCard } from './PersonDetailsCard';

interface Props {
  /** The record as it was when the editor opened. */
  person: StoredRecord<'person'>;
  /** The viewer's term for the person. */
  term: string;
  isViewer: boolean;
}

/** Edits an existing person, and saves only the fields that changed. */
export function PersonEditorForm({ person, term, isViewer }: Props) {
  const { t } = useTranslation('tree');
  const navigation = useAppNavigation();
  const { editPerson } = useTreeActions();
  const { name, gender, isDeceased } = person;
  const initialDetails: PersonDetails = { name, gender, isDeceased, birthday: getBirthday(person) };

  // The person already has a position in the tree, so the form's relationship stays neutral.
  const { form, nameError, saveError, submitForm } = usePersonForm(
    { ...initialDetails, relationship: { kind: 'relative' } },
    async ({ relationship: _relationship, ...details }) => {
      const changes = pickChangedFields(initialDetails, details);
      if (Object.keys(changes).length > 0) await editPerson(person, changes);
      navigation.goBack();
    },
  );

  return (
    <EditorShell
      title={t('editor.editTitle')}
      subtitle={term}
      isDirty={form.formState.isDirty}
      isSaving={form.formState.isSubmitting}
      onSave={submitForm}
    >
      <CardGroup>
        {isViewer ? (
          <ListRow icon="person-outline" title={name} subtitle={t('editor.ownNameHint')} />
        ) : (
          <NameRow control={form.control} error={nameError} />
        )}
      </CardGroup>
      <PersonDetailsCard control={form.control} hasGender hasDeceased={!isViewer} />
      <FieldError message={saveError} />
    </EditorShell>
  );
}
