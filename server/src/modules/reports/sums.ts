import {type SQL, sql, type SQLWrapper} from 'drizzle-orm';

export function sumAmounts(amount: SQLWrapper): SQL<string> {
  return sql<string>`coalesce(sum(${amount}), 0.00)`;
}

export function sumIntegers(integer: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(${integer}), 0)::bigint`.mapWith(Number);
}
