import { ConnectedSocket, MessageBody, SubscribeMessage } from '@nestjs/websockets';
import type { WebSocket } from 'ws';

import type { WriteContext } from '../http/request-context.ts';
import { CommandGateway } from '../socket/socket-commands.ts';
import { SocketRegistry } from '../socket/socket-registry.ts';
import type { SocketEvent } from '../socket/socket.schemas.ts';
import type { WriteResult } from '../sync/write-schemas.ts';
import { CHAT_COMMAND_SCHEMAS, type ChatCommand } from './chat.events.ts';
import { MessageErasureService } from './message-erasure.service.ts';
import { MessagesService } from './messages.service.ts';

@CommandGateway()
export class ChatGateway {
  constructor(
    private readonly registry: SocketRegistry,
    private readonly messages: MessagesService,
    private readonly erasure: MessageErasureService,
  ) {}

  @SubscribeMessage('message.send')
  sendMessage(
    @ConnectedSocket() socket: WebSocket,
    @MessageBody({ schema: CHAT_COMMAND_SCHEMAS['message.send'] })
    command: ChatCommand<'message.send'>,
  ) {
    return this.applyCommand(socket, command, (context) =>
      this.messages.sendMessage(context, command.chatId, command),
    );
  }

  @SubscribeMessage('message.recall')
  recallMessage(
    @ConnectedSocket() socket: WebSocket,
    @MessageBody({ schema: CHAT_COMMAND_SCHEMAS['message.recall'] })
    command: ChatCommand<'message.recall'>,
  ) {
    return this.applyCommand(socket, command, (context) =>
      this.erasure.recallMessage(context, command.messageId),
    );
  }

  @SubscribeMessage('nudge')
  sendNudge(
    @ConnectedSocket() socket: WebSocket,
    @MessageBody({ schema: CHAT_COMMAND_SCHEMAS.nudge }) command: ChatCommand<'nudge'>,
  ) {
    return this.applyCommand(socket, command, (context) =>
      this.messages.sendNudge(context, command.chatId, command.nudgedUserId),
    );
  }

  private async applyCommand(
    socket: WebSocket,
    { spaceId, idempotencyKey }: { spaceId: string; idempotencyKey: string },
    applyWrite: (context: WriteContext) => Promise<WriteResult>,
  ): Promise<SocketEvent> {
    const result = await applyWrite({ ...this.registry.getUser(socket), spaceId, idempotencyKey });
    return { event: 'command.applied', data: { idempotencyKey, result } };
  }
}
