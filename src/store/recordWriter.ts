import type { Change } from '@src/lib/api/generated';

import type { Transaction } from './localDatabase';
import { getRecordColumns } from './recordColumns';
import { formatRecordKey, type Effect, type RecordKey, type SyncState } from './records';

/** `baseRecord` is what the user saw when they wrote the effect. */
export type StoredEffect = Effect & { baseRecord: object | null };

function listQueuedKeys(transaction: Transaction, spaceId: string): Promise<RecordKey[]> {
  return transaction.runStatement(
    'select distinct type, id from outbox_effect where space_id = ?',
    [spaceId],
  );
}

/** Writes the server's records and tombstones, each only over an older version. */
export async function applyChanges(
  transaction: Transaction,
  spaceId: string,
  changes: Change[],
): Promise<void> {
  if (changes.length === 0) return;
  const rows = changes.map(({ type, id, version, record }) => [
    type,
    id,
    version,
    ...getRecordColumns(type, record),
  ]);
  await transaction.runStatement(
    `insert into record (space_id, type, id, version, group_key, sort_key, search_text, data, sync_state)
     select ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6,
       'confirmed'
     from json_each(?) where true
     on conflict do update set version = excluded.version, group_key = excluded.group_key,
       sort_key = excluded.sort_key, search_text = excluded.search_text, data = excluded.data,
       sync_state = 'confirmed', confirmed_data = null
     where excluded.version > record.version`,
    [spaceId, JSON.stringify(rows)],
  );
  for (const { type } of changes) transaction.markChanged(spaceId, type);

  const changedKeys = new Set(changes.map(formatRecordKey));
  const queuedKeys = await listQueuedKeys(transaction, spaceId);
  await replayEffects(
    transaction,
    spaceId,
    queuedKeys.filter((key) => changedKeys.has(formatRecordKey(key))),
  );
}

/** A refused write keeps its content on screen, so it hides nothing and outlives a deleted record. */
function applyEffect(
  record: object | null,
  effect: StoredEffect,
  isFailed: boolean,
): object | null {
  if (effect.action === 'put') return effect.record;
  if (effect.action === 'delete') return isFailed ? record : null;
  const baseRecord = record ?? (isFailed ? effect.baseRecord : null);
  return baseRecord && { ...baseRecord, ...effect.fields };
}

/** Recomputes what screens show for `keys`: the server's record, then each queued effect in order. */
export async function replayEffects(
  transaction: Transaction,
  spaceId: string,
  keys: RecordKey[],
): Promise<void> {
  for (const { type, id } of keys) {
    const primaryKey = [spaceId, type, id];
    const [stored] = await transaction.runStatement<{
      version: number;
      confirmedData: string | null;
    }>(
      `select version, iif(sync_state = 'confirmed', data, confirmed_data) as confirmedData
       from record where space_id = ? and type = ? and id = ?`,
      primaryKey,
    );
    const effectRows = await transaction.runStatement<{ effect: string; state: string }>(
      `select effect, state from outbox_effect join outbox using (sequence)
       where outbox_effect.space_id = ? and type = ? and id = ? order by sequence, outbox_effect.rowid`,
      primaryKey,
    );

    transaction.markChanged(spaceId, type);
    // The server never sent this record and no write is queued for it, so nothing is left to keep.
    if (!stored?.version && effectRows.length === 0) {
      await transaction.runStatement(
        'delete from record where space_id = ? and type = ? and id = ?',
        primaryKey,
      );
      continue;
    }

    const confirmedData = stored?.confirmedData ?? null;
    let record = JSON.parse(confirmedData ?? 'null') as object | null;
    let syncState: SyncState = effectRows.length > 0 ? 'pending' : 'confirmed';
    for (const { effect, state } of effectRows) {
      record = applyEffect(record, JSON.parse(effect) as StoredEffect, state === 'failed');
      if (state === 'failed') syncState = 'failed';
    }
    await transaction.runStatement(
      `insert or replace into record
         (space_id, type, id, version, sync_state, confirmed_data, group_key, sort_key, search_text, data)
       values (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        ...primaryKey,
        stored?.version ?? 0,
        syncState,
        syncState === 'confirmed' ? null : confirmedData,
        ...getRecordColumns(type, record),
      ],
    );
  }
}

/** Erases a space's records, and shows again those that queued writes create. */
export async function deleteSpaceRecords(transaction: Transaction, spaceId: string): Promise<void> {
  const types = await transaction.runStatement<Pick<RecordKey, 'type'>>(
    'select distinct type from record where space_id = ?',
    [spaceId],
  );
  for (const { type } of types) transaction.markChanged(spaceId, type);
  await transaction.runStatement('delete from record where space_id = ?', [spaceId]);
  const queuedKeys = await listQueuedKeys(transaction, spaceId);
  await replayEffects(transaction, spaceId, queuedKeys);
}
