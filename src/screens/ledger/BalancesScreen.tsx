import { useTranslation } from 'react-i18next';

import { PersonAmountRow } from '@src/components/ledger/PersonAmountRow';
import { RepaymentRow } from '@src/components/ledger/RepaymentRow';
import { useBalances } from '@src/hooks/ledger/useBalances';
import type { ScreenProps } from '@src/navigation/routes';
import {
  BarHeader,
  CardGroup,
  EmptyState,
  Footnote,
  QueryFallback,
  Screen,
  SectionHeader,
} from '@src/ui';

/** Who owes whom, and the few repayments that would clear it. */
export function BalancesScreen({ navigation }: ScreenProps<'LedgerBalances'>) {
  const { t } = useTranslation('ledger');
  const query = useBalances();
  const { data } = query;
  return (
    <Screen header={<BarHeader title={t('balances.title')} />}>
      {!data && <QueryFallback query={query} />}
      {data?.balances.length === 0 && (
        <EmptyState
          illustration="ledger"
          title={t('balances.emptyTitle')}
          message={t('balances.emptyMessage')}
        />
      )}
      {data && data.balances.length > 0 && (
        <>
          <SectionHeader title={t('balances.repayments')} className="-mb-1 mt-1" />
          <CardGroup>
            {data.repayments.map((repayment) => (
              <RepaymentRow
                key={`${repayment.currency} ${repayment.fromPersonId} ${repayment.toPersonId}`}
                repayment={repayment}
                action={{
                  label: t('balances.record'),
                  onPress: () => navigation.navigate('LedgerEntryEditor', { repayment }),
                }}
              />
            ))}
          </CardGroup>
          <Footnote>{t('balances.hint')}</Footnote>
          <SectionHeader title={t('balances.everyone')} className="-mb-1 mt-1" />
          <CardGroup>
            {data.balances.map(({ personId, currency, amountMinor }) => (
              <PersonAmountRow
                key={`${currency} ${personId}`}
                personId={personId}
                currency={currency}
                amountMinor={Math.abs(amountMinor)}
                detail={t(amountMinor > 0 ? 'balances.isOwed' : 'balances.isOwing')}
                tone={amountMinor > 0 ? 'success' : 'warning'}
              />
            ))}
          </CardGroup>
        </>
      )}
    </Screen>
  );
}
