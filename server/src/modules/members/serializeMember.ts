import type {Member} from '@plumtill/domain';

import type {members} from './tables';

export type MemberRow = typeof members.$inferSelect;

function getInviteStatus(row: MemberRow, now: string): Member['inviteStatus'] {
  if (row.authUserId) {
    return 'accepted';
  }
  if (!row.inviteExpiresAt) {
    return 'failed';
  }
  return row.inviteExpiresAt > now ? 'sent' : 'expired';
}

export function serializeMember(row: MemberRow, now: string): Member {
  return {...row, inviteStatus: getInviteStatus(row, now)};
}
