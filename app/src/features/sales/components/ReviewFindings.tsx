import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Button, Notice} from '../../../components/ui';
import {useBranch} from '../../../hooks/useBranch';
import {useCanOpen} from '../../../navigation/screenDefinition';
import {SPACING} from '../../../utils/theme';
import {type FlaggedSale, listConflictingVariantIds, listFindings} from '../reviewFindings';

/** What happened to a flagged sale, and what a reviewer can do about it. */
export function ReviewFindings({sale, onReview}: {sale: FlaggedSale; onReview: () => void}) {
  const navigation = useNavigation();
  const canOpen = useCanOpen();
  const {currency} = useBranch(sale.branchId);
  const variantIds = listConflictingVariantIds(sale).join();
  return (
    <>
      {listFindings(sale, currency).map(finding => (
        <Notice key={finding.title} tone={sale.needsReview ? 'warning' : 'neutral'} {...finding} />
      ))}
      {sale.needsReview && canOpen('SaleReviews') && (
        <View style={styles.actions}>
          {sale.reviewReasons.includes('stock_conflict') && canOpen('StockCount') && (
            <Button
              label="Count stock"
              variant="tonal"
              isCompact
              disabled={!variantIds}
              onPress={() =>
                navigation.navigate('StockCount', {warehouseId: sale.warehouseId, variantIds})
              }
              style={styles.button}
            />
          )}
          <Button
            label="Mark as reviewed"
            variant="outlined"
            isCompact
            onPress={onReview}
            style={styles.button}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1},
});
