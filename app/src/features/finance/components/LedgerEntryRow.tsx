import {canViewAllSales, canViewAllShifts, type LedgerPage, toDecimal} from '@plumtill/domain';
import {useNavigation} from '@react-navigation/native';

import {ListCard, ListRow} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {useCanOpen} from '../../../navigation/screenDefinition';
import {useMember} from '../../../store/sessionStore';
import {ENTRY_KINDS} from '../entryKinds';

type ListedEntry = LedgerPage['items'][number];

/** Returns a function that opens the entry's document, if it has one that the member may read. */
function useDocumentLink({kind, refId}: ListedEntry): (() => void) | undefined {
  const navigation = useNavigation();
  const member = useMember();
  const canOpen = useCanOpen();
  if (refId && (kind === 'sale' || kind === 'refund') && canViewAllSales(member)) {
    return () => navigation.navigate('SaleDetail', {saleId: refId});
  }
  if (refId && kind === 'purchase' && canOpen('PurchaseDetail')) {
    return () => navigation.navigate('PurchaseDetail', {purchaseId: refId});
  }
  if (refId && kind === 'cash_diff' && canViewAllShifts(member)) {
    return () => navigation.navigate('ShiftDetail', {shiftId: refId});
  }
  return undefined;
}

export function LedgerEntryRow({entry}: {entry: ListedEntry}) {
  const format = useBranchFormat(entry.branchId);
  const openDocument = useDocumentLink(entry);
  const {label, icon} = ENTRY_KINDS[entry.kind];
  const tone = toDecimal(entry.amount).lt(0) ? 'danger' : 'success';
  const details = [entry.note, format.formatRelativeDateTime(entry.createdAt)];
  return (
    <ListCard>
      <ListRow
        icon={icon}
        tone={tone}
        title={entry.saleNumber ? `${label} #${entry.saleNumber}` : label}
        subtitle={details.filter(Boolean).join('\n')}
        value={format.formatSignedAmount(entry.amount)}
        valueColor={tone}
        // Without a chevron, the amounts of all rows align.
        trailing={false}
        onPress={openDocument}
      />
    </ListCard>
  );
}
