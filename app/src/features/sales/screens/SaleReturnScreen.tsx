import type {SaleReturn} from '@plumtill/domain';

import {QueryScreen} from '../../../components/common/QueryScreen';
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
      {sale => (
        <ReturnForm title={TITLE} sale={sale} onRefund={openReceipt} onExchange={openExchange} />
      )}
    </QueryScreen>
  );
}
