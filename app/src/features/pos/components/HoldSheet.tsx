import {useState} from 'react';

import {Button, TextField} from '../../../components/ui';
import {usePos} from '../posContext';
import {PosSheet} from './PosSheet';

const MAX_LABEL_LENGTH = 60;

export function HoldSheet() {
  const {cartStore, closeSheet} = usePos();
  const [label, setLabel] = useState(cartStore.store.getState().cart.label);

  async function holdCart(): Promise<void> {
    await cartStore.holdCart(label.trim());
    closeSheet();
  }

  return (
    <PosSheet
      title="Hold this cart"
      subtitle="Serve the next customer, and resume it later."
      onClose={closeSheet}
      footer={<Button label="Hold cart" icon="pause" onPress={holdCart} />}>
      <TextField
        label="Label (optional)"
        placeholder="Fitting room 2"
        icon="label-outline"
        maxLength={MAX_LABEL_LENGTH}
        value={label}
        onChangeText={setLabel}
      />
    </PosSheet>
  );
}
