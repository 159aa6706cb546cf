import {normalizeIP} from '@fastify/rate-limit';
import type {loginSchema, Session} from '@plumtill/domain';
import {and, eq} from 'drizzle-orm';
import type {z} from 'zod';

import type {PublicContext} from '../../context';
import {HttpError, UnauthorizedError} from '../../errors';
import {authUsers, members} from '../members/tables';
import {verifyPassword} from './passwords';
import {createSession} from './sessions';
import {clearAttempts, countAttempt, isThrottled, type ThrottleSubjects} from './throttle';

async function assertNotThrottled(context: PublicContext, subjects: ThrottleSubjects) {
  if (await isThrottled(context, subjects)) {
    throw new HttpError(429, 'rate_limited', 'email or client address has too many failed logins');
  }
}

export async function logIn(
  context: PublicContext,
  {email, password}: z.output<typeof loginSchema>,
  clientAddress: string,
): Promise<Session> {
  const {db, now} = context;
  const subjects = {loginEmail: email, loginAddress: normalizeIP(clientAddress)};
  await assertNotThrottled(context, subjects);
  const [account] = await db
    .select({memberId: members.id, passwordHash: authUsers.passwordHash})
    .from(authUsers)
    .innerJoin(members, eq(members.authUserId, authUsers.id))
    .where(and(eq(authUsers.email, email), eq(members.active, true)));
  const isPasswordCorrect = await verifyPassword(account?.passwordHash, password);
  // Concurrent guesses all pass the first check. This one withholds the result from the excess.
  await assertNotThrottled(context, subjects);
  if (!account || !isPasswordCorrect) {
    await countAttempt(context, subjects);
    throw new UnauthorizedError('invalid_credentials', 'email and password match no active member');
  }
  await clearAttempts(db, {loginEmail: email});
  return createSession(db, account.memberId, now);
}
