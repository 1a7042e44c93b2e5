import { and, eq } from 'drizzle-orm';

import { getSingleRow } from '../db/database.ts';
import { budgets, closedMonths } from '../db/schema/ledger.ts';
import { getBudgetId, getClosedMonthId, listBudgetLimits } from '../domain/ledger.ts';
import { addMonths, getMonthOfDate, getMonthStart } from '../domain/local-date.ts';
import { ApiError } from '../errors/api-error.ts';
import type { MemberWrite, SpaceWrite } from '../sync/space-write.ts';
import { getLedgerAudience } from './ledger.records.ts';

function isInLedger(
  table: typeof budgets | typeof closedMonths,
  write: SpaceWrite,
  ledgerKey: string,
) {
  return and(eq(table.spaceId, write.space.id), eq(table.ledgerKey, ledgerKey));
}

export async function isMonthClosed(
  write: SpaceWrite,
  ledgerKey: string,
  month: string,
): Promise<boolean> {
  const condition = and(isInLedger(closedMonths, write, ledgerKey), eq(closedMonths.month, month));
  return (await write.db.$count(closedMonths, condition)) > 0;
}

export async function assertMonthOpen(
  write: SpaceWrite,
  ledgerKey: string,
  month: string,
): Promise<void> {
  if (await isMonthClosed(write, ledgerKey, month)) {
    throw new ApiError('MONTH_CLOSED', `month ${month} of ledgerKey ${ledgerKey} is closed`);
  }
}

/** `date` if its month is open, and otherwise the first day of the next open month. */
export async function findFirstOpenDate(
  write: SpaceWrite,
  ledgerKey: string,
  date: string,
): Promise<string> {
  let openDate = date;
  while (await isMonthClosed(write, ledgerKey, getMonthOfDate(openDate))) {
    openDate = addMonths(getMonthStart(openDate), 1);
  }
  return openDate;
}

export async function insertClosedMonth(
  write: MemberWrite,
  ledgerKey: string,
  month: string,
): Promise<void> {
  const budgetRows = await write.db
    .select()
    .from(budgets)
    .where(isInLedger(budgets, write, ledgerKey));
  const row = getSingleRow(
    await write.db
      .insert(closedMonths)
      .values({
        spaceId: write.space.id,
        ledgerKey,
        month,
        budgetLimits: listBudgetLimits(budgetRows, month),
        closedBy: write.member.userId,
      })
      .returning(),
  );
  write.publishRecord(
    'closedMonth',
    { ...row, id: getClosedMonthId(ledgerKey, month), closedAt: row.closedAt.toISOString() },
    { audience: getLedgerAudience(ledgerKey) },
  );
}

/** Without `month`, deletes every closed month of the ledger. */
export async function deleteClosedMonths(
  write: SpaceWrite,
  ledgerKey: string,
  month?: string,
): Promise<void> {
  const rows = await write.db
    .delete(closedMonths)
    .where(
      and(
        isInLedger(closedMonths, write, ledgerKey),
        month ? eq(closedMonths.month, month) : undefined,
      ),
    )
    .returning();
  for (const row of rows) write.deleteRecord('closedMonth', getClosedMonthId(ledgerKey, row.month));
}

export async function upsertBudget(
  write: SpaceWrite,
  budget: Omit<typeof budgets.$inferSelect, 'spaceId'>,
): Promise<string> {
  await write.db
    .insert(budgets)
    .values({ ...budget, spaceId: write.space.id })
    .onConflictDoUpdate({
      target: [budgets.spaceId, budgets.ledgerKey, budgets.month, budgets.currency],
      set: { limitMinor: budget.limitMinor },
    });
  const id = getBudgetId(budget.ledgerKey, budget.month, budget.currency);
  write.publishRecord(
    'budget',
    { ...budget, id },
    { audience: getLedgerAudience(budget.ledgerKey) },
  );
  return id;
}

export async function deleteBudgets(write: SpaceWrite, ledgerKey: string): Promise<void> {
  const rows = await write.db
    .delete(budgets)
    .where(isInLedger(budgets, write, ledgerKey))
    .returning();
  for (const { month, currency } of rows) {
    write.deleteRecord('budget', getBudgetId(ledgerKey, month, currency));
  }
}
