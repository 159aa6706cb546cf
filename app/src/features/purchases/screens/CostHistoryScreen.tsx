import {formatVariantName} from '@plumtill/domain';

import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {Screen} from '../../../components/common/Screen';
import {Columns, FigureCard, Text} from '../../../components/ui';
import {useApiQuery, usePagedQuery} from '../../../hooks/useApiQuery';
import {useHomeCurrency} from '../../../hooks/useHomeCurrency';
import {type ScreenProps, useCanOpen} from '../../../navigation/screenDefinition';
import {formatCost} from '../../../utils/formatNumber';
import {CostChangeCard} from '../components/CostChangeCard';

export function CostHistoryScreen({navigation, route}: ScreenProps<'CostHistory'>) {
  const {variantId} = route.params;
  const canOpen = useCanOpen();
  const homeCurrency = useHomeCurrency();
  const variant = useApiQuery('getVariant', [variantId]).data;
  const product = useApiQuery('getProduct', [variant?.productId ?? ''], {
    enabled: Boolean(variant),
  }).data;
  const currency = product?.currency ?? homeCurrency;
  const query = usePagedQuery('listCostHistory', [variantId, {}]);
  return (
    <Screen
      title="Cost history"

      isScrollable={false}>
      <PagedList
        query={query}
        getKey={record => record.id}
        renderItem={record => <CostChangeCard record={record} currency={currency} />}
        header={
          variant?.avgCost !== undefined && (
            <>
              <Text role="heading" aria-level={2} variant="heading">
                {formatVariantName(variant)}
              </Text>
              <Columns>
                <FigureCard label="Average cost" value={formatCost(variant.avgCost, currency)} />
                <FigureCard
                  label="Last paid"
                  value={variant.lastCost ? formatCost(variant.lastCost, currency) : '–'}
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
