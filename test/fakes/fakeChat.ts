import { randomUUID } from 'node:crypto';

import { getChatStateId } from '@domain/chat';
import type { Chat, ChatState, Member, Message } from '@src/lib/api/generated';

import { createFamilyServer, MEI, SPACE_ID, WEI } from './fakeFamily';
import type { FakeServer } from './fakeServer';

/** By default a text from Wei in the whole-family chat, sent now. */
export function createMessage(values: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    chatId: SPACE_ID,
    sequence: 1,
    senderId: WEI.userId,
    type: 'text',
    state: 'sent',
    body: null,
    media: null,
    waveform: null,
    replyToId: null,
    mentionedUserIds: [],
    nudgedUserId: null,
    sentAt: new Date().toISOString(),
    ...values,
  };
}

/** One chat on a `FakeServer`, which numbers its messages. */
export class FakeChat {
  readonly id: string;
  lastSequence = 0;
  private state: ChatState;

  constructor(
    readonly server: FakeServer,
    values: Partial<Chat> = {},
  ) {
    const createdAt = '2026-01-01T00:00:00.000Z';
    const chat = { id: SPACE_ID, name: null, memberIds: null, createdAt, ...values };
    this.id = chat.id;
    const id = getChatStateId(chat.id, MEI.userId);
    this.state = { id, chatId: chat.id, firstSequence: 1, readSequence: 0, isMuted: false };
    server.publishRecord(SPACE_ID, 'chat', chat);
    this.updateState({});
  }

  updateState(values: Partial<ChatState>) {
    this.state = { ...this.state, ...values };
    return this.server.publishRecord(SPACE_ID, 'chatState', this.state);
  }

  addMessage(values: Partial<Message>): Message {
    this.lastSequence += 1;
    const message = createMessage({ chatId: this.id, sequence: this.lastSequence, ...values });
    this.server.publishRecord(SPACE_ID, 'message', message);
    return message;
  }

  eraseMessage(message: Message, state: Message['state']) {
    const erasedMessage = { ...message, state, body: null, media: null };
    return this.server.publishRecord(SPACE_ID, 'message', erasedMessage);
  }
}

/** Returns the whole-family chat, on a server that accepts sends and moves the read cursor. */
export function createFamilyChat(role?: Member['role']): FakeChat {
  const chat = new FakeChat(createFamilyServer(role));
  chat.server.handleOperation('markChatRead', ({ body }) => chat.updateState(body));
  chat.server.handleOperation('sendMessage', ({ body: { id, body, replyToId } }) => {
    chat.addMessage({ id, senderId: MEI.userId, body: body ?? null, replyToId: replyToId ?? null });
    return chat.updateState({});
  });
  return chat;
}
