import {RecordFormScreen} from '../../../components/common/RecordFormScreen';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {BranchForm} from '../components/BranchForm';

export function BranchFormScreen({route}: ScreenProps<'BranchForm'>) {
  return (
    <RecordFormScreen title="Edit branch" method="getBranch" recordId={route.params?.branchId}>
      {branch => <BranchForm branch={branch} />}
    </RecordFormScreen>
  );
}
