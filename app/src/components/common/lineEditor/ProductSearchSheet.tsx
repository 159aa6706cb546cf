import type {CatalogProduct} from '../../../services/catalog/catalogTypes';
import {useCatalogProducts} from '../../../services/catalog/hooks';
import {formatCount} from '../../../utils/formatNumber';
import {ListRow} from '../../ui';
import {CatalogSearchSheet, useCatalogSearch} from './CatalogSearchSheet';

interface ProductSearchSheetProps {
  onSelect: (product: CatalogProduct) => void;
  onClose: () => void;
}

function describeProduct({trackStock, variants}: CatalogProduct): string | undefined {
  if (!trackStock) {
    return 'Not kept in stock';
  }
  return variants.length > 1 ? formatCount(variants.length, 'variant') : variants[0]?.sku;
}

export function ProductSearchSheet({onSelect, onClose}: ProductSearchSheetProps) {
  const query = useCatalogSearch();
  const {products} = useCatalogProducts(query);
  return (
    <CatalogSearchSheet
      onClose={onClose}
      title="Add items"
      query={query}
      items={products}
      getKey={product => product.productId}
      renderItem={product => (
        <ListRow
          title={product.productName}
          subtitle={describeProduct(product)}
          onPress={product.trackStock ? () => onSelect(product) : undefined}
        />
      )}
    />
  );
}
