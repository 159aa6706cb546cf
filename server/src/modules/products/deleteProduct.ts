import {and, eq} from 'drizzle-orm';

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
      .where(and(eq(products.id, id), products.trackStock));
    if (rowCount === 0) {
      // It sells without stock, so a device may hold a queued sale of it that no row shows yet.
      throw new ConflictError(
        'has_records',
        `productId ${id} tracks no stock and can only be archived`,
      );
    }
  });
}
