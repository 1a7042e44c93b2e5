import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** `inArray` with one array parameter, for lists that may exceed PostgreSQL's 65,535 parameters. */
export function isAnyOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
