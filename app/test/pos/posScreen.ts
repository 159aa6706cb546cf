import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';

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

/** Finds each control by its text or its label, which is far quicker than by role. */
export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) {
    const control = await waitFor(() => screen.queryByLabelText(name) ?? screen.getByText(name));
    await act(async () => void fireEvent.press(control));
  }
}

export async function pressKeypad(text: string) {
  const keypad = within(await screen.findByLabelText('Keypad'));
  [...text].forEach(key => fireEvent.press(keypad.getByText(key)));
}

/** text is the scanner field's whole content at the Enter key. */
export async function submitScan(text: string) {
  const field = screen.getByLabelText('Barcode');
  fireEvent.changeText(field, text);
  await act(async () => fireEvent(field, 'submitEditing', {nativeEvent: {text}}));
}
