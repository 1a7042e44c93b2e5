import {
  ConnectedSocket,
  MessageBody,
  SubscribeMessage,
  type OnGatewayConnection,
  type OnGatewayDisconnect,
} from '@nestjs/websockets';
import type { WebSocket } from 'ws';

import { SessionsService } from '../auth/sessions.service.ts';
import { CommandGateway } from './socket-commands.ts';
import { SocketRegistry } from './socket-registry.ts';
import {
  authenticateSchema,
  CLOSE_CODES,
  type Authenticate,
  type SocketEvent,
} from './socket.schemas.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
/** The app sends `ping` every 25 s, so a socket silent for this long has lost its device. */
const IDLE_TIMEOUT_MS = 90_000;

@CommandGateway()
export class SocketGateway implements OnGatewayConnection, OnGatewayDisconnect {
  constructor(
    private readonly registry: SocketRegistry,
    private readonly sessions: SessionsService,
  ) {}

  handleConnection(socket: WebSocket): void {
    const idleTimer = setTimeout(() => socket.terminate(), IDLE_TIMEOUT_MS);
    const authenticationTimer = setTimeout(() => {
      if (!this.registry.hasSocket(socket)) socket.close(CLOSE_CODES.unauthenticated);
    }, AUTHENTICATION_TIMEOUT_MS);
    socket.on('message', () => idleTimer.refresh());
    socket.on('close', () => {
      clearTimeout(idleTimer);
      clearTimeout(authenticationTimer);
    });
  }

  handleDisconnect(socket: WebSocket): void {
    this.registry.removeSocket(socket);
  }

  @SubscribeMessage('authenticate')
  async authenticateSocket(
    @ConnectedSocket() socket: WebSocket,
    @MessageBody({ schema: authenticateSchema }) { accessToken }: Authenticate,
  ): Promise<SocketEvent> {
    const { user } = await this.sessions.authenticateToken(accessToken);
    if (socket.readyState === socket.OPEN) this.registry.addSocket(socket, user);
    return { event: 'ready' };
  }

  @SubscribeMessage('ping')
  answerPing(): SocketEvent {
    return { event: 'pong' };
  }
}
