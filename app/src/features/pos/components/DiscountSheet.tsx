import {
  AMOUNT_SCALE,
  calculateDiscount,
  calculateLineSubtotal,
  calculateLineTotal,
  type CartLine,
  type Discount,
  formatVariantName,
  priceCartLine,
  sumDecimals,
  toDecimal,
  validateDiscount,
} from '@plumtill/domain';
import {useState} from 'react';

import {Keypad} from '../../../components/common/Keypad';
import {Button, Columns, type Option, SegmentedTabs, ValueRow} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {useCartState, usePos} from '../posContext';
import {KeypadField} from './KeypadField';
import {PosSheet} from './PosSheet';

const KIND_OPTIONS: Option<Discount['kind']>[] = [
  {value: 'percent', label: 'Percentage'},
  {value: 'amount', label: 'Amount'},
];

interface Entry {
  kind: Discount['kind'];
  text: string;
  error?: string;
}

/** Discounts line, or else the whole cart. */
export function DiscountSheet({line}: {line?: CartLine}) {
  const {setDiscount, closeSheet} = usePos();
  const {formatAmount} = useBranchFormat();
  const cart = useCartState(state => state.cart);
  const currentDiscount = (line ?? cart).discount;
  const [{kind, text, error}, setEntry] = useState<Entry>({
    kind: currentDiscount?.kind ?? 'percent',
    text: '',
  });

  const amount = line
    ? calculateLineSubtotal(line)
    : sumDecimals(cart.lines.map(priceCartLine), calculateLineTotal);
  const placeholder = currentDiscount?.kind === kind ? currentDiscount.value : '0';
  const discount = {kind, value: toDecimal(text || placeholder).toFixed()};
  const suffix = kind === 'percent' ? '%' : '';

  async function applyDiscount(nextDiscount: Discount | null): Promise<void> {
    const validationError = nextDiscount && validateDiscount(amount, nextDiscount);
    if (validationError) {
      setEntry({kind, text, error: validationError});
    } else if (await setDiscount(nextDiscount, line?.variantId)) {
      closeSheet();
    }
  }

  return (
    <PosSheet
      title="Discount"
      subtitle={`${line ? formatVariantName(line) : 'Whole cart'}, ${formatAmount(amount)}`}
      onClose={closeSheet}
      footer={
        <Columns>
          {currentDiscount && (
            <Button label="No discount" variant="outlined" onPress={() => applyDiscount(null)} />
          )}
          <Button label="Apply" onPress={() => applyDiscount(discount)} />
        </Columns>
      }>
      <SegmentedTabs
        options={KIND_OPTIONS}
        value={kind}
        onChange={nextKind => setEntry({kind: nextKind, text})}
      />
      <KeypadField
        label={kind === 'percent' ? 'Percentage off' : 'Amount off'}
        value={text && `${text}${suffix}`}
        placeholder={`${placeholder}${suffix}`}
        error={error}
      />
      {!error && (
        <ValueRow
          label="After discount"
          value={formatAmount(amount.minus(calculateDiscount(amount, discount)))}
        />
      )}
      <Keypad
        value={text}
        onChange={nextText => setEntry({kind, text: nextText})}
        maxScale={AMOUNT_SCALE}
      />
    </PosSheet>
  );
}
