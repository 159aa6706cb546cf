import {RecordFormScreen} from '../../../components/common/RecordFormScreen';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {ProductForm} from '../components/ProductForm';

export function ProductFormScreen({route}: ScreenProps<'ProductForm'>) {
  return (
    <RecordFormScreen title="Edit product" method="getProduct" recordId={route.params?.productId}>
      {product =>
        product ? (
          <ProductForm key={product.id} product={product} />
        ) : (
          <ProductForm initialBarcode={route.params?.barcode} />
        )
      }
    </RecordFormScreen>
  );
}
