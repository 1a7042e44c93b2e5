import { formatCursor, parseCursor } from '@domain/cursor';
import type { ApiClient } from '@src/lib/api/apiClient';
import { hasErrorCode } from '@src/lib/api/apiError';
import type { Change } from '@src/lib/api/generated';
import { createSingleFlight } from '@src/lib/async/singleFlight';
import type { LocalDatabase } from '@src/store/localDatabase';
import { deleteMutations, listMutations, updateMutation } from '@src/store/outboxTable';
import { RecordReader } from '@src/store/recordReader';
import { applyChanges, deleteSpaceRecords } from '@src/store/recordWriter';
import {
  deleteSpaceState,
  findSpaceState,
  saveSpaceState,
  type SpaceState,
} from '@src/store/spaceStateTable';

import { storeMutation, type NewMutation, type Outbox } from './outbox';
import { listRecoveryMutations } from './recoveryMutations';

export interface PushedChange {
  change: Change;
  previousVersion: number;
}

/** Keeps one space's local records in step with the server's change feed. */
export class SpaceSync {
  /** Brings the space to the end of the feed. For a new space, loads its first page. */
  readonly pullChanges = createSingleFlight(() => this.runPull());
  /** Loads the first-load pages that remain. */
  readonly finishFirstLoad = createSingleFlight(() => this.runFirstLoad());

  private readonly pushedChanges: PushedChange[] = [];
  private readonly applyPushedChanges = createSingleFlight(() => this.runPushedChanges());
  private isErased = false;

  constructor(
    private readonly spaceId: string,
    private readonly userId: string,
    private readonly api: ApiClient,
    private readonly database: LocalDatabase,
    private readonly outbox: Outbox,
  ) {}

  /** Applies a change from the socket, or pulls the feed when an earlier one is missing. */
  receiveChange(pushedChange: PushedChange): Promise<void> {
    this.pushedChanges.push(pushedChange);
    return this.applyPushedChanges();
  }

  /** Stores records that a feature paged on demand. The cursor stays where it is. */
  storeChanges(changes: Change[]): Promise<void> {
    return this.commitChanges(changes, (state) => state);
  }

  /** Erases the space from this device, queued writes included. */
  async eraseSpace(): Promise<void> {
    this.isErased = true;
    await this.outbox.removeMutations(async (transaction) => {
      const mutations = await listMutations(transaction, 'space_id = ?', this.spaceId);
      await deleteMutations(transaction, mutations);
      await deleteSpaceState(transaction, this.spaceId);
      await deleteSpaceRecords(transaction, this.spaceId);
      return mutations;
    });
  }

  private async runPull(): Promise<void> {
    const { spaceId } = this;
    for (let hasMore = true; hasMore && !this.isErased;) {
      const state = await findSpaceState(this.database, spaceId);
      if (!state) return this.loadFirstPage();
      try {
        const page = await this.api.sendRequest('listChanges', {
          path: { spaceId },
          query: { cursor: formatCursor(state) },
        });
        const { version } = parseCursor(page.cursor);
        await this.commitChanges(page.changes, (current) => ({
          ...current,
          version: Math.max(current.version, version),
        }));
        hasMore = page.hasMore;
      } catch (error) {
        if (!hasErrorCode(error, 'CURSOR_RESET')) throw error;
        return this.loadFirstPage(
          await listRecoveryMutations(
            this.api,
            new RecordReader(this.database, spaceId),
            this.userId,
          ),
        );
      }
    }
  }

  /**
   * Replaces whatever the device holds of the space. Queued writes stay. `recoveryMutations` wait as refused
   * writes, so that the user chooses whether to send each again.
   */
  private async loadFirstPage(recoveryMutations: NewMutation[] = []): Promise<void> {
    const { spaceId } = this;
    const page = await this.api.sendRequest('listSnapshot', { path: { spaceId } });
    await this.outbox.commitAndConfirm(async (transaction) => {
      if (this.isErased) return;
      // A restored server may have lost an acknowledged write; its idempotency key makes a resend safe.
      for (const mutation of await listMutations(
        transaction,
        "state = 'acknowledged' and space_id = ?",
        spaceId,
      )) {
        await updateMutation(transaction, mutation, {
          state: 'pending',
          acknowledgedVersion: null,
        });
      }
      await deleteSpaceRecords(transaction, spaceId);
      await applyChanges(transaction, spaceId, page.changes);
      await saveSpaceState(transaction, {
        spaceId,
        ...parseCursor(page.cursor),
        nextPage: page.next,
      });
      for (const mutation of recoveryMutations)
        await storeMutation(transaction, spaceId, mutation, 'CURSOR_RESET');
    });
    this.outbox.onQueued.emit();
  }

  private async runFirstLoad(): Promise<void> {
    const { spaceId } = this;
    for (;;) {
      const state = await findSpaceState(this.database, spaceId);
      if (!state?.nextPage) return;
      const page = await this.api.sendRequest('listSnapshot', {
        path: { spaceId },
        query: state.nextPage,
      });
      if (parseCursor(page.cursor).epoch !== state.epoch) await this.pullChanges();
      await this.commitChanges(page.changes, (current) =>
        current.epoch === state.epoch ? { ...current, nextPage: page.next } : undefined,
      );
    }
  }

  private async runPushedChanges(): Promise<void> {
    const pushedChanges = this.pushedChanges.splice(0);
    if (pushedChanges.length === 0) return;
    let isApplied = false;
    await this.commitChanges(
      pushedChanges.map(({ change }) => change),
      (state) => {
        let { version } = state;
        for (const { change, previousVersion } of pushedChanges) {
          if (previousVersion > version) return undefined;
          version = Math.max(version, change.version);
        }
        isApplied = true;
        return { ...state, version };
      },
    );
    if (!isApplied) await this.pullChanges();
  }

  /** Commits `changes` together with the state from `getNextState`, or nothing if it returns none. */
  private commitChanges(
    changes: Change[],
    getNextState: (state: SpaceState) => SpaceState | undefined,
  ): Promise<void> {
    return this.outbox.commitAndConfirm(async (transaction) => {
      const state = await findSpaceState(transaction, this.spaceId);
      const nextState = state && getNextState(state);
      if (!nextState) return;
      await applyChanges(transaction, this.spaceId, changes);
      await saveSpaceState(transaction, nextState);
    });
  }
}
