import { randomUUID } from 'node:crypto';

import { encodeForm } from '../media-uploads.ts';
import type { TestServer } from '../test-server.ts';
import { TestSocket } from '../test-socket.ts';
import type { TestUser } from '../test-user.ts';
import type { Operation } from './api-description.ts';

export interface OperationRequest {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** A JSON body, or a socket command's data. */
  body?: unknown;
  form?: Record<string, unknown>;
}

/** `code` is an error code, or `OK`. */
export interface Outcome {
  status: number;
  code: string;
  message?: string;
}

/** JSON text that `JSON.stringify` cannot produce, such as `1e999` or very deep nesting. */
export class RawJson {
  constructor(readonly text: string) {}
}

const REPLY_EVENTS = ['command.applied', 'command.refused', 'ready', 'pong'];

/** Lists the key path of every value inside `value`, such as `['body', 'splits', '0']`. */
export function listFieldPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listFieldPaths(child).map((fieldPath) => [key, ...fieldPath]),
  ]);
}

export function getField(value: unknown, fieldPath: string[]): unknown {
  return fieldPath.reduce((parent, key) => Object(parent)[key], value);
}

/** Returns a copy of `parent` with `newValue` at `fieldPath`. */
export function replaceField<Parent>(
  parent: Parent,
  fieldPath: string[],
  newValue: unknown,
): Parent {
  const [key, ...childPath] = fieldPath;
  if (key === undefined) return newValue as Parent;
  const child = replaceField(getField(parent, [key]), childPath, newValue);
  return Object.assign(Array.isArray(parent) ? [] : {}, parent, { [key]: child });
}

function encodeJson(value: unknown): string | undefined {
  const marker = randomUUID();
  let rawText = '';
  const text: string | undefined = JSON.stringify(value, (_key, child: unknown) => {
    if (!(child instanceof RawJson)) return child;
    rawText = child.text;
    return marker;
  });
  return text?.replace(`"${marker}"`, () => rawText);
}

function encodeText(value: unknown): string {
  return typeof value === 'string' ? value : (encodeJson(value) ?? '');
}

/** A lone surrogate becomes the invalid UTF-8 that a careless client would send. */
function encodeUrlPart(value: unknown): string {
  return encodeURIComponent(encodeText(value).toWellFormed()).replaceAll('%EF%BF%BD', '%ED%A0%80');
}

async function encodePayload({ body, form }: OperationRequest) {
  if (form) {
    const parts = Object.entries(form).map(([name, value]) => [
      name,
      Buffer.isBuffer(value) ? value : encodeText(value),
    ]);
    return encodeForm(Object.fromEntries(parts));
  }
  const payload = encodeJson(body);
  return { payload, headers: payload ? { 'content-type': 'application/json' } : {} };
}

async function sendCommand(
  server: TestServer,
  event: string,
  data: unknown,
  accessToken?: string,
): Promise<Outcome> {
  const socket = await TestSocket.openSocket(await server.app.getUrl(), accessToken);
  socket.events.length = 0;
  socket.sendFrame(encodeJson({ event, data }) ?? '');
  const reply = await socket.waitForEvent((received) => REPLY_EVENTS.includes(received.event));
  socket.closeSocket();
  return reply.event === 'command.refused'
    ? { status: reply.data.status, ...reply.data.error }
    : { status: 200, code: 'OK' };
}

/** Without `user`, sends the request signed out. */
export async function sendOperation(
  server: TestServer,
  { name, method, pathTemplate }: Operation,
  request: OperationRequest,
  user?: TestUser,
): Promise<Outcome> {
  const accessToken = await user?.getAccessToken();
  if (method === 'SOCKET') return sendCommand(server, name, request.body, accessToken);

  const path = pathTemplate.replace(/\{(\w+)\}/g, (_match, key: string) =>
    encodeUrlPart(request.path?.[key]),
  );
  const query = Object.entries(request.query ?? {})
    .map(([key, value]) => `${key}=${encodeUrlPart(value)}`)
    .join('&');
  const { payload, headers } = await encodePayload(request);
  const response = await server.app.inject({
    method,
    url: `${path}?${query}`,
    payload,
    headers: { ...headers, ...(accessToken && { authorization: `Bearer ${accessToken}` }) },
  });
  const status = response.statusCode;
  return status < 300
    ? { status, code: 'OK' }
    : { status, ...response.json<Omit<Outcome, 'status'>>() };
}
