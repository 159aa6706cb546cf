import {expect, it} from 'vitest';

import {createBusinessFixture} from './support/fixtures';
import {buildConflict, buildFieldErrors} from './support/refusals';
import {setUpTestServer} from './support/testServer';

const testServer = setUpTestServer();

async function listDefaultNames(client) {
  const warehouses = await client.listAll('/warehouses');
  return warehouses.filter(warehouse => warehouse.isDefaultSales).map(({name}) => name);
}

it('keeps exactly one default sales warehouse', async () => {
  const {owner, branch, warehouse} = await createBusinessFixture(testServer);
  const cellar = await owner.post('/warehouses', {branchId: branch.id, name: 'Cellar'});
  expect(await listDefaultNames(owner)).toEqual(['Shop floor']);
  expect(
    await owner.send('PATCH', `/warehouses/${warehouse.id}`, {isDefaultSales: false}),
  ).toMatchObject(
    buildFieldErrors({isDefaultSales: 'Choose another warehouse to sell from first'}),
  );
  await owner.patch(`/warehouses/${cellar.id}`, {isDefaultSales: true});
  expect(await listDefaultNames(owner)).toEqual(['Cellar']);
  await owner.delete(`/warehouses/${cellar.id}`);
  expect(await listDefaultNames(owner)).toEqual(['Shop floor']);

  const kiosk = {branchId: branch.id, name: 'Kiosk', isDefaultSales: true};
  await Promise.all([1, 2, 3].map(() => owner.post('/warehouses', kiosk)));
  expect(await listDefaultNames(owner)).toEqual(['Kiosk']);
});

it('archives a warehouse only when it is empty, and deletes it only without records', async () => {
  const {owner, branch, createVariant} = await createBusinessFixture(testServer);
  const {id} = await owner.post('/warehouses', {branchId: branch.id, name: 'Cellar'});
  const path = `/warehouses/${id}`;
  const adjustment = {warehouseId: id, variantId: (await createVariant()).id, reason: 'Count'};
  await owner.post('/stock/adjust', {...adjustment, delta: 2});
  expect(await owner.send('PATCH', path, {archived: true})).toMatchObject(
    buildConflict('has_stock'),
  );
  await owner.post('/stock/adjust', {...adjustment, delta: -2});
  expect(await owner.send('DELETE', path)).toMatchObject(buildConflict('has_records'));
  await owner.patch(path, {archived: true});
  expect(await owner.listAll('/warehouses')).toMatchObject([{name: 'Shop floor'}]);
});

it('keeps the last warehouse of a branch that has shifts', async () => {
  const {owner, warehouse, openShift} = await createBusinessFixture(testServer);
  await openShift();
  expect(await owner.send('DELETE', `/warehouses/${warehouse.id}`)).toMatchObject(
    buildConflict('has_records'),
  );
});
