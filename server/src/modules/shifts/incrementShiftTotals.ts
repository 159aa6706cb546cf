import {sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';

import type {Transaction} from '../../db/database';
import {prepareSql} from '../../db/statements';
import {unnestRows} from '../../db/unnest';
import {shifts} from './tables';

const TOTAL_COLUMNS = {
  saleCount: shifts.saleCount,
  cashSales: shifts.cashSales,
  cardSales: shifts.cardSales,
  cashRefunds: shifts.cashRefunds,
  cardRefunds: shifts.cardRefunds,
  cashIn: shifts.cashIn,
  cashOut: shifts.cashOut,
  lateSaleCount: shifts.lateSaleCount,
  lateCountedCash: shifts.lateCountedCash,
  uncountedCash: shifts.uncountedCash,
};

/** Signed increments for the shift with this id. An omitted figure is 0. */
export type ShiftIncrement = {id: string} & Pick<
  typeof shifts.$inferInsert,
  keyof typeof TOTAL_COLUMNS
>;

const updateTotals = prepareSql<{increments: ShiftIncrement[]}>(params => {
  const {source} = unnestRows('input', params.increments, {id: shifts.id, ...TOTAL_COLUMNS});
  const names = Object.keys(TOTAL_COLUMNS).map(toSnakeCase);
  const sums = names.map(name => `sum(${name}) as ${name}`);
  const assignments = names.map(name => `${name} = shifts.${name} + sums.${name}`);
  return sql`
    update shifts set ${sql.raw(assignments.join())}
    from (select id, ${sql.raw(sums.join())} from ${source} group by id) as sums
    where shifts.id = sums.id`;
});

/** The only writer of a shift's running totals. The caller has locked the shifts. */
export async function incrementShiftTotals(
  tx: Transaction,
  increments: ShiftIncrement[],
): Promise<void> {
  await updateTotals(tx, {increments});
}
