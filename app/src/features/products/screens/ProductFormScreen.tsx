import {QueryScreen} from '../../../components/common/QueryScreen';
import {useApiQuery} from '../../../hooks/useApiQuery';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {ProductForm} from '../components/ProductForm';

export function ProductFormScreen({route}: ScreenProps<'ProductForm'>) {
  const {productId = '', barcode} = route.params ?? {};
  const query = useApiQuery('getProduct', [productId], {enabled: Boolean(productId)});
  return productId ? (
    <QueryScreen title="Edit product" query={query}>
      {product => <ProductForm key={product.id} product={product} />}
    </QueryScreen>
  ) : (
    <ProductForm initialBarcode={barcode} />
  );
}
