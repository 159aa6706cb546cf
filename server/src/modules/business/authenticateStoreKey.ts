import {eq} from 'drizzle-orm';

import type {PublicContext} from '../../context';
import {UnauthorizedError} from '../../errors';
import {hashToken} from '../../tokens';
import {businesses} from './tables';

/** Returns the id of the business that owns storeKey. */
export async function authenticateStoreKey({db}: PublicContext, storeKey: string): Promise<string> {
  const [business] = await db
    .select({id: businesses.id})
    .from(businesses)
    .where(eq(businesses.storeKeyHash, hashToken(storeKey)));
  if (!business) {
    throw new UnauthorizedError('unauthenticated', 'header X-Store-Key is missing or invalid');
  }
  return business.id;
}
