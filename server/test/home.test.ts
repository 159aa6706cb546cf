import {expect, it} from 'vitest';

import {createBusinessFixture, generateEmail} from './support/fixtures';
import {setUpTestServer} from './support/testServer';

const testServer = setUpTestServer();

it('completes each onboarding step with its first record', async () => {
  const {owner, branch, createBranch, createVariant} = await createBusinessFixture(testServer);
  const listOpenSteps = async () =>
    (await owner.get('/onboarding')).steps.filter(step => !step.completed).map(step => step.key);
  await owner.delete(`/branches/${branch.id}`);
  expect(await listOpenSteps()).toEqual(['branch', 'warehouse', 'category', 'product', 'member']);
  const branchIds = [(await createBranch()).branch.id];
  await owner.post('/categories', {name: 'Shirts'});
  expect(await listOpenSteps()).toEqual(['product', 'member']);
  await createVariant();
  await owner.post('/members', {email: generateEmail(), role: 'cashier', branchIds});
  expect(await listOpenSteps()).toEqual([]);
});

it("counts the branch's figures for the owner, and only their own sales for a cashier", async () => {
  const fixture = await createBusinessFixture(testServer);
  const {owner, branch, warehouse} = fixture;
  const cashier = await fixture.createMember('cashier');
  const variant = await fixture.createVariant({qty: 10});
  await fixture.createVariant({qty: 10});
  await owner.patch(`/variants/${variant.id}`, {lowStockLevel: 8});
  const lines = [{variantId: variant.id, qty: 1}];
  for (const seller of [owner, cashier]) {
    await fixture.openShift(seller);
    await seller.post('/sales', fixture.buildSale(lines, {paidCash: '10'}));
  }
  const other = await fixture.createBranch();
  await owner.post('/transfers', {
    fromWarehouseId: warehouse.id,
    toWarehouseId: other.warehouse.id,
    lines,
  });
  const store = await fixture.connectStore();
  await store.post('/online-orders/inbound', {
    externalId: '1',
    customerName: 'Nadia',
    lines: [{sku: 'A', qty: 1, unitPrice: '1'}],
  });

  expect(await owner.get('/home', {branchId: branch.id})).toMatchObject({
    date: '2027-03-10',
    currency: 'GBP',
    salesTotal: '20.00',
    saleCount: 2,
    lowStockCount: 1,
    pendingOrderCount: 1,
    pendingTransferCount: 1,
    reviewSaleCount: 0,
  });
  expect(await cashier.get('/home', {branchId: branch.id})).toMatchObject({
    salesTotal: '10.00',
    saleCount: 1,
    openShift: {memberId: cashier.member.id},
    pendingOrderCount: null,
    pendingTransferCount: null,
    reviewSaleCount: null,
  });
  expect(await owner.get('/home', {branchId: other.branch.id})).toMatchObject({
    salesTotal: '0.00',
    openShift: null,
    lowStockCount: 0,
    pendingOrderCount: 0,
    pendingTransferCount: 1,
  });
});
