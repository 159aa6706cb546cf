import type {InboundOrderInput} from '@plumtill/domain';

import {sendStoreOrder} from '../../dev/demo/onlineStore';
import type {Backend} from './backend';
import type {Shop} from './shop';

export async function deliverOrder(
  backend: Backend,
  shop: Shop,
  order: Partial<InboundOrderInput> & Pick<InboundOrderInput, 'lines'>,
) {
  const {key} = await shop.owner.api.createStoreKey();
  await sendStoreOrder(backend.apiUrl, key, {
    externalId: '1001',
    customerName: 'Nadia Rahman',
    ...order,
  });
}
