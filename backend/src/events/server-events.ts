import { sql, type SQL } from 'drizzle-orm';

import type { Executor } from '../db/database.ts';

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

export function createNotifyExpression(event: ServerEvent): SQL {
  return sql`pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(event)})`;
}

/** Inside a transaction, the event is delivered on commit. */
export async function publishEvent(db: Executor, event: ServerEvent): Promise<void> {
  await db.execute(sql`select ${createNotifyExpression(event)}`);
}

export function signalUser(db: Executor, userId: string, signal: UserSignal): Promise<void> {
  return publishEvent(db, { type: 'userSignalled', userId, signal });
}
