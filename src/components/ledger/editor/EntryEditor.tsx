import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_NOTE_LENGTH } from '@domain/ledger';
import { getMonthOfDate, MAX_LOCAL_DATE, MIN_LOCAL_DATE } from '@domain/local-date';
import { useSession } from '@src/hooks/auth/useSession';
import { useEntryActions } from '@src/hooks/ledger/useEntryActions';
import { useIsMonthClosed } from '@src/hooks/ledger/useIsMonthClosed';
import { useLedgerForm } from '@src/hooks/ledger/useLedgerForm';
import { useReceiptReading } from '@src/hooks/ledger/useReceiptReading';
import { getTextIssueMessage, useFormat } from '@src/i18n';
import { entryFormSchema, type EntryForm } from '@src/models/ledger/ledgerForms';
import { useAppNavigation } from '@src/navigation/routes';
import type { StoredRecord } from '@src/store/records';
import {
  Banner,
  CardGroup,
  Chip,
  DateChip,
  EditorShell,
  InputRow,
  ListRow,
  showSnackbar,
} from '@src/ui';

import { AmountField } from './AmountField';
import { CategoryGrid } from './CategoryGrid';
import { ReadingStatus } from './ReadingStatus';
import { ReceiptField } from './ReceiptField';
import { RepaymentFields } from './RepaymentFields';
import { SharingFields } from './SharingFields';

interface Props {
  /** Null creates an entry. */
  entry: StoredRecord<'ledgerEntry'> | null;
  defaultValues: EntryForm;
}

/** The form for an expense, a refund or a repayment. */
export function EntryEditor({ entry, defaultValues }: Props) {
  const { t } = useTranslation(['ledger', 'common']);
  const navigation = useAppNavigation();
  const { userId } = useSession();
  const { formatMonthYear } = useFormat();
  const { saveEntry } = useEntryActions(entry);
  const form = useLedgerForm(entryFormSchema, defaultValues);
  const { values, updateValues, getIssue } = form;
  const reading = useReceiptReading((amountText) => {
    if (form.getValues().amountText.trim() === '') updateValues({ amountText });
  });

  const month = formatMonthYear(values.date);
  const closedMonthError = useIsMonthClosed(values) ? t('editor.monthClosed', { month }) : null;
  const footerError = closedMonthError ?? form.saveError;
  const isRepayment = values.kind === 'repayment';
  const ledgerName = t(values.shared ? 'sharedLedger' : 'privateLedger');

  async function saveValues(validValues: EntryForm) {
    if (closedMonthError) return;
    await saveEntry(validValues);
    navigation.goBack();
    const isInAnotherView =
      values.shared !== defaultValues.shared ||
      getMonthOfDate(values.date) !== getMonthOfDate(defaultValues.date);
    // A new refund returns to its expense, where nothing shows that it was saved.
    if (isInAnotherView || (!entry && defaultValues.kind === 'refund')) {
      showSnackbar({ message: t('editor.savedIn', { ledger: ledgerName, month }) });
    }
  }

  const newTitle = t(isRepayment ? 'kinds.repayment' : 'editor.newTitle');
  return (
    <EditorShell
      title={entry ? t('editor.editTitle') : newTitle}
      subtitle={ledgerName}
      isDirty={form.isDirty}
      isSaving={form.isSubmitting}
      footer={footerError && <Banner variant="danger" message={footerError} />}
      onSave={() => form.submitValues(saveValues)}
    >
      {!isRepayment && (
        <View role="radiogroup" aria-label={t('columns.kind')} className="-my-1 flex-row gap-2">
          {(['expense', 'refund'] as const).map((kind) => (
            <Chip
              key={kind}
              role="radio"
              label={t(`kinds.${kind}`)}
              isSelected={kind === values.kind}
              onPress={() => updateValues({ kind })}
            />
          ))}
        </View>
      )}
      <CardGroup>
        <AmountField
          values={values}
          hasError={Boolean(getIssue('amountText'))}
          onChange={updateValues}
          autoFocus={defaultValues.amountText === ''}
        />
        {!isRepayment && (
          <ReceiptField
            value={values.receipt}
            currency={values.currency}
            reading={reading}
            onChange={(receipt) => updateValues({ receipt })}
          />
        )}
      </CardGroup>
      <ReadingStatus reading={reading} values={values} onChange={updateValues} />
      {isRepayment ? (
        <RepaymentFields
          values={values}
          hasError={Boolean(getIssue('payerPersonId'))}
          onChange={updateValues}
        />
      ) : (
        <CategoryGrid value={values.category} onChange={(category) => updateValues({ category })} />
      )}
      <CardGroup>
        <InputRow
          icon="create-outline"
          label={t('columns.note')}
          placeholder={t(isRepayment ? 'columns.note' : 'editor.notePlaceholder')}
          value={values.note}
          error={getTextIssueMessage(getIssue('note'), MAX_NOTE_LENGTH)}
          onChangeText={(note) => updateValues({ note })}
        />
        <ListRow
          icon="calendar-outline"
          title={t('columns.date')}
          trailing={
            <DateChip
              label={t('columns.date')}
              value={values.date}
              minimumDate={MIN_LOCAL_DATE}
              maximumDate={MAX_LOCAL_DATE}
              onChange={(date) => updateValues({ date })}
            />
          }
        />
      </CardGroup>
      {!isRepayment && (
        <SharingFields
          values={values}
          payerTitle={t(values.kind === 'refund' ? 'editor.refundedTo' : 'columns.payer')}
          hasSplitError={Boolean(getIssue('split'))}
          canChangeLedger={!entry || entry.ownerId === userId}
          onChange={updateValues}
        />
      )}
    </EditorShell>
  );
}
