import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import type { Family } from './drill-client.ts';
import type { ServerProcess } from './server-process.ts';

const WRITER_COUNT = 8;
const WRITES_PER_WRITER = 50;
const FAULT_AFTER_WRITE_COUNT = 100;
const MAX_ATTEMPT_COUNT = 300;
const RETRY_DELAY_MS = 100;

/**
 * Sends messages from parallel writers and calls `injectFault` part of the way through. As the app's
 * outbox does, a writer repeats an unacknowledged message with its key, on each server in turn.
 */
export async function runWriteLoad(
  { sender, spaceId }: Family,
  servers: ServerProcess[],
  injectFault: () => Promise<void>,
) {
  const acknowledgedIds: string[] = [];
  /** An HTTP status, or 0 where the connection failed. */
  const failureStatuses = new Set<number>();
  let fault: Promise<unknown> | undefined;

  async function sendUntilAcknowledged(id: string, writerIndex: number): Promise<void> {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      const server = servers[(writerIndex + attempt) % servers.length] as ServerProcess;
      const status = await sender.sendMessage(server, spaceId, id).then(
        (response) => response.status,
        () => 0,
      );
      if (status === 200) return;
      failureStatuses.add(status);
      await delay(RETRY_DELAY_MS);
    }
    const output = servers.map((server) => server.output.slice(-2000)).join('\n');
    throw new Error(`messageId ${id} failed ${MAX_ATTEMPT_COUNT} times. Server output:\n${output}`);
  }

  await Promise.all(
    Array.from({ length: WRITER_COUNT }, async (_value, writerIndex) => {
      for (let count = 0; count < WRITES_PER_WRITER; count += 1) {
        const id = randomUUID();
        await sendUntilAcknowledged(id, writerIndex);
        if (acknowledgedIds.push(id) === FAULT_AFTER_WRITE_COUNT) fault = injectFault();
      }
    }),
  );
  await fault;
  return { acknowledgedIds, failureStatuses: [...failureStatuses] };
}
