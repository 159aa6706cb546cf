import {canViewAllSales, type OnlineOrder} from '@plumtill/domain';

import {QueryScreen} from '../../../components/common/QueryScreen';
import {Screen} from '../../../components/common/Screen';
import {Button, Notice} from '../../../components/ui';
import {useApiQuery} from '../../../hooks/useApiQuery';
import {type ScreenProps, useCanOpen} from '../../../navigation/screenDefinition';
import {useMember} from '../../../store/sessionStore';
import {OnlineOrderActions} from '../components/OnlineOrderActions';
import {OnlineOrderLines} from '../components/OnlineOrderLines';
import {OnlineOrderSummary} from '../components/OnlineOrderSummary';
import {isBlockedBySku} from '../orderStatus';

export function OnlineOrderScreen({navigation, route}: ScreenProps<'OnlineOrderDetail'>) {
  const canOpen = useCanOpen();
  const canViewSale = canViewAllSales(useMember());
  const query = useApiQuery('getOnlineOrder', [route.params.orderId]);

  function renderFooter(order: OnlineOrder) {
    const {saleId} = order;
    if (saleId) {
      const openSale = () => navigation.navigate('SaleDetail', {saleId});
      return (
        canViewSale && (
          <Button label="View sale" icon="receipt-long" variant="outlined" onPress={openSale} />
        )
      );
    }
    return order.status !== 'rejected' && <OnlineOrderActions order={order} />;
  }

  return (
    <QueryScreen title="Online order" query={query}>
      {order => (
        <Screen title="Online order" footer={renderFooter(order)} onRefresh={query.refetch}>
          <OnlineOrderSummary order={order} />
          {isBlockedBySku(order) && (
            <Notice
              tone="warning"
              title="Unmatched SKU"
              message="The order has a SKU that none of your products has. Give a product that SKU, or reject the order.">
              {canOpen('Products') && (
                <Button
                  label="Open products"
                  variant="outlined"
                  isCompact
                  onPress={() => navigation.navigate('Products')}
                />
              )}
            </Notice>
          )}
          {order.status === 'accepted' && (
            <Notice message="The goods are reserved. Fulfil the order when they leave the shop." />
          )}
          {order.rejectReason !== null && (
            <Notice tone="danger" title="Why it was rejected" message={order.rejectReason} />
          )}
          <OnlineOrderLines order={order} />
        </Screen>
      )}
    </QueryScreen>
  );
}
