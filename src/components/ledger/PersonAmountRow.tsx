import { PersonAvatar } from '@src/components/tree/PersonAvatar';
import { useLedgerText } from '@src/hooks/ledger/useLedgerText';
import { usePeople } from '@src/hooks/tree/usePeople';
import type { Tone } from '@src/theme';

import { AmountRow } from './AmountRow';

interface Props {
  personId: string;
  amountMinor: number;
  currency: string;
  /** Follows the viewer's term for the person. */
  detail?: string;
  tone?: Tone;
}

/** A person with an amount: what they paid, their part of a split, or their balance. */
export function PersonAmountRow({ personId, amountMinor, currency, detail, tone }: Props) {
  const person = usePeople().getPerson(personId);
  const { formatAmount } = useLedgerText();
  return (
    <AmountRow
      leading={<PersonAvatar person={person} size={34} />}
      title={person?.name ?? ''}
      subtitle={[person?.term, detail].filter(Boolean).join(' · ')}
      amount={formatAmount(amountMinor, currency)}
      amountTone={tone}
    />
  );
}
