import { Body, Delete, Patch, Post, Put } from '@nestjs/common';

import { CurrentMember, type MemberContext } from '../http/request-context.ts';
import { IdParam, SpaceController, WriteRoute } from '../http/route-decorators.ts';
import { BillsService } from './bills.service.ts';
import { EntriesService } from './entries.service.ts';
import {
  billEditSchema,
  budgetChangeSchema,
  entryEditSchema,
  ledgerMonthSchema,
  newBillSchema,
  newEntrySchema,
  type BillEdit,
  type BudgetChange,
  type EntryEdit,
  type LedgerMonth,
  type NewBill,
  type NewEntry,
} from './ledger.schemas.ts';
import { MonthsService } from './months.service.ts';

@SpaceController('ledger')
export class LedgerController {
  constructor(
    private readonly entries: EntriesService,
    private readonly bills: BillsService,
    private readonly months: MonthsService,
  ) {}

  @Post('entries')
  @WriteRoute()
  createLedgerEntry(
    @CurrentMember() member: MemberContext,
    @Body({ schema: newEntrySchema }) body: NewEntry,
  ) {
    return this.entries.createEntry(member, body);
  }

  @Patch('entries/:entryId')
  @WriteRoute()
  editLedgerEntry(
    @CurrentMember() member: MemberContext,
    @IdParam('entryId') entryId: string,
    @Body({ schema: entryEditSchema }) body: EntryEdit,
  ) {
    return this.entries.editEntry(member, entryId, body);
  }

  @Delete('entries/:entryId')
  @WriteRoute()
  deleteLedgerEntry(@CurrentMember() member: MemberContext, @IdParam('entryId') entryId: string) {
    return this.entries.deleteEntry(member, entryId);
  }

  @Post('bills')
  @WriteRoute()
  createRecurringBill(
    @CurrentMember() member: MemberContext,
    @Body({ schema: newBillSchema }) body: NewBill,
  ) {
    return this.bills.createBill(member, body);
  }

  @Patch('bills/:billId')
  @WriteRoute()
  editRecurringBill(
    @CurrentMember() member: MemberContext,
    @IdParam('billId') billId: string,
    @Body({ schema: billEditSchema }) body: BillEdit,
  ) {
    return this.bills.editBill(member, billId, body);
  }

  @Delete('bills/:billId')
  @WriteRoute()
  deleteRecurringBill(@CurrentMember() member: MemberContext, @IdParam('billId') billId: string) {
    return this.bills.deleteBill(member, billId);
  }

  @Put('budget')
  @WriteRoute()
  setBudget(
    @CurrentMember() member: MemberContext,
    @Body({ schema: budgetChangeSchema }) body: BudgetChange,
  ) {
    return this.months.setBudget(member, body);
  }

  @Post('months/close')
  @WriteRoute()
  closeLedgerMonth(
    @CurrentMember() member: MemberContext,
    @Body({ schema: ledgerMonthSchema }) body: LedgerMonth,
  ) {
    return this.months.closeMonth(member, body);
  }

  @Post('months/reopen')
  @WriteRoute()
  reopenLedgerMonth(
    @CurrentMember() member: MemberContext,
    @Body({ schema: ledgerMonthSchema }) body: LedgerMonth,
  ) {
    return this.months.reopenMonth(member, body);
  }
}
