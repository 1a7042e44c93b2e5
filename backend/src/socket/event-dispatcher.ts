import { Injectable, type OnModuleInit } from '@nestjs/common';

import { getChatEventName } from '../chat/chat.events.ts';
import { Database } from '../db/database.ts';
import { toApiError } from '../errors/to-api-error.ts';
import { EventListener } from '../events/event-listener.ts';
import type { ServerEvent, SpaceChangedEvent } from '../events/server-events.ts';
import { listActiveMembers } from '../spaces/memberships.repository.ts';
import {
  isInAudience,
  listChangeRows,
  toChange,
  type ChangeRow,
} from '../sync/changes.repository.ts';
import { sendEvent, SocketRegistry, type Connection } from './socket-registry.ts';
import { CLOSE_CODES } from './socket.schemas.ts';

const MAX_CHANGES_PER_DISPATCH = 200;

/** Forwards every server's events to the sockets that this process holds. */
@Injectable()
export class EventDispatcher implements OnModuleInit {
  /** By space ID, the events that wait for a running dispatch. */
  private readonly queuedEvents = new Map<string, SpaceChangedEvent[]>();

  constructor(
    private readonly database: Database,
    private readonly listener: EventListener,
    private readonly registry: SocketRegistry,
  ) {}

  onModuleInit(): void {
    this.listener.on('event', (event) => this.handleEvent(event));
    this.listener.on('reconnected', () =>
      this.registry.closeAllSockets(CLOSE_CODES.resyncRequired),
    );
  }

  private handleEvent(event: ServerEvent): void {
    if (event.type === 'spaceChanged') {
      if (!this.registry.isEmpty) void this.queueDispatch(event);
      return;
    }
    for (const { socket, sessionId } of this.registry.listUserConnections(event.userId)) {
      if (event.type === 'userSignalled') sendEvent(socket, { event: event.signal });
      else if (event.sessionId === sessionId)
        this.registry.closeSocket(socket, CLOSE_CODES.unauthenticated);
    }
  }

  /** Dispatches one space's changes in order, merging the events that arrive meanwhile. */
  private async queueDispatch(event: SpaceChangedEvent): Promise<void> {
    const runningQueue = this.queuedEvents.get(event.spaceId);
    if (runningQueue) {
      runningQueue.push(event);
      return;
    }
    const queue = [event];
    this.queuedEvents.set(event.spaceId, queue);
    try {
      for (let first = queue[0]; first; first = queue[0]) {
        const toVersion = Math.max(...queue.splice(0).map((queued) => queued.toVersion));
        await this.dispatchChanges({ ...first, toVersion });
      }
    } catch (error) {
      toApiError(error);
      this.registry.closeAllSockets(CLOSE_CODES.resyncRequired);
    } finally {
      this.queuedEvents.delete(event.spaceId);
    }
  }

  /** Members are read after the changes, so nobody receives a change made after their removal. */
  private async dispatchChanges({
    spaceId,
    fromVersion,
    toVersion,
  }: SpaceChangedEvent): Promise<void> {
    const { db } = this.database;
    const limit = MAX_CHANGES_PER_DISPATCH + 1;
    const rows = await listChangeRows(db, {
      spaceId,
      afterVersion: fromVersion,
      throughVersion: toVersion,
      limit,
    });
    const members = await listActiveMembers(db, spaceId);

    for (const connection of members.flatMap(({ userId }) =>
      this.registry.listUserConnections(userId),
    )) {
      if (rows.length > MAX_CHANGES_PER_DISPATCH) {
        connection.sentVersions.set(spaceId, toVersion);
        sendEvent(connection.socket, { event: 'space.stale', data: { spaceId } });
      } else {
        sendChanges(connection, rows, spaceId, fromVersion);
      }
    }
  }
}

function sendChanges(
  { socket, userId, sentVersions }: Connection,
  rows: ChangeRow[],
  spaceId: string,
  fromVersion: number,
): void {
  let previousVersion = sentVersions.get(spaceId) ?? fromVersion;
  for (const row of rows) {
    if (!isInAudience(row.pastAudience, userId)) continue;
    const change = toChange(row, userId);
    const event = getChatEventName(change) ?? 'record.changed';
    sendEvent(socket, { event, data: { spaceId, change, previousVersion } });
    previousVersion = row.version;
  }
  sentVersions.set(spaceId, previousVersion);
}
