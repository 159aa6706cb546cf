import {Select} from '../../../components/ui';
import {useMember} from '../../../store/sessionStore';
import {formatAmount} from '../../../utils/formatNumber';
import type {RefundDrawers} from '../queries';

interface DrawerSelectProps {
  drawers: RefundDrawers;
  currency: string;
  onChange: (shiftId: string) => void;
}

/** Renders nothing when the member's own drawer is the only one. */
export function DrawerSelect({drawers, currency, onChange}: DrawerSelectProps) {
  const member = useMember();
  if (
    drawers.shifts.every(shift => shift.memberId === member.id && shift === drawers.selectedShift)
  ) {
    return null;
  }
  const options = drawers.shifts.map(({id, memberId, memberName, expectedCash}) => ({
    value: id,
    label: `${memberId === member.id ? 'Your' : `${memberName}'s`} drawer (${formatAmount(expectedCash, currency)})`,
  }));
  return (
    <Select
      label="Drawer that pays"
      icon="point-of-sale"
      options={options}
      value={drawers.selectedShift?.id}
      hint={drawers.selectedShift ? undefined : 'Choose a drawer before you refund.'}
      onChange={onChange}
    />
  );
}
