import { canEditLedgerRecord } from '@domain/ledger';
import { useSpace } from '@src/hooks/spaces/useSpace';

/** Whether the user may change an entry or bill. Without one, they are creating it. */
export function useCanEdit(record: Parameters<typeof canEditLedgerRecord>[0] | null): boolean {
  const { member, isAdmin } = useSpace();
  return (
    !record ||
    canEditLedgerRecord(record, { userId: member.id, personId: member.personId, isAdmin })
  );
}
