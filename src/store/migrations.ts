import { SPLIT_SUM_SCHEMA } from './ledger/splitSumSchema';

/**
 * Applied in order; SQLite's `user_version` counts those applied. Add a migration for every change
 * and never edit a released one, since a phone's outbox holds writes that exist nowhere else.
 */
export const MIGRATIONS = [
  `
  create table setting (key text primary key, value text not null);

  create table space_state (
    space_id text primary key,
    epoch text not null,
    version integer not null,
    -- The query of the next first-load page, or null once the space is loaded.
    next_page text
  );

  create table record (
    space_id text not null,
    type text not null,
    id text not null,
    version integer not null,
    sync_state text not null,
    group_key text,
    sort_key text,
    search_text text,
    -- What screens show: the server's record with queued writes applied. Null when deleted.
    data text,
    -- The server's record, kept only while sync_state is not 'confirmed'.
    confirmed_data text,
    primary key (space_id, type, id)
  );
  create index record_by_sort_key on record (space_id, type, sort_key, id) where data is not null;
  create index record_by_group_key on record (space_id, type, group_key, sort_key, id)
    where data is not null;
  -- Covers a search of the album, which otherwise reads every item's row.
  create index album_item_by_search_text on record (space_id, type, group_key, sort_key, search_text)
    where data is not null and type = 'albumItem';

  create table outbox (
    sequence integer primary key autoincrement,
    idempotency_key text not null unique,
    space_id text not null,
    state text not null,
    -- The mutation's immutable content, as JSON.
    content text not null,
    needs_upload integer not null,
    failure_count integer not null default 0,
    error_code text,
    acknowledged_version integer
  );

  create table outbox_effect (
    sequence integer not null,
    space_id text not null,
    type text not null,
    id text not null,
    effect text not null
  );
  create index outbox_effect_by_record on outbox_effect (space_id, type, id, sequence);
  create index outbox_effect_by_sequence on outbox_effect (sequence);

  ${SPLIT_SUM_SCHEMA};
  `,
];
