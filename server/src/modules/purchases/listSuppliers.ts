import type {Page, Supplier, supplierQuerySchema} from '@plumtill/domain';
import {and, eq, inArray, max} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {defineKeyset} from '../../db/pagination';
import {matchSearch} from '../../db/search';
import {matchBranchScope} from '../branches/getBranch';
import {purchases} from './tables';

const keyset = defineKeyset('desc', {sequence: purchases.sequence});

/** Each supplier once, in its latest spelling, the most recently used first. */
export async function listSuppliers(
  context: MemberContext,
  query: z.output<typeof supplierQuerySchema>,
): Promise<Page<Supplier>> {
  const {db, member} = context;
  const latestSequences = db
    .select({sequence: max(purchases.sequence)})
    .from(purchases)
    .where(
      and(
        await matchBranchScope(context, purchases),
        matchSearch(purchases.normalizedSupplierName, query.search),
      ),
    )
    .groupBy(purchases.normalizedSupplierName);
  return keyset.fetchPage(
    db.select({name: purchases.supplierName, sequence: purchases.sequence}).from(purchases),
    and(eq(purchases.businessId, member.businessId), inArray(purchases.sequence, latestSequences)),
    query,
  );
}
