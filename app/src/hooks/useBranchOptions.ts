import type {Option} from '../components/ui';
import {useBranches} from '../store/sessionStore';

export function useBranchOptions(): Option<string>[] {
  return useBranches().map(branch => ({value: branch.id, label: branch.name}));
}
