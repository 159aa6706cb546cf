import {QueryScreen} from '../../../components/common/QueryScreen';
import {useApiQuery} from '../../../hooks/useApiQuery';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {BranchForm} from '../components/BranchForm';

export function BranchFormScreen({route}: ScreenProps<'BranchForm'>) {
  const branchId = route.params?.branchId ?? '';
  const query = useApiQuery('getBranch', [branchId], {enabled: Boolean(branchId)});
  return branchId ? (
    <QueryScreen title="Edit branch" query={query}>
      {branch => <BranchForm branch={branch} />}
    </QueryScreen>
  ) : (
    <BranchForm />
  );
}
