import {randomUUID} from 'node:crypto';

import type {acceptInviteSchema, Session} from '@plumtill/domain';
import {eq} from 'drizzle-orm';
import type {z} from 'zod';

import type {PublicContext} from '../../context';
import {runTransaction} from '../../db/database';
import {consumeLinkToken} from '../links/linkTokens';
import {authUsers, members} from '../members/tables';
import {hashPassword} from './passwords';
import {createSession} from './sessions';

export async function acceptInvite(
  {db, now}: PublicContext,
  {token, password, displayName}: z.output<typeof acceptInviteSchema>,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const authUserId = randomUUID();
  return runTransaction(db, async tx => {
    const {memberId, email} = await consumeLinkToken(tx, 'invite', token, now);
    await tx.insert(authUsers).values({id: authUserId, email, passwordHash});
    await tx.update(members).set({authUserId, displayName}).where(eq(members.id, memberId));
    return createSession(tx, memberId, now);
  });
}
