import {hash, randomUUID} from 'node:crypto';

import {sql} from 'drizzle-orm';

import type {MemberContext, StoreContext} from '../context';
import {ConflictError} from '../errors';
import {matchAny} from './conditions';
import {runTransaction, type Transaction} from './database';
import {prepareSql} from './statements';
import {idempotencyKeys} from './tables';
import {buildInsert} from './unnest';

export type IdempotencyKey = typeof idempotencyKeys.$inferSelect;

export interface Creation<Entity> {
  entity: Entity;
  /** False when the request repeated an earlier one. */
  isCreated: boolean;
}

interface CreationSteps<Entity, Locks> {
  /** The client's id; generated when absent. */
  id: string | undefined;
  entityName: string;
  /** What a repeat must equal: the parsed body, and any id from the path. */
  content: unknown;
  /** For a hot path: shares a round trip with the claim of id. A repeat ignores its outcome. */
  lock?: (tx: Transaction) => Promise<Locks>;
  create: (tx: Transaction, id: string, locks: Locks) => Promise<Entity>;
  /** Reads the original for a repeat, with the access checks of a GET. */
  load: (tx: Transaction, id: string) => Promise<Entity>;
}

const insertKeys = prepareSql<{keys: IdempotencyKey[]}, {id: string}>(
  params => sql`${buildInsert(idempotencyKeys, params.keys)}
    order by id on conflict do nothing returning id`,
);

/** The hash covers businessId, so another business's request is never taken for a repeat. */
export function buildIdempotencyKey(
  businessId: string,
  entityName: string,
  id: string,
  content: unknown,
): IdempotencyKey {
  const request = JSON.stringify([businessId, entityName, content]);
  return {id, businessId, requestHash: hash('sha256', request, 'base64url')};
}

/**
 * Stores the keys whose id is unused, and returns the stored requestHash of the others by id. It
 * waits for a concurrent transaction that claimed one of the ids. The ids must be distinct.
 */
export async function claimIds(
  tx: Transaction,
  keys: IdempotencyKey[],
): Promise<Map<string, string>> {
  const claimedIds = new Set((await insertKeys(tx, {keys})).map(key => key.id));
  const usedIds = keys.map(key => key.id).filter(id => !claimedIds.has(id));
  const storedKeys =
    usedIds.length > 0
      ? await tx.select().from(idempotencyKeys).where(matchAny(idempotencyKeys.id, usedIds))
      : [];
  return new Map(storedKeys.map(key => [key.id, key.requestHash]));
}

/** The id of an entity that the server creates. It is claimed, so no client can create with it. */
export async function claimGeneratedId(
  tx: Transaction,
  businessId: string,
  entityName: string,
): Promise<string> {
  const key = buildIdempotencyKey(businessId, entityName, randomUUID(), null);
  await insertKeys(tx, {keys: [key]});
  return key.id;
}

/** Frees ids that this transaction claimed but did not use. */
export async function releaseIds(tx: Transaction, ids: string[]): Promise<void> {
  if (ids.length > 0) {
    await tx.delete(idempotencyKeys).where(matchAny(idempotencyKeys.id, ids));
  }
}

export function createIdConflictError(id: string) {
  return new ConflictError('id_conflict', `id ${id} was used by a request with different content`);
}

/** Runs a creation in one transaction, at most once per id. */
export function createIdempotently<Entity, Locks = undefined>(
  context: MemberContext | StoreContext,
  {id = randomUUID(), entityName, content, lock, create, load}: CreationSteps<Entity, Locks>,
): Promise<Creation<Entity>> {
  const {businessId} = 'member' in context ? context.member : context;
  const key = buildIdempotencyKey(businessId, entityName, id, content);
  return runTransaction(context.db, async tx => {
    const claim = claimIds(tx, [key]);
    const locks = lock?.(tx);
    await Promise.allSettled([claim, locks]);
    const storedHash = (await claim).get(id);
    if (storedHash === undefined) {
      return {entity: await create(tx, id, (await locks) as Locks), isCreated: true};
    }
    if (storedHash !== key.requestHash) {
      throw createIdConflictError(id);
    }
    return {entity: await load(tx, id), isCreated: false};
  });
}
