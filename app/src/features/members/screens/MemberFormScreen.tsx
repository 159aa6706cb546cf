import {RecordFormScreen} from '../../../components/common/RecordFormScreen';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {MemberForm} from '../components/MemberForm';

export function MemberFormScreen({route}: ScreenProps<'MemberForm'>) {
  return (
    <RecordFormScreen title="User" method="getMember" recordId={route.params?.memberId}>
      {member => <MemberForm member={member} />}
    </RecordFormScreen>
  );
}
