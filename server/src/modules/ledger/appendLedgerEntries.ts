import {sql} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import type {Transaction} from '../../db/database';
import {buildIncrement} from '../../db/increments';
import {prepareSql} from '../../db/statements';
import {buildInsert} from '../../db/unnest';
import {branchCounters} from '../branches/tables';
import {ledgerEntries} from './tables';

type EntryRow = typeof ledgerEntries.$inferInsert;

/** createdAt defaults to the request's time. */
export type NewLedgerEntry = Omit<EntryRow, 'businessId' | 'createdAt'> & {createdAt?: string};

const insertEntries = prepareSql<{
  entries: EntryRow[];
  balances: (typeof branchCounters.$inferInsert)[];
}>(
  params => sql`
    with balances as (${buildIncrement(branchCounters, ['branchId'], params.balances)})
    ${buildInsert(ledgerEntries, params.entries)}`,
);

/** The only writer of ledger entries and balances. It locks the branch counters, so call it last. */
export async function appendLedgerEntries(
  tx: Transaction,
  {member: {businessId}, now}: MemberContext,
  entries: NewLedgerEntry[],
): Promise<void> {
  await insertEntries(tx, {
    entries: entries.map(entry => ({businessId, createdAt: now, ...entry})),
    balances: entries.map(({branchId, amount}) => ({businessId, branchId, balance: amount})),
  });
}
