import type {ProductSummary} from '@plumtill/domain';
import {useNavigation} from '@react-navigation/native';

import {ARCHIVED_STATUS} from '../../../components/common/RemovalActions';
import {Initials, ListCard, ListRow} from '../../../components/ui';
import {useCategoryColor} from '../../../hooks/useCategoryColor';
import {formatAmount, formatCount} from '../../../utils/formatNumber';
import {useHomeCurrency} from '../../../hooks/useHomeCurrency';

interface ProductSummaryRowProps {
  product: ProductSummary;
  categoryName: string | undefined;
}

export function ProductSummaryRow({product, categoryName}: ProductSummaryRowProps) {
  const navigation = useNavigation();
  const homeCurrency = useHomeCurrency();
  const color = useCategoryColor(product.categoryId);
  const {minPrice, maxPrice, variantCount, archived} = product;
  const currency = product.currency ?? homeCurrency;
  const details = [
    categoryName,
    product.attributes.length > 0 && formatCount(variantCount, 'variant'),
  ];
  return (
    <ListCard>
      <ListRow
        leading={<Initials name={product.name} color={color} />}
        trailing={false}
        title={product.name}
        subtitle={details.filter(Boolean).join(' · ')}
        status={archived ? ARCHIVED_STATUS : undefined}
        value={formatAmount(minPrice, currency)}
        valueCaption={minPrice === maxPrice ? undefined : `to ${formatAmount(maxPrice, currency)}`}
        onPress={() => navigation.navigate('ProductForm', {productId: product.id})}
      />
    </ListCard>
  );
}
