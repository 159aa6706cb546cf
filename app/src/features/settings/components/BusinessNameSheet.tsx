import {updateBusinessSchema} from '@plumtill/domain';

import {FormSheet, FormTextField, useApiForm} from '../../../components/form';
import {useApi} from '../../../services/appServices';
import {useBusiness} from '../../../store/sessionStore';

export function BusinessNameSheet({onClose}: {onClose: () => void}) {
  const api = useApi();
  const form = useApiForm({
    schema: updateBusinessSchema,
    defaultValues: {name: useBusiness().name},
    request: input => api.updateBusiness(input),
    successMessage: 'Business name saved',
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} title="Rename your business" submitLabel="Save name" onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label="Business name"
        icon="storefront"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
