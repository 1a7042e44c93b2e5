import { timestamp } from 'drizzle-orm/pg-core';

export function createInstantColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** Defaults to the server process's clock, the only clock that the server's rules read. */
export function createCreatedAtColumn() {
  return createInstantColumn()
    .notNull()
    .$defaultFn(() => new Date());
}
