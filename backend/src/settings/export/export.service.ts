import { Readable } from 'node:stream';

import { Injectable } from '@nestjs/common';

import { getUser } from '../../accounts/users.repository.ts';
import { Database } from '../../db/database.ts';
import type { UserRow } from '../../db/schema/accounts.ts';
import { formatLedgerCsv } from '../../domain/ledger-csv.ts';
import { MediaStore } from '../../media/store/media-store.ts';
import type { RecordOf } from '../../sync/record-types.ts';
import { getPhotoKey } from '../profile-photos.repository.ts';
import type { ExportScope } from '../settings.schemas.ts';
import {
  countRecordsByType,
  iterateRecordPages,
  listCompletedStates,
  listMediaFiles,
  listSelections,
  loadPersonNames,
  sumMediaBytes,
  type SpaceSelection,
} from './export.repository.ts';
import { getMediaFileName, getSpaceDirectoryName } from './file-names.ts';
import { formatCalendar, type MemoPage } from './memo-calendar.ts';
import { createZipStream, type ZipEntry } from './zip-stream.ts';

/** Typical compressed sizes, for the estimate. */
const RECORD_BYTES = 100;
const TEXT_FILE_BYTES = 500;

@Injectable()
export class ExportService {
  constructor(
    private readonly database: Database,
    private readonly store: MediaStore,
  ) {}

  async getSummary(userId: string, scope: ExportScope) {
    let estimatedByteCount = TEXT_FILE_BYTES;
    const formerSpaceNames: string[] = [];
    for (const { selection, typeCounts } of await this.listSpaces(userId, scope)) {
      estimatedByteCount += await sumMediaBytes(this.database.db, selection);
      for (const { recordCount } of typeCounts)
        estimatedByteCount += TEXT_FILE_BYTES + recordCount * RECORD_BYTES;
      if (selection.scope === 'private') formerSpaceNames.push(selection.spaceName);
    }
    return { estimatedByteCount, formerSpaceNames };
  }

  async createArchive(userId: string, scope: ExportScope): Promise<Readable> {
    return createZipStream(this.iterateEntries(await getUser(this.database.db, userId), scope));
  }

  /** Leaves out a former space once the user's private records in it have been erased. */
  private async listSpaces(userId: string, scope: ExportScope) {
    const { db } = this.database;
    const spaces = [];
    for (const selection of await listSelections(db, userId, scope)) {
      const typeCounts = await countRecordsByType(db, selection);
      if (typeCounts.length > 0) spaces.push({ selection, typeCounts });
    }
    return spaces;
  }

  private async *iterateEntries(user: UserRow, scope: ExportScope): AsyncGenerator<ZipEntry> {
    const { db } = this.database;
    yield createTextEntry('account.json', JSON.stringify(user, null, 2));
    if (user.photoId)
      yield* this.iterateObjectEntry('profile-photo.jpg', getPhotoKey(user.photoId));

    for (const [index, { selection, typeCounts }] of (
      await this.listSpaces(user.id, scope)
    ).entries()) {
      const directory = getSpaceDirectoryName(selection.spaceName, index);
      for (const { type } of typeCounts) {
        yield createTextEntry(
          `${directory}/records/${type}.json`,
          formatJsonArray(iterateRecordPages(db, selection, type)),
        );
        if (type === 'memo') {
          yield createTextEntry(
            `${directory}/memos.ics`,
            formatCalendar(this.iterateMemoPages(selection), new Date()),
          );
        } else if (type === 'ledgerEntry') {
          yield createTextEntry(`${directory}/ledger.csv`, await this.formatLedger(selection));
        }
      }
      for (const file of await listMediaFiles(db, selection)) {
        yield* this.iterateObjectEntry(
          `${directory}/media/${getMediaFileName(file)}`,
          file.objectKey,
        );
      }
    }
  }

  /** Yields nothing for an object that was deleted during the export. */
  private async *iterateObjectEntry(path: string, objectKey: string): AsyncGenerator<ZipEntry> {
    const content = await this.store.readObject(objectKey);
    if (content) yield { path, content, compress: false };
  }

  private async *iterateMemoPages(selection: SpaceSelection): AsyncGenerator<MemoPage> {
    const { db } = this.database;
    for await (const memos of iterateRecordPages(db, selection, 'memo')) {
      const memoIds = memos.map(({ id }) => id);
      yield { memos, completedStates: await listCompletedStates(db, selection, memoIds) };
    }
  }

  private async formatLedger(selection: SpaceSelection): Promise<string> {
    const { db } = this.database;
    const names = await loadPersonNames(db, selection.spaceId);
    const entries: RecordOf<'ledgerEntry'>[] = [];
    for await (const page of iterateRecordPages(db, selection, 'ledgerEntry'))
      entries.push(...page);
    entries.sort((first, second) => first.date.localeCompare(second.date));
    return formatLedgerCsv(entries, { getPersonName: (personId) => names.get(personId) ?? '' });
  }
}

function createTextEntry(path: string, text: string | AsyncIterable<string>): ZipEntry {
  return { path, content: Readable.from(text, { objectMode: false }), compress: true };
}

/** One record a line. */
async function* formatJsonArray(pages: AsyncIterable<object[]>): AsyncGenerator<string> {
  yield '[';
  let separator = '\n';
  for await (const page of pages) {
    yield separator + page.map((record) => JSON.stringify(record)).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}
