import {formatVariantName} from '@plumtill/domain';

import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {Screen} from '../../../components/common/Screen';
import {Columns, FigureCard, Text} from '../../../components/ui';
import {useApiQuery, usePagedQuery} from '../../../hooks/useApiQuery';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {type ScreenProps, useCanOpen} from '../../../navigation/screenDefinition';
import {CostChangeCard} from '../components/CostChangeCard';

export function CostHistoryScreen({navigation, route}: ScreenProps<'CostHistory'>) {
  const {variantId} = route.params;
  const canOpen = useCanOpen();
  const format = useBranchFormat();
  const variant = useApiQuery('getVariant', [variantId]).data;
  const query = usePagedQuery('listCostHistory', [variantId, {}]);
  return (
    <Screen
      title="Cost history"
      subtitle={variant && formatVariantName(variant)}
      isScrollable={false}>
      <PagedList
        query={query}
        getKey={record => record.id}
        renderItem={record => <CostChangeCard record={record} />}
        header={
          variant?.avgCost !== undefined && (
            <>
              <Columns>
                <FigureCard label="Average cost" value={format.formatCost(variant.avgCost)} />
                <FigureCard
                  label="Last paid"
                  value={variant.lastCost ? format.formatCost(variant.lastCost) : '–'}
                />
              </Columns>
              <Text variant="caption" color="textSecondary">
                The average counts the stock in every warehouse and in transit. Newest change first.
              </Text>
            </>
          )
        }
        empty={
          <EmptyState
            icon="history"
            title="No changes yet"
            message="The cost is the one entered with the product. Each delivery, return and correction will be listed here."
            action={
              canOpen('PurchaseForm') && {
                label: 'Add a purchase',
                onPress: () => navigation.navigate('PurchaseForm'),
              }
            }
          />
        }
      />
    </Screen>
  );
}
