import { useTranslation } from 'react-i18next';

import { MAX_BILL_NAME_LENGTH } from '@domain/ledger';
import { RefusalBanner } from '@src/components/sync/RefusalBanner';
import { useBillActions } from '@src/hooks/ledger/useBillActions';
import { useCanEdit } from '@src/hooks/ledger/useCanEdit';
import { useLedgerForm } from '@src/hooks/ledger/useLedgerForm';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { getTextIssueMessage } from '@src/i18n';
import {
  billFormSchema,
  createEmptyPaymentForm,
  toBillForm,
  type BillForm,
} from '@src/models/ledger/ledgerForms';
import { useAppNavigation } from '@src/navigation/routes';
import type { StoredRecord } from '@src/store/records';
import {
  Banner,
  Button,
  CardGroup,
  EditorShell,
  InputRow,
  showConfirmDialog,
  SwitchRow,
} from '@src/ui';

import { AmountField } from './AmountField';
import { BillDayRow } from './BillDayRow';
import { CategoryGrid } from './CategoryGrid';
import { SharingFields } from './SharingFields';

interface Props {
  /** Null creates a bill. */
  bill: StoredRecord<'recurringBill'> | null;
  /** The ledger of a new bill. */
  shared: boolean;
}

/** The form that adds, changes, pauses or deletes a recurring bill. */
export function BillEditor({ bill, shared }: Props) {
  const { t } = useTranslation(['ledger', 'common']);
  const navigation = useAppNavigation();
  const { space, member } = useSpace();
  const canEdit = useCanEdit(bill);
  const { saveBill, deleteBill, refusedMutations } = useBillActions(bill);
  const emptyPayment = createEmptyPaymentForm(shared, space.currency, member.personId);
  const form = useLedgerForm<BillForm>(
    billFormSchema,
    bill
      ? toBillForm(bill)
      : { ...emptyPayment, category: 'utilities', name: '', dayOfMonth: 1, active: true },
  );
  const { values, updateValues, getIssue } = form;

  async function saveValues(validValues: BillForm) {
    await saveBill(validValues);
    navigation.goBack();
  }

  async function confirmDelete() {
    const dialog = {
      title: t('bills.deleteTitle'),
      message: t('bills.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    };
    if (!(await showConfirmDialog(dialog))) return;
    await deleteBill();
    navigation.goBack();
  }

  return (
    <EditorShell
      title={t(bill ? 'bills.editTitle' : 'bills.newTitle')}
      subtitle={t(values.shared ? 'sharedLedger' : 'privateLedger')}
      isDirty={form.isDirty}
      isSaving={form.isSubmitting}
      isSaveDisabled={!canEdit}
      footer={form.saveError && <Banner variant="danger" message={form.saveError} />}
      onSave={() => form.submitValues(saveValues)}
    >
      {!canEdit && <Banner variant="info" message={t('bills.readOnly')} />}
      <RefusalBanner mutations={refusedMutations} onDiscarded={navigation.goBack} />
      <CardGroup>
        <AmountField
          values={values}
          hasError={Boolean(getIssue('amountText'))}
          onChange={updateValues}
          autoFocus={!bill}
        />
        <InputRow
          icon="create-outline"
          label={t('bills.name')}
          placeholder={t('bills.namePlaceholder')}
          value={values.name}
          error={getTextIssueMessage(
            getIssue('name'),
            MAX_BILL_NAME_LENGTH,
            t('bills.nameRequired'),
          )}
          onChangeText={(name) => updateValues({ name })}
        />
        <BillDayRow
          value={values.dayOfMonth}
          onChange={(dayOfMonth) => updateValues({ dayOfMonth })}
        />
        {bill && (
          <SwitchRow
            icon="pause-circle-outline"
            title={t('bills.pause')}
            subtitle={t('bills.pauseHint')}
            value={!values.active}
            onValueChange={(isPaused) => updateValues({ active: !isPaused })}
          />
        )}
      </CardGroup>
      <CategoryGrid value={values.category} onChange={(category) => updateValues({ category })} />
      <SharingFields
        values={values}
        payerTitle={t('columns.payer')}
        hasSplitError={Boolean(getIssue('split'))}
        canChangeLedger={!bill || bill.ownerId === member.id}
        onChange={updateValues}
      />
      {bill && canEdit && refusedMutations.length === 0 && (
        <Button variant="dangerPlain" label={t('bills.delete')} onPress={confirmDelete} />
      )}
    </EditorShell>
  );
}
