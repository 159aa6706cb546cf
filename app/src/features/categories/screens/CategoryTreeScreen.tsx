import {EmptyState} from '../../../components/common/EmptyState';
import {ItemList} from '../../../components/common/ItemList';
import {QueryState} from '../../../components/common/QueryState';
import {Screen} from '../../../components/common/Screen';
import {Button, ListCard} from '../../../components/ui';
import {useCategoryTree} from '../../../hooks/useCategoryTree';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {CategoryTreeRow} from '../components/CategoryTreeRow';

export function CategoryTreeScreen({navigation}: ScreenProps<'Categories'>) {
  const {query, nodes} = useCategoryTree();
  const addAction = {label: 'Add a category', onPress: () => navigation.navigate('CategoryForm')};
  const emptyState = (
    <EmptyState
      icon="category"
      title="No categories yet"
      message="Categories such as Shirts or Hot drinks become tabs at the till, so products are quick to find."
      action={addAction}
    />
  );
  return (
    <Screen
      title="Categories"
      isScrollable={false}
      footer={nodes.length > 0 && <Button icon="add" {...addAction} />}>
      <ItemList
        items={nodes.filter(node => node.parentId === null)}
        getKey={root => root.id}
        onRefresh={query.refetch}
        empty={<QueryState query={query}>{() => emptyState}</QueryState>}
        renderItem={root => (
          <ListCard>
            {nodes
              .filter(node => node.path[0]?.id === root.id)
              .map(node => (
                <CategoryTreeRow key={node.id} node={node} />
              ))}
          </ListCard>
        )}
      />
    </Screen>
  );
}
