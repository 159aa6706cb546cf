import {ItemList} from '../../../components/common/ItemList';
import {NoBranchState} from '../../../components/common/NoBranchState';
import {Screen} from '../../../components/common/Screen';
import {ListCard, ListRow, StatusChip} from '../../../components/ui';
import {useSignOut} from '../../../hooks/useSignOut';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {refreshQueries} from '../../../services/queryClient';
import {
  useBranches,
  useBusiness,
  useOptionalBranch,
  useSessionStore,
} from '../../../store/sessionStore';
import {describeBranch} from '../describeBranch';

export function BranchPickerScreen({navigation}: ScreenProps<'BranchPicker'>) {
  const business = useBusiness();
  const branches = useBranches();
  const activeBranch = useOptionalBranch();
  const {requestSignOut} = useSignOut();

  function selectBranch(activeBranchId: string) {
    if (navigation.canGoBack()) {
      navigation.goBack();
    }
    useSessionStore.setState({activeBranchId});
  }

  return (
    <Screen
      title="Choose a branch"
      subtitle={business.name}
      leadingAction={activeBranch ? undefined : null}
      actions={[!activeBranch && {icon: 'logout', label: 'Sign out', onPress: requestSignOut}]}
      isScrollable={false}>
      <ItemList
        items={branches}
        getKey={branch => branch.id}
        onRefresh={refreshQueries}
        empty={<NoBranchState />}
        renderItem={branch => (
          <ListCard>
            <ListRow
              icon="storefront"
              title={branch.name}
              subtitle={describeBranch(branch)}
              trailing={
                branch.id === activeBranch?.id ? (
                  <StatusChip label="Current" icon="check" tone="success" />
                ) : undefined
              }
              onPress={() => selectBranch(branch.id)}
            />
          </ListCard>
        )}
      />
    </Screen>
  );
}
