import { useTranslation } from 'react-i18next';

import { getMonthOfDate } from '@domain/local-date';
import type { LedgerMonthData } from '@src/hooks/ledger/useLedgerMonth';
import { useLedgerText } from '@src/hooks/ledger/useLedgerText';
import { useMonthClosing } from '@src/hooks/ledger/useMonthClosing';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { usePeople } from '@src/hooks/tree/usePeople';
import { useToday } from '@src/hooks/useClock';
import { useFormat } from '@src/i18n';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import { sumSpendingBy } from '@src/models/ledger/spending';
import { Banner, Button, showConfirmDialog, Text } from '@src/ui';

interface Props {
  data: LedgerMonthData;
}

/** Says whether the month is closed, and lets an admin or a private ledger's owner change that. */
export function MonthClosing({ data: { view, entries, closedMonth } }: Props) {
  const { t } = useTranslation('ledger');
  const { formatMonthYear, formatDate } = useFormat();
  const { formatAmount, formatTotals } = useLedgerText();
  const { getUserLabel } = usePeople();
  const { space, isAdmin } = useSpace();
  const closing = useMonthClosing(view);
  const currentMonth = getMonthOfDate(useToday());
  const hasStarted = view.month <= currentMonth;

  const month = formatMonthYear(view.month);
  const canClose = isAdmin || !view.shared;
  const hasUnsentEntries = entries.some((entry) => entry.syncState !== 'confirmed');

  async function confirmClose() {
    const amounts =
      formatTotals(sumSpendingBy(entries, 'currency')) || formatAmount(0, space.currency);
    const message = t('summary.closeMessage', { count: entries.length, amounts });
    const dialog = {
      title: t('summary.closeTitle', { month }),
      message,
      confirmLabel: t('summary.closeConfirm'),
    };
    if (await showConfirmDialog(dialog)) closing.mutate('closeLedgerMonth');
  }

  async function confirmReopen() {
    const message = t(view.shared ? 'summary.reopenShared' : 'summary.reopenPrivate');
    const dialog = {
      title: t('summary.reopenTitle', { month }),
      message,
      confirmLabel: t('summary.reopenConfirm'),
    };
    if (await showConfirmDialog(dialog)) closing.mutate('reopenLedgerMonth');
  }

  function getCaption(): string | null {
    if (closedMonth) {
      return t('summary.closedBy', {
        name: getUserLabel(closedMonth.closedBy),
        date: formatDate(closedMonth.closedAt),
      });
    }
    if (!hasStarted) return t('summary.notStarted');
    if (!canClose) return t('summary.adminCloses');
    return hasUnsentEntries ? t('summary.unsent') : null;
  }

  const caption = getCaption();
  return (
    <>
      {closing.error && <Banner variant="danger" message={getErrorMessage(closing.error)} />}
      {caption !== null && (
        <Text variant="secondary" tone="muted" className="text-center">
          {caption}
        </Text>
      )}
      {canClose && closedMonth && (
        <Button
          variant="secondary"
          icon="lock-open-outline"
          label={t('summary.reopen')}
          isLoading={closing.isPending}
          onPress={confirmReopen}
        />
      )}
      {canClose && !closedMonth && hasStarted && (
        <Button
          variant={view.month < currentMonth ? 'primary' : 'secondary'}
          icon="lock-closed-outline"
          label={t('summary.close', { month })}
          isLoading={closing.isPending}
          isDisabled={hasUnsentEntries}
          onPress={confirmClose}
        />
      )}
    </>
  );
}
