import { sql, type Column, type SQL } from 'drizzle-orm';

/** Like `inArray`, but binds one array parameter instead of one parameter per value. */
export function isAnyOf(column: Column, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
