import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { MAX_NAME_LENGTH } from '@domain/accounts';
import { personDetailsSchema } from '@domain/tree/person';
import { relationshipSchema } from '@domain/tree/relationship';
import { getTextIssueMessage } from '@src/i18n';
import { getErrorMessage } from '@src/lib/api/errorMessage';

const personFormSchema = personDetailsSchema.extend({ relationship: relationshipSchema });

export type PersonFormValues = z.infer<typeof personFormSchema>;

/** The form behind each way to add or edit a person. A rejected `savePerson` becomes `saveError`. */
export function usePersonForm(
  defaultValues: DefaultValues<PersonFormValues>,
  savePerson: (values: PersonFormValues) => Promise<void>,
) {
  const { t } = useTranslation('tree');
  const form = useForm<PersonFormValues>({
    resolver: zodResolver(personFormSchema),
    defaultValues,
  });
  const { errors } = form.formState;

  return {
    form,
    nameError: getTextIssueMessage(errors.name?.message, MAX_NAME_LENGTH, t('editor.nameRequired')),
    saveError: errors.root?.message,
    submitForm: form.handleSubmit((values) =>
      savePerson(values).catch((error: unknown) =>
        form.setError('root', { message: getErrorMessage(error) }),
      ),
    ),
  };
}
