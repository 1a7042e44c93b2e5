import { Injectable } from '@nestjs/common';

import { insertAuditEntry } from '../audit/audit.repository.ts';
import { getClosedMonthId, getLedgerKey } from '../domain/ledger.ts';
import { getMonthOfDate } from '../domain/local-date.ts';
import { getLocalDate } from '../domain/time-zone.ts';
import { ApiError } from '../errors/api-error.ts';
import type { MemberContext } from '../http/request-context.ts';
import { assertAdmin } from '../spaces/permissions.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import type { WriteResult } from '../sync/write-schemas.ts';
import type { BudgetChange, LedgerMonth } from './ledger.schemas.ts';
import {
  assertMonthOpen,
  deleteClosedMonths,
  insertClosedMonth,
  isMonthClosed,
  upsertBudget,
} from './months.repository.ts';

/** UTC+14, where each month starts first. */
const EARLIEST_ZONE = 'Pacific/Kiritimati';

@Injectable()
export class MonthsService {
  constructor(private readonly writer: SpaceWriter) {}

  setBudget(member: MemberContext, { shared, ...budget }: BudgetChange): Promise<WriteResult> {
    const ledgerKey = getLedgerKey({ shared, ownerId: member.userId });
    return this.writer.applyWrite(member, async (write) => {
      await assertMonthOpen(write, ledgerKey, budget.month);
      return upsertBudget(write, { ...budget, ledgerKey });
    });
  }

  closeMonth(member: MemberContext, { shared, month }: LedgerMonth): Promise<WriteResult> {
    const ledgerKey = getLedgerKey({ shared, ownerId: member.userId });
    return this.writer.applyWrite(member, async (write) => {
      if (shared) assertAdmin(write.member);
      if (month > getMonthOfDate(getLocalDate(write.now, EARLIEST_ZONE))) {
        throw new ApiError('INVALID_INPUT', `month ${month} has not started`);
      }
      if (!(await isMonthClosed(write, ledgerKey, month))) {
        await insertClosedMonth(write, ledgerKey, month);
        if (shared) await insertAuditEntry(write, 'monthClosed', month);
      }
      return getClosedMonthId(ledgerKey, month);
    });
  }

  reopenMonth(member: MemberContext, { shared, month }: LedgerMonth): Promise<WriteResult> {
    const ledgerKey = getLedgerKey({ shared, ownerId: member.userId });
    return this.writer.applyWrite(member, async (write) => {
      if (shared) assertAdmin(write.member);
      if (await isMonthClosed(write, ledgerKey, month)) {
        await deleteClosedMonths(write, ledgerKey, month);
        if (shared) await insertAuditEntry(write, 'monthReopened', month);
      }
      return getClosedMonthId(ledgerKey, month);
    });
  }
}
