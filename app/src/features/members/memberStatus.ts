import type {Member} from '@plumtill/domain';

import type {Status} from '../../components/ui';

const MEMBER_STATUSES = {
  accepted: undefined,
  sent: {
    status: {label: 'Invite sent', icon: 'mail-outline', tone: 'info'},
    explanation: 'They can sign in once they open the e-mail and choose a password.',
  },
  failed: {
    status: {label: 'Invite not sent', icon: 'error-outline', tone: 'danger'},
    explanation: "The user is saved, but the e-mail couldn't be sent.",
  },
  expired: {
    status: {label: 'Invite expired', icon: 'schedule', tone: 'warning'},
    explanation: 'The link in their e-mail no longer works.',
  },
  deactivated: {
    status: {label: 'Deactivated', icon: 'block', tone: 'neutral'},
    explanation: "They can't sign in. Their sales and shifts stay in your records.",
  },
} satisfies Record<string, {status: Status; explanation: string} | undefined>;

/** Undefined for an active member who has joined. */
export function describeMemberStatus(member: Member) {
  return MEMBER_STATUSES[member.active ? member.inviteStatus : 'deactivated'];
}
