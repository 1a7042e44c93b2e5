import { Body, Get, Param, Patch, Post, Put } from '@nestjs/common';

import type { MemoTarget } from '../domain/memos/memo-edits.ts';
import {
  occurrenceDateSchema,
  subscriptionInputSchema,
  type SubscriptionInput,
} from '../domain/memos/memo-input.ts';
import { CurrentMember, type MemberContext } from '../http/request-context.ts';
import { IdParam, Returns, SpaceController, WriteRoute } from '../http/route-decorators.ts';
import { MemoDeletionService } from './memo-deletion.service.ts';
import {
  memoEditSchema,
  memoTargetSchema,
  newMemoSchema,
  occurrenceActionSchema,
  reminderDeliveriesSchema,
  type MemoEditRequest,
  type NewMemo,
  type OccurrenceActionRequest,
} from './memos.schemas.ts';
import { MemosService } from './memos.service.ts';
import { OccurrencesService } from './occurrences.service.ts';
import { RemindersService } from './reminders/reminders.service.ts';

@SpaceController('memos')
export class MemosController {
  constructor(
    private readonly deletion: MemoDeletionService,
    private readonly memos: MemosService,
    private readonly occurrences: OccurrencesService,
    private readonly reminders: RemindersService,
  ) {}

  @Post()
  @WriteRoute()
  createMemo(
    @CurrentMember() member: MemberContext,
    @Body({ schema: newMemoSchema }) body: NewMemo,
  ) {
    return this.memos.createMemo(member, body);
  }

  @Patch(':memoId')
  @WriteRoute()
  editMemo(
    @CurrentMember() member: MemberContext,
    @IdParam('memoId') memoId: string,
    @Body({ schema: memoEditSchema }) body: MemoEditRequest,
  ) {
    return this.memos.editMemo(member, memoId, body);
  }

  @Post(':memoId/deletion')
  @WriteRoute()
  deleteMemo(
    @CurrentMember() member: MemberContext,
    @IdParam('memoId') memoId: string,
    @Body({ schema: memoTargetSchema }) body: MemoTarget,
  ) {
    return this.deletion.deleteMemo(member, memoId, body);
  }

  @Post(':memoId/restoration')
  @WriteRoute()
  restoreMemo(
    @CurrentMember() member: MemberContext,
    @IdParam('memoId') memoId: string,
    @Body({ schema: memoTargetSchema }) body: MemoTarget,
  ) {
    return this.deletion.restoreMemo(member, memoId, body);
  }

  @Post(':memoId/occurrences/:occurrenceDate/actions')
  @WriteRoute()
  applyOccurrenceAction(
    @CurrentMember() member: MemberContext,
    @IdParam('memoId') memoId: string,
    @Param('occurrenceDate', { schema: occurrenceDateSchema }) occurrenceDate: string,
    @Body({ schema: occurrenceActionSchema }) body: OccurrenceActionRequest,
  ) {
    return this.occurrences.applyAction(member, { memoId, occurrenceDate }, body);
  }

  @Get(':memoId/occurrences/:occurrenceDate/deliveries')
  @Returns(reminderDeliveriesSchema)
  listReminderDeliveries(
    @CurrentMember() member: MemberContext,
    @IdParam('memoId') memoId: string,
    @Param('occurrenceDate', { schema: occurrenceDateSchema }) occurrenceDate: string,
  ) {
    return this.reminders.listDeliveries(member, { memoId, occurrenceDate });
  }

  @Put(':memoId/subscription')
  @WriteRoute()
  setMemoSubscription(
    @CurrentMember() member: MemberContext,
    @IdParam('memoId') memoId: string,
    @Body({ schema: subscriptionInputSchema }) body: SubscriptionInput,
  ) {
    return this.reminders.setSubscription(member, memoId, body);
  }
}
