import {QueryScreen} from '../../../components/common/QueryScreen';
import {useApiQuery} from '../../../hooks/useApiQuery';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {CategoryForm} from '../components/CategoryForm';

export function CategoryFormScreen({route}: ScreenProps<'CategoryForm'>) {
  const {categoryId = '', parentId} = route.params ?? {};
  const query = useApiQuery('getCategory', [categoryId], {enabled: Boolean(categoryId)});
  return categoryId ? (
    <QueryScreen title="Edit category" query={query}>
      {category => <CategoryForm category={category} />}
    </QueryScreen>
  ) : (
    <CategoryForm initialParentId={parentId} />
  );
}
