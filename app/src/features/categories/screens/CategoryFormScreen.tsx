import {RecordFormScreen} from '../../../components/common/RecordFormScreen';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {CategoryForm} from '../components/CategoryForm';

export function CategoryFormScreen({route}: ScreenProps<'CategoryForm'>) {
  return (
    <RecordFormScreen
      title="Edit category"
      method="getCategory"
      recordId={route.params?.categoryId}>
      {category =>
        category ? (
          <CategoryForm category={category} />
        ) : (
          <CategoryForm initialParentId={route.params?.parentId} />
        )
      }
    </RecordFormScreen>
  );
}
