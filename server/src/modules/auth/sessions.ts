import type {Session} from '@plumtill/domain';
import {eq} from 'drizzle-orm';

import type {AuthenticatedMember, PublicContext} from '../../context';
import type {Executor} from '../../db/database';
import {type Placeholders, prepareQuery} from '../../db/statements';
import {UnauthorizedError} from '../../errors';
import {generateToken, hashToken} from '../../tokens';
import {members} from '../members/tables';
import {getProfile} from './getProfile';
import {sessions} from './tables';

const HOUR_MS = 3_600_000;
const IDLE_TIMEOUT_MS = 30 * 24 * HOUR_MS;
/** lastUsedAt is written at most this often, so most requests authenticate with one read. */
const RENEWAL_INTERVAL_MS = HOUR_MS;

const selectSession = prepareQuery((db, params: Placeholders<{tokenHash: string}>) =>
  db
    .select({
      id: members.id,
      businessId: members.businessId,
      displayName: members.displayName,
      role: members.role,
      permissions: members.permissions,
      branchIds: members.branchIds,
      active: members.active,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(members, eq(members.id, sessions.memberId))
    .where(eq(sessions.tokenHash, params.tokenHash)),
);

export async function createSession(db: Executor, memberId: string, now: string): Promise<Session> {
  const profile = await getProfile(db, memberId, now);
  const token = generateToken();
  await db.insert(sessions).values({
    tokenHash: hashToken(token),
    businessId: profile.business.id,
    memberId,
    lastUsedAt: now,
  });
  return {...profile, token};
}

export async function authenticateSession(
  {db, now}: PublicContext,
  token: string,
): Promise<AuthenticatedMember> {
  const tokenHash = hashToken(token);
  const [member] = token ? await selectSession(db, {tokenHash}) : [];
  const idleMs = member ? Date.parse(now) - Date.parse(member.lastUsedAt) : Infinity;
  if (!member?.active || idleMs > IDLE_TIMEOUT_MS) {
    throw new UnauthorizedError('unauthenticated', 'bearer token is missing, revoked or expired');
  }
  if (idleMs > RENEWAL_INTERVAL_MS) {
    await db.update(sessions).set({lastUsedAt: now}).where(eq(sessions.tokenHash, tokenHash));
  }
  return member;
}

export async function revokeSession(db: Executor, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}
