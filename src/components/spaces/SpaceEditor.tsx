import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoSourceSheet } from '@src/components/media/PhotoSourceSheet';
import { useNameField } from '@src/hooks/auth/useNameField';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import {
  isSameCover,
  type SpaceCoverValues,
  type SpaceValues,
} from '@src/lib/spaces/spaceMutations';
import { Banner, CardGroup, EditorShell, Footnote, ListRow, Text, TextField } from '@src/ui';

import { CoverPicker } from './CoverPicker';
import { SpaceCover } from './SpaceCover';

interface Props {
  title: string;
  saveLabel?: string;
  initialValues: SpaceValues;
  /** Muted text below the form. */
  note?: string;
  isSaving: boolean;
  /** Why the last save failed. */
  error: Error | null;
  onSave: (values: SpaceValues) => unknown;
}

/** The form for a space's name and cover. */
export function SpaceEditor({ initialValues, note, error, onSave, ...shellProps }: Props) {
  const { t } = useTranslation('spaces');
  const { name: initialName, ...initialCover } = initialValues;
  const { inputProps, isDirty, submitName } = useNameField(initialName);
  const [cover, setCover] = useState<SpaceCoverValues>(initialCover);
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);

  return (
    <EditorShell
      {...shellProps}
      isDirty={isDirty || !isSameCover(cover, initialCover)}
      onSave={() => submitName((name) => onSave({ name, ...cover }))}
    >
      {error && <Banner variant="danger" message={getErrorMessage(error)} />}
      <SpaceCover space={cover} className="h-32 rounded-card" />
      <TextField
        {...inputProps}
        label={t('create.name')}
        placeholder={t('create.namePlaceholder')}
        autoFocus={initialName === ''}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <View className="gap-1.5">
        <Text variant="label" tone="muted" className="px-1">
          {t('create.cover')}
        </Text>
        <CardGroup>
          <View className="p-3.5">
            <CoverPicker
              value={cover.coverPhoto ? null : cover.coverPreset}
              onChange={(coverPreset) => setCover({ coverPreset, coverPhoto: null })}
            />
          </View>
          <ListRow
            icon="image-outline"
            title={t(cover.coverPhoto ? 'create.changePhoto' : 'create.usePhoto')}
            onPress={() => setIsPickingPhoto(true)}
          />
        </CardGroup>
      </View>
      {Boolean(note) && <Footnote>{note}</Footnote>}
      <PhotoSourceSheet
        isVisible={isPickingPhoto}
        title={t('create.cover')}
        onPick={(coverPhoto) => setCover({ ...cover, coverPhoto })}
        onClose={() => setIsPickingPhoto(false)}
      />
    </EditorShell>
  );
}
