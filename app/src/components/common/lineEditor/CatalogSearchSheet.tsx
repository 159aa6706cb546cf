import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {useCanOpen} from '../../../navigation/screenDefinition';
import {useCatalog, useCatalogState} from '../../../services/catalog/hooks';
import {SPACING} from '../../../utils/theme';
import {ListCard, SearchField, Sheet, type SheetProps, Spinner} from '../../ui';
import {EmptyState} from '../EmptyState';
import {ItemList, type ItemListProps} from '../ItemList';

const PAGE_SIZE = 30;

export function useCatalogSearch() {
  const [query, setQuery] = useState({search: '', limit: PAGE_SIZE});
  return {
    ...query,
    setSearch: (search: string) => setQuery({search, limit: PAGE_SIZE}),
    raiseLimit: () => setQuery({...query, limit: query.limit + PAGE_SIZE}),
  };
}

interface CatalogSearchSheetProps<Item>
  extends
    Pick<SheetProps, 'title' | 'subtitle' | 'onClose'>,
    Pick<ItemListProps<Item>, 'items' | 'getKey' | 'renderItem'> {
  query: ReturnType<typeof useCatalogSearch>;
}

function NoProductsState({hasSearch, onLeave}: {hasSearch: boolean; onLeave: () => void}) {
  const navigation = useNavigation();
  const canOpen = useCanOpen();
  const catalog = useCatalog();
  const status = useCatalogState(state => state.status);

  function openProductForm() {
    onLeave();
    navigation.navigate('ProductForm');
  }

  if (status === 'loading') {
    return <Spinner />;
  }
  return status === 'unavailable' ? (
    <EmptyState
      icon="cloud-off"
      tone="warning"
      title="Couldn't load your products"
      message="Check the connection and try again."
      action={{label: 'Try again', onPress: () => void catalog.refresh()}}
    />
  ) : (
    <EmptyState
      icon={hasSearch ? 'search-off' : 'checkroom'}
      title={hasSearch ? 'No products match' : 'No products yet'}
      message="If it is new, add the product first. What you have entered so far is kept."
      action={canOpen('ProductForm') && {label: 'Add a product', onPress: openProductForm}}
    />
  );
}

export function CatalogSearchSheet<Item>({
  query,
  items,
  getKey,
  renderItem,
  ...sheetProps
}: CatalogSearchSheetProps<Item>) {
  return (
    <Sheet {...sheetProps} isScrollable={false}>
      <SearchField
        autoFocus
        label="Search name, SKU or barcode"
        value={query.search}
        onChangeText={query.setSearch}
        style={styles.search}
      />
      <ItemList
        items={items}
        getKey={getKey}
        renderItem={(item, index) => <ListCard>{renderItem(item, index)}</ListCard>}
        onEndReached={items.length >= query.limit ? query.raiseLimit : undefined}
        empty={<NoProductsState hasSearch={query.search !== ''} onLeave={sheetProps.onClose} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: SPACING.lg, marginVertical: SPACING.xs},
});
