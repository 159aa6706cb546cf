import type {Product} from '@plumtill/domain';
import {StyleSheet, View} from 'react-native';

import {RemovalActions} from '../../../components/common/RemovalActions';
import {useApi} from '../../../services/appServices';
import {useCatalog} from '../../../services/catalog/hooks';
import {SPACING} from '../../../utils/theme';

export function ProductRemoval({product, onSuccess}: {product: Product; onSuccess: () => void}) {
  const api = useApi();
  const catalog = useCatalog();
  const refreshCatalog = () => catalog.refreshProduct(product.id);
  return (
    <View style={styles.container}>
      <RemovalActions
        record={product}
        archiveMessage="It leaves the till and can't be purchased. Its stock and sales are kept, and you can restore it."
        setArchived={archived => api.updateProduct(product.id, {archived}).then(refreshCatalog)}
        deleteRecord={() => api.deleteProduct(product.id).then(refreshCatalog)}
        isDeletable={product.trackStock}
        onSuccess={onSuccess}
      />
    </View>
  );
}

const styles = StyleSheet.create({container: {paddingVertical: SPACING.md}});
