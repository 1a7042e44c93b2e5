/** One month ('YYYY-MM') of the shared ledger, or of the user's private one. */
export interface LedgerView {
  shared: boolean;
  month: string;
}
