import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SpaceEditor } from '@src/components/spaces/SpaceEditor';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useEnqueueMutation } from '@src/hooks/sync/useOutbox';
import { buildSpaceMutation, isSameCover, type SpaceValues } from '@src/lib/spaces/spaceMutations';
import type { ScreenProps } from '@src/navigation/routes';

/** Changes the open space's name and cover. It works offline. */
export function EditSpaceScreen({ navigation }: ScreenProps<'EditSpace'>) {
  const { t } = useTranslation('members');
  const enqueueMutation = useEnqueueMutation();
  // Comparing with the space as it was opened leaves another admin's change to the other field.
  const [space] = useState(useSpace().space);

  const saveEdit = useMutation({
    async mutationFn({ name, ...cover }: SpaceValues) {
      const edit = {
        ...(name !== space.name && { name }),
        ...(!isSameCover(cover, space) && { cover }),
      };
      if (edit.name || edit.cover) await enqueueMutation(buildSpaceMutation(space, edit));
    },
  });

  return (
    <SpaceEditor
      title={t('settings.nameAndCover')}
      initialValues={{
        name: space.name,
        coverPreset: space.coverPreset,
        coverPhoto: space.coverPhoto,
      }}
      isSaving={saveEdit.isPending || saveEdit.isSuccess}
      error={saveEdit.error}
      onSave={(values) => saveEdit.mutateAsync(values).then(navigation.goBack, () => undefined)}
    />
  );
}
