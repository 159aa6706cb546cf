import {LIMITS} from '@plumtill/domain';

import {useApiQuery} from './useApiQuery';

const EMPTY_LEVEL = {qty: 0, reservedQty: 0};

/** Returns the lookup of a variant's level in warehouseId, which is undefined while it is unknown. */
export function useProductStock(warehouseId: string, productId: string) {
  const {data} = useApiQuery('listStock', [{warehouseId, productId, limit: LIMITS.pageSize}]);
  // A variant that was never stocked has no level.
  return (variantId: string) =>
    data?.items.find(level => level.variantId === variantId) ??
    (data?.nextCursor === null ? EMPTY_LEVEL : undefined);
}
