import type {StockMove, StockMoveKind} from '@plumtill/domain';
import {CommonActions, useNavigation} from '@react-navigation/native';

import {type IconName, ListCard, ListRow} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {type RouteName, useCanOpen} from '../../../navigation/screenDefinition';
import {formatSignedQty} from '../../../utils/formatNumber';

interface MoveAppearance {
  icon: IconName;
  label: string;
  /** Replaces label when delta is negative. */
  outgoingLabel?: string;
  /** The screen of the document that refId identifies. */
  link?: {routeName: RouteName; paramName: string};
}

const SALE_LINK = {routeName: 'SaleDetail', paramName: 'saleId'} as const;
const TRANSFER_LINK = {routeName: 'TransferDetail', paramName: 'transferId'} as const;

const MOVE_APPEARANCES: Record<StockMoveKind, MoveAppearance> = {
  sale: {icon: 'point-of-sale', label: 'Sold', link: SALE_LINK},
  return: {icon: 'keyboard-return', label: 'Customer return', link: SALE_LINK},
  purchase: {
    icon: 'local-shipping',
    label: 'Delivery',
    outgoingLabel: 'Returned to supplier',
    link: {routeName: 'PurchaseDetail', paramName: 'purchaseId'},
  },
  transfer_out: {icon: 'swap-horiz', label: 'Transfer out', link: TRANSFER_LINK},
  transfer_in: {icon: 'swap-horiz', label: 'Transfer in', link: TRANSFER_LINK},
  adjust: {icon: 'tune', label: 'Adjustment'},
  order_reserve: {
    icon: 'shopping-bag',
    label: 'Reserved for an order',
    outgoingLabel: 'Reservation ended',
    link: {routeName: 'OnlineOrderDetail', paramName: 'orderId'},
  },
};

export function StockMoveRow({move, branchId}: {move: StockMove; branchId: string}) {
  const navigation = useNavigation();
  const canOpen = useCanOpen();
  const format = useBranchFormat(branchId);
  const {icon, label, outgoingLabel = label, link} = MOVE_APPEARANCES[move.kind];
  const isReservation = move.kind === 'order_reserve';
  const signColor = move.delta < 0 ? 'danger' : 'success';
  const caption = `${format.formatRelativeDateTime(move.createdAt)} · ${move.createdByName}`;
  return (
    <ListCard>
      <ListRow
        icon={icon}
        title={move.delta < 0 ? outgoingLabel : label}
        subtitle={move.reason ? `${move.reason}\n${caption}` : caption}
        value={formatSignedQty(move.delta)}
        valueColor={isReservation ? 'textSecondary' : signColor}
        valueCaption={isReservation ? 'reserved' : undefined}
        // Without a chevron, the quantities of all rows align.
        trailing={false}
        onPress={
          link && canOpen(link.routeName)
            ? () =>
                navigation.dispatch(
                  CommonActions.navigate(link.routeName, {[link.paramName]: move.refId}),
                )
            : undefined
        }
      />
    </ListCard>
  );
}
