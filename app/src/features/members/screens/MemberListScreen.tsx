import {type Branch, canEditMember, type Member} from '@plumtill/domain';

import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {Screen} from '../../../components/common/Screen';
import {Button, Initials, ListCard, ListRow} from '../../../components/ui';
import {usePagedQuery} from '../../../hooks/useApiQuery';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useBranches, useMember} from '../../../store/sessionStore';
import {formatCount} from '../../../utils/formatNumber';
import {ROLE_LABELS} from '../../../utils/roleLabels';
import {getSeriesColor} from '../../../utils/theme';
import {describeMemberStatus} from '../memberStatus';

function describeBranches({role, branchIds}: Member, branches: Branch[]): string {
  if (role === 'owner') {
    return 'All branches';
  }
  const onlyBranch = branchIds.length === 1 && branches.find(({id}) => id === branchIds[0]);
  return onlyBranch ? onlyBranch.name : formatCount(branchIds.length, 'branch', 'branches');
}

export function MemberListScreen({navigation}: ScreenProps<'Members'>) {
  const viewer = useMember();
  const branches = useBranches();
  const query = usePagedQuery('listMembers', [{}]);
  const hasOnlyOwner = query.data?.pages[0]?.items.length === 1;
  const emptyState = (
    <EmptyState
      icon="group-add"
      title="No staff yet"
      message="Invite your cashiers and managers by e-mail, and choose what each of them may do."
    />
  );

  return (
    <Screen
      title="Users"
      isScrollable={false}
      footer={
        <Button
          label="Invite user"
          icon="person-add"
          onPress={() => navigation.navigate('MemberForm')}
        />
      }>
      <PagedList
        query={query}
        getKey={member => member.id}
        empty={emptyState}
        renderItem={(member, index) => (
          <>
            <ListCard>
              <ListRow
                leading={<Initials name={member.displayName} color={getSeriesColor(index)} />}
                title={member.id === viewer.id ? `${member.displayName} (you)` : member.displayName}
                subtitle={`${ROLE_LABELS[member.role]} · ${describeBranches(member, branches)}`}
                status={describeMemberStatus(member)?.status}
                onPress={
                  canEditMember(viewer, member)
                    ? () => navigation.navigate('MemberForm', {memberId: member.id})
                    : undefined
                }
              />
            </ListCard>
            {hasOnlyOwner && emptyState}
          </>
        )}
      />
    </Screen>
  );
}
