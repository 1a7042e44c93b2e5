import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';

import { Database, type Executor } from '../db/database.ts';
import { prepareQuery } from '../db/prepared-query.ts';
import { memberships, spaces } from '../db/schema/spaces.ts';
import { appliedMutations } from '../db/schema/sync.ts';
import { requireFound } from '../errors/api-error.ts';
import { toApiError } from '../errors/to-api-error.ts';
import type { WriteContext } from '../http/request-context.ts';
import { isActiveMembership } from '../spaces/memberships.repository.ts';
import { SpaceWrite, type CommitCallback, type MemberWrite } from './space-write.ts';
import type { WriteResult } from './write-schemas.ts';

/** Locks a space within an open transaction. Lock several spaces in ascending ID order. */
export type LockSpace = (spaceId: string) => Promise<SpaceWrite>;

/** The only way to change a space: writes to one space run one at a time, in version order. */
@Injectable()
export class SpaceWriter {
  constructor(private readonly database: Database) {}

  /**
   * Applies a member's write once per idempotency key. `applyChanges` returns the ID of the main
   * record, and queries only through `write.db`.
   */
  applyWrite(
    context: WriteContext,
    applyChanges: (write: MemberWrite) => Promise<string>,
  ): Promise<WriteResult> {
    const { spaceId, userId, idempotencyKey } = context;
    return this.runWithCallbacks(async (db, callbacks) => {
      const write = await lockSpace(db, spaceId, callbacks);
      const { role, personId, storedResult } = await loadWriter(db, context);
      if (storedResult) return storedResult;

      const id = await applyChanges(
        Object.assign(write, { member: { ...context, role, personId } }),
      );
      const mutation = idempotencyKey ? { userId, idempotencyKey, recordId: id } : undefined;
      return { id, version: await write.finishWrite(mutation) };
    });
  }

  /** Applies a write with no membership check, for jobs and for people who are not yet members. */
  applySystemWrite<T>(
    spaceId: string,
    applyChanges: (write: SpaceWrite) => Promise<T>,
  ): Promise<T> {
    return this.runTransaction(async (_db, lock) => applyChanges(await lock(spaceId)));
  }

  /** Runs one transaction that may write to any number of spaces, each locked once. */
  runTransaction<T>(applyChanges: (db: Executor, lock: LockSpace) => Promise<T>): Promise<T> {
    return this.runWithCallbacks(async (db, callbacks) => {
      const writes: SpaceWrite[] = [];
      const result = await applyChanges(db, async (spaceId) => {
        const write = await lockSpace(db, spaceId, callbacks);
        writes.push(write);
        return write;
      });
      for (const write of writes) await write.finishWrite();
      return result;
    });
  }

  private async runWithCallbacks<T>(
    runStatements: (db: Executor, callbacks: CommitCallback[]) => Promise<T>,
  ): Promise<T> {
    const callbacks: CommitCallback[] = [];
    const result = await this.database.runTransaction((db) => runStatements(db, callbacks));
    // The write has committed, so a failed callback is only logged, which `toApiError` does.
    for (const callback of callbacks) await callback().catch(toApiError);
    return result;
  }
}

const selectSpaceForUpdate = prepareQuery('lock_space', (db) =>
  db
    .select()
    .from(spaces)
    .where(eq(spaces.id, sql.placeholder('spaceId')))
    .for('no key update'),
);

async function lockSpace(
  db: Executor,
  spaceId: string,
  callbacks: CommitCallback[],
): Promise<SpaceWrite> {
  const [space] = await selectSpaceForUpdate(db, { spaceId });
  return new SpaceWrite(db, requireFound(space, `spaceId ${spaceId}`), callbacks);
}

const selectWriter = prepareQuery('load_writer', (db) =>
  db
    .select({
      role: memberships.role,
      personId: memberships.personId,
      storedResult: { id: appliedMutations.recordId, version: appliedMutations.version },
    })
    .from(memberships)
    .leftJoin(
      appliedMutations,
      and(
        eq(appliedMutations.spaceId, memberships.spaceId),
        eq(appliedMutations.userId, memberships.userId),
        eq(appliedMutations.idempotencyKey, sql.placeholder('idempotencyKey')),
      ),
    )
    .where(isActiveMembership(sql.placeholder('spaceId'), sql.placeholder('userId'))),
);

/** A separate statement from the lock, so that it sees every write that held the lock before. */
async function loadWriter(db: Executor, { spaceId, userId, idempotencyKey = '' }: WriteContext) {
  const [writer] = await selectWriter(db, { spaceId, userId, idempotencyKey });
  return requireFound(writer, `spaceId ${spaceId}`);
}
