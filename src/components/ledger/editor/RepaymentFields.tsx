import { useTranslation } from 'react-i18next';

import { PersonPicker } from '@src/components/tree/PersonPicker';
import { usePeople } from '@src/hooks/tree/usePeople';
import type { PaymentForm } from '@src/models/ledger/ledgerForms';
import { createRecipientSplit } from '@src/models/ledger/splitDraft';
import { CardGroup, FieldError } from '@src/ui';

interface Props {
  values: PaymentForm;
  hasError: boolean;
  onChange: (changes: Partial<PaymentForm>) => void;
}

/** Who repaid whom. */
export function RepaymentFields({ values, hasError, onChange }: Props) {
  const { t } = useTranslation('ledger');
  const people = usePeople().people.filter((person) => !person.isDeceased);
  return (
    <>
      <CardGroup>
        <PersonPicker
          isRequired
          title={t('columns.payer')}
          people={people}
          value={values.payerPersonId}
          onChange={(payerPersonId) => payerPersonId && onChange({ payerPersonId })}
        />
        <PersonPicker
          isRequired
          title={t('editor.paidTo')}
          people={people}
          value={values.split.participants[0]?.personId ?? null}
          onChange={(personId) => personId && onChange({ split: createRecipientSplit(personId) })}
        />
      </CardGroup>
      <FieldError message={hasError ? t('editor.samePerson') : null} className="px-1" />
    </>
  );
}
