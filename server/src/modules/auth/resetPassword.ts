import type {requestPasswordResetSchema, resetPasswordSchema} from '@plumtill/domain';
import {and, eq} from 'drizzle-orm';
import type {z} from 'zod';

import type {PublicContext} from '../../context';
import {runTransaction} from '../../db/database';
import {businesses} from '../business/tables';
import {consumeLinkToken, issueLinkToken} from '../links/linkTokens';
import {type MailServices, sendLinkMail} from '../links/sendLinkMail';
import {authUsers, members} from '../members/tables';
import {hashPassword} from './passwords';
import {sessions} from './tables';
import {clearAttempts, countAttempt, isThrottled} from './throttle';

export async function requestPasswordReset(
  context: PublicContext,
  services: MailServices,
  {email}: z.output<typeof requestPasswordResetSchema>,
): Promise<void> {
  if (await isThrottled(context, {resetEmail: email})) {
    return;
  }
  await countAttempt(context, {resetEmail: email});
  const [member] = await context.db
    .select({id: members.id, businessId: members.businessId, businessName: businesses.name})
    .from(authUsers)
    .innerJoin(members, eq(members.authUserId, authUsers.id))
    .innerJoin(businesses, eq(businesses.id, members.businessId))
    .where(and(eq(authUsers.email, email), members.active));
  if (member) {
    const {token} = await issueLinkToken(context, 'password_reset', member);
    // Not awaited: the mail server's latency would reveal that the account exists.
    void sendLinkMail(services, 'password_reset', token, {...member, email});
  }
}

export async function resetPassword(
  {db, now}: PublicContext,
  {token, password}: z.output<typeof resetPasswordSchema>,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await runTransaction(db, async tx => {
    const {memberId, email} = await consumeLinkToken(tx, 'password_reset', token, now);
    await tx.update(authUsers).set({passwordHash}).where(eq(authUsers.email, email));
    await tx.delete(sessions).where(eq(sessions.memberId, memberId));
    await clearAttempts(tx, {loginEmail: email});
  });
}
