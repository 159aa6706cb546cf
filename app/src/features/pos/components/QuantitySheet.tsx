import {type CartLine, formatVariantName} from '@plumtill/domain';
import {useState} from 'react';

import {Keypad} from '../../../components/common/Keypad';
import {Button} from '../../../components/ui';
import {useAvailableQty} from '../../../services/catalog/hooks';
import {formatQty} from '../../../utils/formatNumber';
import {usePos} from '../posContext';
import {KeypadField} from './KeypadField';
import {PosSheet} from './PosSheet';

export function QuantitySheet({line}: {line: CartLine}) {
  const {setQty, closeSheet} = usePos();
  const availableQty = useAvailableQty(line.variantId);
  const [{text, error}, setEntry] = useState<{text: string; error?: string}>({text: ''});

  async function applyQty(): Promise<void> {
    const refusal = await setQty(line.variantId, text ? Number(text) : line.qty);
    if (refusal) {
      setEntry({text, error: refusal});
    } else {
      closeSheet();
    }
  }

  return (
    <PosSheet
      title={formatVariantName(line)}
      subtitle={availableQty === null ? undefined : `${formatQty(availableQty)} in stock`}
      onClose={closeSheet}
      footer={<Button label={text === '0' ? 'Remove item' : 'Set quantity'} onPress={applyQty} />}>
      <KeypadField label="Quantity" value={text} placeholder={String(line.qty)} error={error} />
      <Keypad value={text} onChange={nextText => setEntry({text: nextText})} maxScale={0} />
    </PosSheet>
  );
}
