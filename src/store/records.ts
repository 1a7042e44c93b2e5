import type { Change } from '@src/lib/api/generated';

export type RecordType = Change['type'];

export type RecordOf<Type extends RecordType> = NonNullable<
  Extract<Change, { type: Type }>['record']
>;

/** `pending`: a write to the record is queued. `failed`: the server refused one. */
export type SyncState = 'confirmed' | 'pending' | 'failed';

/** A record as screens see it. `version` is the server's, and 0 before the server has the record. */
export type StoredRecord<Type extends RecordType> = RecordOf<Type> & {
  version: number;
  syncState: SyncState;
};

export interface RecordKey {
  type: RecordType;
  id: string;
}

/** The columns by which a record is found. Queries filter on `groupKey` and range over `sortKey`. */
export interface RecordIndex {
  groupKey?: string | null;
  sortKey?: string | null;
  /** Passed through `normalizeSearchText`. */
  searchText?: string | null;
}

export type RecordIndexers = { [Type in RecordType]?: (record: RecordOf<Type>) => RecordIndex };

/** What a queued write does to one record on screen, until the server's version arrives. */
export type Effect = {
  [Type in RecordType]:
    | { action: 'put'; type: Type; record: RecordOf<Type> }
    | { action: 'patch'; type: Type; id: string; fields: Partial<RecordOf<Type>> }
    | { action: 'delete'; type: Type; id: string };
}[RecordType];

export function getEffectKey(effect: Effect): RecordKey {
  return { type: effect.type, id: effect.action === 'put' ? effect.record.id : effect.id };
}

export function formatRecordKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}
