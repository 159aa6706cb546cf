import {and, eq, not} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import {runTransaction} from '../../db/database';
import {ConflictError} from '../../errors';
import {lockProduct} from './getProduct';
import {products} from './tables';

/** A foreign key refuses it once a stock move or a document line references a variant. */
export function deleteProduct({db, member}: MemberContext, id: string): Promise<void> {
  return runTransaction(db, async tx => {
    await lockProduct(tx, member, id);
    const {rowCount} = await tx
      .delete(products)
      .where(and(eq(products.id, id), products.trackStock, not(products.wasUntracked)));
    if (rowCount === 0) {
      // It could be sold without stock, so a device may hold a queued sale that no row shows yet.
      throw new ConflictError(
        'has_records',
        `productId ${id} has or had trackStock false and can only be archived`,
      );
    }
  });
}
