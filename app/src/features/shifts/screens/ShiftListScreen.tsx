import {canAccessBranch, canViewAllShifts, LIMITS} from '@plumtill/domain';
import {useState} from 'react';

import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {Screen} from '../../../components/common/Screen';
import {Button, FilterChips, Section} from '../../../components/ui';
import {hasItems, useApiQuery, usePagedQuery} from '../../../hooks/useApiQuery';
import {type ScreenProps, useCanOpen} from '../../../navigation/screenDefinition';
import {useOpenShift} from '../../../services/openShift/hooks';
import {useActiveBranch, useMember} from '../../../store/sessionStore';
import {ShiftCard} from '../components/ShiftCard';

const ALL_MEMBERS_OPTION = {value: '', label: 'Everyone'};

export function ShiftListScreen({navigation}: ScreenProps<'Shifts'>) {
  const branch = useActiveBranch();
  const canViewAll = canViewAllShifts(useMember());
  const canOpen = useCanOpen();
  const ownShift = useOpenShift();
  const [memberId, setMemberId] = useState(ALL_MEMBERS_OPTION.value);
  // Open shifts span all of the member's branches, so that none is left open unnoticed.
  const openShifts =
    useApiQuery('listShifts', [{status: 'open', limit: LIMITS.pageSize}]).data?.items ?? [];
  const historyQuery = usePagedQuery('listShifts', [
    {branchId: branch.id, status: 'closed', memberId: memberId || undefined},
  ]);
  const membersQuery = useApiQuery('listMembers', [{limit: LIMITS.pageSize}], {
    enabled: canViewAll,
  });
  const memberOptions = (membersQuery.data?.items ?? [])
    .filter(member => member.inviteStatus === 'accepted' && canAccessBranch(member, branch.id))
    .map(({id, displayName}) => ({value: id, label: displayName}));
  const canOpenShift = canOpen('ShiftOpen') && ownShift.status === 'ready' && !ownShift.shift;
  const hasAnyShift = openShifts.length > 0 || memberId !== '' || hasItems(historyQuery);

  const header = (
    <>
      {openShifts.length > 0 && <Section title="Open now" />}
      {openShifts.map(shift => (
        <ShiftCard key={shift.id} shift={shift} />
      ))}
      <Section title={`Closed at ${branch.name}`}>
        {memberOptions.length > 1 && (
          <FilterChips
            label="Whose shifts"
            options={[ALL_MEMBERS_OPTION, ...memberOptions]}
            value={memberId}
            onChange={setMemberId}
          />
        )}
      </Section>
    </>
  );

  return (
    <Screen
      title={canViewAll ? 'Shifts' : 'Your shifts'}
      isScrollable={false}
      footer={
        canOpenShift && (
          <Button
            label="Open shift"
            icon="lock-open"
            onPress={() => navigation.navigate('ShiftOpen')}
          />
        )
      }>
      <PagedList
        query={historyQuery}
        header={hasAnyShift && header}
        getKey={shift => shift.id}
        renderItem={shift => <ShiftCard shift={shift} />}
        empty={
          <EmptyState
            icon="schedule"
            title="No closed shifts yet"
            message="A shift starts with a float and ends with a count. Each one shows here with its difference."
          />
        }
      />
    </Screen>
  );
}
