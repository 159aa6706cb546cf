import {randomUUID} from 'node:crypto';

import {
  calculateAverageCost,
  calculatePurchaseTotal,
  createPurchaseSchema,
  type Purchase,
  purchaseSummarySchema,
  receivePurchaseSchema,
  serializeAmount,
  serializeCost,
  sumDecimals,
} from '@plumtill/domain';
import type {z} from 'zod';

import type {ApiClient} from '../../src/services/api/apiClient';
import {
  createApiError,
  createPage,
  getEntity,
  getLineVariant,
  parseInput,
  toLinePreview,
  toVariantReference,
} from './fakeResponses';
import type {FakeState} from './fakeState';

function saveDraft(state: FakeState, input: z.output<typeof createPurchaseSchema>): Purchase {
  const {id = randomUUID(), supplierName, invoiceNumber = null, otherCharges} = input;
  const lines = input.lines.map(({variantId, qty, unitCost}, index) => {
    const variant = getLineVariant(state, variantId, index);
    return {
      ...toVariantReference(variant),
      id: randomUUID(),
      purchaseId: id,
      productId: variant.productId,
      barcode: variant.barcode,
      qty,
      orderedQty: qty,
      returnedQty: 0,
      unitCost,
    };
  });
  state.purchases.set(id, {
    id,
    branchId: state.branch.id,
    warehouseId: state.warehouse.id,
    warehouseName: state.warehouse.name,
    supplierName,
    invoiceNumber,
    status: 'draft',
    otherCharges,
    total: serializeAmount(calculatePurchaseTotal(lines, otherCharges)),
    backorderId: null,
    backorderOfId: null,
    createdAt: new Date().toISOString(),
    receivedAt: null,
    receivedByName: null,
    lines,
    returns: [],
    costCorrections: [],
  });
  return getEntity(state.purchases, id);
}

function listPurchaseVariants(state: FakeState, purchase: Purchase) {
  return [...new Set(purchase.lines.map(line => getEntity(state.variants, line.variantId)))];
}

function createBackorder(state: FakeState, purchase: Purchase): void {
  const lines = purchase.lines
    .map(line => ({...line, qty: line.orderedQty - line.qty}))
    .filter(line => line.qty > 0);
  if (lines.length > 0) {
    const {warehouseId, supplierName} = purchase;
    const backorder = saveDraft(state, {warehouseId, supplierName, otherCharges: '0.00', lines});
    backorder.backorderOfId = purchase.id;
    purchase.backorderId = backorder.id;
  }
}

export function createFakePurchaseApi(state: FakeState): Partial<ApiClient> {
  const {purchases} = state;
  return {
    async listPurchases({status, supplierName, invoiceNumber, ...query}) {
      const summaries = [...purchases.values()]
        .filter(
          purchase =>
            (!status || purchase.status === status) &&
            (!supplierName || purchase.supplierName === supplierName) &&
            (!invoiceNumber || purchase.invoiceNumber === invoiceNumber),
        )
        .map(purchase =>
          purchaseSummarySchema.parse({...purchase, ...toLinePreview(purchase.lines)}),
        );
      const total = serializeAmount(sumDecimals(summaries, summary => summary.total));
      const totals = [{currency: state.branch.currency, purchaseCount: summaries.length, total}];
      return {...createPage(summaries.reverse(), query), totals: summaries.length ? totals : []};
    },

    async listSuppliers({search = '', ...query}) {
      const names = new Set([...purchases.values()].map(purchase => purchase.supplierName));
      const suppliers = [...names]
        .filter(name => name.toLowerCase().includes(search.toLowerCase()))
        .map(name => ({name}));
      return createPage(suppliers, query);
    },

    getPurchase: async id => getEntity(purchases, id),

    getPurchaseStock: async id => ({
      variants: listPurchaseVariants(state, getEntity(purchases, id)).map(
        ({variantId, qty, price, avgCost, lastCost}) => ({
          variantId,
          warehouseQty: qty,
          businessQty: qty,
          price,
          avgCost,
          lastCost,
        }),
      ),
    }),

    createPurchase: async input =>
      purchases.get(input.id ?? '') ?? saveDraft(state, parseInput(createPurchaseSchema, input)),

    async updatePurchase(id, input) {
      const {status} = getEntity(purchases, id);
      if (status !== 'draft') {
        throw createApiError(409, 'already_received');
      }
      return saveDraft(state, parseInput(createPurchaseSchema, {...input, id}));
    },

    async receivePurchase(id, request) {
      const input = parseInput(receivePurchaseSchema, request);
      const purchase = getEntity(purchases, id);
      if (purchase.status !== 'draft') {
        throw createApiError(409, 'already_received');
      }
      for (const line of purchase.lines) {
        const arrival = input.lines?.find(({purchaseLineId}) => purchaseLineId === line.id);
        line.qty = arrival?.qty ?? line.qty;
        line.unitCost = arrival?.unitCost ?? line.unitCost;
      }
      for (const variant of listPurchaseVariants(state, purchase)) {
        const lines = purchase.lines.filter(
          line => line.variantId === variant.variantId && line.qty > 0,
        );
        variant.avgCost = serializeCost(calculateAverageCost(variant.qty, variant.avgCost, lines));
        variant.lastCost = lines.at(-1)?.unitCost ?? variant.lastCost;
        variant.qty = lines.reduce((qty, line) => qty + line.qty, variant.qty);
      }
      if (input.createBackorder) {
        createBackorder(state, purchase);
      }
      return Object.assign(purchase, {
        status: 'received',
        total: serializeAmount(calculatePurchaseTotal(purchase.lines, purchase.otherCharges)),
        receivedAt: new Date().toISOString(),
        receivedByName: state.profile.member.displayName,
      });
    },
  };
}
