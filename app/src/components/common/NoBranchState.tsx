import {useNavigation} from '@react-navigation/native';

import {useCanOpen} from '../../navigation/screenDefinition';
import {EmptyState} from './EmptyState';

export function NoBranchState() {
  const navigation = useNavigation();
  const canAddBranch = useCanOpen()('BranchForm');
  return (
    <EmptyState
      icon="storefront"
      title="No branch yet"
      message={
        canAddBranch
          ? 'A branch is one shop, with its own sales, stock and cash. Add your first to get started.'
          : 'Ask the owner to give you access to a branch.'
      }
      action={
        canAddBranch && {label: 'Add a branch', onPress: () => navigation.navigate('BranchForm')}
      }
    />
  );
}
