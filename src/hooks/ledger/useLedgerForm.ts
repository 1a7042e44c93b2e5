import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

/** The form state of the entry and bill editors, whose fields are all controlled. */
export function useLedgerForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: Values,
) {
  const { t } = useTranslation('ledger');
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const values = useWatch({ control: form.control }) as Values;
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  const hasErrors = Object.keys(errors).length > 0;

  return {
    values,
    isDirty,
    isSubmitting,
    /** Why the last save failed, for the editor's footer: a field's own error may be out of view. */
    saveError: errors.root?.message ?? (hasErrors ? t('editor.checkFields') : null),
    /** The current values, for callbacks that outlive a render. */
    getValues: (): Values => form.getValues(),
    /** The message of the field's zod issue, once a save has been tried. */
    getIssue: (field: keyof Values) => errors[field]?.message as string | undefined,

    updateValues(changes: Partial<Values>) {
      for (const [field, value] of Object.entries(changes)) {
        form.setValue(field as Path<Values>, value as PathValue<Values, Path<Values>>, {
          shouldDirty: true,
        });
      }
      if (isSubmitted) void form.trigger();
    },

    submitValues: (saveValues: (values: Values) => Promise<void>) =>
      form.handleSubmit((validValues) =>
        saveValues(validValues).catch(() =>
          form.setError('root', { message: t('editor.saveFailed') }),
        ),
      )(),
  };
}
