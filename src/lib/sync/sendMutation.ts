import type { ApiClient } from '@src/lib/api/apiClient';
import type { WriteResult } from '@src/lib/api/generated';
import type { OperationOptions, WriteOperation } from '@src/lib/api/operations';
import type { Mutation } from '@src/store/outboxTable';

import type { SocketClient, WriteCommand } from './socketClient';

/** The operations that travel as a socket command while the socket is connected. */
const COMMAND_BY_OPERATION: Record<string, string> = { sendMessage: 'message.send' };

/** Both transports carry the same idempotency key, so a retry may take either. */
export function sendMutation(
  api: ApiClient,
  socket: SocketClient,
  mutation: Mutation,
): Promise<WriteResult> {
  const { operation, spaceId, idempotencyKey, body } = mutation;
  const path = { ...mutation.path, spaceId };
  const event = COMMAND_BY_OPERATION[operation];
  if (event && socket.isReady) {
    return socket.sendCommand({
      event,
      data: { ...path, ...(body as object), idempotencyKey },
    } as WriteCommand);
  }
  const options = { path, body, headers: { 'Idempotency-Key': idempotencyKey } };
  return api.sendRequest(operation, options as OperationOptions<WriteOperation>);
}
