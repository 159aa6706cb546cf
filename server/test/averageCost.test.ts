import {describe, expect, it} from 'vitest';

import {createInventoryFixture} from './support/inventoryFixture';
import {setUpTestServer} from './support/testServer';

const testServer = setUpTestServer();

describe('average cost of a receipt', () => {
  it('averages 10 at 5.00 and 10 at 7.00 to 6.00', async () => {
    const shop = await createInventoryFixture(testServer);
    await shop.receive(10, '5');
    expect([await shop.getQty(), await shop.getAvgCost()]).toEqual([10, '5.000000']);
    await shop.receive(10, '7');
    expect([await shop.getQty(), await shop.getAvgCost()]).toEqual([20, '6.000000']);
    expect((await shop.owner.get('/catalog', {branchId: shop.branch.id})).items).toMatchObject([
      {availableQty: 20},
    ]);
  });
});
