import { createStore } from 'zustand';

import { formatCursor } from '@domain/cursor';
import type { Files } from '@src/adapters/files';
import type { DeviceEvent, Network } from '@src/adapters/network';
import type { ApiClient, TokenSource } from '@src/lib/api/apiClient';
import { toApiError, type ApiError } from '@src/lib/api/apiError';
import type { Account, Change, SocketEvent } from '@src/lib/api/generated';
import { Backoff } from '@src/lib/async/backoff';
import { Emitter } from '@src/lib/async/emitter';
import { createSingleFlight } from '@src/lib/async/singleFlight';
import type { LocalDatabase } from '@src/store/localDatabase';
import { listMutations } from '@src/store/outboxTable';
import { RecordReader } from '@src/store/recordReader';
import { writeSetting } from '@src/store/settingTable';
import { listSpaceStates } from '@src/store/spaceStateTable';

import { Outbox } from './outbox';
import { OutboxSender } from './outboxSender';
import { sendMutation } from './sendMutation';
import { SocketClient } from './socketClient';
import { SpaceSync } from './spaceSync';
import { Uploader } from './uploader';

export const USER_SETTING_KEY = 'user';
export const INVITATIONS_SETTING_KEY = 'invitations';

export interface SyncStatus {
  isOffline: boolean;
  /** Whether the account's spaces have been pulled since the app started. */
  hasPulled: boolean;
  /** Why the last pull failed, until one succeeds. */
  pullError: ApiError | null;
}

interface Dependencies {
  api: ApiClient;
  database: LocalDatabase;
  files: Files;
  network: Network;
  tokenSource: TokenSource;
  userId: string;
}

/** Keeps one user's local database in step with the server, in both directions. */
export class SyncEngine {
  readonly statusStore = createStore<SyncStatus>(() => ({
    isOffline: false,
    hasPulled: false,
    pullError: null,
  }));
  /** Emits after each successful `pullAccount`. */
  readonly onPulled = new Emitter<Account>();
  /** Emits the name of a space that was erased because the user is no longer its member. */
  readonly onSpaceErased = new Emitter<string>();
  readonly outbox: Outbox;
  readonly socket: SocketClient;
  readonly uploader: Uploader;

  /** Fetches the account and pulls each space that changed. Rejects with an `ApiError`. */
  readonly pullAccount = createSingleFlight(() => this.runAccountPull());

  private readonly sender: OutboxSender;
  private readonly spaces = new Map<string, SpaceSync>();
  private readonly backoff = new Backoff(() => this.requestSync());
  private unsubscribeFromDevice?: () => void;
  private isStopped = false;

  constructor(private readonly dependencies: Dependencies) {
    const { api, database, files, network, tokenSource } = dependencies;
    this.uploader = new Uploader(api, files);
    this.outbox = new Outbox(database, this.uploader);
    this.socket = new SocketClient(network, tokenSource);
    this.sender = new OutboxSender(database, this.outbox, this.uploader, (mutation) =>
      sendMutation(api, this.socket, mutation),
    );

    api.onContact.subscribe((isReachable) => this.updateStatus({ isOffline: !isReachable }));
    this.sender.onIdle.subscribe(() => this.runInBackground(this.pullAcknowledgedSpaces()));
    this.socket.onEvent.subscribe((event) => this.handleSocketEvent(event));
    // While the socket cannot connect, this polls at the pace of its backoff.
    this.socket.onDisconnected.subscribe(() => this.requestSync());
  }

  /** Opens the socket and follows the device's events. The first sync follows the socket's outcome. */
  startEngine(): void {
    if (this.isStopped || this.unsubscribeFromDevice) return;
    this.unsubscribeFromDevice = this.dependencies.network.subscribeToDeviceEvents((event) =>
      this.handleDeviceEvent(event),
    );
    this.socket.connectSocket();
  }

  stopEngine(): void {
    this.isStopped = true;
    this.unsubscribeFromDevice?.();
    this.backoff.stopRetries();
    this.sender.stopSender();
    this.socket.stopClient();
  }

  /** Sends what is queued, then pulls. For pull-to-refresh and the background task. */
  async syncNow(): Promise<void> {
    await this.sender.flushOutbox();
    await this.pullAccount();
  }

  /** Pulls one space, such as after a write that bypassed the outbox. */
  pullSpace(spaceId: string): Promise<void> {
    return this.spaces.get(spaceId)?.pullChanges() ?? this.pullAccount();
  }

  /** Stores records that a feature paged on demand. */
  storeChanges(spaceId: string, changes: Change[]): Promise<void> {
    return this.getSpaceSync(spaceId).storeChanges(changes);
  }

  private requestSync(): void {
    this.runInBackground(this.sender.flushOutbox());
    this.runInBackground(this.pullAccount());
  }

  /** A full sync repairs whatever failed, including the loss of access to a space. */
  private runInBackground(task: Promise<void>): void {
    task.catch(() => this.backoff.scheduleRetry());
  }

  private async runAccountPull(): Promise<void> {
    const { api, database } = this.dependencies;
    try {
      const account = await api.sendRequest('getAccount');
      await writeSetting(database, USER_SETTING_KEY, account.user);
      await writeSetting(database, INVITATIONS_SETTING_KEY, account.invitations);
      const states = await listSpaceStates(database);
      // A write can be queued just after its space was erased, so the outbox is consulted too.
      const storedSpaceIds = [...states, ...(await listMutations(database))].map(
        (row) => row.spaceId,
      );
      const knownSpaceIds = new Set([...storedSpaceIds, ...this.spaces.keys()]);
      for (const spaceId of knownSpaceIds) {
        if (account.spaces.some((space) => space.id === spaceId)) continue;
        const space = await new RecordReader(database, spaceId).findRecord('space', spaceId);
        await this.getSpaceSync(spaceId).eraseSpace();
        this.spaces.delete(spaceId);
        if (space) this.onSpaceErased.emit(space.name);
      }
      await Promise.all(
        account.spaces.map(async ({ id, cursor }) => {
          const space = this.getSpaceSync(id);
          if (!states.some((state) => state.spaceId === id && formatCursor(state) === cursor))
            await space.pullChanges();
          this.runInBackground(space.finishFirstLoad());
        }),
      );
      this.backoff.resetDelay();
      this.updateStatus({ hasPulled: true, pullError: null });
      this.onPulled.emit(account);
    } catch (error) {
      this.updateStatus({ pullError: toApiError(error) });
      throw toApiError(error);
    }
  }

  /** An acknowledged write whose change has not arrived on the socket is fetched from the feed. */
  private async pullAcknowledgedSpaces(): Promise<void> {
    const mutations = await listMutations(this.dependencies.database, "state = 'acknowledged'");
    await Promise.all(
      [...new Set(mutations.map((mutation) => mutation.spaceId))].map((id) => this.pullSpace(id)),
    );
  }

  private handleSocketEvent(event: SocketEvent): void {
    if (event.event === 'ready') {
      this.requestSync();
    } else if (event.event === 'account.changed') {
      this.runInBackground(this.pullAccount());
    } else if (event.event === 'space.stale') {
      this.runInBackground(this.pullSpace(event.data.spaceId));
    } else if ('data' in event && 'change' in event.data) {
      this.runInBackground(
        this.spaces.get(event.data.spaceId)?.receiveChange(event.data) ?? this.pullAccount(),
      );
    }
  }

  private handleDeviceEvent(event: DeviceEvent): void {
    if (event === 'offline') {
      this.updateStatus({ isOffline: true });
      this.socket.dropSocket();
      return;
    }
    if (this.socket.isReady) this.requestSync();
    this.socket.connectSocket();
  }

  private getSpaceSync(spaceId: string): SpaceSync {
    const { api, database, userId } = this.dependencies;
    const space =
      this.spaces.get(spaceId) ?? new SpaceSync(spaceId, userId, api, database, this.outbox);
    this.spaces.set(spaceId, space);
    return space;
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    if (!this.isStopped) this.statusStore.setState(changes);
  }
}
