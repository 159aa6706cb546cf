import {getTableColumns, type Placeholder, type SQL, sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';

type RowsSource<Row> = readonly Row[] | Placeholder<string, readonly Row[]>;

interface UnnestedRows<Key extends string> {
  /** The FROM item. Its columns are the keys in snake case. */
  source: SQL;
  columns: Record<Key, SQL>;
}

function encodeValue(column: PgColumn, value: unknown): unknown {
  const definedValue = value === undefined ? (column.defaultFn?.() ?? column.default) : value;
  return definedValue === undefined || definedValue === null
    ? null
    : column.mapToDriverValue(definedValue);
}

function joinColumnNames(keys: string[]): SQL {
  return sql.raw(keys.map(key => `"${toSnakeCase(key)}"`).join(', '));
}

/**
 * Passes rows as one array parameter per column, so the statement's text is the same for any
 * number of rows. columnTypes maps each key to the table column whose type and default it takes.
 */
export function unnestRows<Row, Key extends keyof Row & string>(
  alias: string,
  rows: RowsSource<Row>,
  columnTypes: Record<Key, PgColumn>,
): UnnestedRows<Key> {
  const keys = Object.keys(columnTypes) as Key[];
  const columns = {} as Record<Key, SQL>;
  const unnestCalls = keys.map(key => {
    const column = columnTypes[key];
    const type = column.getSQLType();
    // unnest flattens nested arrays, so an array value travels as its text form.
    const isArray = column.dataType === 'array';
    columns[key] = sql.raw(`"${alias}"."${toSnakeCase(key)}"${isArray ? `::${type}` : ''}`);
    const parameter = sql.param(rows, {
      mapToDriverValue: values => (values as Row[]).map(row => encodeValue(column, row[key])),
    });
    return sql`unnest(${parameter}::${sql.raw(isArray ? 'text' : type)}[])`;
  });
  // In a select list the calls advance together; in FROM, each would first store all its rows.
  const select = sql`select ${sql.join(unnestCalls, sql`, `)}`;
  return {
    source: sql`(${select}) as ${sql.identifier(alias)} (${joinColumnNames(keys)})`,
    columns,
  };
}

/**
 * An INSERT of any number of rows, including none, in their given order. expressions replaces
 * fields with SQL, in which the row is named `input`.
 */
export function buildInsert<Table extends PgTable>(
  table: Table,
  rows: RowsSource<Table['$inferInsert']>,
  expressions: {[Field in keyof Table['$inferInsert']]?: SQL} = {},
): SQL {
  const columnTypes = Object.fromEntries(
    Object.entries(getTableColumns(table)).filter(
      ([, column]) => !column.generatedIdentity && !column.generated,
    ),
  );
  const {source, columns} = unnestRows<Record<string, unknown>, string>('input', rows, columnTypes);
  return sql`insert into ${table} (${joinColumnNames(Object.keys(columns))})
    select ${sql.join(Object.values({...columns, ...expressions}), sql`, `)} from ${source}`;
}
