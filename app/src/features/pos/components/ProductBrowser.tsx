import {useNavigation} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {memo, useCallback, useDeferredValue, useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {EmptyState} from '../../../components/common/EmptyState';
import {SCROLL_ANCHORING} from '../../../components/common/ItemList';
import {Spinner} from '../../../components/ui';
import {usePullToRefresh} from '../../../hooks/usePullToRefresh';
import {useCanOpen} from '../../../navigation/screenDefinition';
import type {CatalogProduct} from '../../../services/catalog/catalogTypes';
import {useCatalog, useCatalogProducts, useCatalogState} from '../../../services/catalog/hooks';
import {SPACING} from '../../../utils/theme';
import {useCartState, usePos, useViewState} from '../posContext';
import {CategoryTabs} from './CategoryTabs';
import {ProductTile, TILE_MARGIN} from './ProductTile';

const PAGE_SIZE = 60;
/** A keystroke replaces every rendered tile, so few are rendered beyond the visible ones. */
const DRAW_DISTANCE = 100;
/** Leaves room for the cart beside the tiles. */
const WINDOW_WIDTH_PER_COLUMN = 300;

const renderProduct = ({item}: {item: CatalogProduct}) => <ProductTile product={item} />;
const getProductKey = (product: CatalogProduct) => product.productId;

/** Keeps the chosen category while isHidden, so that the next sale starts in the same one. */
export const ProductBrowser = memo(function ProductBrowser({isHidden}: {isHidden: boolean}) {
  const {setSearch} = usePos();
  const search = useViewState(state => state.search.trim());
  const categories = useCatalogState(state => state.categories);
  const [chosenId, setChosenId] = useState('');
  // A search covers every category.
  const categoryId = !search && categories.some(({id}) => id === chosenId) ? chosenId : '';

  const selectCategory = useCallback(
    (id: string) => {
      setChosenId(id);
      setSearch('');
    },
    [setSearch],
  );
  // The scan that starts the next sale shows its total before the tiles mount.
  const wasHidden = useDeferredValue(isHidden);

  return isHidden || wasHidden ? null : (
    <>
      {categories.length > 0 && (
        <CategoryTabs categories={categories} categoryId={categoryId} onChange={selectCategory} />
      )}
      <ProductTiles categoryId={categoryId} search={search} />
    </>
  );
});

/** An exchange is mostly for another size or colour, so the returned products come first. */
function useExchangeOrder(products: CatalogProduct[]): CatalogProduct[] {
  const catalog = useCatalog();
  const credits = useCartState(state => state.cart.credits);
  return useMemo(() => {
    const returnedProducts = credits
      .flatMap(credit => credit.variantIds)
      .flatMap(variantId => catalog.getVariant(variantId) ?? [])
      .flatMap(({productId}) => catalog.getProduct(productId) ?? []);
    return [...new Set([...returnedProducts, ...products])];
  }, [catalog, credits, products]);
}

function ProductTiles({categoryId, search}: {categoryId: string; search: string}) {
  const catalog = useCatalog();
  const listRef = useRef<FlashListRef<CatalogProduct>>(null);
  const columnCount = Math.max(
    2,
    Math.floor(useWindowDimensions().width / WINDOW_WIDTH_PER_COLUMN),
  );
  const filterKey = `${categoryId}:${search}`;
  const [paging, setPaging] = useState({filterKey, limit: PAGE_SIZE});
  const limit = paging.filterKey === filterKey ? paging.limit : PAGE_SIZE;
  const {products, hasMore} = useCatalogProducts({categoryId, search, limit});
  const browsedProducts = useExchangeOrder(products);
  const refreshProps = usePullToRefresh(catalog.refresh);
  useEffect(() => listRef.current?.scrollToTop({animated: false}), [filterKey]);

  return (
    <View style={styles.fill}>
      <FlashList
        ref={listRef}
        data={search ? products : browsedProducts}
        numColumns={columnCount}
        keyExtractor={getProductKey}
        renderItem={renderProduct}
        drawDistance={DRAW_DISTANCE}
        ListEmptyComponent={<NoProducts hasSearch={search !== ''} />}
        onEndReached={() => hasMore && setPaging({filterKey, limit: limit * 2})}
        {...refreshProps}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

function NoProducts({hasSearch}: {hasSearch: boolean}) {
  const navigation = useNavigation();
  const catalog = useCatalog();
  const status = useCatalogState(state => state.status);
  const canAddProduct = useCanOpen()('ProductForm');

  if (status === 'loading') {
    return <Spinner />;
  }
  if (status === 'unavailable') {
    return (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title="Couldn't load your products"
        message="Connect once to download them. After that the till works offline."
        action={{label: 'Try again', onPress: () => void catalog.refresh()}}
      />
    );
  }
  if (hasSearch) {
    return (
      <EmptyState
        icon="search-off"
        title="No products match"
        message="Try fewer words, a SKU or a barcode."
      />
    );
  }
  return (
    <EmptyState
      icon="inventory-2"
      title="Nothing to sell yet"
      message={
        canAddProduct ? 'Products appear here as you add them.' : 'Ask a manager to add products.'
      }
      action={
        canAddProduct && {label: 'Add a product', onPress: () => navigation.navigate('ProductForm')}
      }
    />
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {paddingHorizontal: SPACING.lg - TILE_MARGIN, paddingBottom: SPACING.sm},
});
