import { useTranslation } from 'react-i18next';

import { SpaceEditor } from '@src/components/spaces/SpaceEditor';
import { useCreateSpace } from '@src/hooks/spaces/useCreateSpace';

/** Asks for a new space's name and cover. */
export function CreateSpaceScreen() {
  const { t } = useTranslation('spaces');
  const createSpace = useCreateSpace();
  return (
    <SpaceEditor
      title={t('create.title')}
      saveLabel={t('create.save')}
      note={t('create.planNote')}
      initialValues={{ name: '', coverPreset: 0, coverPhoto: null }}
      isSaving={createSpace.isPending || createSpace.isSuccess}
      error={createSpace.error}
      onSave={createSpace.mutate}
    />
  );
}
