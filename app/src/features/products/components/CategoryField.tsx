import {createCategorySchema} from '@plumtill/domain';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {FormSheet, FormTextField, useApiForm, useFormField} from '../../../components/form';
import {Button, Select} from '../../../components/ui';
import {getCategoryOptions, useCategoryTree} from '../../../hooks/useCategoryTree';
import {useApi} from '../../../services/appServices';
import {SPACING} from '../../../utils/theme';
import type {ProductControl} from '../useProductForm';

interface NewCategorySheetProps {
  onCreate: (categoryId: string) => void;
  onClose: () => void;
}

function NewCategorySheet({onCreate, onClose}: NewCategorySheetProps) {
  const api = useApi();
  const form = useApiForm({
    schema: createCategorySchema,
    defaultValues: {name: ''},
    shouldConfirmLeave: false,
    request: (input, id) => api.createCategory({...input, id}),
    onSuccess: category => {
      onCreate(category.id);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="New category" submitLabel="Add category" onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label="Category name"
        placeholder="e.g. Shirts"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function CategoryField({control}: {control: ProductControl}) {
  const {nodes} = useCategoryTree();
  const {value, error, onChange} = useFormField(control, 'categoryId');
  const [isCreating, setIsCreating] = useState(false);
  return (
    <View style={styles.row}>
      <Select
        label="Category"
        icon="category"
        options={[{value: '', label: 'No category'}, ...getCategoryOptions(nodes, value)]}
        value={value ?? ''}
        error={error}
        onChange={categoryId => onChange(categoryId || null)}
        style={styles.select}
      />
      <Button
        label="New"
        aria-label="New category"
        icon="add"
        variant="tonal"
        onPress={() => setIsCreating(true)}
      />
      {isCreating && <NewCategorySheet onCreate={onChange} onClose={() => setIsCreating(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm},
  select: {flex: 1},
});
