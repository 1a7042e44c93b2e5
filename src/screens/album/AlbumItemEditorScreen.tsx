import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { captionSchema, MAX_CAPTION_LENGTH, takenLocalSchema } from '@domain/album';
import { getDatePart, getTimePart } from '@domain/local-date';
import { MediaImage } from '@src/components/media/MediaImage';
import { showErrorSnackbar } from '@src/hooks/showErrorSnackbar';
import { useEnqueueMutation } from '@src/hooks/sync/useOutbox';
import { getTextIssueMessage } from '@src/i18n';
import { buildEditItemMutation } from '@src/lib/media/albumMutations';
import type { ScreenProps } from '@src/navigation/routes';
import {
  CardGroup,
  ChipRow,
  DateChip,
  EditorShell,
  FieldError,
  Icon,
  InputRow,
  Text,
  TimeChip,
} from '@src/ui';

const formSchema = z.object({ caption: captionSchema, takenLocal: takenLocalSchema });

/** Edits an item's caption and the time at which it was taken. */
export function AlbumItemEditorScreen({ navigation, route }: ScreenProps<'AlbumItemEditor'>) {
  const { item } = route.params;
  const { t } = useTranslation(['album', 'common']);
  const enqueueMutation = useEnqueueMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { caption: item.caption ?? '', takenLocal: item.takenLocal },
  });
  const { isDirty, dirtyFields, isSubmitting } = formState;

  const saveChanges = handleSubmit(async ({ caption, takenLocal }) => {
    const changes = {
      ...(dirtyFields.caption && { caption: caption || null }),
      ...(dirtyFields.takenLocal && { takenLocal }),
    };
    try {
      if (isDirty) await enqueueMutation(buildEditItemMutation(item, changes));
      navigation.goBack();
    } catch (error) {
      showErrorSnackbar(error);
    }
  });

  return (
    <EditorShell
      title={t('editor.title')}
      isDirty={isDirty}
      isSaving={isSubmitting}
      onSave={saveChanges}
    >
      <MediaImage media={item.media} className="h-56 rounded-card" />
      <CardGroup>
        <Controller
          control={control}
          name="caption"
          render={({ field, fieldState: { error } }) => (
            <InputRow
              multiline
              icon="text-outline"
              label={t('editor.caption')}
              placeholder={t('editor.captionPlaceholder')}
              value={field.value}
              onChangeText={field.onChange}
              error={getTextIssueMessage(error?.message, MAX_CAPTION_LENGTH)}
            />
          )}
        />
        <Controller
          control={control}
          name="takenLocal"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <View className="px-3.5 py-1">
              <View className="flex-row flex-wrap items-center gap-x-3">
                <Icon name="calendar-outline" tone="primary" />
                <Text className="grow py-3">{t('editor.taken')}</Text>
                <ChipRow>
                  <DateChip
                    label={t('common:fields.date')}
                    value={getDatePart(value)}
                    onChange={(date) => onChange(date + value.slice(date.length))}
                  />
                  <TimeChip
                    label={t('common:fields.time')}
                    value={getTimePart(value)}
                    onChange={(time) => onChange(`${getDatePart(value)}T${time}:00`)}
                  />
                </ChipRow>
              </View>
              <FieldError message={error && t('editor.invalidDate')} className="pb-2" />
            </View>
          )}
        />
      </CardGroup>
    </EditorShell>
  );
}
