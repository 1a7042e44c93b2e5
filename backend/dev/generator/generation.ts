import { getTableColumns, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Executor } from '../../src/db/database.ts';
import { DAY_MS } from '../../src/domain/local-date.ts';
import type { SpaceWrite } from '../../src/sync/space-write.ts';
import { SpaceWriter } from '../../src/sync/space-writer.ts';
import type { DemoFamily } from '../demo/demo-family.ts';
import type { Random } from './random.ts';
import type { SpaceSize } from './space-sizes.ts';

export const GENERATED_ZONE = 'Europe/London';
export const GENERATED_CURRENCY = 'GBP';

const HISTORY_MS = 3652 * DAY_MS;
const BATCH_SIZE = 2000;

export interface GeneratedMember {
  userId: string;
  personId: string;
  email: string;
}

/** The state that the generators of one space share. The first member is the creator. */
export interface Generation extends Pick<DemoFamily, 'getService'> {
  spaceId: string;
  size: SpaceSize;
  members: GeneratedMember[];
  random: Random;
  now: Date;
}

export function getHistoryStart(now: Date): Date {
  return new Date(now.getTime() - HISTORY_MS);
}

/** Calls `writeBatch` with `count` ascending instants of the last ten years, a write per batch. */
export async function writeInBatches(
  { spaceId, getService, now, random }: Generation,
  count: number,
  writeBatch: (write: SpaceWrite, instants: Date[]) => Promise<void>,
): Promise<void> {
  const startMs = getHistoryStart(now).getTime();
  const intervalMs = Math.floor(HISTORY_MS / count);
  for (let offset = 0; offset < count; offset += BATCH_SIZE) {
    const instants = Array.from(
      { length: Math.min(BATCH_SIZE, count - offset) },
      (_, index) =>
        new Date(startMs + (offset + index) * intervalMs + random.pickInteger(0, intervalMs - 1)),
    );
    await getService(SpaceWriter).applySystemWrite(spaceId, (write) => writeBatch(write, instants));
  }
}

/** Passes `rows` as one JSON parameter, since `values()` builds a parameter for every field. */
export async function insertRows<Table extends PgTable>(
  db: Executor,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  await db
    .insert(table)
    .select(
      sql`select * from json_to_recordset(${JSON.stringify(rows)}) as row(${sql.join(columns, sql`, `)})`,
    );
}
