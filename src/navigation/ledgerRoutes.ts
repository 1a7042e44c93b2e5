import type { Repayment } from '@domain/ledger-balances';
import type { LedgerView } from '@src/models/ledger/ledgerView';
import { BalancesScreen } from '@src/screens/ledger/BalancesScreen';
import { BillEditorScreen } from '@src/screens/ledger/BillEditorScreen';
import { BillsScreen } from '@src/screens/ledger/BillsScreen';
import { EntryEditorScreen } from '@src/screens/ledger/EntryEditorScreen';
import { EntryScreen } from '@src/screens/ledger/EntryScreen';
import { LedgerSummaryScreen } from '@src/screens/ledger/LedgerSummaryScreen';

import { EDITOR_OPTIONS, type ScreenDefinitions } from './screenDefinition';

export type LedgerRoutes = {
  LedgerEntry: { entryId: string };
  /** A new entry in a view, a new repayment, or an edit or a refund of an existing entry. */
  LedgerEntryEditor:
    LedgerView | { repayment: Repayment } | { entryId: string; isRefund?: boolean };
  LedgerSummary: LedgerView;
  LedgerBalances: undefined;
  LedgerBills: { shared: boolean };
  LedgerBillEditor: { shared: boolean; billId?: string };
};

export const LEDGER_SCREENS: ScreenDefinitions<LedgerRoutes> = {
  LedgerEntry: { getComponent: () => EntryScreen },
  LedgerEntryEditor: { getComponent: () => EntryEditorScreen, options: EDITOR_OPTIONS },
  LedgerSummary: { getComponent: () => LedgerSummaryScreen },
  LedgerBalances: { getComponent: () => BalancesScreen },
  LedgerBills: { getComponent: () => BillsScreen },
  LedgerBillEditor: { getComponent: () => BillEditorScreen, options: EDITOR_OPTIONS },
};
