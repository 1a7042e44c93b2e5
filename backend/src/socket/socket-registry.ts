import { Injectable } from '@nestjs/common';
import type { WebSocket } from 'ws';

import { ApiError } from '../errors/api-error.ts';
import type { UserContext } from '../http/request-context.ts';
import type { SocketEvent } from './socket.schemas.ts';

/** A device that falls this far behind is disconnected, and catches up through the feed. */
const MAX_BUFFERED_BYTES = 4_000_000;

export interface Connection extends UserContext {
  socket: WebSocket;
  /** By space ID, the version of the last change sent on this socket. */
  sentVersions: Map<string, number>;
}

export function sendEvent(socket: WebSocket, event: SocketEvent): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(event));
}

/** The authenticated sockets of this server process. */
@Injectable()
export class SocketRegistry {
  private readonly connectionsBySocket = new Map<WebSocket, Connection>();
  private readonly connectionsByUser = new Map<string, Set<Connection>>();

  get isEmpty(): boolean {
    return this.connectionsBySocket.size === 0;
  }

  addSocket(socket: WebSocket, user: UserContext): void {
    this.removeSocket(socket);
    const connection = { ...user, socket, sentVersions: new Map<string, number>() };
    this.connectionsBySocket.set(socket, connection);
    const userConnections = this.connectionsByUser.get(user.userId) ?? new Set();
    this.connectionsByUser.set(user.userId, userConnections.add(connection));
  }

  removeSocket(socket: WebSocket): void {
    const connection = this.connectionsBySocket.get(socket);
    if (!connection) return;
    this.connectionsBySocket.delete(socket);
    const userConnections = this.connectionsByUser.get(connection.userId);
    userConnections?.delete(connection);
    if (userConnections?.size === 0) this.connectionsByUser.delete(connection.userId);
  }

  hasSocket(socket: WebSocket): boolean {
    return this.connectionsBySocket.has(socket);
  }

  /** Returns the user who sent a command, or throws UNAUTHENTICATED. */
  getUser(socket: WebSocket): UserContext {
    const connection = this.connectionsBySocket.get(socket);
    if (!connection)
      throw new ApiError('UNAUTHENTICATED', 'The socket has not sent `authenticate`');
    return { userId: connection.userId, sessionId: connection.sessionId };
  }

  listUserConnections(userId: string): Connection[] {
    return [...(this.connectionsByUser.get(userId) ?? [])];
  }

  closeSocket(socket: WebSocket, closeCode: number): void {
    this.removeSocket(socket);
    socket.close(closeCode);
  }

  closeAllSockets(closeCode: number): void {
    for (const socket of this.connectionsBySocket.keys()) this.closeSocket(socket, closeCode);
  }
}
