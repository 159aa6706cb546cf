import type {loginSchema, Session} from '@plumtill/domain';
import {and, eq} from 'drizzle-orm';
import type {z} from 'zod';

import type {PublicContext} from '../../context';
import {UnauthorizedError} from '../../errors';
import {authUsers, members} from '../members/tables';
import {verifyPassword} from './passwords';
import {createSession} from './sessions';

export async function logIn(
  {db, now}: PublicContext,
  {email, password}: z.output<typeof loginSchema>,
): Promise<Session> {
  const [account] = await db
    .select({memberId: members.id, passwordHash: authUsers.passwordHash})
    .from(authUsers)
    .innerJoin(members, eq(members.authUserId, authUsers.id))
    .where(and(eq(authUsers.email, email), eq(members.active, true)));
  const isPasswordCorrect = await verifyPassword(account?.passwordHash, password);
  if (!account || !isPasswordCorrect) {
    throw new UnauthorizedError('invalid_credentials', 'email and password match no active member');
  }
  return createSession(db, account.memberId, now);
}
