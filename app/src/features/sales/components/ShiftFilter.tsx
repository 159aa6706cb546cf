import {useState} from 'react';

import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {Chip, Icon, ListCard, ListRow, Sheet} from '../../../components/ui';
import {useApiQuery, usePagedQuery} from '../../../hooks/useApiQuery';
import {useActiveBranch} from '../../../store/sessionStore';
import {describeShiftPeriod} from '../../../utils/describeShiftPeriod';
import {formatRelativeDateTime} from '../../../utils/formatDate';
import {formatCount} from '../../../utils/formatNumber';

const ALL_SHIFTS_LABEL = 'All shifts';

interface ShiftFilterProps {
  shiftId: string | undefined;
  onChange: (shiftId: string | undefined) => void;
}

export function ShiftFilter({shiftId, onChange}: ShiftFilterProps) {
  const {id: branchId, timeZone} = useActiveBranch();
  const [isOpen, setIsOpen] = useState(false);
  const shiftsQuery = usePagedQuery('listShifts', [{branchId}], {enabled: isOpen});
  const {data: selectedShift} = useApiQuery('getShift', [shiftId ?? ''], {
    enabled: Boolean(shiftId),
  });
  const shiftLabel = selectedShift
    ? `${selectedShift.memberName} · ${formatRelativeDateTime(selectedShift.openedAt, timeZone)}`
    : 'One shift';
  const label = shiftId ? shiftLabel : ALL_SHIFTS_LABEL;

  function renderOption(optionId: string | undefined, title: string, subtitle?: string) {
    return (
      <ListCard>
        <ListRow
          title={title}
          subtitle={subtitle}
          trailing={optionId === shiftId && <Icon name="check" color="primary" />}
          onPress={() => {
            setIsOpen(false);
            onChange(optionId);
          }}
        />
      </ListCard>
    );
  }

  return (
    <>
      <Chip
        icon="schedule"
        label={label}
        aria-label={`Shift: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Shift" isVisible={isOpen} isScrollable={false} onClose={() => setIsOpen(false)}>
        <PagedList
          query={shiftsQuery}
          header={renderOption(undefined, ALL_SHIFTS_LABEL)}
          getKey={shift => shift.id}
          renderItem={shift =>
            renderOption(
              shift.id,
              shift.memberName,
              `${describeShiftPeriod(shift, timeZone)} · ${formatCount(shift.saleCount, 'sale')}`,
            )
          }
          empty={
            <EmptyState
              icon="schedule"
              title="No shifts yet"
              message="A shift shows here once it is opened."
            />
          }
        />
      </Sheet>
    </>
  );
}
