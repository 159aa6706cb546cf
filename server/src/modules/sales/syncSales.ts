import {type OfflineSale, offlineSaleSchema, type Sale, type SyncResult} from '@plumtill/domain';
import {z} from 'zod';

import {groupBy} from '../../collections';
import type {MemberContext} from '../../context';
import {matchAny} from '../../db/conditions';
import {runTransaction, type Transaction} from '../../db/database';
import {
  buildIdempotencyKey,
  claimIds,
  createIdConflictError,
  type IdempotencyKey,
  releaseIds,
} from '../../db/idempotency';
import {convertZodError, HttpError} from '../../errors';
import {members} from '../members/tables';
import {lockShifts} from '../shifts/lockShifts';
import {lockSoldVariants} from '../stock/lockVariants';
import {lockStockLevels} from '../stock/stockWriter';
import {createSales} from './createSales';
import {loadSales} from './getSale';
import {
  assertCanSync,
  buildOfflineSaleDraft,
  flagStockConflicts,
  type SyncReferences,
} from './offlineSaleDraft';
import {getSaleContent, listStockLines, SALE_ENTITY_NAME, type SaleDraft} from './saleDraft';

interface ParsedSale {
  input: OfflineSale;
  key: IdempotencyKey;
}

const identifiedItemSchema = z.object({id: z.string()});

/** Any error other than a refusal fails the whole request, so the device retries it. */
function buildRejection(id: string | null, error: unknown): SyncResult {
  if (error instanceof HttpError) {
    return {id, status: 'rejected', error: error.toBody()};
  }
  throw error;
}

function parseSale(businessId: string, item: unknown): ParsedSale | SyncResult {
  const {data: input, error} = offlineSaleSchema.safeParse(item);
  if (error) {
    const id = identifiedItemSchema.safeParse(item).data?.id ?? null;
    return buildRejection(id, convertZodError(error));
  }
  const key = buildIdempotencyKey(businessId, SALE_ENTITY_NAME, input.id, getSaleContent(input));
  return {input, key};
}

async function lockReferences(
  tx: Transaction,
  {member}: MemberContext,
  inputs: OfflineSale[],
): Promise<SyncReferences> {
  const shiftIds = inputs.map(input => input.shiftId);
  const variantIds = inputs.flatMap(input => input.lines.map(line => line.variantId));
  const [shifts, variants] = await Promise.all([
    lockShifts(tx, member, shiftIds),
    lockSoldVariants(tx, member, variantIds),
  ]);
  const sellerIds = [...shifts.values()].map(shift => shift.memberId);
  const sellers = await tx.select().from(members).where(matchAny(members.id, sellerIds));
  return {shifts, variants, sellers: new Map(sellers.map(seller => [seller.id, seller]))};
}

/** Creates or rejects each input, whose id this transaction has claimed. */
async function createOfflineSales(
  tx: Transaction,
  context: MemberContext,
  inputs: OfflineSale[],
): Promise<SyncResult[]> {
  const references = await lockReferences(tx, context, inputs);
  const drafts: SaleDraft[] = [];
  const rejections = new Map<string, SyncResult>();
  for (const input of inputs) {
    try {
      drafts.push(buildOfflineSaleDraft(context, references, input));
    } catch (error) {
      rejections.set(input.id, buildRejection(input.id, error));
    }
  }
  await releaseIds(tx, [...rejections.keys()]);

  const getLevel = await lockStockLevels(tx, context.member, drafts.flatMap(listStockLines));
  flagStockConflicts(drafts, getLevel);
  const sales = await createSales(tx, context, drafts);
  return [
    ...sales.map(sale => ({id: sale.id, status: 'created' as const, sale})),
    ...rejections.values(),
  ];
}

function buildDuplicateResult({member}: MemberContext, sale: Sale): SyncResult {
  try {
    assertCanSync(member, sale.memberId, sale.branchId);
    return {id: sale.id, status: 'duplicate', sale};
  } catch (error) {
    return buildRejection(sale.id, error);
  }
}

/** Returns one result per item, in order. An id that repeats in items is a repeat of its first. */
export function syncSales(context: MemberContext, items: unknown[]): Promise<SyncResult[]> {
  const parsedItems = items.map(item => parseSale(context.member.businessId, item));
  const parsedSales = parsedItems.filter(item => 'key' in item);
  const salesById = groupBy(parsedSales, sale => sale.key.id);
  const firstSales = [...salesById.values()].flatMap(sales => sales.slice(0, 1));
  const keys = firstSales.map(sale => sale.key);

  return runTransaction(context.db, async tx => {
    const storedHashes = await claimIds(tx, keys);
    const repeatedIds = parsedSales
      .filter(({key}) => storedHashes.get(key.id) === key.requestHash)
      .map(({key}) => key.id);
    const newInputs = firstSales.map(sale => sale.input).filter(({id}) => !storedHashes.has(id));
    const results = [
      ...(await loadSales(tx, repeatedIds)).map(sale => buildDuplicateResult(context, sale)),
      ...(await createOfflineSales(tx, context, newInputs)),
    ];
    const resultsById = new Map(results.map(result => [result.id, result]));

    return parsedItems.map((item): SyncResult => {
      if (!('key' in item)) {
        return item;
      }
      const {id, requestHash} = item.key;
      const firstSale = salesById.get(id)?.[0];
      const result = resultsById.get(id);
      if (!result || requestHash !== (storedHashes.get(id) ?? firstSale?.key.requestHash)) {
        return buildRejection(id, createIdConflictError(id));
      }
      return result.status === 'created' && item !== firstSale
        ? {...result, status: 'duplicate'}
        : result;
    });
  });
}
