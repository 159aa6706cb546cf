import {randomUUID} from 'node:crypto';

import {
  calculateChange,
  calculateCostTotal,
  calculateExpectedCash,
  calculateNetCash,
  calculateSaleTotals,
  createSaleSchema,
  getReceiptCode,
  type OfflineSale,
  offlineSaleSchema,
  REVIEW_REASONS,
  type ReviewReason,
  type Sale,
  saleSummarySchema,
  serializeAmount,
  type SyncResult,
  toDecimal,
  validatePayment,
} from '@plumtill/domain';
import type {z} from 'zod';

import type {ApiClient} from '../../src/services/api/apiClient';
import {ApiError} from '../../src/services/api/ApiError';
import {
  createApiError,
  createPage,
  createValidationError,
  getEntity,
  getLineVariant,
  parseInput,
  toLinePreview,
  toVariantReference,
} from './fakeResponses';
import {findOwnOpenShift} from './fakeShifts';
import type {FakeState} from './fakeState';

type SaleInput = z.output<typeof createSaleSchema>;

function getContentKey({paidCash, paidCard, lines}: SaleInput | Sale): string {
  const lineFields = lines.map(line => [line.variantId, line.qty, line.lineDiscount]);
  return JSON.stringify([paidCash, paidCard, lineFields]);
}

function findOriginalSale(state: FakeState, input: SaleInput): Sale | undefined {
  const sale = state.sales.get(input.id ?? '');
  if (sale && getContentKey(sale) !== getContentKey(input)) {
    throw createApiError(409, 'id_conflict');
  }
  return sale;
}

/** Each finding flags a synced sale, and is the refusal of a posted one. */
function listFindings(state: FakeState, input: OfflineSale): Map<ReviewReason, ApiError> {
  const findings = new Map<ReviewReason, ApiError>();
  const {taxRatePct} = state.branch;
  const lines = input.lines.map((line, index) => ({
    ...line,
    variant: getLineVariant(state, line.variantId, index),
  }));
  if (state.shifts.get(input.shiftId)?.status !== 'open') {
    findings.set('shift_closed', createApiError(409, 'shift_not_open'));
  }
  const changedLines = lines
    .filter(line => line.unitPrice !== line.variant.price || line.taxable !== line.variant.taxable)
    .map(({variant: {variantId, price, taxable}}) => ({variantId, unitPrice: price, taxable}));
  if (changedLines.length > 0 || !toDecimal(taxRatePct).eq(input.taxRatePct)) {
    const details = {taxRatePct, lines: changedLines};
    findings.set('price_mismatch', createApiError(409, 'price_changed', details));
  }
  for (const {variant} of lines) {
    const {variantId, productName, attrs} = variant;
    const availableQty = state.fault === 'stock_conflict' ? 0 : variant.qty;
    const requestedQty = lines
      .filter(line => line.variant === variant)
      .reduce((sum, line) => sum + line.qty, 0);
    if (variant.trackStock && requestedQty > availableQty) {
      const details = {variantId, productName, attrs, requestedQty, availableQty};
      findings.set('stock_conflict', createApiError(409, 'insufficient_stock', details));
      break;
    }
  }
  return findings;
}

function recordSale(state: FakeState, input: OfflineSale, reviewReasons: ReviewReason[]): Sale {
  const shift = state.shifts.get(input.shiftId);
  const {subtotal, discount, tax, total} = calculateSaleTotals(input.lines, input.taxRatePct);
  const paymentErrors = validatePayment(total, input);
  if (!shift || paymentErrors) {
    throw createValidationError(paymentErrors ?? {shiftId: 'Choose one from the list'});
  }
  const lines = input.lines.map(line => {
    const variant = getEntity(state.variants, line.variantId);
    const shortfallQty = variant.trackStock ? Math.max(0, line.qty - variant.qty) : 0;
    variant.qty = Math.max(0, variant.qty - line.qty);
    return {
      ...line,
      ...toVariantReference(variant),
      id: randomUUID(),
      saleId: input.id,
      trackStock: variant.trackStock,
      unitCost: variant.avgCost,
      restockCost: variant.avgCost,
      returnedQty: 0,
      shortfallQty,
    };
  });
  if (shift.status === 'open') {
    shift.cashSales = serializeAmount(calculateNetCash(total, input).plus(shift.cashSales));
    shift.cardSales = serializeAmount(toDecimal(input.paidCard).plus(shift.cardSales));
    shift.expectedCash = serializeAmount(calculateExpectedCash(shift));
    shift.saleCount++;
  } else {
    shift.lateSaleCount++;
  }
  state.sales.set(input.id, {
    ...input,
    warehouseId: state.warehouse.id,
    memberId: shift.memberId,
    memberName: shift.memberName,
    source: 'pos',
    number: state.sales.size + 1,
    receiptCode: getReceiptCode(input.id),
    subtotal: serializeAmount(subtotal),
    discount: serializeAmount(discount),
    tax: serializeAmount(tax),
    total: serializeAmount(total),
    costTotal: serializeAmount(calculateCostTotal(lines)),
    change: serializeAmount(calculateChange(total, input)),
    status: 'completed',
    reviewReasons,
    needsReview: reviewReasons.length > 0,
    createdAt: new Date().toISOString(),
    reviewedAt: null,
    reviewedByName: null,
    reviewNote: null,
    lines,
    returns: [],
    paymentCorrections: [],
  });
  return getEntity(state.sales, input.id);
}

function createPosSale(state: FakeState, request: SaleInput): Sale {
  const input: OfflineSale = {
    ...request,
    id: request.id ?? randomUUID(),
    shiftId: request.shiftId ?? findOwnOpenShift(state)?.id ?? '',
    taxRatePct: request.taxRatePct ?? state.branch.taxRatePct,
    soldAt: new Date().toISOString(),
    lines: request.lines.map((line, index) => {
      const {price, taxable} = getLineVariant(state, line.variantId, index);
      return {...line, unitPrice: line.unitPrice ?? price, taxable: line.taxable ?? taxable};
    }),
  };
  const [refusal] = listFindings(state, input).values();
  if (refusal) {
    throw refusal;
  }
  return recordSale(state, input, []);
}

function syncSale(state: FakeState, request: OfflineSale): SyncResult {
  try {
    const input = parseInput(offlineSaleSchema, request);
    const original = findOriginalSale(state, input);
    const findings = listFindings(state, input);
    const reviewReasons = REVIEW_REASONS.filter(reason => findings.has(reason));
    const sale = original ?? recordSale(state, input, reviewReasons);
    return {id: sale.id, status: original ? 'duplicate' : 'created', sale};
  } catch (error) {
    if (error instanceof ApiError) {
      return {id: request.id, status: 'rejected', error: error.body};
    }
    throw error;
  }
}

export function createFakeSaleApi(state: FakeState): Partial<ApiClient> {
  return {
    async createSale(input) {
      const request = parseInput(createSaleSchema, input);
      return findOriginalSale(state, request) ?? createPosSale(state, request);
    },

    syncSales: async sales => ({results: sales.map(sale => syncSale(state, sale))}),

    getSale: async id => getEntity(state.sales, id),

    async listSales({shiftId, needsReview, ...query}) {
      const summaries = [...state.sales.values()]
        .filter(
          sale => (!shiftId || sale.shiftId === shiftId) && (!needsReview || sale.needsReview),
        )
        .map(sale => saleSummarySchema.parse({...sale, ...toLinePreview(sale.lines)}));
      return createPage(summaries.reverse(), query);
    },
  };
}
