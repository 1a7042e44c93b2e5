import { randomUUID } from 'expo-crypto';

import type { AppErrorCode } from '@src/lib/api/apiError';
import type { OperationOptions, WriteOperation } from '@src/lib/api/operations';
import { Emitter } from '@src/lib/async/emitter';
import type { LocalDatabase, Transaction } from '@src/store/localDatabase';
import {
  deleteConfirmedMutations,
  deleteMutations,
  insertMutation,
  listMutations,
  updateMutation,
  type Mutation,
} from '@src/store/outboxTable';
import { formatRecordKey, getEffectKey, type Effect } from '@src/store/records';

import { listWithDependents } from './mutationOrder';
import type { Uploader } from './uploader';

type PathOf<Name extends WriteOperation> = Omit<OperationOptions<Name>['path'], 'spaceId'>;

export type NewMutation<Name extends WriteOperation = WriteOperation> = {
  [Operation in Name]: Pick<OperationOptions<Operation>, 'body'> &
    (object extends PathOf<Operation> ? { path?: undefined } : { path: PathOf<Operation> }) & {
      operation: Operation;
      /** What screens show until the server's records arrive. */
      effects: Effect[];
      /** Names the write in the list of unsent changes, such as a memo's title. */
      label: string;
      /** The media IDs of files saved with `Files.saveAttachment`, to upload first. */
      attachmentIds?: string[];
      /** Discards the refused writes to the same records, which this one corrects. */
      replacesFailed?: boolean;
    };
}[Name];

/** Stores a mutation as pending or, with `errorCode`, as failed. */
export function storeMutation(
  transaction: Transaction,
  spaceId: string,
  mutation: NewMutation,
  errorCode: AppErrorCode | null = null,
): Promise<void> {
  const { operation, path = {}, body, label, effects, attachmentIds = [] } = mutation;
  const content = { operation, path, body, label, attachmentIds };
  return insertMutation(
    transaction,
    { spaceId, idempotencyKey: randomUUID(), errorCode },
    content,
    effects,
  );
}

/** The durable queue of writes. `OutboxSender` sends them. */
export class Outbox {
  /** There may be something new to send. */
  readonly onQueued = new Emitter();
  readonly onRemoved = new Emitter<Mutation>();

  constructor(
    private readonly database: LocalDatabase,
    private readonly uploader: Uploader,
  ) {}

  /** Resolves once the writes are on disk and their effects are readable. They commit together. */
  async enqueueMutations(spaceId: string, mutations: NewMutation[]): Promise<void> {
    await this.removeMutations(async (transaction) => {
      const replaced: Mutation[] = [];
      for (const mutation of mutations) {
        if (mutation.replacesFailed) {
          replaced.push(...(await deleteFailedMutations(transaction, spaceId, mutation.effects)));
        }
        await storeMutation(transaction, spaceId, mutation);
      }
      return replaced;
    });
    this.onQueued.emit();
  }

  /** Queues refused mutations again, with those that failed because of them. */
  async retryMutations(mutations: Mutation[]): Promise<void> {
    await this.database.runTransaction(async (transaction) => {
      for (const mutation of listWithDependents(
        mutations,
        await listMutations(transaction, "state = 'failed'"),
      )) {
        await updateMutation(transaction, mutation, {
          state: 'pending',
          failureCount: 0,
          errorCode: null,
        });
      }
    });
    this.onQueued.emit();
  }

  /** Drops mutations and their dependents. One that is in flight may still reach the server. */
  discardMutations(mutations: Mutation[]): Promise<void> {
    return this.removeMutations(async (transaction) => {
      const discarded = listWithDependents(mutations, await listMutations(transaction));
      await deleteMutations(transaction, discarded);
      return discarded;
    });
  }

  /** Runs `applyUpdate`, then drops the acknowledged mutations that the local records now include. */
  async commitAndConfirm(applyUpdate: (transaction: Transaction) => Promise<void>): Promise<void> {
    await this.removeMutations(async (transaction) => {
      await applyUpdate(transaction);
      return deleteConfirmedMutations(transaction);
    });
  }

  /** Commits a transaction that deletes mutations, then frees the files that no other one needs. */
  async removeMutations(
    runStatements: (transaction: Transaction) => Promise<Mutation[]>,
  ): Promise<void> {
    const removed = await this.database.runTransaction(runStatements);
    for (const mutation of removed) this.onRemoved.emit(mutation);
    for (const mediaId of removed.flatMap((mutation) => mutation.attachmentIds)) {
      const users = await listMutations(
        this.database,
        "instr(content ->> 'attachmentIds', ?) > 0",
        mediaId,
      );
      if (users.length === 0) await this.uploader.deleteAttachment(mediaId);
    }
  }
}

async function deleteFailedMutations(
  transaction: Transaction,
  spaceId: string,
  effects: Effect[],
): Promise<Mutation[]> {
  const keys = effects.map((effect) => formatRecordKey(getEffectKey(effect)));
  const failed = await listMutations(transaction, "state = 'failed' and space_id = ?", spaceId);
  const replaced = failed.filter((mutation) =>
    mutation.recordKeys.some((key) => keys.includes(formatRecordKey(key))),
  );
  await deleteMutations(transaction, replaced);
  return replaced;
}
