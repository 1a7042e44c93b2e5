import { useTranslation } from 'react-i18next';

import { addDays } from '@domain/local-date';
import { useBills } from '@src/hooks/ledger/useBills';
import { useToday } from '@src/hooks/useClock';
import { useAppNavigation } from '@src/navigation/routes';
import { CardGroup, SectionHeader } from '@src/ui';

import { BillRow } from './BillRow';

const UPCOMING_DAY_COUNT = 7;

interface Props {
  shared: boolean;
}

/** The bills that are due within a week. With none, nothing is drawn. */
export function UpcomingBills({ shared }: Props) {
  const { t } = useTranslation(['ledger', 'common']);
  const navigation = useAppNavigation();
  const lastDate = addDays(useToday(), UPCOMING_DAY_COUNT);
  const bills = (useBills(shared).data ?? [])
    .filter((bill) => bill.active && bill.nextDate <= lastDate)
    .sort((a, b) => a.nextDate.localeCompare(b.nextDate));
  if (bills.length === 0) return null;

  const seeAll = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('LedgerBills', { shared }),
  };
  return (
    <>
      <SectionHeader title={t('list.comingUp')} action={seeAll} />
      <CardGroup>
        {bills.map((bill) => (
          <BillRow key={bill.id} bill={bill} />
        ))}
      </CardGroup>
    </>
  );
}
