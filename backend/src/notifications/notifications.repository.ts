import {
  and,
  arrayContains,
  asc,
  count,
  eq,
  gte,
  inArray,
  isNull,
  lt,
  ne,
  sql,
  type SQL,
} from 'drizzle-orm';

import type { PushNotification } from '../adapters/push-sender.ts';
import type { Executor } from '../db/database.ts';
import { prepareQuery } from '../db/prepared-query.ts';
import { notifications } from '../db/schema/notifications.ts';
import { signalUsers } from '../events/server-events.ts';
import type { UserContext } from '../http/request-context.ts';

type NewNotification = PushNotification & { erasedId?: string };

const insertNotificationRows = prepareQuery('insert_notifications', (db) => {
  const inserted = db.$with('inserted', { id: notifications.id }).as(sql`
    insert into notification
      (user_id, space_id, record_id, title, body, data, erased_id, pending_session_ids, created_at)
    select "userId", (data->>'spaceId')::uuid, data->>'id', title, body, data, "erasedId",
      array(select id from session where user_id = "userId"), ${sql.placeholder('createdAt')}
    from jsonb_to_recordset(${sql.placeholder('rows')})
      as row("userId" uuid, title text, body text, data jsonb, "erasedId" uuid)
    returning id`);
  return db.with(inserted).select({ rowCount: count() }).from(inserted);
});

/** Stores each notification for the devices that are signed in now, and signals the users' sockets. */
export async function insertNotifications(db: Executor, rows: NewNotification[]): Promise<void> {
  if (rows.length === 0) return;
  await insertNotificationRows(db, { rows: JSON.stringify(rows), createdAt: new Date() });
  await signalUsers(
    db,
    rows.map(({ userId }) => userId),
    'notification.new',
  );
}

/** Oldest first. */
export function listPendingNotifications(db: Executor, user: UserContext, limit: number) {
  return db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, user.userId),
        arrayContains(notifications.pendingSessionIds, [user.sessionId]),
      ),
    )
    .orderBy(asc(notifications.createdAt))
    .limit(limit);
}

export async function acknowledgeNotifications(
  db: Executor,
  user: UserContext,
  ids: string[],
): Promise<void> {
  await db
    .update(notifications)
    .set({
      isAcknowledged: true,
      pendingSessionIds: sql`array_remove(${notifications.pendingSessionIds}, ${user.sessionId}::uuid)`,
    })
    .where(and(eq(notifications.userId, user.userId), inArray(notifications.id, ids)));
}

interface NotificationFilter {
  spaceId: string;
  /** The `id` that the notifications were sent with. */
  recordId?: string;
  occurrenceDate?: string;
  userId?: string;
  exceptUserId?: string;
}

function matchesFilter(filter: NotificationFilter): SQL | undefined {
  const { spaceId, recordId, occurrenceDate, userId, exceptUserId } = filter;
  return and(
    eq(notifications.spaceId, spaceId),
    isNull(notifications.erasedId),
    recordId ? eq(notifications.recordId, recordId) : undefined,
    occurrenceDate ? sql`${notifications.data}->>'occurrenceDate' = ${occurrenceDate}` : undefined,
    userId ? eq(notifications.userId, userId) : undefined,
    exceptUserId ? ne(notifications.userId, exceptUserId) : undefined,
  );
}

/** Deletes the matching notifications, and has devices take down those that they already show. */
export async function eraseNotifications(db: Executor, filter: NotificationFilter): Promise<void> {
  const erased = await db.delete(notifications).where(matchesFilter(filter)).returning();
  await insertNotifications(
    db,
    erased.map(({ id, userId, data }) => ({ userId, title: '', body: '', data, erasedId: id })),
  );
}

export async function hasAcknowledgedNotification(
  db: Executor,
  filter: NotificationFilter,
  since: Date,
): Promise<boolean> {
  const isMatch = and(
    matchesFilter(filter),
    eq(notifications.isAcknowledged, true),
    gte(notifications.createdAt, since),
  );
  return (await db.$count(notifications, isMatch)) > 0;
}

export async function deleteNotificationsBefore(db: Executor, instant: Date): Promise<void> {
  await db.delete(notifications).where(lt(notifications.createdAt, instant));
}

export async function deleteMemberNotifications(
  db: Executor,
  spaceId: string,
  userId: string,
): Promise<void> {
  await db.delete(notifications).where(matchesFilter({ spaceId, userId }));
}
