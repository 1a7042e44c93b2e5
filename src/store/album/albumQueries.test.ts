import type { AlbumItem } from '@src/lib/api/generated';
import { parseAlbumQuery } from '@src/models/album/albumQuery';
import { LocalDatabase } from '@src/store/localDatabase';
import { RecordReader } from '@src/store/recordReader';
import { applyChanges } from '@src/store/recordWriter';
import { createAlbumItem } from '@test/fakes/fakeAlbum';
import { FakeDatabases } from '@test/fakes/fakeDatabases';
import { SPACE_ID, WEI } from '@test/fakes/fakeFamily';

import { listMonthCounts, readItemWindow } from './albumQueries';

const dumplings = createAlbumItem({
  caption: '奶奶在家包饺子2027',
  takenLocal: '2026-03-05T12:00:00',
});
const picnic = createAlbumItem({
  caption: '100% picnic',
  takenLocal: '2025-07-01T12:00:00',
  adderId: WEI.userId,
});
const deleted = createAlbumItem({
  caption: '饺子',
  takenLocal: '2025-03-01T12:00:00',
  deletedAt: '2026-04-01T00:00:00.000Z',
});
const oldest = createAlbumItem({ takenLocal: '2024-03-09T12:00:00' });

async function createReader(items: AlbumItem[]): Promise<RecordReader> {
  const database = await LocalDatabase.openDatabase(await new FakeDatabases().openDatabase('test'));
  const changes = items.map((record) => ({
    type: 'albumItem' as const,
    id: record.id,
    version: 1,
    record,
  }));
  await database.runTransaction((transaction) => applyChanges(transaction, SPACE_ID, changes));
  return new RecordReader(database, SPACE_ID);
}

it.each([
  ['', ['2026-03', '2025-07', '2024-03']],
  ['饺子', ['2026-03']],
  ['饺', ['2026-03']],
  ['餃子', ['2026-03']],
  ['2027', ['2026-03']],
  ['March', ['2026-03', '2024-03']],
  ['2026-03', ['2026-03']],
  ['2026年3月', ['2026-03']],
  ['wei', ['2025-07']],
  ['Husband PICNIC', ['2025-07']],
  ['Husband March', []],
  ['%', ['2025-07']],
  ["_' or 1", []],
])('finds %j in months %j', async (query, expectedMonths) => {
  const reader = await createReader([dumplings, picnic, deleted, oldest]);
  const terms = parseAlbumQuery(query, [{ userId: WEI.userId, names: ['Wei', 'Husband'] }]);

  const months = await listMonthCounts(reader, terms);

  expect(months.map(({ month }) => month)).toEqual(expectedMonths);
});

it('makes the next older item current when the viewed one is deleted', async () => {
  const reader = await createReader([dumplings, picnic, deleted, oldest]);

  const { items, currentIndex } = await readItemWindow(reader, deleted, []);

  expect(items.map((item) => item.id)).toEqual([dumplings.id, picnic.id, oldest.id]);
  expect(currentIndex).toBe(2);
});
