import type {OnlineOrder} from '@plumtill/domain';
import {useState} from 'react';

import {Button, Columns} from '../../../components/ui';
import {useApiAction} from '../../../hooks/useApiAction';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {useApi} from '../../../services/appServices';
import {RejectionSheet} from './RejectionSheet';

/** order is new or accepted. */
export function OnlineOrderActions({order}: {order: OnlineOrder}) {
  const api = useApi();
  const format = useBranchFormat(order.branchId);
  const [isRejecting, setIsRejecting] = useState(false);
  const acceptance = useApiAction({
    request: () => api.acceptOnlineOrder(order.id),
    successMessage: 'Order accepted and stock reserved',
  });
  // Its button replaces Accept, so without the question a double tap would record the sale.
  const fulfilment = useApiAction({
    request: () => api.fulfilOnlineOrder(order.id),
    confirmation: {
      title: `Fulfil order ${order.externalId}?`,
      message: `This records a sale of ${format.formatAmount(order.saleTotal)} and takes the goods out of stock.`,
      confirmLabel: 'Fulfil order',
    },
    successMessage: 'Order fulfilled',
  });
  const isNew = order.status === 'new';

  return (
    <>
      <Columns>
        <Button label="Reject" variant="outlined" onPress={() => setIsRejecting(true)} />
        <Button
          label={isNew ? 'Accept' : 'Fulfil'}
          disabled={order.unmatched}
          isLoading={acceptance.isPending || fulfilment.isPending}
          onPress={() => (isNew ? acceptance : fulfilment).run()}
        />
      </Columns>
      {isRejecting && <RejectionSheet order={order} onClose={() => setIsRejecting(false)} />}
    </>
  );
}
