import { randomUUID } from 'node:crypto';

import type { NewMessage } from '../../src/chat/chat.schemas.ts';
import type { TestSocket } from './test-socket.ts';
import type { TestUser } from './test-user.ts';

/** Sends to the whole-family chat unless `chatId` is given. */
export function postMessage(
  user: TestUser,
  spaceId: string,
  { chatId = spaceId, ...content }: Partial<NewMessage> & { chatId?: string },
) {
  const url = `/spaces/${spaceId}/chats/${chatId}/messages`;
  return user.sendRequest('POST', url, { id: randomUUID(), ...content });
}

/** As `postMessage`, but returns the message's ID and throws on a refusal. */
export async function sendMessage(...parameters: Parameters<typeof postMessage>): Promise<string> {
  const response = await postMessage(...parameters);
  if (response.statusCode !== 200) throw new Error(`The send answered ${response.body}`);
  return response.json().id;
}

export async function createGroup(user: TestUser, spaceId: string, others: TestUser[]) {
  const id = randomUUID();
  const memberIds = others.map((other) => other.id);
  await user.sendRequest('POST', `/spaces/${spaceId}/chats`, { id, name: 'Gift', memberIds });
  return id;
}

/** Sends a socket command, and returns 'applied' or the code of its refusal. */
export async function runCommand(socket: TestSocket, event: string, data: object): Promise<string> {
  const idempotencyKey = randomUUID();
  socket.sendCommand(event, { idempotencyKey, ...data });
  const answer = await socket.waitForEvent(
    (candidate) =>
      (candidate.event === 'command.applied' || candidate.event === 'command.refused') &&
      candidate.data.idempotencyKey === idempotencyKey,
  );
  return answer.event === 'command.refused' ? answer.data.error.code : 'applied';
}

export async function recallMessage(user: TestUser, spaceId: string, messageId: string) {
  return runCommand(await user.openSocket(), 'message.recall', { spaceId, messageId });
}

export async function sendNudge(user: TestUser, spaceId: string, nudgedUser: TestUser) {
  const data = { spaceId, chatId: spaceId, nudgedUserId: nudgedUser.id };
  return runCommand(await user.openSocket(), 'nudge', data);
}

export async function readBodies(user: TestUser, spaceId: string) {
  const messages = await user.readRecords(spaceId, 'message');
  return messages.toSorted((a, b) => a.sequence - b.sequence).map(({ body }) => body);
}
