import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_SHARE_COUNT } from '@domain/ledger';
import { formatAmountText } from '@domain/money';
import { PersonAvatar } from '@src/components/tree/PersonAvatar';
import { useLedgerText } from '@src/hooks/ledger/useLedgerText';
import {
  createParticipant,
  findExactAmountError,
  type SplitMethod,
  type SplitParticipant,
} from '@src/models/ledger/splitDraft';
import type { Relative } from '@src/models/tree/familyDirectory';
import { FieldError, Icon, IconButton, Input, Text, Touchable } from '@src/ui';

interface Props {
  person: Relative;
  method: SplitMethod;
  /** Undefined while the person has no part. */
  participant: SplitParticipant | undefined;
  amountMinor: number;
  currency: string;
  onChange: (participant: SplitParticipant | null) => void;
}

/** One person of a split: whether they have a part, and their shares or exact amount. */
export function SplitPersonRow({
  person,
  method,
  participant,
  amountMinor,
  currency,
  onChange,
}: Props) {
  const { t } = useTranslation('ledger');
  const { formatAmount, describeAmountError } = useLedgerText();
  const { name } = person;
  const amount = formatAmount(amountMinor, currency);
  const error =
    participant && method === 'exact'
      ? findExactAmountError(participant.amountText, currency)
      : null;

  return (
    <View className="px-3.5">
      <View className="flex-row items-center gap-2">
        <Touchable
          role="checkbox"
          aria-label={person.label}
          aria-checked={Boolean(participant)}
          onPress={() => onChange(participant ? null : createParticipant(person.id))}
          className="min-h-[58px] flex-1 flex-row items-center gap-2.5 py-2"
        >
          <Icon
            name={participant ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            tone={participant ? 'primary' : 'muted'}
          />
          <PersonAvatar person={person} size={32} />
          <View className="flex-1">
            <Text variant="bodyStrong" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="secondary" tone="muted" numberOfLines={1}>
              {participant && method === 'shares' ? amount : person.term}
            </Text>
          </View>
          {participant && method === 'equal' && <Text variant="amount">{amount}</Text>}
        </Touchable>
        {participant && method === 'shares' && (
          <View className="-mr-2 flex-row items-center">
            <IconButton
              icon="remove-circle-outline"
              variant="plain"
              tone="primary"
              label={t('split.fewerShares', { name })}
              isDisabled={participant.shareCount <= 1}
              onPress={() => onChange({ ...participant, shareCount: participant.shareCount - 1 })}
            />
            <Text variant="amount" aria-live="polite" className="min-w-4 text-center">
              {participant.shareCount}
            </Text>
            <IconButton
              icon="add-circle-outline"
              variant="plain"
              tone="primary"
              label={t('split.moreShares', { name })}
              isDisabled={participant.shareCount >= MAX_SHARE_COUNT}
              onPress={() => onChange({ ...participant, shareCount: participant.shareCount + 1 })}
            />
          </View>
        )}
        {participant && method === 'exact' && (
          <Input
            label={t('split.amountFor', { name })}
            variant="amount"
            inputMode="decimal"
            placeholder={formatAmountText(0, currency)}
            value={participant.amountText}
            onChangeText={(amountText) => onChange({ ...participant, amountText })}
            className="min-h-11 w-24 rounded-tile bg-background px-2.5 text-right"
          />
        )}
      </View>
      <FieldError message={error && describeAmountError(error, currency)} className="pb-2" />
    </View>
  );
}
