import { and, asc, count, eq, exists, gt, inArray, or, sql, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../../db/conditions.ts';
import { getSingleRow, type Executor } from '../../db/database.ts';
import { mediaFiles, mediaReferences } from '../../db/schema/media.ts';
import { memberships, spaces } from '../../db/schema/spaces.ts';
import { recordChanges } from '../../db/schema/sync.ts';
import { persons } from '../../db/schema/tree.ts';
import type { OccurrenceState } from '../../domain/memos/memo-records.ts';
import { isVisibleReferrer } from '../../media/media.repository.ts';
import { isActiveMembership } from '../../spaces/memberships.repository.ts';
import { isVisibleTo } from '../../sync/changes.repository.ts';
import type { RecordOf, RecordType } from '../../sync/record-types.ts';
import type { ExportScope } from '../settings.schemas.ts';

const PAGE_SIZE = 200;

/**
 * When a record is the user's own: the field that holds their ID, `always` for a type that only its
 * owner receives, or `never`. A null type is left out: it holds the invite code, an applicant's name
 * or a copy of a message from a chat that the user is not in.
 */
const OWNERSHIP: { [Type in RecordType]: keyof RecordOf<Type> | 'always' | 'never' | null } = {
  space: null,
  invitation: null,
  report: null,
  member: 'id',
  person: 'userId',
  relation: 'never',
  ageOrder: 'never',
  customTerm: 'always',
  memo: 'authorId',
  occurrenceState: 'doneBy',
  memoSubscription: 'userId',
  memoEvent: 'actorId',
  block: 'always',
  chat: 'never',
  chatState: 'always',
  message: 'senderId',
  budget: 'ledgerKey',
  closedMonth: 'ledgerKey',
  recurringBill: 'ownerId',
  ledgerEntry: 'ownerId',
  albumItem: 'adderId',
};

/** The part of one space that an export holds. */
export interface SpaceSelection {
  spaceId: string;
  spaceName: string;
  userId: string;
  /** `private` is for a space that the user has left. */
  scope: ExportScope | 'private';
}

/** Narrows the feed's visibility rule, so an export never holds more than the user's phone could. */
function isSelected({ spaceId, userId, scope }: SpaceSelection): SQL | undefined {
  const typeConditions = Object.entries(OWNERSHIP).flatMap(([type, ownership]) => {
    const isOfType = eq(recordChanges.type, type);
    if (ownership === null) return [];
    if (scope === 'shared' || ownership === 'always') return [isOfType];
    if (ownership === 'never') return [];
    return [and(isOfType, sql`${recordChanges.record}->>${ownership}::text = ${userId}`)];
  });
  return and(
    eq(recordChanges.spaceId, spaceId),
    isVisibleTo(userId),
    or(...typeConditions),
    // Checked by each query, since a paused download can outlast the membership.
    scope === 'private'
      ? eq(recordChanges.audience, [userId])
      : sql`exists (select from ${memberships} where ${isActiveMembership(spaceId, userId)})`,
  );
}

export async function listSelections(
  db: Executor,
  userId: string,
  scope: ExportScope,
): Promise<SpaceSelection[]> {
  const rows = await db
    .select({ spaceId: spaces.id, spaceName: spaces.name, status: memberships.status })
    .from(memberships)
    .innerJoin(spaces, eq(spaces.id, memberships.spaceId))
    .where(eq(memberships.userId, userId))
    .orderBy(asc(memberships.joinedAt));
  return rows.map(({ status, ...space }) => ({
    ...space,
    userId,
    scope: status === 'active' ? scope : 'private',
  }));
}

/** Lists the types that have a selected record, with their counts. */
export function countRecordsByType(db: Executor, selection: SpaceSelection) {
  return db
    .select({ type: sql<RecordType>`${recordChanges.type}`, recordCount: count() })
    .from(recordChanges)
    .where(isSelected(selection))
    .groupBy(recordChanges.type)
    .orderBy(recordChanges.type);
}

/** Yields non-empty pages, least recently changed first, and holds no connection between them. */
export async function* iterateRecordPages<Type extends RecordType>(
  db: Executor,
  selection: SpaceSelection,
  type: Type,
): AsyncGenerator<RecordOf<Type>[]> {
  // An edit during the export moves a record to a later page, where it would repeat.
  const seenIds = new Set<string>();
  for (let afterVersion: number | undefined = 0; afterVersion !== undefined;) {
    const rows: { id: string; version: number; record: unknown }[] = await db
      .select({
        id: recordChanges.recordId,
        version: recordChanges.version,
        record: recordChanges.record,
      })
      .from(recordChanges)
      .where(
        and(
          isSelected(selection),
          eq(recordChanges.type, type),
          gt(recordChanges.version, afterVersion),
        ),
      )
      .orderBy(asc(recordChanges.version))
      .limit(PAGE_SIZE);
    const newRows = rows.filter(({ id }) => !seenIds.has(id));
    for (const { id } of newRows) seenIds.add(id);
    if (newRows.length > 0) yield newRows.map(({ record }) => record as RecordOf<Type>);
    afterVersion = rows[PAGE_SIZE - 1]?.version;
  }
}

/** Lists the completed occurrences of these memos, whoever completed them. */
export async function listCompletedStates(
  db: Executor,
  { spaceId, userId }: SpaceSelection,
  memoIds: string[],
): Promise<OccurrenceState[]> {
  const rows = await db
    .select({ record: recordChanges.record })
    .from(recordChanges)
    .where(
      and(
        eq(recordChanges.spaceId, spaceId),
        isAnyOf(recordChanges.parentId, memoIds),
        eq(recordChanges.type, 'occurrenceState'),
        inArray(sql`${recordChanges.record}->>'status'`, ['done', 'confirmed']),
        isVisibleTo(userId),
      ),
    );
  return rows.map(({ record }) => record as OccurrenceState);
}

export async function loadPersonNames(db: Executor, spaceId: string): Promise<Map<string, string>> {
  const rows = await db
    .select({ id: persons.id, name: persons.name })
    .from(persons)
    .where(eq(persons.spaceId, spaceId));
  return new Map(rows.map(({ id, name }) => [id, name]));
}

function isSelectedMedia(db: Executor, selection: SpaceSelection): SQL | undefined {
  const references = db
    .select({ isFound: sql`1` })
    .from(mediaReferences)
    .innerJoin(recordChanges, isVisibleReferrer(selection.userId))
    .where(and(eq(mediaReferences.mediaId, mediaFiles.id), isSelected(selection)));
  return and(eq(mediaFiles.spaceId, selection.spaceId), exists(references));
}

/** Lists each file once, however many selected records refer to it. */
export function listMediaFiles(db: Executor, selection: SpaceSelection) {
  const { id, objectKey, mimeType, capturedLocal } = mediaFiles;
  return db
    .select({ id, objectKey, mimeType, capturedLocal })
    .from(mediaFiles)
    .where(isSelectedMedia(db, selection));
}

export async function sumMediaBytes(db: Executor, selection: SpaceSelection): Promise<number> {
  const rows = await db
    .select({ byteCount: sql`coalesce(sum(${mediaFiles.byteCount}), 0)`.mapWith(Number) })
    .from(mediaFiles)
    .where(isSelectedMedia(db, selection));
  return getSingleRow(rows).byteCount;
}
