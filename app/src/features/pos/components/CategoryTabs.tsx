import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {FilterChips, type Option} from '../../../components/ui';
import {listSubtreeIds} from '../../../services/catalog/catalogCategories';
import type {CatalogCategory} from '../../../services/catalog/catalogTypes';
import {SPACING} from '../../../utils/theme';

interface CategoryTabsProps {
  categories: CatalogCategory[];
  /** Empty for all products. */
  categoryId: string;
  onChange: (categoryId: string) => void;
}

/** One row, in which a selected category is followed by its subcategories. */
export const CategoryTabs = memo(function CategoryTabs({
  categories,
  categoryId,
  onChange,
}: CategoryTabsProps) {
  function listOptions(parentId: string | null): Option<string>[] {
    return categories
      .filter(category => category.parentId === parentId)
      .flatMap(({id, name}): Option<string>[] => [
        {value: id, label: name, icon: parentId ? 'subdirectory-arrow-right' : undefined},
        ...(categoryId && listSubtreeIds(categories, id).includes(categoryId)
          ? listOptions(id)
          : []),
      ]);
  }

  return (
    <View style={styles.tabs}>
      <FilterChips
        label="Category"
        options={[{value: '', label: 'All'}, ...listOptions(null)]}
        value={categoryId}
        onChange={onChange}
      />
    </View>
  );
});

const styles = StyleSheet.create({tabs: {paddingHorizontal: SPACING.lg}});
