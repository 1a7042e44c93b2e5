import { AxiosError, type AxiosAdapter } from 'axios';

import type { DeviceEvent, Network, Socket } from '@src/adapters/network';
import type { SocketEvent, WriteResult } from '@src/lib/api/generated';
import type { Operation } from '@src/lib/api/operations';
import { Emitter } from '@src/lib/async/emitter';

import openApi from '../../backend/openapi.json';
import { Refusal, type FakeServer } from './fakeServer';

const ROUTES = Object.entries(openApi.paths).flatMap(([template, operations]) =>
  Object.entries(operations as Record<string, { operationId: Operation }>).map(
    ([method, { operationId }]) => ({
      method,
      operation: operationId,
      pattern: new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    }),
  ),
);

/** Handles a socket command other than `authenticate` and `ping`. It throws a `Refusal` to refuse. */
type CommandHandler = (event: string, data: Record<string, unknown>) => Promise<unknown>;

class FakeSocket implements Socket {
  private readonly emitters = {
    open: new Emitter<never>(),
    close: new Emitter<never>(),
    message: new Emitter<{ data: string }>(),
  };
  unsubscribe?: () => void;

  constructor(
    private readonly handleFrame: (
      event: string,
      data: Record<string, unknown>,
    ) => Promise<SocketEvent>,
  ) {}

  addEventListener(
    type: 'open' | 'close' | 'message',
    listener: (event: { data: unknown }) => void,
  ): void {
    this.emitters[type].subscribe(listener);
  }

  emitEvent(type: 'open' | 'close' | 'message', event?: SocketEvent): void {
    void Promise.resolve().then(() =>
      this.emitters[type].emit({ data: JSON.stringify(event) } as never),
    );
  }

  send(frame: string): void {
    const { event, data } = JSON.parse(frame);
    void this.handleFrame(event, data).then((reply) => this.emitEvent('message', reply));
  }

  close(): void {
    this.unsubscribe?.();
    this.emitEvent('close');
  }
}

/** Connects the app's real API client and socket client to a `FakeServer`. */
export class FakeNetwork implements Network {
  readonly apiUrl = 'https://kinyard.test';
  readonly onDeviceEvent = new Emitter<DeviceEvent>();
  private isOnline = true;

  /** By default `message.send` reaches the handler of its REST twin, `sendMessage`. */
  handleCommand: CommandHandler = async (event, data) => {
    if (event !== 'message.send') throw new Refusal('UNAVAILABLE', 503);
    return this.server.handleRequest('sendMessage', { path: data, body: data });
  };

  constructor(private readonly server: FakeServer) {}

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.onDeviceEvent.emit(isOnline ? 'online' : 'offline');
  }

  subscribeToDeviceEvents(listener: (event: DeviceEvent) => void): () => void {
    return this.onDeviceEvent.subscribe(listener);
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    if (!this.isOnline)
      throw new AxiosError('The device is offline', AxiosError.ERR_NETWORK, config);
    const [pathname = '', search] = (config.url ?? '').slice(this.apiUrl.length).split('?');
    const route = ROUTES.find(
      ({ method, pattern }) => method === config.method && pattern.test(pathname),
    );
    if (!route) throw new Error(`openapi.json has no route for ${config.method} ${pathname}`);

    const pathEntries = Object.entries(route.pattern.exec(pathname)?.groups ?? {});
    const request = {
      path: Object.fromEntries(
        pathEntries.map(([name, value]) => [name, decodeURIComponent(value)]),
      ),
      query: Object.fromEntries(new URLSearchParams(search)),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      return {
        ...response,
        data: JSON.stringify(await this.server.handleRequest(route.operation, request)),
      };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { status, code, message } = error;
      throw new AxiosError(message, undefined, config, undefined, {
        ...response,
        status,
        data: JSON.stringify({ code, message }),
      });
    }
  };

  openSocket(): Socket {
    const socket = new FakeSocket((event, data) => this.answerFrame(event, data));
    if (this.isOnline)
      socket.unsubscribe = this.server.onSocketEvent.subscribe((event) =>
        socket.emitEvent('message', event),
      );
    socket.emitEvent(this.isOnline ? 'open' : 'close');
    return socket;
  }

  private async answerFrame(event: string, data: Record<string, unknown>): Promise<SocketEvent> {
    if (event === 'authenticate') return { event: 'ready' };
    if (event === 'ping') return { event: 'pong' };
    const idempotencyKey = String(data.idempotencyKey);
    try {
      return {
        event: 'command.applied',
        data: { idempotencyKey, result: (await this.handleCommand(event, data)) as WriteResult },
      };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return {
        event: 'command.refused',
        data: {
          idempotencyKey,
          status: error.status,
          error: { code: error.code, message: error.message },
        },
      };
    }
  }
}
