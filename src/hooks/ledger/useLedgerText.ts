import { useTranslation } from 'react-i18next';

import { getCurrencyExponent } from '@domain/currency';
import { formatAmountText } from '@domain/money';
import { usePeople } from '@src/hooks/tree/usePeople';
import { useFormat } from '@src/i18n';
import type { LedgerEntry } from '@src/lib/api/generated';
import { formatMoney } from '@src/models/ledger/formatMoney';
import type { SpendingTotal } from '@src/models/ledger/spending';
import type { AmountInputError } from '@src/models/ledger/splitDraft';

/** The wording of amounts, people and entries that the ledger's screens share. */
export function useLedgerText() {
  const { t } = useTranslation('ledger');
  const { locale } = useFormat();
  const { getPerson, viewer } = usePeople();

  const getName = (personId: string | undefined) => getPerson(personId ?? null)?.spokenName ?? '';
  const isViewer = (personId: string | undefined) => personId === viewer?.id;

  function describePayer({ kind, payerPersonId }: LedgerEntry): string {
    const name = getName(payerPersonId);
    if (kind === 'refund')
      return isViewer(payerPersonId) ? t('list.refundToYou') : t('list.refundTo', { name });
    return isViewer(payerPersonId) ? t('list.youPaid') : t('list.personPaid', { name });
  }

  function describeSplit({ splits, payerPersonId }: LedgerEntry): string | null {
    if (splits.length > 1) return t('list.splitWays', { count: splits.length });
    const personId = splits[0]?.personId;
    if (!personId || personId === payerPersonId) return null;
    return isViewer(personId) ? t('list.forYou') : t('list.forPerson', { name: getName(personId) });
  }

  return {
    getName,
    isViewer,

    formatAmount: (amountMinor: number, currency: string, isShort = false) =>
      formatMoney(amountMinor, currency, locale, isShort),

    /** "£81.15 + JP¥2,000": currencies are listed, never added. */
    formatTotals: (totals: readonly SpendingTotal<string>[]) =>
      totals.map(({ key, amountMinor }) => formatMoney(amountMinor, key, locale)).join(' + '),

    describeAmountError(error: AmountInputError, currency: string): string {
      const example = formatAmountText(
        getCurrencyExponent(currency) === 0 ? 1250 : 125050,
        currency,
      );
      return t(`amount.errors.${error}`, { example, currency });
    },

    getEntryTitle: ({ note, kind, category }: Pick<LedgerEntry, 'note' | 'kind' | 'category'>) =>
      note ?? (kind === 'repayment' ? t('kinds.repayment') : t(`categories.${category}`)),

    /** "You paid · split 2 ways". */
    describeEntry(entry: LedgerEntry): string {
      if (!entry.shared)
        return entry.kind === 'refund' ? t('kinds.refund') : t(`categories.${entry.category}`);
      if (entry.kind === 'repayment') {
        return [entry.payerPersonId, entry.splits[0]?.personId]
          .map((id) => (isViewer(id) ? t('you') : getName(id)))
          .join(' → ');
      }
      return [describePayer(entry), describeSplit(entry)].filter(Boolean).join(' · ');
    },
  };
}
