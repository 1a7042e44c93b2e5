import { Body, Delete, Get, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { z } from 'zod';

import { CurrentMember, type MemberContext } from '../http/request-context.ts';
import { IdParam, SpaceController, WriteRoute } from '../http/route-decorators.ts';
import { changeSchema } from '../sync/record-types.ts';
import {
  historyQuerySchema,
  newMessageSchema,
  type HistoryQuery,
  type NewMessage,
} from './chat.schemas.ts';
import { MessageErasureService } from './message-erasure.service.ts';
import { MessagesService } from './messages.service.ts';

const messagesPageSchema = z
  .object({ changes: z.array(changeSchema) })
  .meta({ id: 'MessagesPage' });

@SpaceController()
export class MessagesController {
  constructor(
    private readonly messages: MessagesService,
    private readonly erasure: MessageErasureService,
  ) {}

  @Get('chats/:chatId/messages')
  @ApiOkResponse({ standardSchema: messagesPageSchema })
  listMessages(
    @CurrentMember() member: MemberContext,
    @IdParam('chatId') chatId: string,
    @Query({ schema: historyQuerySchema }) query: HistoryQuery,
  ) {
    return this.messages.listMessages(member, chatId, query);
  }

  @Post('chats/:chatId/messages')
  @WriteRoute()
  sendMessage(
    @CurrentMember() member: MemberContext,
    @IdParam('chatId') chatId: string,
    @Body({ schema: newMessageSchema }) body: NewMessage,
  ) {
    return this.messages.sendMessage(member, chatId, body);
  }

  @Get('messages/:messageId')
  @ApiOkResponse({ standardSchema: messagesPageSchema })
  getMessage(@CurrentMember() member: MemberContext, @IdParam('messageId') messageId: string) {
    return this.messages.getMessage(member, messageId);
  }

  @Delete('messages/:messageId')
  @WriteRoute()
  removeMessage(@CurrentMember() member: MemberContext, @IdParam('messageId') messageId: string) {
    return this.erasure.removeMessage(member, messageId);
  }

  @Delete('messages/:messageId/attachment')
  @WriteRoute()
  deleteMessageAttachment(
    @CurrentMember() member: MemberContext,
    @IdParam('messageId') messageId: string,
  ) {
    return this.erasure.deleteAttachment(member, messageId);
  }
}
