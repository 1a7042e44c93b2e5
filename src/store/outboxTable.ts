import type { AppErrorCode } from '@src/lib/api/apiError';
import type { WriteOperation } from '@src/lib/api/operations';

import type { SqlReader, Transaction } from './localDatabase';
import { RecordReader } from './recordReader';
import { getEffectKey, type Effect, type RecordKey } from './records';
import { replayEffects, type StoredEffect } from './recordWriter';

export interface MutationContent {
  operation: WriteOperation;
  /** The route's path parameters, without `spaceId`. */
  path: Record<string, unknown>;
  body?: unknown;
  /** Names the write to the user, such as a memo's title. */
  label: string;
  /** The media IDs of local files to upload first. */
  attachmentIds: string[];
}

interface MutationStatus {
  /** An acknowledged mutation stays until the feed reaches `acknowledgedVersion`. */
  state: 'pending' | 'acknowledged' | 'failed';
  needsUpload: boolean;
  /** Consecutive failures that count towards giving up. */
  failureCount: number;
  errorCode: AppErrorCode | null;
  acknowledgedVersion: number | null;
}

export interface Mutation extends MutationContent, MutationStatus {
  sequence: number;
  idempotencyKey: string;
  spaceId: string;
  recordKeys: RecordKey[];
  /** The IDs of the records that exist only because of this mutation. */
  createdIds: string[];
}

/** Lists the mutations that match an SQL `condition`, in the order that they were written. */
export async function listMutations(
  database: SqlReader,
  condition = 'true',
  ...parameters: (string | number)[]
): Promise<Mutation[]> {
  const rows = await database.runStatement<Mutation & { content: string }>(
    `select sequence, idempotency_key as idempotencyKey, space_id as spaceId, state, content,
       needs_upload as needsUpload, failure_count as failureCount, error_code as errorCode,
       acknowledged_version as acknowledgedVersion
     from outbox where ${condition} order by sequence`,
    parameters,
  );
  return rows.map(({ content, ...row }) => ({
    ...row,
    ...JSON.parse(content),
    needsUpload: Boolean(row.needsUpload),
  }));
}

export async function insertMutation(
  transaction: Transaction,
  {
    spaceId,
    idempotencyKey,
    errorCode,
  }: Pick<Mutation, 'spaceId' | 'idempotencyKey' | 'errorCode'>,
  content: MutationContent,
  effects: Effect[],
): Promise<void> {
  const reader = new RecordReader(transaction, spaceId);
  const storedEffects: StoredEffect[] = [];
  const createdIds: string[] = [];
  for (const effect of effects) {
    const { type, id } = getEffectKey(effect);
    const record = await reader.findRecord(type, id);
    if (effect.action === 'put' && !record) createdIds.push(id);
    storedEffects.push({ ...effect, baseRecord: effect.action === 'patch' ? record : null });
  }

  const recordKeys = effects.map(getEffectKey);
  const [inserted] = await transaction.runStatement<{ sequence: number }>(
    `insert into outbox (idempotency_key, space_id, state, error_code, content, needs_upload)
     values (?, ?, ?, ?, ?, ?) returning sequence`,
    [
      idempotencyKey,
      spaceId,
      errorCode ? 'failed' : 'pending',
      errorCode,
      JSON.stringify({ ...content, recordKeys, createdIds }),
      Number(content.attachmentIds.length > 0),
    ],
  );
  for (const effect of storedEffects) {
    const { type, id } = getEffectKey(effect);
    await transaction.runStatement('insert into outbox_effect values (?, ?, ?, ?, ?)', [
      inserted?.sequence ?? null,
      spaceId,
      type,
      id,
      JSON.stringify(effect),
    ]);
  }
  await replayEffects(transaction, spaceId, recordKeys);
  transaction.markChanged(spaceId, 'outbox');
}

export async function updateMutation(
  transaction: Transaction,
  mutation: Mutation,
  changes: Partial<MutationStatus>,
): Promise<void> {
  const { state, needsUpload, failureCount, errorCode, acknowledgedVersion } = {
    ...mutation,
    ...changes,
  };
  await transaction.runStatement(
    `update outbox set state = ?, needs_upload = ?, failure_count = ?, error_code = ?, acknowledged_version = ?
     where sequence = ?`,
    [state, Number(needsUpload), failureCount, errorCode, acknowledgedVersion, mutation.sequence],
  );
  if ((state === 'failed') !== (mutation.state === 'failed')) {
    await replayEffects(transaction, mutation.spaceId, mutation.recordKeys);
  }
  transaction.markChanged(mutation.spaceId, 'outbox');
}

export async function deleteMutations(
  transaction: Transaction,
  mutations: Mutation[],
): Promise<void> {
  for (const { sequence, spaceId, recordKeys } of mutations) {
    await transaction.runStatement('delete from outbox where sequence = ?', [sequence]);
    await transaction.runStatement('delete from outbox_effect where sequence = ?', [sequence]);
    await replayEffects(transaction, spaceId, recordKeys);
    transaction.markChanged(spaceId, 'outbox');
  }
}

/** Deletes and returns the acknowledged mutations whose result the local records now include. */
export async function deleteConfirmedMutations(transaction: Transaction): Promise<Mutation[]> {
  const mutations = await listMutations(
    transaction,
    'acknowledged_version <= (select version from space_state where space_id = outbox.space_id)',
  );
  await deleteMutations(transaction, mutations);
  return mutations;
}
