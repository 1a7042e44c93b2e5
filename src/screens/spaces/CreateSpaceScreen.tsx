import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CoverPicker } from '@src/components/spaces/CoverPicker';
import { useNameField } from '@src/hooks/auth/useNameField';
import { useCreateSpace } from '@src/hooks/spaces/useCreateSpace';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import { Banner, Card, CoverArt, EditorShell, Text, TextField } from '@src/ui';

/** Asks for a new space's name and cover. */
export function CreateSpaceScreen() {
  const { t } = useTranslation('spaces');
  const { inputProps, isDirty, submitName } = useNameField('');
  const [coverPreset, setCoverPreset] = useState(0);
  const createSpace = useCreateSpace();

  return (
    <EditorShell
      title={t('create.title')}
      saveLabel={t('create.save')}
      isDirty={isDirty}
      isSaving={createSpace.isPending || createSpace.isSuccess}
      onSave={() => submitName((name) => createSpace.mutate({ name, coverPreset }))}
    >
      {createSpace.error && (
        <Banner variant="danger" message={getErrorMessage(createSpace.error)} />
      )}
      <CoverArt preset={coverPreset} className="h-32 rounded-card" />
      <TextField
        {...inputProps}
        label={t('create.name')}
        placeholder={t('create.namePlaceholder')}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <View className="gap-1.5">
        <Text variant="label" tone="muted" className="px-1">
          {t('create.cover')}
        </Text>
        <Card>
          <CoverPicker value={coverPreset} onChange={setCoverPreset} />
        </Card>
      </View>
      <Text variant="secondary" tone="muted" className="px-4 pt-1 text-center">
        {t('create.planNote')}
      </Text>
    </EditorShell>
  );
}
