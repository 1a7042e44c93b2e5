import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { parseAmount } from '@domain/money';
import { PersonPicker } from '@src/components/tree/PersonPicker';
import { usePeople } from '@src/hooks/tree/usePeople';
import type { PaymentForm } from '@src/models/ledger/ledgerForms';
import { CardGroup, FieldError, ListRow, SwitchRow } from '@src/ui';

import { SplitSheet } from './SplitSheet';

interface Props {
  values: PaymentForm;
  payerTitle: string;
  hasSplitError: boolean;
  /** Only its owner moves a record between the shared and the private ledger. */
  canChangeLedger: boolean;
  onChange: (changes: Partial<PaymentForm>) => void;
}

/** Who paid, how the cost is split, and whether the family sees it. */
export function SharingFields({
  values,
  payerTitle,
  hasSplitError,
  canChangeLedger,
  onChange,
}: Props) {
  const { t } = useTranslation('ledger');
  const { people } = usePeople();
  const [isEditingSplit, setEditingSplit] = useState(false);
  const { shared, split, amountText, currency } = values;
  const participantCount = split.participants.length;
  const splitSummary =
    participantCount === 0
      ? t('split.none')
      : `${t(`split.methods.${split.method}`)} · ${t('split.summary', { count: participantCount })}`;

  function openSplitSheet() {
    Keyboard.dismiss();
    setEditingSplit(true);
  }

  return (
    <>
      <CardGroup>
        {shared && (
          <PersonPicker
            isRequired
            title={payerTitle}
            people={people.filter((person) => !person.isDeceased)}
            value={values.payerPersonId}
            onChange={(payerPersonId) => payerPersonId && onChange({ payerPersonId })}
          />
        )}
        {shared && (
          <View>
            <ListRow
              icon="people-outline"
              title={t('columns.split')}
              value={splitSummary}
              onPress={openSplitSheet}
            />
            <FieldError
              message={hasSplitError ? t('split.mismatch') : null}
              className="px-3.5 pb-3"
            />
          </View>
        )}
        {canChangeLedger && (
          <SwitchRow
            icon="lock-closed-outline"
            title={t('editor.private')}
            subtitle={t('editor.privateHint')}
            value={!shared}
            onValueChange={(isPrivate) => onChange({ shared: !isPrivate })}
          />
        )}
      </CardGroup>
      <SplitSheet
        isVisible={isEditingSplit}
        value={split}
        amountMinor={parseAmount(amountText, currency) ?? 0}
        currency={currency}
        onChange={(value) => onChange({ split: value })}
        onClose={() => setEditingSplit(false)}
      />
    </>
  );
}
