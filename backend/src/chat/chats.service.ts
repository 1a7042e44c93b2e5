import { Injectable, type OnModuleInit } from '@nestjs/common';

import type { ChatRow } from '../db/schema/chat.ts';
import { getFamilyChatId } from '../domain/chat.ts';
import { ApiError } from '../errors/api-error.ts';
import type { WriteContext } from '../http/request-context.ts';
import { releaseMedia } from '../media/media-references.ts';
import { MembershipHooks } from '../spaces/membership-hooks.ts';
import { listActiveMembers } from '../spaces/memberships.repository.ts';
import type { MemberWrite, SpaceWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import type { NewGroup } from './chat.schemas.ts';
import {
  deleteChat,
  deleteChatState,
  findChat,
  getChatState,
  getJoinedChat,
  listJoinedChats,
  saveChat,
  saveChatState,
} from './chats.repository.ts';
import { deleteChatMessages } from './messages.repository.ts';

type Group = ChatRow & { memberIds: string[] };

@Injectable()
export class ChatsService implements OnModuleInit {
  constructor(
    private readonly hooks: MembershipHooks,
    private readonly writer: SpaceWriter,
  ) {}

  onModuleInit(): void {
    this.hooks.registerHook('memberJoined', joinFamilyChat);
    this.hooks.registerHook('memberLeft', async (write, userId) => {
      const joinedChats = await listJoinedChats(write.db, { spaceId: write.space.id, userId });
      for (const { chat } of joinedChats) await leaveChat(write, chat, userId);
    });
  }

  createGroup(context: WriteContext, { id, name, memberIds }: NewGroup) {
    return this.writer.applyWrite(context, async (write) => {
      if (await findChat(write.db, context.spaceId, id)) {
        throw new ApiError('ALREADY_EXISTS', `chatId ${id} is in use`);
      }
      await addMembers(write, { id, name, memberIds: [] }, [context.userId, ...memberIds]);
      return id;
    });
  }

  renameGroup(context: WriteContext, chatId: string, name: string) {
    return this.writer.applyWrite(context, async (write) => {
      await saveChat(write, { ...(await getJoinedGroup(write, chatId)), name });
      return chatId;
    });
  }

  addGroupMembers(context: WriteContext, chatId: string, userIds: string[]) {
    return this.writer.applyWrite(context, async (write) => {
      await addMembers(write, await getJoinedGroup(write, chatId), userIds);
      return chatId;
    });
  }

  leaveGroup(context: WriteContext, chatId: string) {
    return this.writer.applyWrite(context, async (write) => {
      await leaveChat(write, await getJoinedGroup(write, chatId), context.userId);
      return chatId;
    });
  }

  setChatMuted(context: WriteContext, chatId: string, isMuted: boolean) {
    return this.writer.applyWrite(context, async (write) => {
      await saveChatState(write, { ...(await getChatState(write.db, context, chatId)), isMuted });
      return chatId;
    });
  }

  /**
   * The cursor never moves back, nor past the chat's latest message. A device sends this unasked,
   * so for a group that the user has left it does nothing, and is not refused.
   */
  markChatRead(context: WriteContext, chatId: string, sequence: number) {
    return this.writer.applyWrite(context, async (write) => {
      const joinedChats = await listJoinedChats(write.db, context);
      const joinedChat = joinedChats.find(({ chat }) => chat.id === chatId);
      if (!joinedChat) return chatId;
      const { chat, state } = joinedChat;
      const readSequence = Math.min(sequence, chat.lastSequence);
      if (readSequence > state.readSequence) await saveChatState(write, { ...state, readSequence });
      return chatId;
    });
  }
}

async function getJoinedGroup(write: MemberWrite, chatId: string): Promise<Group> {
  const { memberIds, ...chat } = await getJoinedChat(write.db, write.member, chatId);
  if (!memberIds) throw new ApiError('INVALID_INPUT', `chatId ${chatId} is the whole-family chat`);
  return { ...chat, memberIds };
}

/** Nothing sent before joining counts as unread, and only the family chat shows it. */
function startChatState(write: SpaceWrite, chat: ChatRow, userId: string): Promise<void> {
  return saveChatState(write, {
    spaceId: write.space.id,
    chatId: chat.id,
    userId,
    firstSequence: chat.memberIds ? chat.lastSequence + 1 : 1,
    readSequence: chat.lastSequence,
    isMuted: false,
  });
}

async function joinFamilyChat(write: SpaceWrite, userId: string): Promise<void> {
  const id = getFamilyChatId(write.space.id);
  const chat =
    (await findChat(write.db, write.space.id, id)) ??
    (await saveChat(write, { id, name: null, memberIds: null }));
  await startChatState(write, chat, userId);
}

/** Skips a user who is not in the space, since they may have left while the write was queued. */
async function addMembers(
  write: SpaceWrite,
  group: Pick<Group, 'id' | 'name' | 'memberIds'>,
  userIds: string[],
): Promise<void> {
  const activeIds = (await listActiveMembers(write.db, write.space.id)).map(({ userId }) => userId);
  const addedIds = [...new Set(userIds)].filter(
    (userId) => activeIds.includes(userId) && !group.memberIds.includes(userId),
  );
  const chat = await saveChat(write, { ...group, memberIds: [...group.memberIds, ...addedIds] });
  for (const userId of addedIds) await startChatState(write, chat, userId);
}

/** A group is deleted, with its files, when its last member leaves. */
async function leaveChat(write: SpaceWrite, chat: ChatRow, userId: string): Promise<void> {
  await deleteChatState(write, chat.id, userId);
  if (!chat.memberIds) return;
  const memberIds = chat.memberIds.filter((memberId) => memberId !== userId);
  if (memberIds.length > 0) {
    await saveChat(write, { ...chat, memberIds });
    await write.removeDependentReader(chat.id, userId);
  } else {
    await releaseMedia(write, 'message', await deleteChatMessages(write, chat.id));
    await deleteChat(write, chat.id);
  }
}
