import {
  AMOUNT_SCALE,
  calculateChange,
  getMaxDecimal,
  type Payment,
  serializeAmount,
  validatePayment,
} from '@plumtill/domain';
import {useState} from 'react';

import {Keypad} from '../../../components/common/Keypad';
import {Button, Columns, ValueRow} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {useCartState, usePos} from '../posContext';
import {KeypadField} from './KeypadField';
import {PosSheet} from './PosSheet';

export type TenderMode = 'cash' | 'split';
type TenderField = keyof Payment;

const FIELD_LABELS: Record<TenderField, string> = {paidCash: 'Cash given', paidCard: 'On card'};

export function TenderSheet({mode, onClose}: {mode: TenderMode; onClose: () => void}) {
  const isSplit = mode === 'split';
  const {payCart} = usePos();
  const {formatAmount} = useBranchFormat();
  const cart = useCartState(state => state.cart);
  const amountDue = useCartState(state => state.pricedCart.amountDue);
  const isSubmitting = useCartState(state => state.isSubmitting);
  const [texts, setTexts] = useState({paidCash: '', paidCard: ''});
  const [selectedField, setSelectedField] = useState<TenderField>('paidCash');
  const [isValidated, setIsValidated] = useState(false);

  /** In a split, an empty field takes what the other leaves to pay. */
  const getRemainder = (otherText: string) =>
    serializeAmount(isSplit && otherText ? getMaxDecimal(amountDue.minus(otherText), 0) : 0);
  const tender = {
    paidCash: texts.paidCash || getRemainder(texts.paidCard),
    paidCard: texts.paidCard || getRemainder(texts.paidCash),
  };
  const change = calculateChange(amountDue, tender);
  const errors = validatePayment(amountDue, tender);

  function changeText(text: string): void {
    setTexts({...texts, [selectedField]: text});
    setIsValidated(false);
  }

  function submitTender(): void {
    setIsValidated(true);
    if (!errors) {
      void payCart(cart, tender);
    }
  }

  function renderField(field: TenderField) {
    const selection = {
      isSelected: field === selectedField,
      onSelect: () => setSelectedField(field),
    };
    // Cash is short until its last digit, but a card amount that is too high stays so.
    const isErrorShown = isValidated || field === 'paidCard';
    return (
      <KeypadField
        label={FIELD_LABELS[field]}
        value={texts[field]}
        placeholder={tender[field]}
        error={isErrorShown ? errors?.[field] : undefined}
        selection={isSplit ? selection : undefined}
      />
    );
  }

  return (
    <PosSheet
      title={isSplit ? 'Split payment' : 'Cash payment'}
      subtitle={`${formatAmount(amountDue)} to pay`}
      onClose={onClose}
      footer={<Button label="Complete sale" isLoading={isSubmitting} onPress={submitTender} />}>
      <Columns>
        {renderField('paidCash')}
        {isSplit && renderField('paidCard')}
      </Columns>
      {!errors?.paidCard && (
        <ValueRow
          label={change.lt(0) ? 'Still to pay' : 'Change'}
          value={formatAmount(change.abs())}
          valueColor={change.lt(0) ? 'danger' : 'success'}
          isTotal
        />
      )}
      <Keypad value={texts[selectedField]} onChange={changeText} maxScale={AMOUNT_SCALE} />
    </PosSheet>
  );
}
