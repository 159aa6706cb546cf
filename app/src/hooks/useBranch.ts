import type {Branch} from '@plumtill/domain';

import {useActiveBranch, useBranches} from '../store/sessionStore';

/** The branch with branchId, or else the active branch. */
export function useBranch(branchId?: string): Branch {
  const activeBranch = useActiveBranch();
  return useBranches().find(({id}) => id === branchId) ?? activeBranch;
}
