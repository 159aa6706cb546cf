import {View} from 'react-native';

import {FilterChips} from '../../../components/ui';
import {type CategoryNode, useCategoryTree} from '../../../hooks/useCategoryTree';

export const ARCHIVED_FILTER = 'archived';

interface CategoryFilterProps {
  /** A category id, ARCHIVED_FILTER, or "" for all products. */
  value: string;
  onChange: (value: string) => void;
}

function buildOptions(nodes: CategoryNode[]) {
  return nodes.filter(node => !node.archived).map(({id, name}) => ({value: id, label: name}));
}

/** The top-level categories, and under them the subcategories of the selected one. */
export function CategoryFilter({value, onChange}: CategoryFilterProps) {
  const {nodes} = useCategoryTree();
  const root = nodes.find(node => node.id === value)?.path[0];
  const subcategoryOptions = buildOptions(
    nodes.filter(node => node.parentId && node.path[0] === root),
  );
  return (
    <View>
      <FilterChips
        label="Show"
        value={root?.id ?? value}
        onChange={onChange}
        options={[
          {value: '', label: 'All'},
          ...buildOptions(nodes.filter(node => !node.parentId)),
          {value: ARCHIVED_FILTER, label: 'Archived', icon: 'archive'},
        ]}
      />
      {root && subcategoryOptions.length > 0 && (
        <FilterChips
          label={`In ${root.name}`}
          value={value}
          onChange={onChange}
          options={[{value: root.id, label: `All ${root.name}`}, ...subcategoryOptions]}
        />
      )}
    </View>
  );
}
