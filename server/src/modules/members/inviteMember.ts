import {type inviteMemberSchema, type Member, ROLE_PERMISSIONS} from '@plumtill/domain';
import {eq} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {createIdempotently, type Creation} from '../../db/idempotency';
import {ConflictError, requireValue, ValidationError} from '../../errors';
import {getBusiness} from '../business/getBusiness';
import {issueLinkToken} from '../links/linkTokens';
import {type MailServices, sendLinkMail} from '../links/sendLinkMail';
import {assertCanGrant} from './assertCanGrant';
import {getMemberRow} from './getMember';
import {type MemberRow, serializeMember} from './serializeMember';
import {authUsers, members} from './tables';

/** Runs outside a transaction, so a slow mail server holds no connection or lock. */
async function sendInvite(
  context: MemberContext,
  services: MailServices,
  invitee: MemberRow,
): Promise<MemberRow> {
  const {db} = context;
  const {name: businessName} = await getBusiness(db, invitee.businessId);
  const {token, expiresAt} = await issueLinkToken(context, 'invite', invitee);
  const isSent = await sendLinkMail(services, 'invite', token, {...invitee, businessName});
  const [row] = await db
    .update(members)
    .set({inviteExpiresAt: isSent ? expiresAt : null})
    .where(eq(members.id, invitee.id))
    .returning();
  return requireValue(row, `member ${invitee.id}`);
}

export async function inviteMember(
  context: MemberContext,
  services: MailServices,
  input: z.output<typeof inviteMemberSchema>,
): Promise<Creation<Member>> {
  const {member, now} = context;
  const {email, role, branchIds, permissions = [...ROLE_PERMISSIONS[role]]} = input;
  const {entity, isCreated} = await createIdempotently(context, {
    id: input.id,
    entityName: 'member',
    content: input,
    load: (tx, id) => getMemberRow(tx, member, id),
    create: async (tx, id) => {
      await assertCanGrant(tx, member, {permissions, branchIds});
      await tx.insert(members).values({
        id,
        businessId: member.businessId,
        email,
        displayName: email,
        role,
        permissions,
        branchIds,
        createdAt: now,
      });
      if ((await tx.$count(authUsers, eq(authUsers.email, email))) > 0) {
        throw new ValidationError(
          {email: 'This e-mail address already has an account. Invite them with another address.'},
          'email belongs to an account of another business',
        );
      }
      return getMemberRow(tx, member, id);
    },
  });
  const row = isCreated ? await sendInvite(context, services, entity) : entity;
  return {entity: serializeMember(row, now), isCreated};
}

export async function resendInvite(
  context: MemberContext,
  services: MailServices,
  id: string,
): Promise<Member> {
  const {db, member, now} = context;
  const invitee = await getMemberRow(db, member, id);
  if (invitee.authUserId || !invitee.active) {
    const status = invitee.authUserId ? 'accepted' : 'deactivated';
    throw new ConflictError('invalid_status', `invite of memberId ${id} is ${status}`, {status});
  }
  await assertCanGrant(db, member, invitee);
  return serializeMember(await sendInvite(context, services, invitee), now);
}
