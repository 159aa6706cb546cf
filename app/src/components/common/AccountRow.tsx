import {useMember} from '../../store/sessionStore';
import {ROLE_LABELS} from '../../utils/roleLabels';
import {ListRow} from '../ui';

export function AccountRow() {
  const {displayName, email, role} = useMember();
  return <ListRow icon="person" title={displayName} subtitle={`${ROLE_LABELS[role]} · ${email}`} />;
}
