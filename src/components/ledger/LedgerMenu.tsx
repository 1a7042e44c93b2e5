import { useTranslation } from 'react-i18next';

import { useLedgerExport } from '@src/hooks/ledger/useLedgerExport';
import { useFormat } from '@src/i18n';
import type { LedgerView } from '@src/models/ledger/ledgerView';
import { useAppNavigation } from '@src/navigation/routes';
import { ActionSheet, type SheetAction } from '@src/ui';

interface Props {
  isVisible: boolean;
  view: LedgerView;
  isMonthClosed: boolean;
  onSetBudget: () => void;
  onClose: () => void;
}

/** The ledger's other screens and its exports. */
export function LedgerMenu({ isVisible, view, isMonthClosed, onSetBudget, onClose }: Props) {
  const { t } = useTranslation('ledger');
  const navigation = useAppNavigation();
  const { shared, month } = view;
  const exportLedger = useLedgerExport(shared);
  const monthName = useFormat().formatMonthYear(month);

  const actions: (SheetAction | false)[] = [
    !isMonthClosed && { label: t('budget.title'), icon: 'flag-outline', onPress: onSetBudget },
    {
      label: t('bills.title'),
      icon: 'repeat-outline',
      onPress: () => navigation.navigate('LedgerBills', { shared }),
    },
    shared && {
      label: t('balances.title'),
      icon: 'swap-horizontal-outline',
      onPress: () => navigation.navigate('LedgerBalances'),
    },
    {
      label: t('summary.monthEnd'),
      icon: 'checkmark-done-outline',
      onPress: () => navigation.navigate('LedgerSummary', view),
    },
    {
      label: t('export.month', { month: monthName }),
      icon: 'share-outline',
      onPress: () => void exportLedger(month),
    },
    { label: t('export.all'), icon: 'documents-outline', onPress: () => void exportLedger() },
  ];
  return (
    <ActionSheet
      isVisible={isVisible}
      title={t(shared ? 'sharedLedger' : 'privateLedger')}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}
