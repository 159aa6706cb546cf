import {type Category, createCategorySchema} from '@plumtill/domain';
import {useNavigation} from '@react-navigation/native';

import {RemovalActions} from '../../../components/common/RemovalActions';
import {Screen} from '../../../components/common/Screen';
import {FormSelect, FormTextField, useApiForm} from '../../../components/form';
import {Button} from '../../../components/ui';
import {getCategoryOptions, useCategoryTree} from '../../../hooks/useCategoryTree';
import {useApi} from '../../../services/appServices';

interface CategoryFormProps {
  category?: Category;
  initialParentId?: string;
}

export function CategoryForm({category, initialParentId}: CategoryFormProps) {
  const api = useApi();
  const navigation = useNavigation();
  const parentCandidates = useCategoryTree().nodes.filter(node =>
    node.path.every(({id}) => id !== category?.id),
  );
  const {control, submit, isPending, allowLeaving} = useApiForm({
    schema: createCategorySchema,
    values: {name: category?.name ?? '', parentId: category?.parentId ?? initialParentId ?? null},
    request: (input, id) =>
      category ? api.updateCategory(category.id, input) : api.createCategory({...input, id}),
    successMessage: 'Category saved',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen
      title={category ? 'Edit category' : 'New category'}
      footer={<Button label="Save category" isLoading={isPending} onPress={submit} />}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        icon="category"
        placeholder="e.g. Shirts"
        onSubmitEditing={submit}
      />
      <FormSelect
        control={control}
        name="parentId"
        label="Subcategory of"
        icon="account-tree"
        options={[
          {value: '', label: 'None (top level)'},
          ...getCategoryOptions(parentCandidates, category?.parentId),
        ]}
      />
      {category && (
        <RemovalActions
          record={category}
          archiveMessage="Its subcategories are archived too. Its products stay on sale."
          setArchived={archived => api.updateCategory(category.id, {archived})}
          deleteRecord={() => api.deleteCategory(category.id)}
          onSuccess={() => {
            allowLeaving();
            navigation.goBack();
          }}
        />
      )}
    </Screen>
  );
}
