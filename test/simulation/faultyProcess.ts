import axios, { AxiosError } from 'axios';
import { WebSocket } from 'ws';

import type { Databases } from '@src/adapters/databases';
import type { Network, Socket } from '@src/adapters/network';
import type { TokenStorage } from '@src/adapters/tokenStorage';
import type { SessionAdapters } from '@src/auth/userSession';
import { FakeFiles } from '@test/fakes/fakeFiles';

/** What a device keeps from one run of the app to the next. */
export interface DeviceEnvironment {
  apiUrl: string;
  databases: Databases;
  tokenStorage: TokenStorage;
  /** Decides, for each request, response and socket frame, whether it is lost. */
  isPacketLost(): boolean;
}

const sendHttpRequest = axios.getAdapter('http');

/** One run of the app on a lossy network. Once it is killed, none of its calls has an effect or returns. */
export class FaultyProcess {
  readonly adapters: SessionAdapters;
  readonly termination: Promise<void>;
  isKilled = false;
  /** The process is killed when this many more SQL statements have run. */
  remainingStatementCount = Infinity;
  private resolveTermination = () => {};

  constructor(private readonly environment: DeviceEnvironment) {
    this.termination = new Promise((resolve) => (this.resolveTermination = resolve));
    const { tokenStorage } = environment;
    this.adapters = {
      databases: this.createDatabases(),
      files: new FakeFiles(),
      network: this.createNetwork(),
      tokenStorage: {
        readTokens: () => this.runWhileAlive(() => tokenStorage.readTokens()),
        writeTokens: (tokens) => this.runWhileAlive(() => tokenStorage.writeTokens(tokens)),
      },
    };
  }

  killProcess(): void {
    this.isKilled = true;
    this.resolveTermination();
  }

  private runWhileAlive<Result>(runTask: () => Promise<Result>): Promise<Result> {
    return this.isKilled ? new Promise(() => {}) : runTask();
  }

  private createDatabases(): Databases {
    const { databases } = this.environment;
    const runStatement = <Result>(runTask: () => Promise<Result>) => {
      if (this.remainingStatementCount-- <= 0) this.killProcess();
      return this.runWhileAlive(runTask);
    };
    return {
      deleteDatabase: (name) => databases.deleteDatabase(name),
      async openDatabase(name) {
        const connection = await databases.openDatabase(name);
        // SQLite rolls back the transaction that a killed process left open.
        await connection.execAsync('rollback').catch(() => undefined);
        return {
          execAsync: (statements) => runStatement(() => connection.execAsync(statements)),
          getAllAsync: (statement, parameters) =>
            runStatement(() => connection.getAllAsync(statement, parameters)),
          closeAsync: () => connection.closeAsync(),
        };
      },
    };
  }

  private createNetwork(): Network {
    const { apiUrl, isPacketLost } = this.environment;
    const transmitPacket = () =>
      this.runWhileAlive(async () => {
        if (isPacketLost()) throw new AxiosError('The packet was lost', AxiosError.ERR_NETWORK);
      });
    return {
      apiUrl,
      async httpAdapter(config) {
        await transmitPacket();
        return sendHttpRequest({ ...config, proxy: false }).finally(transmitPacket);
      },
      openSocket: (url) => this.openSocket(url),
      subscribeToDeviceEvents: () => () => {},
    };
  }

  /** A lost frame ends the connection, as it does over TCP. */
  private openSocket(url: string): Socket {
    const socket = new WebSocket(url).on('error', () => {});
    const isFrameDelivered = () => {
      if (this.isKilled || this.environment.isPacketLost()) socket.terminate();
      return socket.readyState === WebSocket.OPEN;
    };
    return {
      send: (frame) => isFrameDelivered() && socket.send(frame),
      close: () => socket.terminate(),
      addEventListener(
        type: 'open' | 'close' | 'message',
        listener: (event: { data: unknown }) => void,
      ) {
        socket.on(type, (data) => (type !== 'message' || isFrameDelivered()) && listener({ data }));
      },
    };
  }
}
