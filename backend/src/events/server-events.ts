import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Executor } from '../db/database.ts';
import { prepareQuery } from '../db/prepared-query.ts';

export const EVENT_CHANNEL = 'kinyard_events';

/** Tells a user's devices to fetch something that is outside any space's feed. */
export const USER_SIGNALS = ['account.changed', 'notification.new'] as const;
export type UserSignal = (typeof USER_SIGNALS)[number];

export interface SpaceChangedEvent {
  type: 'spaceChanged';
  spaceId: string;
  /** The space's version before the write. */
  fromVersion: number;
  toVersion: number;
}

/** Sent between servers through NOTIFY, which carries under 8,000 bytes: IDs only. */
export type ServerEvent =
  | SpaceChangedEvent
  | { type: 'userSignalled'; userId: string; signal: UserSignal }
  | { type: 'sessionEnded'; userId: string; sessionId: string };

/** `payload` is a `ServerEvent` as JSON text. */
export function createNotifyExpression(payload: string | SQLWrapper): SQL {
  return sql`pg_notify(${EVENT_CHANNEL}, ${payload})`;
}

const notifyServers = prepareQuery('notify_servers', (db) =>
  db
    .select({ result: createNotifyExpression(sql`payload`) })
    .from(sql`unnest(${sql.placeholder('payloads')}::text[]) as payload`),
);

/** Inside a transaction, the events are delivered on commit. */
async function publishEvents(db: Executor, events: ServerEvent[]): Promise<void> {
  await notifyServers(db, { payloads: events.map((event) => JSON.stringify(event)) });
}

export function publishEvent(db: Executor, event: ServerEvent): Promise<void> {
  return publishEvents(db, [event]);
}

export function signalUsers(db: Executor, userIds: string[], signal: UserSignal): Promise<void> {
  return publishEvents(
    db,
    userIds.map((userId) => ({ type: 'userSignalled', userId, signal })),
  );
}

export function signalUser(db: Executor, userId: string, signal: UserSignal): Promise<void> {
  return signalUsers(db, [userId], signal);
}
