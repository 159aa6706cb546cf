import {sumQty} from '@plumtill/domain';
import {StyleSheet, View} from 'react-native';

import {VariantNameLine} from '../../../components/common/VariantNameLine';
import {Button, Icon, Text} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {formatCount, formatQty} from '../../../utils/formatNumber';
import {createThemedStyles, SPACING, useIsWideLayout} from '../../../utils/theme';
import {useCartState, usePos} from '../posContext';
import {CartTotals} from './CartTotals';
import {ChangeNotice} from './ChangeNotice';

export function ChargeBar() {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const isCartShown = useCartState(state => state.step === 'cart');
  return (
    <View style={styles.bar}>
      <ChangeNotice />
      {isWideLayout ? <CartTotals /> : !isCartShown && <LastItem />}
      <View style={styles.row}>
        {!isWideLayout && <StepButton isCartShown={isCartShown} />}
        <ChargeButton />
      </View>
    </View>
  );
}

function LastItem() {
  const styles = useStyles();
  const {formatAmount} = useBranchFormat();
  const line = useCartState(state => state.cart.lines.at(-1));
  const isExchange = useCartState(state => state.cart.credits.length > 0);
  if (!line) {
    return (
      <View aria-live="polite" style={styles.row}>
        <Icon name="qr-code-scanner" size={16} />
        <Text variant="detail" color="textSecondary" style={styles.fill}>
          {isExchange ? 'Scan or tap the replacement' : 'Scan or tap a product to start'}
        </Text>
      </View>
    );
  }
  return (
    <View testID="last-item" aria-live="polite" style={styles.row}>
      <Icon name="check-circle" size={16} color="success" />
      <VariantNameLine
        productName={`${formatQty(line.qty)} × ${line.productName}`}
        attrs={line.attrs}
        textVariant="label"
      />
      <Text variant="detail" color="textSecondary" isTabular>
        {formatAmount(line.unitPrice)}
        {line.qty > 1 && ' each'}
      </Text>
    </View>
  );
}

function StepButton({isCartShown}: {isCartShown: boolean}) {
  const styles = useStyles();
  const {showStep} = usePos();
  const itemCount = useCartState(state => sumQty(state.cart.lines));
  const itemsLabel = formatCount(itemCount, 'item');
  return (
    <Button
      variant="tonal"
      icon={isCartShown ? 'grid-view' : 'shopping-cart'}
      label={isCartShown ? 'Products' : itemsLabel}
      aria-label={isCartShown ? undefined : `Cart, ${itemsLabel}`}
      disabled={itemCount === 0}
      onPress={() => showStep(isCartShown ? 'products' : 'cart')}
      style={styles.stepButton}
    />
  );
}

function ChargeButton() {
  const styles = useStyles();
  const {startPayment} = usePos();
  const {formatAmount} = useBranchFormat();
  const {lines, amountDue, payback} = useCartState(state => state.pricedCart);
  const hasPayback = lines.length > 0 && payback.gt(0);
  return (
    <Button
      label={hasPayback ? `Pay back ${formatAmount(payback)}` : `Charge ${formatAmount(amountDue)}`}
      disabled={lines.length === 0}
      onPress={startPayment}
      style={styles.fill}
    />
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    bar: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
    fill: {flex: 1},
    stepButton: {minWidth: 124},
  }),
);
