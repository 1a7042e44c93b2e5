import { Module } from '@nestjs/common';

import { SafetyModule } from '../safety/safety.module.ts';
import { SocketModule } from '../socket/socket.module.ts';
import { ChatGateway } from './chat.gateway.ts';
import { ChatsController } from './chats.controller.ts';
import { ChatsService } from './chats.service.ts';
import { MessageErasureService } from './message-erasure.service.ts';
import { MessageNotifier } from './message-notifier.ts';
import { MessagesController } from './messages.controller.ts';
import { MessagesService } from './messages.service.ts';

@Module({
  imports: [SafetyModule, SocketModule],
  controllers: [ChatsController, MessagesController],
  providers: [ChatGateway, ChatsService, MessageErasureService, MessageNotifier, MessagesService],
})
export class ChatModule {}
