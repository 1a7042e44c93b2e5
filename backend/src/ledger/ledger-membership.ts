import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, or, sql } from 'drizzle-orm';

import { ledgerEntries, recurringBills } from '../db/schema/ledger.ts';
import { memberships } from '../db/schema/spaces.ts';
import { MembershipHooks } from '../spaces/membership-hooks.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { postDueEntries } from './bill-posting.ts';
import { deleteBill, listBills, updateBill } from './bills.repository.ts';
import { deleteEntries } from './entries.repository.ts';
import { deleteBudgets, deleteClosedMonths } from './months.repository.ts';

function involvesPerson(personId: string) {
  return or(
    eq(recurringBills.payerPersonId, personId),
    sql`${recurringBills.splits} @> ${JSON.stringify([{ personId }])}::jsonb`,
  );
}

/** Someone who has left can no longer see a bill, so none goes on changing their balance. */
async function pauseBillsOfMember(write: SpaceWrite, userId: string): Promise<void> {
  const [membership] = await write.db
    .select()
    .from(memberships)
    .where(and(eq(memberships.spaceId, write.space.id), eq(memberships.userId, userId)));
  if (!membership) return;
  for (const bill of await listBills(write, involvesPerson(membership.personId))) {
    await updateBill(write, { ...(await postDueEntries(write, bill)), active: false });
  }
}

async function erasePrivateLedger(write: SpaceWrite, userId: string): Promise<void> {
  const isPrivate = (table: typeof ledgerEntries | typeof recurringBills) =>
    and(eq(table.ownerId, userId), eq(table.shared, false));
  for (const bill of await listBills(write, isPrivate(recurringBills)))
    await deleteBill(write, bill);
  await deleteEntries(write, isPrivate(ledgerEntries));
  await deleteBudgets(write, userId);
  await deleteClosedMonths(write, userId);
}

@Injectable()
export class LedgerMembership implements OnModuleInit {
  constructor(private readonly hooks: MembershipHooks) {}

  onModuleInit(): void {
    this.hooks.registerHook('memberLeft', pauseBillsOfMember);
    this.hooks.registerHook('erasePrivateData', erasePrivateLedger);
  }
}
