import {LIMITS, type Warehouse} from '@plumtill/domain';

import type {Option} from '../components/ui';
import {useApiQuery} from './useApiQuery';

/** The unarchived warehouses of one branch, or of every branch that the member may access. */
export function useWarehouses(branchId?: string) {
  return useApiQuery('listWarehouses', [{branchId, limit: LIMITS.pageSize}]);
}

export function getWarehouseOptions(warehouses: readonly Warehouse[]): Option[] {
  const hasSeveralBranches = warehouses.some(({branchId}) => branchId !== warehouses[0]?.branchId);
  return warehouses.map(({id, name, branchName}) => ({
    value: id,
    label: hasSeveralBranches ? `${name} · ${branchName}` : name,
  }));
}
