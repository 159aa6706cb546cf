import {
  type CostHistoryRecord,
  type Purchase,
  type Sale,
  sumDecimals,
  toDecimal,
} from '@plumtill/domain';
import fc from 'fast-check';
import {expect, it} from 'vitest';

import {createInventoryFixture, type InventoryFixture} from './support/inventoryFixture';
import {setUpTestServer} from './support/testServer';

const testServer = setUpTestServer();

const OPERATION_COUNT = 24;
const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    'receipt',
    'receipt',
    'sale',
    'sale',
    'saleReturn',
    'supplierReturn',
    'correction',
  ),
  qty: fc.integer({min: 1, max: 12}),
  unitCost: fc.integer({min: 0, max: 500_000}).map(units => toDecimal(units).div(10_000).toFixed()),
  documentIndex: fc.nat(),
});

/** Runs the operations, each clamped to what is valid, and returns what a simple model expects. */
async function runOperations(shop: InventoryFixture, operations) {
  const purchases: {document: Purchase; keptQty: number; unitCost: string}[] = [];
  const sales: {document: Sale; keptQty: number}[] = [];
  const historyKinds: string[] = [];
  let stockQty = 0;
  for (const {kind, qty, unitCost, documentIndex} of operations) {
    const purchase = purchases[documentIndex % purchases.length];
    const sale = sales[documentIndex % sales.length];
    if (kind === 'receipt') {
      purchases.push({document: await shop.receive(qty, unitCost), keptQty: qty, unitCost});
      stockQty += qty;
      historyKinds.push('purchase');
    } else if (kind === 'sale' && stockQty > 0) {
      const soldQty = Math.min(qty, stockQty);
      sales.push({document: await shop.sell(soldQty), keptQty: soldQty});
      stockQty -= soldQty;
    } else if (kind === 'saleReturn' && sale?.keptQty) {
      const returnedQty = Math.min(qty, sale.keptQty);
      await shop.returnSale(sale.document, returnedQty);
      sale.keptQty -= returnedQty;
      stockQty += returnedQty;
      historyKinds.push('sale_return');
    } else if (kind === 'supplierReturn' && purchase?.keptQty && stockQty > 0) {
      const returnedQty = Math.min(qty, purchase.keptQty, stockQty);
      await shop.returnToSupplier(purchase.document, returnedQty);
      purchase.keptQty -= returnedQty;
      stockQty -= returnedQty;
      historyKinds.push('supplier_return');
    } else if (kind === 'correction' && purchase) {
      await shop.correctCost(purchase.document, unitCost);
      purchase.unitCost = unitCost;
      historyKinds.push('cost_correction');
    }
  }
  return {purchases, historyKinds, stockQty};
}

/** Recomputes each record from its own figures, without the domain's cost functions. */
function foldCostHistory(records: CostHistoryRecord[]) {
  return records.reduce((avgCost, {kind, oldQty, qty, unitCost, avgCostBefore, avgCostAfter}) => {
    expect(avgCostBefore).toBe(avgCost);
    const isUnchangedByReturn = kind === 'supplier_return' && avgCostAfter === avgCost;
    if (kind === 'cost_correction' || isUnchangedByReturn) {
      return avgCostAfter;
    }
    const stockValue = toDecimal(avgCost).times(oldQty).plus(toDecimal(unitCost).times(qty));
    const formulaCost = stockValue.div(oldQty + qty).toFixed(6);
    // A return whose result passes 0 or the highest cost only by rounding is clamped to that bound.
    const isClamped =
      kind === 'supplier_return' &&
      ['0.000000', ...records.map(record => record.unitCost)].includes(avgCostAfter) &&
      toDecimal(formulaCost).minus(avgCostAfter).abs().lt('0.001');
    return isClamped ? avgCostAfter : formulaCost;
  }, '0.000000');
}

it('keeps stock, cost history, ledger and report consistent under any mix of operations', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, {
    minLength: OPERATION_COUNT,
    maxLength: OPERATION_COUNT,
  });
  const property = fc.asyncProperty(fc.noBias(operationsArbitrary), async operations => {
    const shop = await createInventoryFixture(testServer);
    const {purchases, historyKinds, stockQty} = await runOperations(shop, operations);
    const avgCost = await shop.getAvgCost();

    const moves = await shop.owner.listAll('/stock/moves');
    expect(await shop.getQty()).toBe(stockQty);
    expect(moves.reduce((sum, move) => sum + move.delta, 0)).toBe(stockQty);

    const history = (await shop.listCostHistory()).reverse();
    expect(history.map(record => record.kind)).toEqual(historyKinds);
    expect(foldCostHistory(history)).toBe(avgCost);

    // What was paid is either in stock or in costTotal. Each operation rounds by at most a cent.
    const paidTotal = sumDecimals(purchases, ({keptQty, unitCost}) =>
      toDecimal(unitCost).times(keptQty),
    );
    const ledgerTotal = sumDecimals(
      (await shop.getLedger({kind: 'purchase'})).items,
      entry => entry.amount,
    );
    const accountedTotal = toDecimal(avgCost)
      .times(stockQty)
      .plus((await shop.getReport()).costTotal);
    for (const total of [ledgerTotal.neg(), accountedTotal]) {
      expect(total.minus(paidTotal).abs().toNumber()).toBeLessThan(OPERATION_COUNT * 0.01);
    }

    // A correction that changes nothing replays the whole history to the same value.
    for (const {document, unitCost} of purchases.slice(0, 1)) {
      await shop.correctCost(document, unitCost);
      expect(await shop.getAvgCost()).toBe(avgCost);
    }
  });
  await fc.assert(property, {seed: 20270310, numRuns: 10, endOnFailure: true});
}, 120_000);
