import {createBusinessFixture} from './fixtures';
import type {TestServer} from './testServer';

/** A business whose owner has an open shift, and one variant: 10 units at 10.00, cost 4.00. */
export async function createPosFixture(
  testServer: TestServer,
  {taxRatePct = '0', timeZone = 'UTC', openingFloat = '0', ...variantFields} = {},
) {
  const fixture = await createBusinessFixture(testServer, {taxRatePct, timeZone});
  const {owner, branch, buildSale} = fixture;
  const variant = await fixture.createVariant({qty: 10, ...variantFields});
  const shift = await fixture.openShift(owner, openingFloat);

  function buildLine(fields = {}) {
    return {variantId: variant.id, qty: 1, ...fields};
  }

  /** An item of POST /sales/sync, sold now in the owner's shift. */
  function buildOfflineSale(lines: object[], fields = {}) {
    return buildSale(
      lines.map(line => buildLine({unitPrice: variant.price, taxable: true, ...line})),
      {shiftId: shift.id, soldAt: testServer.clock.now().toISOString(), taxRatePct, ...fields},
    );
  }

  return {
    ...fixture,
    variant,
    shift,
    buildOfflineSale,
    /** Each line defaults to one unit of variant. */
    createSale: (lines: object[], fields = {}, client = owner) =>
      client.post('/sales', buildSale(lines.map(buildLine), fields)),
    sendSale: (lines: object[], fields = {}, client = owner) =>
      client.send('POST', '/sales', buildSale(lines.map(buildLine), fields)),
    syncSales: async (sales: unknown[], client = owner) =>
      (await client.post('/sales/sync', {sales})).results,
    getShift: () => owner.get(`/shifts/${shift.id}`),
    getStockQty: async () => (await fixture.getStockLevel(variant.id)).qty,
    getReport: (query = {}) =>
      owner.get('/reports', {from: '2027-01-01', to: '2027-12-31', branchId: branch.id, ...query}),
  };
}
