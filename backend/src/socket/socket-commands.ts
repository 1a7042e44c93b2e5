import {
  applyDecorators,
  Catch,
  UseFilters,
  UsePipes,
  type ArgumentsHost,
  type WsExceptionFilter,
} from '@nestjs/common';
import { WebSocketGateway } from '@nestjs/websockets';
import type { WebSocket } from 'ws';

import { toApiError } from '../errors/to-api-error.ts';
import { idempotencyKeySchema } from '../http/request-context.ts';
import { validationPipe } from '../http/validation-pipe.ts';
import { sendEvent } from './socket-registry.ts';
import { SOCKET_PATH } from './socket.schemas.ts';

/** Answers a failed command with `command.refused` and the code that REST would give. */
@Catch()
class SocketErrorFilter implements WsExceptionFilter {
  catch(thrown: unknown, host: ArgumentsHost): void {
    const { status, code, message } = toApiError(thrown);
    const command = host.switchToWs().getData<{ idempotencyKey?: unknown } | null>();
    const idempotencyKey = idempotencyKeySchema.safeParse(command?.idempotencyKey).data ?? null;
    sendEvent(host.switchToWs().getClient<WebSocket>(), {
      event: 'command.refused',
      data: { idempotencyKey, status, error: { code, message } },
    });
  }
}

/**
 * A gateway on the app's socket. A command's payload holds `spaceId` and `idempotencyKey`, and its
 * handler returns a `command.applied` event.
 */
export function CommandGateway() {
  return applyDecorators(
    WebSocketGateway({ path: SOCKET_PATH }),
    UseFilters(new SocketErrorFilter()),
    UsePipes(validationPipe),
  );
}
