import type {StoreKey} from '@plumtill/domain';
import {eq} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import {generateToken, hashToken} from '../../tokens';
import {businesses} from './tables';

/** Replaces the previous key. Only the hash is stored, so the key cannot be read again. */
export async function createStoreKey({db, member, now}: MemberContext): Promise<StoreKey> {
  const key = generateToken();
  await db
    .update(businesses)
    .set({storeKeyHash: hashToken(key), storeKeyCreatedAt: now})
    .where(eq(businesses.id, member.businessId));
  return {key};
}
