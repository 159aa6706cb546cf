import {
  canEditMember,
  type Member,
  ROLE_PERMISSIONS,
  type updateMemberSchema,
} from '@plumtill/domain';
import {eq} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {runTransaction} from '../../db/database';
import {ForbiddenError} from '../../errors';
import {sessions} from '../auth/tables';
import {assertCanGrant} from './assertCanGrant';
import {getMemberRow} from './getMember';
import {serializeMember} from './serializeMember';
import {members} from './tables';

export function updateMember(
  {db, member: editor, now}: MemberContext,
  id: string,
  input: z.output<typeof updateMemberSchema>,
): Promise<Member> {
  return runTransaction(db, async tx => {
    const stored = await getMemberRow(tx, editor, id, 'no key update');
    if (!canEditMember(editor, stored)) {
      throw new ForbiddenError('permission_denied', `memberId ${id} is the owner or the requester`);
    }

    const {role = stored.role, branchIds = stored.branchIds, active = stored.active} = input;
    const defaultPermissions = role === stored.role ? stored.permissions : ROLE_PERMISSIONS[role];
    const permissions = input.permissions ?? [...defaultPermissions];
    const fields = {role, permissions, branchIds, active};
    // A reactivation grants everything anew.
    const isReactivation = active && !stored.active;
    await assertCanGrant(tx, editor, fields, isReactivation ? undefined : stored);

    await tx.update(members).set(fields).where(eq(members.id, id));
    if (active !== stored.active) {
      // A session from before the deactivation, on a lost phone for example, must not revive.
      await tx.delete(sessions).where(eq(sessions.memberId, id));
    }
    return serializeMember({...stored, ...fields}, now);
  });
}
