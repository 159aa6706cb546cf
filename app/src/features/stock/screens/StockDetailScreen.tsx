import {formatVariantName, type StockLevel} from '@plumtill/domain';
import {useState} from 'react';

import {DocumentCard} from '../../../components/common/DocumentCard';
import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {QueryScreen} from '../../../components/common/QueryScreen';
import {Screen} from '../../../components/common/Screen';
import {Button, Divider, ListCard, ListRow, Section, ValueRow} from '../../../components/ui';
import {useApiQuery, usePagedQuery} from '../../../hooks/useApiQuery';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {usePermission} from '../../../store/sessionStore';
import {formatQty} from '../../../utils/formatNumber';
import {AdjustStockSheet} from '../components/AdjustStockSheet';
import {StockMoveRow} from '../components/StockMoveRow';
import {getStockStatus} from '../getStockStatus';

const TITLE = 'Stock';

type Props = ScreenProps<'StockDetail'>;

export function StockDetailScreen({navigation, route}: Props) {
  const {warehouseId, variantId} = route.params;
  return (
    <QueryScreen title={TITLE} query={useApiQuery('listStock', [{warehouseId, variantId}])}>
      {({items: [level]}) =>
        level ? (
          <StockDetail level={level} navigation={navigation} />
        ) : (
          <Screen title={TITLE}>
            <EmptyState
              icon="inventory-2"
              title="Never stocked here"
              message="Stock arrives with a purchase, a transfer or a stock count."
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

function StockDetail({level, navigation}: {level: StockLevel} & Pick<Props, 'navigation'>) {
  const {warehouseId, variantId, branchId, qty, reservedQty} = level;
  const format = useBranchFormat(branchId);
  const canAdjust = usePermission('adjust_stock');
  const avgCost = useApiQuery('getVariant', [variantId]).data?.avgCost;
  const movesQuery = usePagedQuery('listStockMoves', [{warehouseId, variantId}]);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const variantName = formatVariantName(level);
  return (
    <Screen
      title={TITLE}
      subtitle={level.warehouseName}
      isScrollable={false}
      footer={
        canAdjust && (
          <Button label="Adjust stock" icon="tune" onPress={() => setIsAdjusting(true)} />
        )
      }>
      <PagedList
        query={movesQuery}
        getKey={move => move.id}
        renderItem={move => <StockMoveRow move={move} branchId={branchId} />}
        header={
          <>
            <DocumentCard label={level.sku} title={variantName} status={getStockStatus(level)}>
              <Divider />
              <ValueRow isTotal label="In stock" value={formatQty(qty)} />
              <ValueRow label="Reserved for orders" value={formatQty(reservedQty)} />
              <ValueRow label="Available" value={formatQty(Math.max(qty - reservedQty, 0))} />
              <ValueRow label="Low-stock level" value={formatQty(level.lowStockLevel)} />
            </DocumentCard>
            {avgCost !== undefined && (
              <ListCard>
                <ListRow
                  icon="history"
                  title="Average cost"
                  value={format.formatCost(avgCost)}
                  onPress={() => navigation.navigate('CostHistory', {variantId})}
                />
              </ListCard>
            )}
            <Section title="Moves" />
          </>
        }
      />
      {isAdjusting && (
        <AdjustStockSheet
          {...{warehouseId, variantId, variantName}}
          currentQty={qty}
          onClose={() => setIsAdjusting(false)}
        />
      )}
    </Screen>
  );
}
