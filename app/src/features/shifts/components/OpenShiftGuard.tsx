import {canManageShift, type Shift} from '@plumtill/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {AccessDenied} from '../../../components/common/AccessDenied';
import {EmptyState} from '../../../components/common/EmptyState';
import {QueryScreen} from '../../../components/common/QueryScreen';
import {Screen} from '../../../components/common/Screen';
import {useMember} from '../../../store/sessionStore';
import {useShiftQuery} from '../queries';

interface OpenShiftGuardProps {
  title: string;
  shiftId: string;
  children: (shift: Shift) => ReactNode;
}

/** Renders children, a Screen, only for an open shift that the member may change. */
export function OpenShiftGuard({title, shiftId, children}: OpenShiftGuardProps) {
  const navigation = useNavigation();
  const member = useMember();
  const query = useShiftQuery(shiftId);

  function renderShift(shift: Shift) {
    if (shift.status === 'open' && canManageShift(member, shift)) {
      return children(shift);
    }
    return (
      <Screen title={title}>
        {shift.status === 'open' ? (
          <AccessDenied />
        ) : (
          <EmptyState
            icon="lock"
            title="This shift is closed"
            message={`${shift.closedByName} has already counted the drawer.`}
            action={{
              label: 'See the report',
              onPress: () => navigation.dispatch(StackActions.popTo('ShiftDetail', {shiftId})),
            }}
          />
        )}
      </Screen>
    );
  }

  return (
    <QueryScreen title={title} query={query}>
      {({shift}) => renderShift(shift)}
    </QueryScreen>
  );
}
