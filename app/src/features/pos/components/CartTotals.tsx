import {sumQty} from '@plumtill/domain';
import {StyleSheet, View} from 'react-native';

import {ValueRow} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {formatCount, formatPercent} from '../../../utils/formatNumber';
import {SPACING} from '../../../utils/theme';
import {useCartState} from '../posContext';

export function CartTotals() {
  const {formatAmount, formatDeduction} = useBranchFormat();
  const {lines, subtotal, discount, tax, total, credit} = useCartState(state => state.pricedCart);
  const taxRatePct = useCartState(state => state.cart.taxRatePct);
  return (
    <View style={styles.totals}>
      <ValueRow label={formatCount(sumQty(lines), 'item')} value={formatAmount(subtotal)} />
      {discount.gt(0) && (
        <ValueRow label="Discount" value={formatDeduction(discount)} valueColor="success" />
      )}
      <ValueRow label={`Tax ${formatPercent(taxRatePct)}`} value={formatAmount(tax)} />
      <ValueRow label="Total" value={formatAmount(total)} isTotal />
      {credit.gt(0) && (
        <ValueRow label="Returned goods" value={formatDeduction(credit)} valueColor="success" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({totals: {gap: SPACING.xs}});
