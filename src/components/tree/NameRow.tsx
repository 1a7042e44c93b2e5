import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PersonFormValues } from '@src/hooks/tree/usePersonForm';
import { InputRow } from '@src/ui';

interface Props {
  control: Control<PersonFormValues>;
  error: string | undefined;
}

/** The name field of a person's form. */
export function NameRow({ control, error }: Props) {
  const { t } = useTranslation('tree');
  const { field } = useController({ control, name: 'name' });
  return (
    <InputRow
      icon="person-outline"
      label={t('editor.name')}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      value={field.value}
      onChangeText={field.onChange}
      error={error}
    />
  );
}
