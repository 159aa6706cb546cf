import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import {Button, ListCard, ListRow} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {useOpenShift, useOpenShiftCache} from '../../../services/openShift/hooks';

export function OwnShiftCard() {
  const navigation = useNavigation();
  const format = useBranchFormat();
  const openShiftCache = useOpenShiftCache();
  const {shift, status} = useOpenShift();
  // A manager may have closed the shift from another device.
  useFocusEffect(useCallback(() => void openShiftCache.refresh(), [openShiftCache]));

  if (status !== 'ready') {
    return null;
  }
  return (
    <ListCard>
      {shift ? (
        <ListRow
          icon="lock-open"
          tone="success"
          title="Your shift is open"
          subtitle={`${format.formatRelativeDateTime(shift.openedAt)} · float ${format.formatAmount(shift.openingFloat)}`}
          onPress={() => navigation.navigate('ShiftDetail', {shiftId: shift.id})}
        />
      ) : (
        <ListRow
          icon="lock"
          tone="neutral"
          title="Your till is closed"
          trailing={
            <Button label="Open shift" isCompact onPress={() => navigation.navigate('ShiftOpen')} />
          }
        />
      )}
    </ListCard>
  );
}
