import {QueryScreen} from '../../../components/common/QueryScreen';
import {useApiQuery} from '../../../hooks/useApiQuery';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {MemberForm} from '../components/MemberForm';

function StoredMemberForm({memberId}: {memberId: string}) {
  const query = useApiQuery('getMember', [memberId]);
  return (
    <QueryScreen title="User" query={query}>
      {member => <MemberForm member={member} />}
    </QueryScreen>
  );
}

export function MemberFormScreen({route}: ScreenProps<'MemberForm'>) {
  const memberId = route.params?.memberId;
  return memberId ? <StoredMemberForm memberId={memberId} /> : <MemberForm />;
}
