/** Every record type, in the order that a first load pages them: small and urgent ones first. */
export const FIRST_LOAD_ORDER = [
  'space',
  'member',
  'person',
  'relation',
  'ageOrder',
  'customTerm',
  'invitation',
  'block',
  'report',
  'chat',
  'chatState',
  'message',
  'memo',
  'occurrenceState',
  'memoSubscription',
  'budget',
  'closedMonth',
  'recurringBill',
  'ledgerEntry',
  'albumItem',
  'memoEvent',
] as const;

export type FirstLoadType = (typeof FIRST_LOAD_ORDER)[number];

/** Whether the pages before `nextPage` hold all records of `type`, and of the types before it. */
export function isTypeLoaded(
  type: FirstLoadType,
  nextPage: { type: FirstLoadType } | null,
): boolean {
  return !nextPage || FIRST_LOAD_ORDER.indexOf(nextPage.type) > FIRST_LOAD_ORDER.indexOf(type);
}
