import {beforeEach, describe, expect, it} from 'vitest';

import {createInventoryFixture, type InventoryFixture} from './support/inventoryFixture';
import {setUpTestServer} from './support/testServer';

const testServer = setUpTestServer();
let shop: InventoryFixture;
beforeEach(async () => {
  shop = await createInventoryFixture(testServer);
});

describe('a transfer', () => {
  beforeEach(async () => {
    await shop.receive(8, '5');
  });

  async function createDraftUrl(qty = 5, fields = {}) {
    return `/transfers/${(await shop.owner.post('/transfers', shop.buildTransfer(qty, fields))).id}`;
  }

  function getQtys() {
    return Promise.all([shop.getQty(), shop.getQty(shop.stockroom.id)]);
  }

  it('leaves the source when sent and reaches the destination when received', async () => {
    const url = await createDraftUrl(1);
    await shop.owner.put(url, shop.buildTransfer(5));
    await expect(shop.owner.post(`${url}/receive`)).rejects.toThrow('invalid_status');
    expect(await shop.owner.post(`${url}/send`)).toMatchObject({status: 'sent', lines: [{qty: 5}]});
    expect(await getQtys()).toEqual([3, 0]);
    await expect(shop.owner.put(url, shop.buildTransfer(1))).rejects.toThrow('invalid_status');
    await expect(shop.owner.delete(url)).rejects.toThrow('invalid_status');
    expect((await shop.owner.post(`${url}/receive`)).status).toBe('received');
    await expect(shop.owner.post(`${url}/cancel`)).rejects.toThrow('invalid_status');
    expect(await getQtys()).toEqual([3, 5]);
  });

  it('returns sent stock to the source when cancelled, and nothing for a draft', async () => {
    const [sentUrl, draftUrl] = [await createDraftUrl(), await createDraftUrl()];
    await shop.owner.post(`${sentUrl}/send`);
    await shop.owner.post(`${sentUrl}/cancel`);
    await shop.owner.post(`${draftUrl}/cancel`);
    await shop.owner.delete(await createDraftUrl());
    expect(await getQtys()).toEqual([8, 0]);
    expect(await shop.owner.listAll('/transfers', {pending: true})).toEqual([]);
    expect(await shop.owner.listAll('/transfers', {status: 'cancelled', limit: 1})).toHaveLength(2);
  });

  it('applies only one of simultaneous transitions', async () => {
    const url = await createDraftUrl(2);
    for (const actions of [
      ['send', 'send', 'send'],
      ['receive', 'cancel', 'receive'],
    ]) {
      const responses = await Promise.all(
        actions.map(action => shop.owner.send('POST', `${url}/${action}`)),
      );
      expect(responses.map(({status}) => status).sort()).toEqual([200, 409, 409]);
    }
    const [sourceQty, destinationQty] = await getQtys();
    expect(sourceQty + destinationQty).toBe(8);
  });

  it('refuses to send lines whose sum exceeds the stock', async () => {
    const line = {variantId: shop.variantId, qty: 5};
    const url = await createDraftUrl(5, {lines: [line, line]});
    await expect(shop.owner.post(`${url}/send`)).rejects.toThrow(
      'requestedQty 10 exceeds availableQty 8',
    );
    expect((await shop.owner.get(url)).status).toBe('draft');
  });

  it('refuses the same warehouse, a quantity of 0 and another currency', async () => {
    const {warehouse} = await shop.createBranch({name: 'Paris', currency: 'EUR'});
    await expect(createDraftUrl(1, {toWarehouseId: shop.warehouse.id})).rejects.toThrow(
      'Choose a different warehouse',
    );
    await expect(createDraftUrl(0)).rejects.toThrow('Enter 1 or more');
    await expect(createDraftUrl(1, {toWarehouseId: warehouse.id})).rejects.toThrow(
      'Paris sells in EUR, not GBP',
    );
  });

  it('is sent and cancelled at the source, and received at the destination', async () => {
    const {branch, warehouse} = await shop.createBranch({name: 'Riverside'});
    const sender = await shop.createMember('manager');
    const recipient = await shop.createMember('manager', {branchIds: [branch.id]});
    expect(await sender.listAll('/transfers/destinations')).toHaveLength(3);
    const url = await createDraftUrl(5, {toWarehouseId: warehouse.id});
    await expect(recipient.post(`${url}/send`)).rejects.toThrow('branch_access_denied');
    await sender.post(`${url}/send`);
    await expect(recipient.post(`${url}/cancel`)).rejects.toThrow('branch_access_denied');
    await expect(sender.post(`${url}/receive`)).rejects.toThrow('branch_access_denied');
    expect(await recipient.listAll('/transfers', {pending: true})).toMatchObject([
      {fromBranchName: 'High Street', toBranchName: 'Riverside', previewLines: [{qty: 5}]},
    ]);
    await recipient.post(`${url}/receive`);
    expect(await shop.getQty(warehouse.id)).toBe(5);
  });
});
