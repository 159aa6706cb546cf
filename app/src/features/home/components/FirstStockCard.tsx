import {useNavigation} from '@react-navigation/native';

import {Button, Card, Columns, Text} from '../../../components/ui';
import {useApiQuery} from '../../../hooks/useApiQuery';
import {useCatalogState} from '../../../services/catalog/hooks';

/** The step between the checklist and the first sale: a branch has products, but none to sell. */
export function FirstStockCard({branchId}: {branchId: string}) {
  const navigation = useNavigation();
  const hasProducts = useCatalogState(state => state.variantCount > 0);
  const stockQuery = useApiQuery('listStock', [{branchId, limit: 1}], {enabled: hasProducts});
  const hasNoStock = hasProducts && stockQuery.data?.items.length === 0;
  // A cafeteria may sell without ever tracking stock.
  const saleQuery = useApiQuery('listSales', [{branchId, limit: 1}], {enabled: hasNoStock});

  if (!hasNoStock || saleQuery.data?.items.length !== 0) {
    return null;
  }
  return (
    <Card title="Add your stock">
      <Text color="textSecondary">
        The till sells only what is in stock. Count what you already have, or record a delivery.
      </Text>
      <Columns>
        <Button
          label="Count stock"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('StockCount')}
        />
        <Button
          label="Record delivery"
          isCompact
          onPress={() => navigation.navigate('PurchaseForm')}
        />
      </Columns>
    </Card>
  );
}
