import {formatVariantName} from '@plumtill/domain';

import {useApiAction} from '../../../hooks/useApiAction';
import {useApi} from '../../../services/appServices';
import type {CatalogVariant} from '../../../services/catalog/catalogTypes';
import {useCatalog, useVariantSearch} from '../../../services/catalog/hooks';
import {ListRow} from '../../ui';
import {CatalogSearchSheet, useCatalogSearch} from './CatalogSearchSheet';

export function AttachCodeSheet({code, onClose}: {code: string; onClose: () => void}) {
  const api = useApi();
  const catalog = useCatalog();
  const query = useCatalogSearch();
  const attachment = useApiAction({
    request: ({variantId}: CatalogVariant) => api.updateVariant(variantId, {barcode: code}),
    confirmation: variant =>
      variant.barcode === null
        ? undefined
        : {
            title: 'Replace its barcode?',
            message: `${formatVariantName(variant)} has the barcode ${variant.barcode}, which will stop scanning.`,
            confirmLabel: 'Replace',
            isDestructive: true,
          },
    successMessage: 'Barcode saved',
    onSuccess: ({id}) => {
      onClose();
      void catalog.refreshVariants([id]);
    },
  });
  return (
    <CatalogSearchSheet
      title="Attach barcode"
      subtitle={`Which item has ${code}?`}
      onClose={onClose}
      query={query}
      items={useVariantSearch(query.search, query.limit)}
      getKey={variant => variant.variantId}
      renderItem={variant => (
        <ListRow
          title={formatVariantName(variant)}
          subtitle={`${variant.sku} · ${variant.barcode ?? 'No barcode'}`}
          onPress={() => attachment.run(variant)}
        />
      )}
    />
  );
}
