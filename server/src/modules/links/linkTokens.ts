import {addHours} from 'date-fns/addHours';
import {and, eq, gt} from 'drizzle-orm';

import type {PublicContext} from '../../context';
import type {Executor, Transaction} from '../../db/database';
import {ValidationError} from '../../errors';
import {generateToken, hashToken} from '../../tokens';
import {businesses} from '../business/tables';
import {members} from '../members/tables';
import {LINK_KINDS, type LinkKind} from './linkKinds';
import {linkTokens} from './tables';

export async function issueLinkToken(
  {db, now}: PublicContext,
  kind: LinkKind,
  {id: memberId, businessId}: {id: string; businessId: string},
): Promise<{token: string; expiresAt: string}> {
  const token = generateToken();
  const expiresAt = addHours(now, LINK_KINDS[kind].lifetimeHours).toISOString();
  await db
    .insert(linkTokens)
    .values({tokenHash: hashToken(token), businessId, memberId, kind, expiresAt});
  return {token, expiresAt};
}

/** Returns undefined when token is unknown, used or expired, or its member is deactivated. */
export async function findLinkRecipient(db: Executor, kind: LinkKind, token: string, now: string) {
  const [recipient] = await db
    .select({memberId: members.id, email: members.email, businessName: businesses.name})
    .from(linkTokens)
    .innerJoin(members, eq(members.id, linkTokens.memberId))
    .innerJoin(businesses, eq(businesses.id, members.businessId))
    .where(
      and(
        eq(linkTokens.tokenHash, hashToken(token)),
        eq(linkTokens.kind, kind),
        gt(linkTokens.expiresAt, now),
        members.active,
      ),
    );
  return recipient;
}

/** Deletes all of the recipient's tokens. Of concurrent requests, only one deletes any. */
export async function consumeLinkToken(
  tx: Transaction,
  kind: LinkKind,
  token: string,
  now: string,
) {
  const recipient = await findLinkRecipient(tx, kind, token, now);
  const deletion =
    recipient && (await tx.delete(linkTokens).where(eq(linkTokens.memberId, recipient.memberId)));
  if (!recipient || !deletion?.rowCount) {
    throw new ValidationError(
      {token: `This link has expired or was already used. ${LINK_KINDS[kind].renewalAdvice}`},
      `${kind} token is unknown, used or expired`,
    );
  }
  return recipient;
}
