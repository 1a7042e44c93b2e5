import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NameRow } from '@src/components/tree/NameRow';
import { PersonDetailsCard } from '@src/components/tree/PersonDetailsCard';
import { RelationshipPicker } from '@src/components/tree/RelationshipPicker';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useNewRelativeForm } from '@src/hooks/tree/useNewRelativeForm';
import { usePeople } from '@src/hooks/tree/usePeople';
import type { ScreenProps } from '@src/navigation/routes';
import { CardGroup, EditorShell } from '@src/ui';

/** Adds a relative without an account, by their relationship to the viewer or to another person. */
export function NewRelativeScreen({ navigation, route }: ScreenProps<'NewRelative'>) {
  const { t } = useTranslation('tree');
  const viewerId = useSpace().member.personId;
  const personId = route.params?.anchorPersonId ?? viewerId;
  const { directory, getPerson } = usePeople();
  const anchor = getPerson(personId);
  const { form, nameError, relationshipError, submitForm } = useNewRelativeForm(personId, () =>
    navigation.goBack(),
  );
  const { field: relationship } = useController({ control: form.control, name: 'relationship' });

  return (
    <EditorShell
      title={t('addRelative')}
      isDirty={form.formState.isDirty}
      isSaving={form.formState.isSubmitting}
      onSave={submitForm}
    >
      <CardGroup>
        <NameRow control={form.control} error={nameError} />
      </CardGroup>
      <RelationshipPicker
        title={
          anchor && !anchor.isViewer
            ? t('relationship.titleFor', { name: anchor.name || anchor.term })
            : undefined
        }
        anchor={{ directory, personId }}
        value={relationship.value ?? null}
        onChange={relationship.onChange}
        error={relationshipError}
      />
      <PersonDetailsCard
        control={form.control}
        hasGender={relationship.value?.kind === 'relative'}
        hasDeceased
      />
    </EditorShell>
  );
}
