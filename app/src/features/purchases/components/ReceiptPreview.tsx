import {previewReceipt, type StockValuation, type VariantStock} from '@plumtill/domain';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {type LineStore, toCostedQty} from '../../../components/common/lineEditor';
import {Text} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {formatPercent, formatQty} from '../../../utils/formatNumber';
import {createThemedStyles, RADIUS, SPACING} from '../../../utils/theme';

/** One variant's figures before and after the receipt. All its lines apply as one step. */
export function ReceiptPreview({store, stock}: {store: LineStore; stock: VariantStock}) {
  const styles = useStyles();
  const format = useBranchFormat();
  const lines = useStore(
    store,
    useShallow(state =>
      [...state.linesByKey.values()].filter(line => line.variant.variantId === stock.variantId),
    ),
  );
  const {before, after} = previewReceipt(stock, lines.map(toCostedQty));
  const formatters: Record<string, (valuation: StockValuation) => string> = {
    Stock: ({warehouseQty}) => formatQty(warehouseQty),
    'Average cost': ({avgCost}) => format.formatCost(avgCost),
    Margin: ({marginPct}) => (marginPct ? formatPercent(marginPct) : '–'),
  };
  return (
    <View style={styles.row}>
      {Object.entries(formatters).map(([label, formatValue]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatValue(before)} to ${formatValue(after)}`}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatValue(before)} → <Text variant="label">{formatValue(after)}</Text>
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: SPACING.sm,
      paddingHorizontal: SPACING.sm,
      paddingVertical: 6,
      borderRadius: RADIUS.small,
      backgroundColor: colors.page,
    },
  }),
);
