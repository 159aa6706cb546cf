import {Client} from 'pg';
import {expect, it, vi} from 'vitest';

import {createPosFixture} from './support/posFixture';
import {setUpTestServer} from './support/testServer';

const testServer = setUpTestServer();

async function countStatements(sendRequest) {
  const querySpy = vi.spyOn(Client.prototype, 'query');
  const result = await sendRequest();
  const statementCount = querySpy.mock.calls.length;
  querySpy.mockRestore();
  return {result, statementCount};
}

it.each([1, 40])('sends a fixed number of statements for %i lines or sales', async itemCount => {
  const pos = await createPosFixture(testServer, {
    qty: 0,
    variants: [],
    attributes: [{name: 'Size', values: Array.from({length: itemCount}, (_, index) => `${index}`)}],
  });
  const {variants} = await pos.owner.get(`/products/${pos.variant.productId}`);
  const lines = variants.map(({id}) => ({variantId: id, qty: 2, unitCost: '4'}));
  await pos.receiveStock(lines);
  const payment = {paidCash: '800'};

  const sale = await countStatements(() => pos.createSale(lines, payment));
  const saleReturn = await countStatements(() =>
    pos.owner.post(`/sales/${sale.result.id}/return`, {
      lines: sale.result.lines.map(({id}) => ({saleLineId: id, qty: 1})),
    }),
  );
  const sync = await countStatements(() =>
    pos.syncSales(lines.map(line => pos.buildOfflineSale([line], payment))),
  );
  expect([sale, saleReturn, sync].map(request => request.statementCount)).toEqual([12, 20, 14]);
});
