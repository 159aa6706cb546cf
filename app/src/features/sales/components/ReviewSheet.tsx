import {reviewSaleSchema} from '@plumtill/domain';

import {FormSheet, FormTextField, useApiForm} from '../../../components/form';
import {useApi} from '../../../services/appServices';
import type {FlaggedSale} from '../reviewFindings';

export function ReviewSheet({sale, onClose}: {sale: FlaggedSale; onClose: () => void}) {
  const api = useApi();
  const form = useApiForm({
    schema: reviewSaleSchema,
    defaultValues: {note: ''},
    request: input => api.reviewSale(sale.id, input),
    successMessage: `Sale #${sale.number} reviewed`,
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={`Review sale #${sale.number}`}
      submitLabel="Mark as reviewed"
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="note"
        label="Note (optional)"
        kind="multiline"
        placeholder="What did you find?"
      />
    </FormSheet>
  );
}
