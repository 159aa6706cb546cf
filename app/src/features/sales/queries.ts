import {canViewAllShifts, LIMITS, type Sale} from '@plumtill/domain';
import {useState} from 'react';

import {useApiQuery} from '../../hooks/useApiQuery';
import {useOpenShift} from '../../services/openShift/hooks';
import {useMember, usePermission} from '../../store/sessionStore';

export type RefundDrawers = ReturnType<typeof useRefundDrawers>;

/** The open shifts that may pay a refund at branchId, and the selected one. */
export function useRefundDrawers(branchId: string) {
  const member = useMember();
  const memberId = usePermission('close_others_shift') ? undefined : member.id;
  const {shift: storedShift} = useOpenShift();
  const [selectedId, selectShift] = useState<string>();
  const {data} = useApiQuery('listShifts', [
    {branchId, memberId, status: 'open', limit: LIMITS.pageSize},
  ]);
  const shifts = data?.items ?? (storedShift?.branchId === branchId ? [storedShift] : []);
  const defaultShift =
    shifts.length === 1 ? shifts[0] : shifts.find(shift => shift.memberId === member.id);
  return {
    shifts,
    // A selected shift that closes leaves no selection, so another drawer never pays unnoticed.
    selectedShift: selectedId ? shifts.find(shift => shift.id === selectedId) : defaultShift,
    selectShift,
    hasNoOpenShift: data?.items.length === 0,
  };
}

/** A member with `refund` alone may read a colleague's sale, but not its shift. */
export function useSaleShift({shiftId, memberId}: Sale) {
  const member = useMember();
  const isReadable = shiftId !== null && (memberId === member.id || canViewAllShifts(member));
  const {data: shift} = useApiQuery('getShift', [shiftId ?? ''], {enabled: isReadable});
  return {shift, mayBeOpen: isReadable ? shift?.status === 'open' : shiftId !== null};
}
