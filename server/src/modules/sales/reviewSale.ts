import type {reviewSaleSchema, Sale} from '@plumtill/domain';
import {eq} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {runTransaction} from '../../db/database';
import {getSale, lockSale} from './getSale';
import {sales} from './tables';

/** A repeat changes nothing, so the first reviewer and note stay. */
export function reviewSale(
  {db, member, now}: MemberContext,
  id: string,
  {note}: z.output<typeof reviewSaleSchema>,
): Promise<Sale> {
  return runTransaction(db, async tx => {
    const {needsReview} = await lockSale(tx, member, id);
    if (needsReview) {
      await tx
        .update(sales)
        .set({needsReview: false, reviewedAt: now, reviewedBy: member.id, reviewNote: note})
        .where(eq(sales.id, id));
    }
    return getSale(tx, member, id);
  });
}
