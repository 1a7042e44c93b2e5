import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLedgerText } from '@src/hooks/ledger/useLedgerText';
import { usePeople } from '@src/hooks/tree/usePeople';
import {
  getUnassignedMinor,
  listSplits,
  replaceParticipant,
  SPLIT_METHODS,
  type SplitDraft,
} from '@src/models/ledger/splitDraft';
import { Button, CardGroup, Chip, ChipRow, Sheet, Text } from '@src/ui';

import { SplitPersonRow } from './SplitPersonRow';

/** The number of further relatives that each press of the button shows, nearest first. */
const RELATIVE_PAGE_SIZE = 12;

interface Props {
  isVisible: boolean;
  value: SplitDraft;
  amountMinor: number;
  currency: string;
  onChange: (split: SplitDraft) => void;
  onClose: () => void;
}

/** Chooses who shares a cost and how, and shows what is left to assign. */
export function SplitSheet({ isVisible, value, amountMinor, currency, onChange, onClose }: Props) {
  const { t } = useTranslation(['ledger', 'common']);
  const { formatAmount } = useLedgerText();
  const { people, getPerson } = usePeople();
  const [relativeCount, setRelativeCount] = useState(0);

  const relatives = people.filter((person) => !person.isActiveMember && !person.isDeceased);
  const personIds = new Set([
    ...[
      ...people.filter((person) => person.isActiveMember),
      ...relatives.slice(0, relativeCount),
    ].map(({ id }) => id),
    ...value.participants.map(({ personId }) => personId),
  ]);
  const splits = listSplits(value, amountMinor, currency);
  const unassignedMinor = getUnassignedMinor(value, amountMinor, currency);

  function describeRemainder(): string {
    if (unassignedMinor === 0)
      return t('split.complete', { amount: formatAmount(amountMinor, currency) });
    const amount = formatAmount(Math.abs(unassignedMinor), currency);
    return t(unassignedMinor > 0 ? 'split.unassigned' : 'split.excess', { amount });
  }

  const footer = (
    <>
      {value.method === 'exact' && splits.length > 0 && (
        <Text
          variant="calloutStrong"
          tone={unassignedMinor === 0 ? 'success' : 'warning'}
          aria-live="polite"
          className="text-center"
        >
          {describeRemainder()}
        </Text>
      )}
      <Button label={t('common:actions.done')} onPress={onClose} />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={t('columns.split')}
      message={t('split.hint')}
      footer={footer}
      onClose={onClose}
    >
      <ChipRow>
        {SPLIT_METHODS.map((method) => (
          <Chip
            key={method}
            role="radio"
            label={t(`split.methods.${method}`)}
            isSelected={method === value.method}
            onPress={() => onChange({ ...value, method })}
          />
        ))}
      </ChipRow>
      <CardGroup>
        {[...personIds]
          .flatMap((personId) => getPerson(personId) ?? [])
          .map((person) => (
            <SplitPersonRow
              key={person.id}
              person={person}
              method={value.method}
              participant={value.participants.find(({ personId }) => personId === person.id)}
              amountMinor={splits.find(({ personId }) => personId === person.id)?.amountMinor ?? 0}
              currency={currency}
              onChange={(participant) =>
                onChange(replaceParticipant(value, person.id, participant))
              }
            />
          ))}
      </CardGroup>
      {relatives.length > relativeCount && (
        <Button
          variant="plain"
          size="small"
          label={t('split.moreRelatives')}
          onPress={() => setRelativeCount(relativeCount + RELATIVE_PAGE_SIZE)}
          className="self-center"
        />
      )}
    </Sheet>
  );
}
