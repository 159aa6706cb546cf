import type {Purchase, VariantStock} from '@plumtill/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {EmptyState} from '../../../components/common/EmptyState';
import {QueryScreen} from '../../../components/common/QueryScreen';
import {Screen} from '../../../components/common/Screen';
import {useApiQuery} from '../../../hooks/useApiQuery';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {useActiveBranch, useBranches} from '../../../store/sessionStore';

export interface PurchaseWithStock {
  purchase: Purchase;
  stockByVariantId: ReadonlyMap<string, VariantStock>;
}

interface LoadedPurchaseProps {
  title: string;
  purchaseId: string;
  requiredStatus: Purchase['status'];
  children: (loaded: PurchaseWithStock) => ReactNode;
}

function WrongStatusState({purchase}: {purchase: Purchase}) {
  const navigation = useNavigation();
  const format = useBranchFormat(purchase.branchId);
  const action = {
    label: 'View the purchase',
    onPress: () =>
      navigation.dispatch(StackActions.popTo('PurchaseDetail', {purchaseId: purchase.id})),
  };
  return purchase.receivedAt ? (
    <EmptyState
      icon="check-circle"
      tone="success"
      title="Already received"
      message={`${purchase.receivedByName} received this delivery on ${format.formatDateTime(purchase.receivedAt)}. Its stock was added once.`}
      action={action}
    />
  ) : (
    <EmptyState
      icon="edit-note"
      title="Not received yet"
      message="This purchase is still a draft, so you can edit it."
      action={action}
    />
  );
}

/** Loads what a purchase's forms start from. children render their own Screen. */
export function LoadedPurchase({title, purchaseId, requiredStatus, children}: LoadedPurchaseProps) {
  const activeBranch = useActiveBranch();
  const branches = useBranches();
  const purchaseQuery = useApiQuery('getPurchase', [purchaseId]);
  const stockQuery = useApiQuery('getPurchaseStock', [purchaseId]);

  function renderPurchase(purchase: Purchase) {
    if (purchase.status !== requiredStatus) {
      return (
        <Screen title={title}>
          <WrongStatusState purchase={purchase} />
        </Screen>
      );
    }
    // The forms scan against the active branch's catalog, which holds one currency.
    const branch = branches.find(({id}) => id === purchase.branchId) ?? activeBranch;
    if (branch.currency !== activeBranch.currency) {
      return (
        <Screen title={title}>
          <EmptyState
            icon="storefront"
            title={`Switch to ${branch.name}`}
            message={`This purchase is in ${branch.currency}. Tap the branch name on Home to switch.`}
          />
        </Screen>
      );
    }
    return (
      <QueryScreen title={title} query={stockQuery}>
        {({variants}) =>
          children({
            purchase,
            stockByVariantId: new Map(variants.map(stock => [stock.variantId, stock])),
          })
        }
      </QueryScreen>
    );
  }

  return (
    <QueryScreen title={title} query={purchaseQuery}>
      {renderPurchase}
    </QueryScreen>
  );
}
