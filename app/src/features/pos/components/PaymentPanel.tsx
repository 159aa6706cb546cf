import {type Payment, suggestCashAmounts, sumQty} from '@plumtill/domain';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button, Columns, Text} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {formatCount} from '../../../utils/formatNumber';
import {omitFalsy} from '../../../utils/omitFalsy';
import {SIZES, SPACING} from '../../../utils/theme';
import {useCartState, usePos} from '../posContext';
import {ChangeNotice} from './ChangeNotice';
import {HeadlineAmount} from './HeadlineAmount';
import {PaybackAmount} from './PaybackAmount';
import {StepPanel} from './StepPanel';
import {type TenderMode, TenderSheet} from './TenderSheet';

export function PaymentPanel() {
  const hasChanges = useCartState(state => state.changes.length > 0);
  return (
    <StepPanel footer={hasChanges ? <ChangeNotice /> : <PaymentMethods />}>
      <AmountDue />
    </StepPanel>
  );
}

/**
 * The last row takes the position of the Charge button, so it holds no button that completes the
 * sale: a double tap on Charge must not take a payment.
 */
function PaymentMethods() {
  const isAmountDue = useCartState(state => state.pricedCart.amountDue.gt(0));
  const [tenderMode, setTenderMode] = useState<TenderMode | null>(null);
  return (
    <>
      <TenderButtons />
      <View style={styles.lastRow}>
        {isAmountDue && (
          <Columns>
            <Button label="Other amount" variant="outlined" onPress={() => setTenderMode('cash')} />
            <Button
              label="Split payment"
              variant="outlined"
              onPress={() => setTenderMode('split')}
            />
          </Columns>
        )}
      </View>
      {tenderMode && <TenderSheet mode={tenderMode} onClose={() => setTenderMode(null)} />}
    </>
  );
}

function AmountDue() {
  const {formatAmount} = useBranchFormat();
  const pricedCart = useCartState(state => state.pricedCart);
  const {lines, discount, tax, credit, amountDue, payback} = pricedCart;
  const summary = omitFalsy([
    formatCount(sumQty(lines), 'item'),
    discount.gt(0) && `${formatAmount(discount)} off`,
    tax.gt(0) && `${formatAmount(tax)} tax`,
    credit.gt(0) && `${formatAmount(credit)} credit`,
  ]);
  return (
    <View style={styles.amountDue}>
      {payback.gt(0) ? (
        <PaybackAmount label="To pay back" settlement={pricedCart} />
      ) : (
        <HeadlineAmount
          label="To pay"
          amount={formatAmount(amountDue)}
          caption={summary.join(' · ')}
          color="primary"
        />
      )}
    </View>
  );
}

/** Each button completes the sale. */
function TenderButtons() {
  const {payCart} = usePos();
  const {formatAmount} = useBranchFormat();
  const cart = useCartState(state => state.cart);
  const amountDue = useCartState(state => state.pricedCart.amountDue);
  const isSubmitting = useCartState(state => state.isSubmitting);
  const [pressedLabel, setPressedLabel] = useState('');

  function getButtonProps(label: string, tender: Partial<Payment>) {
    return {
      label,
      isLoading: isSubmitting && label === pressedLabel,
      disabled: isSubmitting && label !== pressedLabel,
      onPress: () => {
        setPressedLabel(label);
        void payCart(cart, {paidCash: 0, paidCard: 0, ...tender});
      },
    };
  }

  if (amountDue.eq(0)) {
    const label = cart.credits.length > 0 ? 'Complete exchange' : 'Complete sale';
    return <Button {...getButtonProps(label, {})} icon="check" style={styles.mainButton} />;
  }
  const suggestions = suggestCashAmounts(amountDue);
  return (
    <>
      {suggestions.length > 0 && (
        <Text variant="overline" color="textSecondary" style={styles.suggestionsLabel}>
          Cash given
        </Text>
      )}
      <View style={styles.suggestions}>
        {suggestions.map(paidCash => (
          <Button
            key={paidCash}
            {...getButtonProps(formatAmount(paidCash), {paidCash})}
            variant="tonal"
            style={styles.suggestion}
          />
        ))}
      </View>
      <Columns>
        <Button
          {...getButtonProps('Exact cash', {paidCash: amountDue})}
          icon="payments"
          style={styles.mainButton}
        />
        <Button
          {...getButtonProps('Card', {paidCard: amountDue})}
          icon="credit-card"
          style={styles.mainButton}
        />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  amountDue: {flexGrow: 1, justifyContent: 'center'},
  suggestionsLabel: {marginBottom: -SPACING.xs},
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  suggestion: {flexGrow: 1, flexBasis: '40%'},
  lastRow: {minHeight: SIZES.control},
  mainButton: {minHeight: 68},
});
