import {randomUUID} from 'node:crypto';

import {ROLE_PERMISSIONS, type Session, type signUpSchema} from '@plumtill/domain';
import type {z} from 'zod';

import type {PublicContext} from '../../context';
import {runTransaction} from '../../db/database';
import {businesses} from '../business/tables';
import {authUsers, members} from '../members/tables';
import {hashPassword} from './passwords';
import {createSession} from './sessions';

export async function signUp(
  {db, now}: PublicContext,
  {email, password, businessName, displayName}: z.output<typeof signUpSchema>,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const authUserId = randomUUID();
  const businessId = randomUUID();
  const memberId = randomUUID();
  return runTransaction(db, async tx => {
    await tx.insert(authUsers).values({id: authUserId, email, passwordHash});
    await tx.insert(businesses).values({id: businessId, name: businessName, createdAt: now});
    await tx.insert(members).values({
      id: memberId,
      businessId,
      authUserId,
      email,
      displayName,
      role: 'owner',
      permissions: [...ROLE_PERMISSIONS.owner],
      branchIds: [],
      createdAt: now,
    });
    return createSession(tx, memberId, now);
  });
}
