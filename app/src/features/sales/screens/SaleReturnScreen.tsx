import type {SaleReturn} from '@plumtill/domain';

import {EmptyState} from '../../../components/common/EmptyState';
import {QueryScreen} from '../../../components/common/QueryScreen';
import {Screen} from '../../../components/common/Screen';
import {useApiQuery, useUpdateQueryData} from '../../../hooks/useApiQuery';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useCartStore} from '../../../store/cartStore';
import {ReturnForm} from '../components/ReturnForm';

const TITLE = 'Return or exchange';

export function SaleReturnScreen({navigation, route}: ScreenProps<'SaleReturn'>) {
  const {saleId} = route.params;
  const query = useApiQuery('getSale', [saleId]);
  const {startExchange} = useCartStore();
  const updateSale = useUpdateQueryData('getSale', [saleId]);

  // The cashier must see what to pay even if the connection drops right after the return.
  function openReceipt(saleReturn: SaleReturn) {
    updateSale(sale => ({
      ...sale,
      returns: [...sale.returns.filter(({id}) => id !== saleReturn.id), saleReturn],
    }));
    navigation.replace('ReturnReceipt', {saleId, returnId: saleReturn.id, purpose: 'payout'});
  }

  function openExchange(saleReturn: SaleReturn) {
    void startExchange(saleReturn);
    navigation.popTo('Tabs', {screen: 'Sell'});
  }

  return (
    <QueryScreen title={TITLE} query={query}>
      {sale =>
        sale.status === 'returned' ? (
          <Screen title={TITLE}>
            <EmptyState
              icon="undo"
              title="Nothing left to return"
              message={`Every item of sale #${sale.number} has been refunded.`}
              action={{
                label: 'See the sale',
                onPress: () => navigation.popTo('SaleDetail', {saleId}),
              }}
            />
          </Screen>
        ) : (
          <ReturnForm title={TITLE} sale={sale} onRefund={openReceipt} onExchange={openExchange} />
        )
      }
    </QueryScreen>
  );
}
