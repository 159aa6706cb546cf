import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {ARCHIVED_STATUS} from '../../../components/common/RemovalActions';
import {Icon, IconButton, ListRow} from '../../../components/ui';
import type {CategoryNode} from '../../../hooks/useCategoryTree';
import {SPACING} from '../../../utils/theme';

const MAX_INDENT_LEVEL = 4;

export function CategoryTreeRow({node}: {node: CategoryNode}) {
  const navigation = useNavigation();
  const depth = node.path.length - 1;
  const indent = depth === 0 ? 0 : SPACING.xl * Math.min(depth, MAX_INDENT_LEVEL) - SPACING.xs;
  return (
    <View style={[styles.row, {paddingLeft: indent}]}>
      <View style={styles.name}>
        <ListRow
          aria-label={node.archived ? `${node.name}, archived` : node.name}
          title={node.name}
          icon={depth === 0 ? 'category' : undefined}
          tone={node.archived ? 'neutral' : 'brand'}
          leading={<Icon name="subdirectory-arrow-right" size={20} />}
          status={node.archived ? ARCHIVED_STATUS : undefined}
          trailing={false}
          onPress={() => navigation.navigate('CategoryForm', {categoryId: node.id})}
        />
      </View>
      {!node.archived && (
        <IconButton
          icon="add"
          label={`Add a subcategory to ${node.name}`}
          onPress={() => navigation.navigate('CategoryForm', {parentId: node.id})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm},
  name: {flex: 1},
});
