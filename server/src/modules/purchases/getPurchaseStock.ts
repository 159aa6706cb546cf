import type {PurchaseStock} from '@plumtill/domain';
import {and, eq, sql} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import {matchAny} from '../../db/conditions';
import {getCostStates} from '../costs/costStates';
import {variants} from '../products/tables';
import {stockLevels} from '../stock/tables';
import {getPurchase} from './getPurchase';

export async function getPurchaseStock(
  {db, member}: MemberContext,
  id: string,
): Promise<PurchaseStock> {
  const {warehouseId, lines} = await getPurchase(db, member, id);
  const variantIds = lines.map(line => line.variantId);
  const states = await getCostStates(db, member, variantIds);
  const statesById = new Map(states.map(state => [state.variantId, state]));
  const rows = await db
    .select({
      variantId: variants.id,
      price: variants.price,
      warehouseQty: sql<number>`coalesce(${stockLevels.qty}, 0)`,
    })
    .from(variants)
    .leftJoin(
      stockLevels,
      and(eq(stockLevels.variantId, variants.id), eq(stockLevels.warehouseId, warehouseId)),
    )
    .where(matchAny(variants.id, variantIds))
    .orderBy(variants.sequence);
  return {
    variants: rows.flatMap(row => {
      const state = statesById.get(row.variantId);
      return state ? {...state, ...row} : [];
    }),
  };
}
