import { useTranslation } from 'react-i18next';

import { getMonthOfDate } from '@domain/ledger';
import { useBills } from '@src/hooks/ledger/useBills';
import type { LedgerView } from '@src/models/ledger/ledgerView';
import { useAppNavigation } from '@src/navigation/routes';
import { CardGroup, SectionHeader } from '@src/ui';

import { BillRow } from './BillRow';

const MAX_BILL_COUNT = 2;

interface Props {
  view: LedgerView;
}

/** The next bills that are still due in the month. With none, nothing is drawn. */
export function UpcomingBills({ view: { shared, month } }: Props) {
  const { t } = useTranslation(['ledger', 'common']);
  const navigation = useAppNavigation();
  const bills = (useBills(shared).data ?? []).filter(
    (bill) => bill.active && getMonthOfDate(bill.nextDate) <= month,
  );
  if (bills.length === 0) return null;

  const seeAll = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('LedgerBills', { shared }),
  };
  return (
    <>
      <SectionHeader title={t('list.comingUp')} action={seeAll} />
      <CardGroup>
        {bills.slice(0, MAX_BILL_COUNT).map((bill) => (
          <BillRow key={bill.id} bill={bill} />
        ))}
      </CardGroup>
    </>
  );
}
