import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';

/** Waits until the button is present and enabled. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', {name, disabled: false});
  await act(async () => void fireEvent.press(button));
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

/** text is the field's whole content at the Enter key. */
export async function submitText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await act(async () =>
    fireEvent(screen.getByLabelText(label), 'submitEditing', {nativeEvent: {text}}),
  );
}

export function submitScan(text: string) {
  return submitText('Barcode', text);
}
