import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Repayment } from '@domain/ledger-balances';
import { PersonAvatar } from '@src/components/tree/PersonAvatar';
import { useLedgerText } from '@src/hooks/ledger/useLedgerText';
import { usePeople } from '@src/hooks/tree/usePeople';
import { Button, Text, type LabelledAction } from '@src/ui';

interface Props {
  repayment: Repayment;
  detail?: string;
  action: LabelledAction;
}

/** "Wei owes you £42.10", with a button. */
export function RepaymentRow({ repayment, detail, action }: Props) {
  const { t } = useTranslation('ledger');
  const { getPerson } = usePeople();
  const { formatAmount, getName, isViewer } = useLedgerText();
  const { fromPersonId, toPersonId, amountMinor, currency } = repayment;

  const subjectId = isViewer(fromPersonId) ? toPersonId : fromPersonId;
  const names = { name: getName(subjectId), other: getName(toPersonId) };
  let sentence = t('balances.owes', names);
  if (isViewer(toPersonId)) sentence = t('balances.owesYou', names);
  if (isViewer(fromPersonId)) sentence = t('balances.youOwe', names);

  return (
    <View className="min-h-[54px] flex-row items-center gap-3 px-3.5 py-1.5">
      <PersonAvatar person={getPerson(subjectId)} size={30} />
      <View className="flex-1 py-1">
        <Text>
          {sentence} <Text variant="bodyStrong">{formatAmount(amountMinor, currency)}</Text>
        </Text>
        {detail !== undefined && (
          <Text variant="secondary" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      <Button
        size="small"
        variant="tonal"
        {...action}
        accessibilityLabel={`${action.label}, ${sentence}`}
      />
    </View>
  );
}
