import { and, eq, inArray } from 'drizzle-orm';

import { recordChanges } from '../db/schema/sync.ts';
import { persons } from '../db/schema/tree.ts';
import { canEditLedgerRecord, findSplitViolation, type Payment } from '../domain/ledger.ts';
import { hasAdminPowers } from '../domain/spaces.ts';
import { ApiError } from '../errors/api-error.ts';
import { assertPermitted } from '../spaces/permissions.ts';
import { isInAudience } from '../sync/changes.repository.ts';
import type { RecordType } from '../sync/record-types.ts';
import type { MemberWrite } from '../sync/space-write.ts';

interface OwnedPayment {
  shared: boolean;
  ownerId: string;
  payerPersonId: string;
}

/** Only its owner moves a record between the shared and the private ledger. */
export function assertEditable(
  { member }: MemberWrite,
  record: OwnedPayment,
  shared = record.shared,
): void {
  const editor = { ...member, isAdmin: hasAdminPowers(member.role) };
  const isMoveAllowed = shared === record.shared || record.ownerId === member.userId;
  assertPermitted(canEditLedgerRecord(record, editor) && isMoveAllowed, member);
}

export async function assertValidPayment(
  write: MemberWrite,
  payment: Payment & { shared: boolean },
): Promise<void> {
  const violation = findSplitViolation(payment);
  if (violation) throw new ApiError('INVALID_SPLIT', violation);
  if (!payment.shared && payment.payerPersonId !== write.member.personId) {
    throw new ApiError('INVALID_INPUT', "payerPersonId must be the owner's when shared is false");
  }

  const personIds = [
    ...new Set([payment.payerPersonId, ...payment.splits.map((split) => split.personId)]),
  ];
  const personCount = await write.db.$count(
    persons,
    and(eq(persons.spaceId, write.space.id), inArray(persons.id, personIds)),
  );
  if (personCount < personIds.length) {
    throw new ApiError('NOT_FOUND', `One of personIds ${personIds.join(', ')} was not found`);
  }
}

/** Answers RECORD_DELETED to a member who has received the record's tombstone, else NOT_FOUND. */
export async function rejectMissingRecord(
  write: MemberWrite,
  type: RecordType,
  recordId: string,
): Promise<never> {
  const [change] = await write.db
    .select({ pastAudience: recordChanges.pastAudience })
    .from(recordChanges)
    .where(
      and(
        eq(recordChanges.spaceId, write.space.id),
        eq(recordChanges.type, type),
        eq(recordChanges.recordId, recordId),
      ),
    );
  assertPermitted(!!change && isInAudience(change.pastAudience, write.member.userId), write.member);
  throw new ApiError('RECORD_DELETED', `${type} ${recordId} is deleted`);
}
