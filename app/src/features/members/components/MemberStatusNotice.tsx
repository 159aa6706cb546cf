import type {Member} from '@plumtill/domain';

import {Button, Notice, showToast} from '../../../components/ui';
import {useApiAction} from '../../../hooks/useApiAction';
import {useApi} from '../../../services/appServices';
import {describeMemberStatus} from '../memberStatus';

export function reportInviteDelivery({inviteStatus, email}: Member): void {
  if (inviteStatus === 'failed') {
    showToast(`The invite couldn't be sent to ${email}.`, 'danger');
  } else {
    showToast(`Invite sent to ${email}`);
  }
}

export function MemberStatusNotice({member}: {member: Member}) {
  const api = useApi();
  const resend = useApiAction({
    request: () => api.resendInvite(member.id),
    onSuccess: reportInviteDelivery,
  });
  const description = describeMemberStatus(member);
  if (!description) {
    return null;
  }
  const {label, ...appearance} = description.status;
  return (
    <>
      <Notice {...appearance} title={label} message={description.explanation} />
      {member.active && (
        <Button
          label="Resend invite"
          icon="send"
          variant="outlined"
          isLoading={resend.isPending}
          onPress={() => resend.run()}
        />
      )}
    </>
  );
}
