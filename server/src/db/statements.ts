import {fillPlaceholders, type Placeholder, type SQL, sql} from 'drizzle-orm';
import {PgDialect} from 'drizzle-orm/pg-core';
import type {QueryResultRow} from 'pg';

import {DRIZZLE_OPTIONS, type Executor} from './database';

export type Placeholders<Params> = {[Name in keyof Params]-?: Placeholder<string, Params[Name]>};

/**
 * Sends its statement before it returns, unlike a Drizzle builder, which is lazy. Calls listed in
 * one Promise.all therefore run in their listed order, in one round trip.
 */
type PreparedStatement<Params, Result> = (executor: Executor, params: Params) => Promise<Result>;

type ParamValues = Record<string, unknown>;

interface PreparedQuery<Result> {
  execute(params: ParamValues): Promise<Result>;
}

const dialect = new PgDialect(DRIZZLE_OPTIONS);
let statementCount = 0;

function generateStatementName(): string {
  statementCount += 1;
  return `statement_${statementCount}`;
}

function createPlaceholders<Params>(): Placeholders<Params> {
  return new Proxy({} as Placeholders<Params>, {get: (_, name: string) => sql.placeholder(name)});
}

/** A Drizzle query that is built and prepared once per connection. */
export function prepareQuery<Params extends ParamValues, Result>(
  buildQuery: (
    executor: Executor,
    params: Placeholders<Params>,
  ) => {prepare(name: string): PreparedQuery<Result>},
): PreparedStatement<Params, Result> {
  const name = generateStatementName();
  const queries = new WeakMap<Executor, PreparedQuery<Result>>();
  return (executor, params) => {
    const query = queries.get(executor) ?? buildQuery(executor, createPlaceholders()).prepare(name);
    queries.set(executor, query);
    return query.execute(params);
  };
}

/** The same for SQL that the builder cannot express. Row holds the driver's own values. */
export function prepareSql<Params extends ParamValues, Row extends QueryResultRow = never>(
  buildSql: (params: Placeholders<Params>) => SQL,
): PreparedStatement<Params, Row[]> {
  const name = generateStatementName();
  const query = dialect.sqlToQuery(buildSql(createPlaceholders()));
  return async (executor, params) => {
    const values = fillPlaceholders(query.params, params);
    const result = await executor.$client.query<Row>({name, text: query.sql, values});
    return result.rows;
  };
}
