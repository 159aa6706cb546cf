import type {LedgerPage, ledgerQuerySchema} from '@plumtill/domain';
import {and, eq, getTableColumns} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {matchDateRange, matchOptional} from '../../db/conditions';
import {defineKeyset} from '../../db/pagination';
import {getBranch} from '../branches/getBranch';
import {branchCounters} from '../branches/tables';
import {sales} from '../sales/tables';
import {ledgerEntries} from './tables';

const keyset = defineKeyset('desc', {
  createdAt: ledgerEntries.createdAt,
  sequence: ledgerEntries.sequence,
});

/** balance covers all of the branch's entries, whatever the filters. */
export async function listLedgerEntries(
  {db, member}: MemberContext,
  query: z.output<typeof ledgerQuerySchema>,
): Promise<LedgerPage> {
  const branch = await getBranch(db, member, query.branchId);
  const condition = and(
    eq(ledgerEntries.branchId, branch.id),
    matchOptional(ledgerEntries.kind, query.kind),
    matchDateRange(ledgerEntries.createdAt, query, branch.timeZone),
  );
  const select = db
    .select({...getTableColumns(ledgerEntries), saleNumber: sales.number})
    .from(ledgerEntries)
    .leftJoin(sales, eq(sales.id, ledgerEntries.refId));
  const [page, [counters]] = await Promise.all([
    keyset.fetchPage(select, condition, query),
    db.select().from(branchCounters).where(eq(branchCounters.branchId, branch.id)),
  ]);
  return {...page, balance: counters?.balance ?? '0.00'};
}
