import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { displayNameSchema, MAX_NAME_LENGTH } from '@domain/accounts';
import { getTextIssueMessage } from '@src/i18n';

const resolver = zodResolver(z.object({ name: displayNameSchema }));

/** A form with one name, of a user or a space. `inputProps` go to a `TextField`. */
export function useNameField(initialName: string) {
  const { t } = useTranslation('auth');
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name: initialName } });
  const { field, fieldState } = useController({ control, name: 'name' });

  return {
    inputProps: {
      value: field.value,
      onChangeText: field.onChange,
      error: getTextIssueMessage(fieldState.error?.message, MAX_NAME_LENGTH, t('name.required')),
    },
    isDirty: fieldState.isDirty,
    /** Calls `saveName` with the trimmed name if it is valid, and otherwise shows the error. */
    submitName: (saveName: (name: string) => unknown) =>
      handleSubmit(({ name }) => saveName(name))(),
  };
}
