import { Body, Delete, Patch, Post, Put } from '@nestjs/common';
import type { z } from 'zod';

import { CurrentMember, type MemberContext } from '../http/request-context.ts';
import { IdParam, SpaceController, WriteRoute } from '../http/route-decorators.ts';
import {
  chatMuteSchema,
  groupMembersSchema,
  groupNameSchema,
  newGroupSchema,
  readCursorSchema,
  type NewGroup,
} from './chat.schemas.ts';
import { ChatsService } from './chats.service.ts';

@SpaceController('chats')
export class ChatsController {
  constructor(private readonly chats: ChatsService) {}

  @Post()
  @WriteRoute()
  createGroup(
    @CurrentMember() member: MemberContext,
    @Body({ schema: newGroupSchema }) body: NewGroup,
  ) {
    return this.chats.createGroup(member, body);
  }

  @Patch(':chatId')
  @WriteRoute()
  renameGroup(
    @CurrentMember() member: MemberContext,
    @IdParam('chatId') chatId: string,
    @Body({ schema: groupNameSchema }) body: z.infer<typeof groupNameSchema>,
  ) {
    return this.chats.renameGroup(member, chatId, body.name);
  }

  @Post(':chatId/members')
  @WriteRoute()
  addGroupMembers(
    @CurrentMember() member: MemberContext,
    @IdParam('chatId') chatId: string,
    @Body({ schema: groupMembersSchema }) body: z.infer<typeof groupMembersSchema>,
  ) {
    return this.chats.addGroupMembers(member, chatId, body.memberIds);
  }

  @Delete(':chatId/members/me')
  @WriteRoute()
  leaveGroup(@CurrentMember() member: MemberContext, @IdParam('chatId') chatId: string) {
    return this.chats.leaveGroup(member, chatId);
  }

  @Put(':chatId/mute')
  @WriteRoute()
  setChatMuted(
    @CurrentMember() member: MemberContext,
    @IdParam('chatId') chatId: string,
    @Body({ schema: chatMuteSchema }) body: z.infer<typeof chatMuteSchema>,
  ) {
    return this.chats.setChatMuted(member, chatId, body.isMuted);
  }

  @Put(':chatId/read-cursor')
  @WriteRoute()
  markChatRead(
    @CurrentMember() member: MemberContext,
    @IdParam('chatId') chatId: string,
    @Body({ schema: readCursorSchema }) body: z.infer<typeof readCursorSchema>,
  ) {
    return this.chats.markChatRead(member, chatId, body.readSequence);
  }
}
