import { Injectable } from '@nestjs/common';

import { listLatestMessageChanges } from '../chat/message-history.repository.ts';
import { Database } from '../db/database.ts';
import { formatCursor, parseCursor } from '../domain/cursor.ts';
import { FIRST_LOAD_ORDER } from '../domain/first-load.ts';
import { ApiError } from '../errors/api-error.ts';
import type { MemberContext } from '../http/request-context.ts';
import { getSpace } from '../spaces/spaces.repository.ts';
import {
  listChangeRows,
  listKnownKeys,
  listVisibleChanges,
  toChange,
} from './changes.repository.ts';
import type { RecordKeys, SnapshotQuery } from './feed.schemas.ts';
import type { Change } from './record-types.ts';

const PAGE_SIZE = 1000;

@Injectable()
export class FeedService {
  constructor(private readonly database: Database) {}

  /**
   * The space's version is read first. Every version up to it has committed, and a record changed
   * again meanwhile moves above it, so the next page holds it and nothing is skipped.
   */
  async listChanges({ spaceId, userId }: MemberContext, cursor?: string) {
    const { db } = this.database;
    const space = await getSpace(db, spaceId);
    const start = cursor ? parseCursor(cursor) : { epoch: space.epoch, version: 0 };
    if (start.epoch !== space.epoch || start.version > space.version) {
      throw new ApiError(
        'CURSOR_RESET',
        `cursor ${cursor} is not a position in spaceId ${spaceId}`,
      );
    }

    const range = {
      spaceId,
      afterVersion: start.version,
      throughVersion: space.version,
      limit: PAGE_SIZE,
    };
    const rows = await listChangeRows(db, range, userId);
    const version = rows[PAGE_SIZE - 1]?.version ?? space.version;
    return {
      changes: rows.map((row) => toChange(row, userId)),
      cursor: formatCursor({ epoch: space.epoch, version }),
      hasMore: version < space.version,
    };
  }

  /** Pages the live records by type, each newest first. Of messages it holds only each chat's latest. */
  async listSnapshot(member: MemberContext, query: SnapshotQuery) {
    const { db } = this.database;
    const cursor = formatCursor(await getSpace(db, member.spaceId));
    const firstTypeIndex = query.type ? FIRST_LOAD_ORDER.indexOf(query.type) : 0;
    const changes: Change[] = [];
    let latestMessages: Change[] = [];
    let beforeVersion = query.beforeVersion ?? Number.MAX_SAFE_INTEGER;

    for (const type of FIRST_LOAD_ORDER.slice(firstTypeIndex)) {
      if (type === 'message') {
        latestMessages = await listLatestMessageChanges(db, member);
        continue;
      }
      const limit = PAGE_SIZE - changes.length;
      changes.push(...(await listVisibleChanges(db, member, { type, beforeVersion, limit })));
      const lastChange = changes[PAGE_SIZE - 1];
      if (lastChange) {
        const next = { type, beforeVersion: lastChange.version };
        return { changes: [...changes, ...latestMessages], cursor, next };
      }
      beforeVersion = Number.MAX_SAFE_INTEGER;
    }
    return { changes: [...changes, ...latestMessages], cursor, next: null };
  }

  /** After a restore, tells a device which of its records the server lost, as opposed to deleted. */
  async listLostRecords(member: MemberContext, { keys }: RecordKeys): Promise<RecordKeys> {
    const knownKeys = await listKnownKeys(this.database.db, member, keys);
    const knownNames = new Set(knownKeys.map(({ type, id }) => `${type}/${id}`));
    return { keys: keys.filter(({ type, id }) => !knownNames.has(`${type}/${id}`)) };
  }
}
