import type {Page} from '@plumtill/domain';
import {and, asc, desc, type SQL, sql} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import {z} from 'zod';

import {requireValue, ValidationError} from '../errors';

export interface PageRequest {
  cursor?: string;
  limit: number;
}

interface PageableSelect<Row> {
  where(condition: SQL | undefined): {
    orderBy(...columns: SQL[]): {limit(rowCount: number): PromiseLike<Row[]>};
  };
}

/** By the first word of the SQL type. Each accepts only values that PostgreSQL can read. */
const KEY_SCHEMAS: Record<string, z.ZodType> = {
  uuid: z.guid(),
  integer: z.int32(),
  bigint: z.int(),
  text: z.string().refine(text => !text.includes('\0')),
  timestamp: z.iso.datetime({precision: 3}).refine(timestamp => timestamp >= '0001'),
};

function getKeySchema(column: PgColumn): z.ZodType {
  const [typeName = ''] = column.getSQLType().split(/\W/);
  return requireValue(KEY_SCHEMAS[typeName], `cursor schema of type ${typeName}`);
}

/**
 * Keyset pagination. keyColumns maps fields of the selected row to their columns, in sort order.
 * The columns must be non-null and, taken together, unique.
 */
export function defineKeyset<Key extends string>(
  direction: 'asc' | 'desc',
  keyColumns: Record<Key, PgColumn>,
) {
  const keys = Object.keys(keyColumns) as Key[];
  const columns = Object.values<PgColumn>(keyColumns);
  const cursorSchema = z.tuple(columns.map(getKeySchema) as [z.ZodType]);
  const orderBy = columns.map(direction === 'asc' ? asc : desc);

  function decodeCursor(cursor: string): unknown[] {
    try {
      return cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
      throw new ValidationError({cursor: 'Reload the list'}, 'cursor does not belong to this list');
    }
  }

  function encodeCursor(row: Record<Key, unknown>): string {
    return Buffer.from(JSON.stringify(keys.map(key => row[key]))).toString('base64url');
  }

  function buildCursorCondition(cursor: string | undefined): SQL | undefined {
    const operator = sql.raw(direction === 'asc' ? '>' : '<');
    if (!cursor) {
      return undefined;
    }
    const values = decodeCursor(cursor);
    const rowCondition = sql`${columns} ${operator} ${values}`;
    // No index serves a row comparison across tables, so the first column gets its own bound.
    const spansTables = columns.some(column => column.table !== columns[0]?.table);
    return spansTables
      ? and(sql`${columns[0]} ${operator}= ${values[0]}`, rowCondition)
      : rowCondition;
  }

  /** rows were fetched with a limit of limit + 1. */
  function buildPage<Row extends Record<Key, unknown>>(rows: Row[], limit: number): Page<Row> {
    const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
    return {items: rows.slice(0, limit), nextCursor: lastRow ? encodeCursor(lastRow) : null};
  }

  return {
    buildCursorCondition,
    buildPage,
    /** select has its FROM and joins, but no WHERE, ORDER BY or LIMIT. */
    async fetchPage<Row extends Record<Key, unknown>>(
      select: PageableSelect<Row>,
      condition: SQL | undefined,
      {cursor, limit}: PageRequest,
    ): Promise<Page<Row>> {
      const rows = await select
        .where(and(condition, buildCursorCondition(cursor)))
        .orderBy(...orderBy)
        .limit(limit + 1);
      return buildPage(rows, limit);
    },
  };
}
