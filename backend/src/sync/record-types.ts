import { z } from 'zod';

import { ALBUM_RECORDS } from '../album/album.records.ts';
import { CHAT_RECORDS } from '../chat/chat.records.ts';
import { LEDGER_RECORDS } from '../ledger/ledger.records.ts';
import { MEMBERS_RECORDS } from '../members/members.records.ts';
import { MEMOS_RECORDS } from '../memos/memos.records.ts';
import { SPACES_RECORDS } from '../spaces/spaces.records.ts';
import { TREE_RECORDS } from '../tree/tree.records.ts';
import { versionSchema } from './write-schemas.ts';

/** Every record type of the change feed. `FIRST_LOAD_ORDER` lists them too. */
export const RECORD_SCHEMAS = {
  ...SPACES_RECORDS,
  ...TREE_RECORDS,
  ...MEMOS_RECORDS,
  ...MEMBERS_RECORDS,
  ...CHAT_RECORDS,
  ...LEDGER_RECORDS,
  ...ALBUM_RECORDS,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Type extends RecordType> = z.infer<(typeof RECORD_SCHEMAS)[Type]>;

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

export const changeSchema = z
  .union(
    RECORD_TYPES.map((type) =>
      z.object({
        type: z.literal(type),
        id: z.string(),
        version: versionSchema,
        record: RECORD_SCHEMAS[type].nullable(),
      }),
    ),
  )
  .meta({ id: 'Change' });

/** A record's current state; `record` is null for a tombstone. */
export type Change = {
  [Type in RecordType]: { type: Type; id: string; version: number; record: RecordOf<Type> | null };
}[RecordType];
