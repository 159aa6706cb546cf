import {useState} from 'react';

import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {Screen} from '../../../components/common/Screen';
import {Button, SearchField} from '../../../components/ui';
import {hasItems, usePagedQuery} from '../../../hooks/useApiQuery';
import {useCategoryTree} from '../../../hooks/useCategoryTree';
import {useSearch} from '../../../hooks/useSearch';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {ARCHIVED_FILTER, CategoryFilter} from '../components/CategoryFilter';
import {ProductSummaryRow} from '../components/ProductSummaryRow';

function describeEmptyResult(search: string | undefined, archived: boolean): string {
  if (search) {
    return `Nothing here matches “${search}”. Try a name, size, SKU or barcode.`;
  }
  return archived
    ? 'Products that you archive are kept here.'
    : 'This category has no products yet.';
}

export function ProductListScreen({navigation}: ScreenProps<'Products'>) {
  const {search, searchFieldProps} = useSearch();
  const [filter, setFilter] = useState('');
  const {nodes} = useCategoryTree();
  const archived = filter === ARCHIVED_FILTER;
  const categoryId = filter && !archived ? filter : undefined;
  const query = usePagedQuery('listProducts', [{search, categoryId, archived}]);
  const isFiltered = Boolean(search ?? filter);
  const hasProducts = hasItems(query);
  const addAction = {label: 'Add a product', onPress: () => navigation.navigate('ProductForm')};

  return (
    <Screen
      title="Products"
      isScrollable={false}
      actions={[
        {icon: 'category', label: 'Categories', onPress: () => navigation.navigate('Categories')},
      ]}
      toolbar={
        <>
          <SearchField label="Search products" {...searchFieldProps} />
          <CategoryFilter value={filter} onChange={setFilter} />
        </>
      }
      footer={(hasProducts || isFiltered) && <Button icon="add" {...addAction} />}>
      <PagedList
        key={filter}
        query={query}
        getKey={product => product.id}
        renderItem={product => (
          <ProductSummaryRow
            product={product}
            categoryName={nodes.find(node => node.id === product.categoryId)?.name}
          />
        )}
        empty={
          isFiltered ? (
            <EmptyState
              icon="search-off"
              title="No products match"
              message={describeEmptyResult(search, archived)}
            />
          ) : (
            <EmptyState
              icon="sell"
              title="No products yet"
              message="Add what you sell. Each size and colour gets its own price, barcode and stock."
              action={addAction}
            />
          )
        }
      />
    </Screen>
  );
}
