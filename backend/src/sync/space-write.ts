import { eq, sql, type SQL } from 'drizzle-orm';

import { getSingleRow, type Executor } from '../db/database.ts';
import { spaces, type SpaceRow } from '../db/schema/spaces.ts';
import type { MemberContext } from '../http/request-context.ts';
import { toSpaceRecord } from '../spaces/spaces.records.ts';
import {
  saveWriteOutcome,
  updateDependentAudiences,
  upsertChanges,
  type AppliedMutation,
  type NewChange,
} from './change-log.repository.ts';
import type { Audience } from './changes.repository.ts';
import { RECORD_SCHEMAS, type RecordOf, type RecordType } from './record-types.ts';

interface PublishOptions {
  /** Defaults to every member of the space. */
  audience?: Audience;
  /** Groups the record with others for `setDependentAudience` and `removeDependentReader`. */
  parentId?: string;
}

export type CommitCallback = () => Promise<void>;

/** One transaction that holds a space's row lock and collects the records that it changes. */
export class SpaceWrite {
  readonly now = new Date();
  private readonly initialVersion: number;
  private version: number;
  private readonly bufferedChanges = new Map<string, NewChange>();

  constructor(
    readonly db: Executor,
    public space: SpaceRow,
    private readonly commitCallbacks: CommitCallback[],
  ) {
    this.initialVersion = space.version;
    this.version = space.version;
  }

  /** No record published from now on has a lower version. */
  get nextVersion(): number {
    return this.version + 1;
  }

  /** Sends the record's whole current state to its audience. Fields outside its schema are dropped. */
  publishRecord<Type extends RecordType>(
    type: Type,
    record: RecordOf<Type>,
    { audience = null, parentId }: PublishOptions = {},
  ): void {
    const parsedRecord = RECORD_SCHEMAS[type].parse(record);
    const recordId = parsedRecord.id;
    this.bufferChange({
      type,
      recordId,
      parentId: parentId ?? null,
      audience,
      record: parsedRecord,
    });
  }

  /** Sends a tombstone to everyone who could read the record. */
  deleteRecord(type: RecordType, recordId: string): void {
    this.bufferChange({ type, recordId, parentId: null, audience: [], record: null });
  }

  async updateSpace(values: Partial<Omit<SpaceRow, 'id' | 'version'>>): Promise<void> {
    const rows = await this.db
      .update(spaces)
      .set(values)
      .where(eq(spaces.id, this.space.id))
      .returning();
    this.space = getSingleRow(rows);
    this.publishRecord('space', toSpaceRecord(this.space));
  }

  setDependentAudience(parentId: string, audience: Audience): Promise<void> {
    return this.updateDependents(parentId, sql`${sql.param(audience)}::uuid[]`);
  }

  /** Applies to dependents whose audience is a list of users. */
  removeDependentReader(parentId: string, userId: string): Promise<void> {
    return this.updateDependents(parentId, sql`array_remove(audience, ${userId}::uuid)`);
  }

  /** Runs `callback` once the transaction has committed. Its failure is logged, not returned. */
  runAfterCommit(callback: CommitCallback): void {
    this.commitCallbacks.push(callback);
  }

  /** Makes the records published so far visible to queries on `record_change` in this transaction. */
  async flushChanges(): Promise<void> {
    if (this.bufferedChanges.size === 0) return;
    await upsertChanges(this.db, this.space.id, [...this.bufferedChanges.values()]);
    this.bufferedChanges.clear();
  }

  /** Called by `SpaceWriter` at the end of the write. Returns the space's version. */
  async finishWrite(mutation?: AppliedMutation): Promise<number> {
    if (this.version > this.initialVersion || mutation) {
      const versions = { fromVersion: this.initialVersion, toVersion: this.version };
      await saveWriteOutcome(
        this.db,
        { type: 'spaceChanged', spaceId: this.space.id, ...versions },
        [...this.bufferedChanges.values()],
        mutation,
      );
    }
    return this.version;
  }

  private bufferChange(change: Omit<NewChange, 'version'>): void {
    this.version += 1;
    this.bufferedChanges.set(`${change.type}:${change.recordId}`, {
      ...change,
      version: this.version,
    });
  }

  private async updateDependents(parentId: string, audience: SQL): Promise<void> {
    await this.flushChanges();
    const target = { spaceId: this.space.id, parentId, version: this.version };
    this.version += await updateDependentAudiences(this.db, target, audience);
  }
}

/** A write by a member, whose role was read under the space's lock. */
export type MemberWrite = SpaceWrite & { readonly member: MemberContext };
