import type { Cursor } from '@domain/cursor';
import type { SnapshotPage } from '@src/lib/api/generated';

import type { SqlReader, Transaction } from './localDatabase';

/** How much of a space this device holds. */
export interface SpaceState extends Cursor {
  spaceId: string;
  /** The query of the next first-load page, or null once the space is loaded. */
  nextPage: SnapshotPage['next'];
}

export async function listSpaceStates(database: SqlReader): Promise<SpaceState[]> {
  const rows = await database.runStatement<
    Omit<SpaceState, 'nextPage'> & { nextPage: string | null }
  >(
    'select space_id as spaceId, epoch, version, next_page as nextPage from space_state order by rowid',
  );
  return rows.map((row) => ({ ...row, nextPage: JSON.parse(row.nextPage ?? 'null') }));
}

export async function findSpaceState(
  database: SqlReader,
  spaceId: string,
): Promise<SpaceState | undefined> {
  return (await listSpaceStates(database)).find((state) => state.spaceId === spaceId);
}

export async function saveSpaceState(
  transaction: Transaction,
  { spaceId, epoch, version, nextPage }: SpaceState,
): Promise<void> {
  await transaction.runStatement(
    `insert into space_state values (?, ?, ?, ?) on conflict do update
     set epoch = excluded.epoch, version = excluded.version, next_page = excluded.next_page`,
    [spaceId, epoch, version, nextPage && JSON.stringify(nextPage)],
  );
  transaction.markChanged(spaceId, 'spaceState');
}

export async function deleteSpaceState(transaction: Transaction, spaceId: string): Promise<void> {
  await transaction.runStatement('delete from space_state where space_id = ?', [spaceId]);
  transaction.markChanged(spaceId, 'spaceState');
}
