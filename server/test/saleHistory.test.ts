import {describe, expect, it} from 'vitest';

import {createPosFixture} from './support/posFixture';
import {setUpTestServer} from './support/testServer';

const testServer = setUpTestServer();
const PAYMENT = {paidCash: '100'};

async function listSaleNumbers(client, query = {}) {
  const sales = await client.listAll('/sales', {limit: 2, ...query});
  return sales.map(sale => sale.number);
}

describe('GET /sales', () => {
  it('lists the newest first across pages, with a preview of two lines', async () => {
    const pos = await createPosFixture(testServer);
    for (const lines of [[{}], [{}], [{}], [{}], [{qty: 3}, {qty: 2}, {qty: 1}]]) {
      await pos.createSale(lines, PAYMENT);
    }
    expect(await listSaleNumbers(pos.owner)).toEqual([5, 4, 3, 2, 1]);
    expect((await pos.owner.get('/sales')).items[0]).toMatchObject({
      memberName: 'Owner',
      change: '40.00',
      lineCount: 3,
      previewLines: [{productName: 'Linen shirt', qty: 3}, {qty: 2}],
    });
  });

  it('finds a sale by number, receipt code, barcode, SKU or words of a product', async () => {
    const pos = await createPosFixture(testServer, {
      name: 'Crème brûlée',
      barcode: '036000291452',
      sku: 'CB',
    });
    const jeans = await pos.createVariant({name: 'Jeans 501, 100% cotton', sku: 'JN-2', qty: 5});
    await pos.createSale([{}], {...PAYMENT, id: '7c1e4b0a-52d3-4f6e-8a90-1b2cdeadbeef'});
    await pos.createSale([{}], PAYMENT);
    await pos.createSale([{variantId: jeans.id}], PAYMENT);
    await pos.createSale([{}, {}, {variantId: jeans.id}], PAYMENT);
    const expectedNumbers = {
      '2': [2],
      '#3': [3],
      '٣': [3],
      DeadBeef: [1],
      '00036000291452': [4, 2, 1],
      ' jn-2 ': [4, 3],
      'BRULEE creme': [4, 2, 1],
      '501': [4, 3],
      '%': [4, 3],
      _: [],
      '99999999999': [],
      '': [4, 3, 2, 1],
    };
    for (const [search, numbers] of Object.entries(expectedNumbers)) {
      expect(await listSaleNumbers(pos.owner, {search}), search).toEqual(numbers);
    }
  });

  it('finds sales when the words match hundreds of variants', async () => {
    const pos = await createPosFixture(testServer);
    const {variants} = await pos.owner.post('/products', {
      name: 'Nail polish',
      basePrice: '5',
      baseCost: '1',
      taxable: true,
      trackStock: false,
      attributes: [{name: 'Shade', values: Array.from({length: 250}, (_, index) => `No ${index}`)}],
    });
    for (const {id} of [variants[249], pos.variant, variants[0]]) {
      await pos.createSale([{variantId: id}], PAYMENT);
    }
    expect(await listSaleNumbers(pos.owner, {search: 'polish'})).toEqual([3, 1]);
  });

  it('filters by the local day, on the 23-hour day of a daylight-saving change', async () => {
    const pos = await createPosFixture(testServer, {timeZone: 'America/New_York'});
    for (const time of ['14T04:59', '14T05:00', '15T03:59', '15T04:00']) {
      testServer.clock.setTime(`2027-03-${time}:00Z`);
      await pos.createSale([{}], PAYMENT);
    }
    const day = {from: '2027-03-14', to: '2027-03-14'};
    expect(await listSaleNumbers(pos.owner, day)).toEqual([3, 2]);
    expect(await pos.getReport(day)).toMatchObject({saleCount: 2});
  });

  it('shows a cashier only their own sales, unless they have refund', async () => {
    const pos = await createPosFixture(testServer);
    const cashier = await pos.createMember('cashier');
    const refunder = await pos.createMember('cashier', {permissions: ['refund']});
    const shift = await pos.openShift(cashier);
    const ownerSale = await pos.createSale([{}], PAYMENT);
    await pos.createSale([{}], PAYMENT, cashier);
    expect(await listSaleNumbers(cashier)).toEqual([2]);
    expect(await listSaleNumbers(cashier, {search: ownerSale.receiptCode})).toEqual([]);
    expect((await cashier.send('GET', `/sales/${ownerSale.id}`)).status).toBe(403);
    expect(await listSaleNumbers(refunder)).toEqual([2, 1]);
    expect(await listSaleNumbers(refunder, {shiftId: shift.id})).toEqual([2]);
  });
});
