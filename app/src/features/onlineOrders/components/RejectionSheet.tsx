import {type OnlineOrder, rejectOrderSchema} from '@plumtill/domain';

import {FormSheet, FormTextField, useApiForm} from '../../../components/form';
import {useApi} from '../../../services/appServices';

export function RejectionSheet({order, onClose}: {order: OnlineOrder; onClose: () => void}) {
  const api = useApi();
  const form = useApiForm({
    schema: rejectOrderSchema,
    defaultValues: {reason: ''},
    request: input => api.rejectOnlineOrder(order.id, input),
    successMessage: 'Order rejected',
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={`Reject order ${order.externalId}?`}
      submitLabel="Reject order"
      isDestructive
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        kind="multiline"
        hint="Tell the customer and refund them through your online store."
        autoFocus
      />
    </FormSheet>
  );
}
