import {screen} from '@testing-library/react-native';

import {createFakeApi} from '../fakeApi';
import {renderApp} from '../support/renderApp';

export async function createPosFixture() {
  const fake = createFakeApi();
  const [shirt] = fake.addProduct({name: 'Linen shirt', price: '50.00', stock: 3, barcode: '111'});
  await fake.api.openShift({branchId: fake.branch.id, openingFloat: '100.00'});
  return {fake, shirt: fake.variants.get(shirt.variantId)};
}

export async function renderPos(api) {
  const services = await renderApp({api, path: 'sell'});
  await screen.findByText('Linen shirt');
  return services;
}
