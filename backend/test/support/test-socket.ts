import { once } from 'node:events';

import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { SOCKET_PATH, type SocketEvent } from '../../src/socket/socket.schemas.ts';

/** A socket that records its events, and closes at the end of the test. */
export class TestSocket {
  readonly events: SocketEvent[] = [];
  readonly closeCode: Promise<number>;

  private constructor(private readonly socket: WebSocket) {
    socket.on('message', (data) => this.events.push(JSON.parse(String(data)) as SocketEvent));
    this.closeCode = new Promise((resolve) => socket.on('close', resolve));
    onTestFinished(() => socket.terminate());
  }

  /** Without `accessToken`, the socket stays unauthenticated. */
  static async openSocket(serverUrl: string, accessToken?: string): Promise<TestSocket> {
    const testSocket = new TestSocket(new WebSocket(serverUrl + SOCKET_PATH));
    await once(testSocket.socket, 'open');
    if (accessToken !== undefined) {
      testSocket.sendCommand('authenticate', { accessToken });
      await testSocket.waitForEvent(
        ({ event }) => event === 'ready' || event === 'command.refused',
      );
    }
    return testSocket;
  }

  sendCommand(event: string, data: unknown): void {
    this.sendFrame(JSON.stringify({ event, data }));
  }

  sendFrame(text: string): void {
    this.socket.send(text);
  }

  closeSocket(): void {
    this.socket.terminate();
  }

  /** Returns the first event, received already or later, that matches. */
  async waitForEvent(isMatch: (event: SocketEvent) => boolean): Promise<SocketEvent> {
    for (;;) {
      const event = this.events.find(isMatch);
      if (event) return event;
      await once(this.socket, 'message');
    }
  }
}
