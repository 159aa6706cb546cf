import {NoBranchState} from '../../../components/common/NoBranchState';
import {PagedList} from '../../../components/common/PagedList';
import {ARCHIVED_STATUS} from '../../../components/common/RemovalActions';
import {Screen} from '../../../components/common/Screen';
import {Button, ListCard, ListRow} from '../../../components/ui';
import {hasItems, usePagedQuery} from '../../../hooks/useApiQuery';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {describeBranch} from '../describeBranch';

export function BranchListScreen({navigation}: ScreenProps<'Branches'>) {
  const query = usePagedQuery('listBranches', [{includeArchived: true}]);
  const hasBranches = hasItems(query);
  return (
    <Screen
      title="Branches"
      isScrollable={false}
      footer={
        hasBranches && (
          <Button
            label="Add a branch"
            icon="add"
            onPress={() => navigation.navigate('BranchForm')}
          />
        )
      }>
      <PagedList
        query={query}
        getKey={branch => branch.id}
        empty={<NoBranchState />}
        renderItem={branch => (
          <ListCard>
            <ListRow
              icon="storefront"
              tone={branch.archived ? 'neutral' : 'brand'}
              title={branch.name}
              subtitle={describeBranch(branch)}
              status={branch.archived ? ARCHIVED_STATUS : undefined}
              onPress={() => navigation.navigate('BranchForm', {branchId: branch.id})}
            />
          </ListCard>
        )}
      />
    </Screen>
  );
}
