import {
  and,
  eq,
  type GetColumnData,
  gte,
  lt,
  not,
  type Placeholder,
  type SQL,
  sql,
} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';

import {getDayStart} from '../localDate';

/** An optional filter: no condition when value is undefined. */
export function matchOptional<Column extends PgColumn>(
  column: Column,
  value: GetColumnData<Column, 'raw'> | undefined,
): SQL | undefined {
  return value === undefined ? undefined : eq(column as PgColumn, value);
}

/** An optional boolean filter: condition, its negation, or no condition when flag is undefined. */
export function matchOptionalFlag(condition: SQL, flag: boolean | undefined): SQL | undefined {
  if (flag === undefined) {
    return undefined;
  }
  return flag ? condition : not(condition);
}

/** Like inArray, but with one parameter for all values, so the statement can be prepared. */
export function matchAny(
  column: PgColumn,
  values: readonly string[] | Placeholder<string, readonly string[]>,
): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** An equality that no index can serve, so a lookup by id never turns into a scan of a tenant. */
export function matchWithoutIndex(column: PgColumn, value: Placeholder<string, string>): SQL {
  return sql`${column} is not distinct from ${value}`;
}

/** from and to are inclusive local dates in timeZone. */
export function matchDateRange(
  timestampColumn: PgColumn,
  {from, to}: {from?: string; to?: string},
  timeZone: string,
): SQL | undefined {
  return and(
    from ? gte(timestampColumn, getDayStart(from, timeZone)) : undefined,
    to ? lt(timestampColumn, getDayStart(to, timeZone, 1)) : undefined,
  );
}
