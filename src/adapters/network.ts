import type { AxiosAdapter } from 'axios';

export type DeviceEvent = 'online' | 'offline' | 'foreground';

/** The part of `WebSocket` that the app uses. */
export interface Socket {
  send(data: string): void;
  close(): void;
  addEventListener(type: 'open' | 'close', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
}

export interface Network {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  /** Replaces axios's own transport. */
  httpAdapter?: AxiosAdapter;
  openSocket(url: string): Socket;
  /** Returns the function that unsubscribes. */
  subscribeToDeviceEvents(listener: (event: DeviceEvent) => void): () => void;
}
