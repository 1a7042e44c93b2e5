import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import {
  createReportDetailsSchema,
  MAX_REPORT_DETAILS_LENGTH,
  REPORT_REASONS,
} from '@domain/safety';
import { useReportActions, type ReportTarget } from '@src/hooks/safety/useReportActions';
import { getTextIssueMessage } from '@src/i18n';
import {
  Button,
  Chip,
  ChipRow,
  FieldError,
  Sheet,
  showDiscardDialog,
  showSnackbar,
  TextField,
} from '@src/ui';

interface Props {
  /** What is reported. Null hides the sheet. */
  target: ReportTarget | null;
  onClose: () => void;
}

/** Reports a person, a message or an album item to the admins, or a problem to the operator. */
export function ReportSheet({ target, onClose }: Props) {
  const { t } = useTranslation(['chat', 'common']);
  const { sendReport } = useReportActions();
  const targetType = target?.type ?? 'problem';
  const isProblem = targetType === 'problem';
  const reasonSchema = z.enum(REPORT_REASONS);
  const { control, handleSubmit, getValues, reset, formState } = useForm({
    resolver: zodResolver(
      z.object({
        reason: isProblem ? reasonSchema.default('other') : reasonSchema,
        details: createReportDetailsSchema(targetType),
      }),
    ),
    defaultValues: { details: '' },
  });

  function closeSheet() {
    onClose();
    reset();
  }

  async function confirmClose() {
    const isConfirmed = getValues('details').trim() === '' || (await showDiscardDialog());
    if (isConfirmed) closeSheet();
  }

  const submitReport = handleSubmit(async (input) => {
    if (target) await sendReport(target, input);
    closeSheet();
    showSnackbar({ message: t('safety.sent') });
  });

  return (
    <Sheet
      isVisible={target !== null}
      title={t(`safety.titles.${targetType}`)}
      message={t(isProblem ? 'safety.operatorNote' : 'safety.adminsNote')}
      onClose={confirmClose}
      footer={
        <Button
          label={t('safety.send')}
          isLoading={formState.isSubmitting}
          onPress={submitReport}
        />
      }
    >
      {!isProblem && (
        <Controller
          control={control}
          name="reason"
          render={({ field, fieldState }) => (
            <View className="gap-1">
              <ChipRow>
                {REPORT_REASONS.map((reason) => (
                  <Chip
                    key={reason}
                    role="radio"
                    label={t(`safety.reasons.${reason}`)}
                    isSelected={field.value === reason}
                    onPress={() => field.onChange(reason)}
                  />
                ))}
              </ChipRow>
              <FieldError message={fieldState.error && t('safety.reasonRequired')} />
            </View>
          )}
        />
      )}
      <Controller
        control={control}
        name="details"
        render={({ field, fieldState }) => (
          <TextField
            multiline
            label={t(isProblem ? 'safety.problemDetails' : 'safety.details')}
            value={field.value}
            onChangeText={field.onChange}
            error={getTextIssueMessage(
              fieldState.error?.message,
              MAX_REPORT_DETAILS_LENGTH,
              t('safety.detailsRequired'),
            )}
          />
        )}
      />
    </Sheet>
  );
}
