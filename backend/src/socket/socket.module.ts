import { Module } from '@nestjs/common';

import { AuthModule } from '../auth/auth.module.ts';
import { EventListener } from '../events/event-listener.ts';
import { EventDispatcher } from './event-dispatcher.ts';
import { SocketRegistry } from './socket-registry.ts';
import { SocketGateway } from './socket.gateway.ts';

@Module({
  imports: [AuthModule],
  providers: [EventDispatcher, EventListener, SocketGateway, SocketRegistry],
  exports: [SocketRegistry],
})
export class SocketModule {}
