import {expect} from '@playwright/test';

import type {Backend} from './backend';
import type {Shop} from './shop';

export async function deliverOrder(backend: Backend, shop: Shop, order: object) {
  const {key} = await shop.owner.api.createStoreKey();
  const response = await fetch(`${backend.apiUrl}/online-orders/inbound`, {
    method: 'POST',
    headers: {'content-type': 'application/json', 'x-store-key': key},
    body: JSON.stringify({externalId: '1001', customerName: 'Nadia Rahman', ...order}),
  });
  expect(response.status).toBe(201);
}
