import { and, eq, lt, sql, type Placeholder, type SQL } from 'drizzle-orm';

import type { Executor } from '../db/database.ts';
import { prepareQuery } from '../db/prepared-query.ts';
import { spaces } from '../db/schema/spaces.ts';
import { createNotifyExpression, type SpaceChangedEvent } from '../events/server-events.ts';
import type { Audience } from './changes.repository.ts';
import type { RecordType } from './record-types.ts';

export interface NewChange {
  type: RecordType;
  recordId: string;
  version: number;
  parentId: string | null;
  audience: Audience;
  record: object | null;
}

export interface AppliedMutation {
  userId: string;
  idempotencyKey: string;
  recordId: string;
}

/** The union of two audience expressions, where null means every member. */
function mergeAudiences(first: SQL, second: SQL): SQL {
  return sql`case when ${first} is null or ${second} is null then null
    else array(select distinct unnest(${first} || ${second})) end`;
}

/** `changes` is a list of `NewChange` as JSON text. */
function buildChangesUpsert(spaceId: string | Placeholder, changes: string | Placeholder): SQL {
  return sql`
    insert into record_change as stored
      (space_id, type, record_id, version, parent_id, audience, past_audience, record)
    select ${spaceId}, type, "recordId", version, "parentId", audience, audience, record
    from jsonb_to_recordset(${changes}) as change(
      type text, "recordId" text, version bigint, "parentId" text, audience uuid[], record jsonb)
    on conflict (space_id, type, record_id) do update set
      version = excluded.version,
      parent_id = excluded.parent_id,
      audience = excluded.audience,
      past_audience = ${mergeAudiences(sql`stored.past_audience`, sql`excluded.audience`)},
      record = excluded.record`;
}

export async function upsertChanges(
  db: Executor,
  spaceId: string,
  changes: NewChange[],
): Promise<void> {
  await db.execute(buildChangesUpsert(spaceId, JSON.stringify(changes)));
}

/**
 * Gives each live dependent of `parentId` the `audience` expression and, where that differs from its
 * current one, a version above `version`. Returns the number of records changed.
 */
export async function updateDependentAudiences(
  db: Executor,
  { spaceId, parentId, version }: { spaceId: string; parentId: string; version: number },
  audience: SQL,
): Promise<number> {
  const result = await db.execute(sql`
    update record_change as stored set
      version = ${version}::bigint + dependent.row_index,
      audience = dependent.audience,
      past_audience = ${mergeAudiences(sql`stored.past_audience`, sql`dependent.audience`)}
    from (
      select type, record_id, ${audience} as audience, row_number() over (order by version) as row_index
      from record_change
      where space_id = ${spaceId} and parent_id = ${parentId} and record is not null
        and audience is distinct from ${audience}
    ) as dependent
    where stored.space_id = ${spaceId} and stored.type = dependent.type
      and stored.record_id = dependent.record_id`);
  return result.rowCount ?? 0;
}

const runFinishWrite = prepareQuery('finish_write', (db) => {
  const spaceId = sql.placeholder('spaceId');
  const toVersion = sql.placeholder('toVersion');
  const changes = db
    .$with('changes', {})
    .as(buildChangesUpsert(spaceId, sql.placeholder('changes')));
  const mutations = db.$with('mutations', {}).as(sql`
    insert into applied_mutation (space_id, user_id, idempotency_key, record_id, version)
    select ${spaceId}, "userId", "idempotencyKey", "recordId", ${toVersion}
    from jsonb_to_recordset(${sql.placeholder('mutations')})
      as mutation("userId" uuid, "idempotencyKey" text, "recordId" text)`);
  return db
    .with(changes, mutations)
    .update(spaces)
    .set({ version: sql`${toVersion}` })
    .where(and(eq(spaces.id, spaceId), lt(spaces.version, toVersion)))
    .returning({ result: createNotifyExpression(sql.placeholder('event')) });
});

/**
 * Stores a write's last changes and its idempotency key in one statement. If the version has risen,
 * also stores that and tells every server on commit.
 */
export async function saveWriteOutcome(
  db: Executor,
  event: SpaceChangedEvent,
  changes: NewChange[],
  mutation?: AppliedMutation,
): Promise<void> {
  await runFinishWrite(db, {
    ...event,
    event: JSON.stringify(event),
    changes: JSON.stringify(changes),
    mutations: JSON.stringify(mutation ? [mutation] : []),
  });
}
