import type { Network, Socket } from '@src/adapters/network';
import type { TokenSource } from '@src/lib/api/apiClient';
import { ApiError, createResponseError } from '@src/lib/api/apiError';
import type { SocketCommand, SocketEvent, WriteResult } from '@src/lib/api/generated';
import { Backoff } from '@src/lib/async/backoff';
import { Emitter } from '@src/lib/async/emitter';

const PING_INTERVAL_MS = 25_000;
/** A socket that leaves a handshake, ping or command unanswered for this long is replaced. */
const REPLY_TIMEOUT_MS = 10_000;

/** A command that writes, and so carries an idempotency key. */
export type WriteCommand = Extract<SocketCommand, { data: { idempotencyKey: string } }>;

interface PendingCommand {
  resolve: (result: WriteResult) => void;
  reject: (error: ApiError) => void;
}

/** Keeps one authenticated socket open, reconnecting with backoff. */
export class SocketClient {
  readonly onEvent = new Emitter<SocketEvent>();
  /** A connection, or an attempt at one, ended. */
  readonly onDisconnected = new Emitter();
  isReady = false;

  private socket?: Socket;
  private accessToken = '';
  private isTokenRefused = false;
  private pingTimer?: ReturnType<typeof setInterval>;
  private replyTimer?: ReturnType<typeof setTimeout>;
  private readonly pendingCommands = new Map<string, PendingCommand>();
  private readonly backoff = new Backoff(() => this.openSocket());

  constructor(
    private readonly network: Network,
    private readonly tokenSource: TokenSource,
  ) {}

  /** Connects without waiting for the backoff, or checks that the open socket still answers. */
  connectSocket(): void {
    if (this.isReady) this.sendFrame({ event: 'ping', data: null });
    if (this.socket) return;
    this.backoff.resetDelay();
    this.openSocket();
  }

  /** Gives up the current socket, and reconnects after the backoff. */
  dropSocket(): void {
    if (!this.socket) return;
    this.closeSocket();
    this.backoff.scheduleRetry();
    this.onDisconnected.emit();
  }

  stopClient(): void {
    this.backoff.stopRetries();
    this.closeSocket();
  }

  /** Rejects with an `ApiError`: the server's refusal, or NETWORK. */
  sendCommand(command: WriteCommand): Promise<WriteResult> {
    return new Promise((resolve, reject) => {
      if (!this.isReady) throw new ApiError('NETWORK', 0, 'The socket is not connected');
      this.pendingCommands.set(
        (command as { data: { idempotencyKey: string } }).data.idempotencyKey,
        { resolve, reject },
      );
      this.sendFrame(command);
    });
  }

  private openSocket(): void {
    const socket = this.network.openSocket(`${this.network.apiUrl.replace(/^http/, 'ws')}/socket`);
    const dropIfCurrent = () => this.socket === socket && this.dropSocket();
    this.socket = socket;
    this.expectReply();
    socket.addEventListener('close', dropIfCurrent);
    socket.addEventListener(
      'open',
      () => void this.authenticateSocket(socket).catch(dropIfCurrent),
    );
    socket.addEventListener('message', ({ data }) => {
      if (this.socket === socket) this.handleEvent(JSON.parse(String(data)) as SocketEvent);
    });
  }

  private async authenticateSocket(socket: Socket): Promise<void> {
    this.accessToken = await (this.isTokenRefused
      ? this.tokenSource.replaceAccessToken(this.accessToken)
      : this.tokenSource.getAccessToken());
    this.isTokenRefused = false;
    if (this.socket === socket)
      this.sendFrame({ event: 'authenticate', data: { accessToken: this.accessToken } });
  }

  private handleEvent(event: SocketEvent): void {
    if (event.event === 'ready') {
      this.isReady = true;
      this.backoff.resetDelay();
      this.pingTimer = setInterval(
        () => this.sendFrame({ event: 'ping', data: null }),
        PING_INTERVAL_MS,
      );
    } else if (event.event === 'command.applied') {
      this.takeCommand(event.data.idempotencyKey)?.resolve(event.data.result);
    } else if (event.event === 'command.refused') {
      const error = createResponseError(event.data.status, event.data.error);
      this.takeCommand(event.data.idempotencyKey ?? '')?.reject(error);
      this.isTokenRefused = error.code === 'UNAUTHENTICATED';
      if (!this.isReady || this.isTokenRefused) return this.dropSocket();
    }
    this.clearReplyTimer();
    if (this.pendingCommands.size > 0) this.expectReply();
    this.onEvent.emit(event);
  }

  private takeCommand(idempotencyKey: string): PendingCommand | undefined {
    const command = this.pendingCommands.get(idempotencyKey);
    this.pendingCommands.delete(idempotencyKey);
    return command;
  }

  private sendFrame(command: SocketCommand): void {
    this.expectReply();
    this.socket?.send(JSON.stringify(command));
  }

  private expectReply(): void {
    this.replyTimer ??= setTimeout(() => this.dropSocket(), REPLY_TIMEOUT_MS);
  }

  private clearReplyTimer(): void {
    clearTimeout(this.replyTimer);
    this.replyTimer = undefined;
  }

  private closeSocket(): void {
    const { socket } = this;
    this.socket = undefined;
    this.isReady = false;
    clearInterval(this.pingTimer);
    this.clearReplyTimer();
    socket?.close();
    for (const { reject } of this.pendingCommands.values())
      reject(new ApiError('NETWORK', 0, 'The socket closed before the reply'));
    this.pendingCommands.clear();
  }
}
