import {getTableColumns, type Placeholder, type SQL, sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {PgTable} from 'drizzle-orm/pg-core';

import {unnestRows} from './unnest';

const SUMMABLE_SQL_TYPE = /^(numeric|integer|bigint)/;

/**
 * An upsert into a table of running sums. It adds each numeric field of increments to the row with
 * the same keyFields, and locks the rows in key order. A key may repeat in increments.
 */
export function buildIncrement<Table extends PgTable>(
  table: Table,
  keyFields: (keyof Table['$inferInsert'] & string)[],
  increments: Placeholder<string, readonly Table['$inferInsert'][]>,
): SQL {
  const tableColumns = getTableColumns(table);
  const {source} = unnestRows<Record<string, unknown>, string>('input', increments, tableColumns);
  const summedNames: string[] = [];
  const groupedNames: string[] = [];
  for (const [field, column] of Object.entries(tableColumns)) {
    const names = SUMMABLE_SQL_TYPE.test(column.getSQLType()) ? summedNames : groupedNames;
    names.push(toSnakeCase(field));
  }
  const joinTerms = (terms: string[]) => sql.raw(terms.join(', '));
  const key = joinTerms(keyFields.map(toSnakeCase));
  return sql`insert into ${table} as stored (${joinTerms([...groupedNames, ...summedNames])})
    select ${joinTerms([...groupedNames, ...summedNames.map(name => `sum(${name})`)])}
    from ${source} group by ${joinTerms(groupedNames)} order by ${key}
    on conflict (${key}) do update
    set ${joinTerms(summedNames.map(name => `${name} = stored.${name} + excluded.${name}`))}`;
}
