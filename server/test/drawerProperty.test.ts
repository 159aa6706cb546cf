import fc from 'fast-check';
import {expect, it} from 'vitest';

import {createPosFixture} from './support/posFixture';
import {setUpTestServer} from './support/testServer';

// The model counts in integer cents, and shares no code with the server.

const testServer = setUpTestServer();
const INITIAL_QTY = 15;
const OPENING_CENTS = 2000;
const TAX_PER_MILLE = 175;
const PRODUCTS = [
  {cents: 1005, taxable: true},
  {cents: 333, taxable: true},
  {cents: 1999, taxable: false},
];

const formatCents = cents => (cents / 100).toFixed(2);
const divideHalfUp = (dividend, divisor) => Math.floor((2 * dividend + divisor) / (2 * divisor));
const takePercent = (cents, percent) => Math.floor((cents * percent) / 100);
const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

/** The gross value of the units of each line that qtyField counts. */
function calculateGrossCents(lines, qtyField) {
  const getNet = line => divideHalfUp(line.net * line[qtyField], line.qty);
  const taxableNet = sumBy(
    lines.filter(line => line.product.taxable),
    getNet,
  );
  return sumBy(lines, getNet) + divideHalfUp(taxableNet * TAX_PER_MILLE, 1000);
}

async function postExpecting(model, isAccepted, path, body) {
  const response = await model.owner.send('POST', path, body);
  expect(isAccepted ? [200, 201] : [409], JSON.stringify(response.body)).toContain(response.status);
  return isAccepted ? response.body : null;
}

async function runSale(model, {items, cardPercent, changeCents}) {
  const lines = items.map(({productIndex, qty, discountPercent}) => {
    const product = model.products[productIndex];
    const discount = takePercent(product.cents * qty, discountPercent);
    return {product, qty, discount, net: product.cents * qty - discount, returnedQty: 0};
  });
  const total = calculateGrossCents(lines, 'qty');
  const card = takePercent(total, cardPercent);
  const isInStock = model.products.every(
    product => sumBy(lines, line => (line.product === product ? line.qty : 0)) <= product.qty,
  );
  const sale = await postExpecting(model, isInStock, '/sales', {
    branchId: model.branchId,
    paidCard: formatCents(card),
    paidCash: formatCents(total - card + changeCents),
    lines: lines.map(({product, qty, discount}) => ({
      variantId: product.id,
      qty,
      lineDiscount: formatCents(discount),
    })),
  });
  if (sale) {
    lines.forEach((line, index) => {
      line.id = sale.lines[index].id;
      line.product.qty -= line.qty;
    });
    model.sales.push({id: sale.id, lines, total, unrefundedCard: card});
    model.cash += total - card;
    model.balance += total;
  }
}

async function returnUnits(model, sale, line, {qty, restock, cardPercent}) {
  const linesAfter = sale.lines.map(other =>
    other === line ? {...line, returnedQty: line.returnedQty + qty} : other,
  );
  const refund =
    calculateGrossCents(linesAfter, 'returnedQty') - calculateGrossCents(sale.lines, 'returnedQty');
  const card = takePercent(Math.min(refund, sale.unrefundedCard), cardPercent);
  const isAccepted = line.returnedQty + qty <= line.qty && refund - card <= Math.max(model.cash, 0);
  const body = {lines: [{saleLineId: line.id, qty, restock}], refundCard: formatCents(card)};
  if (await postExpecting(model, isAccepted, `/sales/${sale.id}/return`, body)) {
    line.returnedQty += qty;
    line.product.qty += restock ? qty : 0;
    sale.unrefundedCard -= card;
    model.cash -= refund - card;
    model.balance -= refund;
  }
}

async function runReturn(model, {saleIndex, lineIndex, ...fields}) {
  const sale = model.sales[saleIndex % model.sales.length];
  if (sale) {
    await returnUnits(model, sale, sale.lines[lineIndex % sale.lines.length], fields);
  }
}

async function runCorrection(model, {saleIndex, cardPercent}) {
  const sale = model.sales[saleIndex % model.sales.length];
  if (!sale) {
    return;
  }
  const card = takePercent(sale.total, cardPercent);
  const isAccepted = sale.lines.every(line => line.returnedQty === 0);
  const body = {paidCard: formatCents(card), paidCash: formatCents(sale.total - card)};
  if (await postExpecting(model, isAccepted, `/sales/${sale.id}/correct-payment`, body)) {
    model.cash += sale.unrefundedCard - card;
    sale.unrefundedCard = card;
  }
}

async function runMovement(model, {kind, cents}) {
  const delta = ['income', 'deposit'].includes(kind) ? cents : -cents;
  const body = {kind, amount: formatCents(cents), reason: 'Generated'};
  const path = `/shifts/${model.shiftId}/cash-movements`;
  if (await postExpecting(model, delta > 0 || cents <= model.cash, path, body)) {
    model.cash += delta;
    model.balance += ['income', 'expense'].includes(kind) ? delta : 0;
  }
}

const percent = fc.oneof(fc.constantFrom(0, 100), fc.nat(100));
const qty = fc.integer({min: 1, max: 4});
const item = fc.record({productIndex: fc.nat(PRODUCTS.length - 1), qty, discountPercent: percent});
const operation = fc.oneof(
  fc.record({
    run: fc.constant(runSale),
    items: fc.array(item, {minLength: 1, maxLength: 4}),
    cardPercent: percent,
    changeCents: fc.nat(999),
  }),
  fc.record({
    run: fc.constant(runReturn),
    saleIndex: fc.nat(),
    lineIndex: fc.nat(),
    qty: fc.integer({min: 1, max: 2}),
    restock: fc.boolean(),
    cardPercent: percent,
  }),
  fc.record({run: fc.constant(runCorrection), saleIndex: fc.nat(), cardPercent: percent}),
  fc.record({
    run: fc.constant(runMovement),
    kind: fc.constantFrom('expense', 'income', 'deposit', 'withdrawal'),
    cents: fc.integer({min: 1, max: 9000}),
  }),
);

async function checkOperations(operations) {
  const pos = await createPosFixture(testServer, {
    taxRatePct: TAX_PER_MILLE / 10,
    openingFloat: formatCents(OPENING_CENTS),
    qty: 0,
  });
  const {owner, branch, shift} = pos;
  const model = {
    owner,
    branchId: branch.id,
    shiftId: shift.id,
    cash: OPENING_CENTS,
    balance: 0,
    products: [],
    sales: [],
  };
  for (const {cents, taxable} of PRODUCTS) {
    const {id} = await pos.createVariant({
      price: formatCents(cents),
      taxable,
      qty: INITIAL_QTY,
      cost: '1',
    });
    model.products.push({id, cents, taxable, qty: INITIAL_QTY});
    model.balance -= INITIAL_QTY * 100;
  }
  async function expectServerToMatchModel() {
    expect((await pos.getShift()).expectedCash).toBe(formatCents(model.cash));
    expect((await pos.getLedger()).balance).toBe(formatCents(model.balance));
    for (const product of model.products) {
      expect((await pos.getStockLevel(product.id)).qty).toBe(product.qty);
    }
  }

  for (const {run, ...fields} of operations) {
    await run(model, fields);
  }
  await expectServerToMatchModel();

  await runMovement(model, {kind: 'deposit', cents: 1_000_000});
  for (const sale of model.sales) {
    for (const line of sale.lines.filter(other => other.returnedQty < other.qty)) {
      await returnUnits(model, sale, line, {
        qty: line.qty - line.returnedQty,
        restock: true,
        cardPercent: 100,
      });
    }
    const {status, returns} = await owner.get(`/sales/${sale.id}`);
    const refundedCents = sumBy(returns, saleReturn => Math.round(saleReturn.total * 100));
    expect([status, refundedCents]).toEqual(['returned', sale.total]);
  }
  await expectServerToMatchModel();
}

it('keeps expected cash, stock and the ledger equal to an independent model', async () => {
  const operations = fc.array(operation, {minLength: 25, maxLength: 40});
  await fc.assert(fc.asyncProperty(operations, checkOperations), {
    seed: 20270310,
    numRuns: 8,
    endOnFailure: true,
  });
});
