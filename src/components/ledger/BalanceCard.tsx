import { useTranslation } from 'react-i18next';

import { useBalances } from '@src/hooks/ledger/useBalances';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useAppNavigation } from '@src/navigation/routes';
import { CardGroup } from '@src/ui';

import { RepaymentRow } from './RepaymentRow';

/** The user's first outstanding repayment, which leads to Balances. With none, nothing is drawn. */
export function BalanceCard() {
  const { t } = useTranslation('ledger');
  const navigation = useAppNavigation();
  const { personId } = useSpace().member;
  const [repayment, ...others] = (useBalances().data?.repayments ?? []).filter(
    ({ fromPersonId, toPersonId }) => fromPersonId === personId || toPersonId === personId,
  );
  if (!repayment) return null;

  return (
    <CardGroup className="mt-3">
      <RepaymentRow
        repayment={repayment}
        detail={others.length > 0 ? t('balances.more', { count: others.length }) : undefined}
        action={{
          label: t('balances.settleUp'),
          onPress: () => navigation.navigate('LedgerBalances'),
        }}
      />
    </CardGroup>
  );
}
