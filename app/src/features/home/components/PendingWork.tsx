import type {Home} from '@plumtill/domain';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {FigureCard} from '../../../components/ui';
import {useCanOpen} from '../../../navigation/screenDefinition';
import {formatQty} from '../../../utils/formatNumber';
import {SPACING} from '../../../utils/theme';

const FIGURES = [
  {
    field: 'pendingOrderCount',
    route: 'OnlineOrders',
    label: 'Open orders',
    icon: 'shopping-bag',
    tone: 'info',
  },
  {
    field: 'lowStockCount',
    route: 'Stock',
    label: 'Low stock',
    icon: 'inventory-2',
    tone: 'warning',
  },
  {
    field: 'pendingTransferCount',
    route: 'Transfers',
    label: 'Open transfers',
    icon: 'swap-horiz',
    tone: 'info',
  },
  {
    field: 'reviewSaleCount',
    route: 'SaleReviews',
    label: 'Sales to review',
    icon: 'flag',
    tone: 'warning',
  },
] as const;

export function PendingWork({home}: {home: Home}) {
  const navigation = useNavigation();
  const canOpen = useCanOpen();
  return (
    <View style={styles.grid}>
      {FIGURES.map(({field, route, tone, ...cardProps}) => {
        const count = home[field];
        return count === null || !canOpen(route) ? null : (
          <View key={field} style={styles.cell}>
            <FigureCard
              {...cardProps}
              value={formatQty(count)}
              tone={count > 0 ? tone : 'neutral'}
              onPress={() =>
                route === 'Stock'
                  ? navigation.navigate(route, {filter: 'low'})
                  : navigation.navigate(route)
              }
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  cell: {flexGrow: 1, flexBasis: 150},
});
