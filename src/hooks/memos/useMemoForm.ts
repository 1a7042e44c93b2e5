import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getDatePart } from '@domain/local-date';
import { diffMemoInput } from '@domain/memos/memo-edits';
import { getMemoInputErrorKey, memoInputSchema, type MemoInput } from '@domain/memos/memo-input';
import { convertInstantToLocal } from '@domain/time-zone';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useClock } from '@src/hooks/useClock';
import { getDefaultKind, getDefaultStart, suggestStart } from '@src/models/memos/memoDraft';
import { showSnackbar } from '@src/ui';

/** The API's schema makes fields optional, whereas the form always holds all of them. */
const formSchema = z
  .transform((input: MemoInput): z.input<typeof memoInputSchema> => input)
  .pipe(memoInputSchema);

/** The editor's state, its validation and the rules that tie its fields together. */
export function useMemoForm(initialInput: MemoInput, isNew: boolean) {
  const { t } = useTranslation('memos');
  const { member } = useSpace();
  const { now } = useClock();
  const form = useForm({ defaultValues: initialInput, resolver: zodResolver(formSchema) });
  const input = useWatch({ control: form.control, compute: (values) => values });
  const nowLocal = convertInstantToLocal(now, input.zone);
  const { errors, isSubmitted } = form.formState;
  const [isKindChosen, setIsKindChosen] = useState(
    !isNew || initialInput.kind !== getDefaultKind(initialInput.title),
  );

  function translateError(message: string | undefined): string | undefined {
    const key = getMemoInputErrorKey(message);
    return key && t(`errors.${key}`);
  }

  function onChange(fields: Partial<MemoInput>) {
    const changes = { ...fields };
    if (fields.kind !== undefined) setIsKindChosen(true);
    if (fields.title !== undefined && !isKindChosen) changes.kind = getDefaultKind(fields.title);
    if (fields.private && input.assigneePersonId !== member.personId)
      changes.assigneePersonId = null;
    if (input.isAllDay && fields.isAllDay === false && input.startLocal.endsWith('T00:00')) {
      changes.startLocal ??= getDefaultStart(getDatePart(input.startLocal), nowLocal);
    }
    for (const [field, value] of Object.entries(changes))
      form.setValue(field as keyof MemoInput, value);
    if (isSubmitted) void form.trigger();
  }

  /** Only the title is sure to be on screen, so any other field's error is also announced. */
  function announceError(fieldErrors: FieldErrors<MemoInput>) {
    const message = translateError(Object.values(fieldErrors)[0]?.message);
    if (message && !fieldErrors.title) showSnackbar({ message });
  }

  const hasTitleToScan = isNew || input.title !== initialInput.title;
  const keepsTime = !isNew || input.startLocal !== initialInput.startLocal;
  return {
    fieldProps: {
      input,
      onChange,
      getError: (field: keyof MemoInput) => translateError(errors[field]?.message),
    },
    isDirty: Object.keys(diffMemoInput(initialInput, input)).length > 0,
    suggestion: hasTitleToScan ? suggestStart(input, nowLocal, keepsTime) : null,
    /** Calls `saveInput` with the parsed input if it is valid. */
    submitForm: (saveInput: (input: MemoInput) => Promise<void>) =>
      form.handleSubmit(saveInput, announceError)(),
  };
}
