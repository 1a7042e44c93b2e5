import {
  and,
  arrayContains,
  asc,
  eq,
  gte,
  inArray,
  isNull,
  lt,
  ne,
  sql,
  type SQL,
} from 'drizzle-orm';

import type { NotificationData } from '../adapters/push-sender.ts';
import type { Executor } from '../db/database.ts';
import { sessions } from '../db/schema/accounts.ts';
import { notifications } from '../db/schema/notifications.ts';
import { signalUser } from '../events/server-events.ts';
import type { UserContext } from '../http/request-context.ts';

interface NewNotification {
  userId: string;
  title: string;
  body: string;
  data: NotificationData;
  erasedId?: string;
}

/** Stores a notification for each device that is signed in now, and signals the user's sockets. */
export async function insertNotification(db: Executor, values: NewNotification): Promise<void> {
  const sessionIds = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.userId, values.userId));
  await db.insert(notifications).values({
    ...values,
    spaceId: values.data.spaceId,
    recordId: values.data.id,
    pendingSessionIds: sql`array${sessionIds}`,
  });
  await signalUser(db, values.userId, 'notification.new');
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
  for (const { id, userId, data } of erased) {
    await insertNotification(db, { userId, title: '', body: '', data, erasedId: id });
  }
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
