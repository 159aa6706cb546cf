import {
  calculateCostTotal,
  formatVariantName,
  type Purchase,
  type PurchaseLine,
} from '@plumtill/domain';

import {ItemList} from '../../../components/common/ItemList';
import {QueryScreen} from '../../../components/common/QueryScreen';
import {Screen} from '../../../components/common/Screen';
import {Button, Columns, ListCard, ListRow, Section, Text} from '../../../components/ui';
import {useApiAction} from '../../../hooks/useApiAction';
import {useApiQuery} from '../../../hooks/useApiQuery';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useApi} from '../../../services/appServices';
import {refreshQueries} from '../../../services/queryClient';
import {formatLineCount, formatQty} from '../../../utils/formatNumber';
import {getDifferenceStatus} from '../../../utils/getDifferenceStatus';
import {PurchaseAmendments} from '../components/PurchaseAmendments';
import {PurchaseSummaryCard} from '../components/PurchaseSummaryCard';

type Props = ScreenProps<'PurchaseDetail'>;

export function PurchaseDetailScreen({navigation, route}: Props) {
  return (
    <QueryScreen title="Purchase" query={useApiQuery('getPurchase', [route.params.purchaseId])}>
      {purchase => <PurchaseDetail purchase={purchase} navigation={navigation} />}
    </QueryScreen>
  );
}

function PurchaseDetail({purchase, navigation}: {purchase: Purchase} & Pick<Props, 'navigation'>) {
  const api = useApi();
  const format = useBranchFormat(purchase.branchId);
  const params = {purchaseId: purchase.id};
  const isDraft = purchase.status === 'draft';
  const deletion = useApiAction({
    request: () => api.deletePurchase(purchase.id),
    confirmation: {
      title: 'Delete this draft?',
      message: `The order from ${purchase.supplierName} will be removed. Your stock won't change.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    successMessage: 'Draft deleted',
    onSuccess: () => navigation.goBack(),
  });
  const links = [
    {
      purchaseId: purchase.backorderId,
      title: 'Backorder',
      subtitle: "What this delivery didn't bring",
    },
    {
      purchaseId: purchase.backorderOfId,
      title: 'Earlier delivery',
      subtitle: 'The purchase that arrived short',
    },
  ].flatMap(({purchaseId, ...text}) =>
    purchaseId ? (
      <ListRow
        key={purchaseId}
        icon="local-shipping"
        {...text}
        onPress={() => navigation.push('PurchaseDetail', {purchaseId})}
      />
    ) : (
      []
    ),
  );

  function renderLine(line: PurchaseLine) {
    const returnedText = line.returnedQty > 0 ? ` · ${formatQty(line.returnedQty)} returned` : '';
    return (
      <ListCard>
        <ListRow
          title={formatVariantName(line)}
          subtitle={`${formatQty(line.qty)} × ${format.formatCost(line.unitCost)}${returnedText}`}
          status={getDifferenceStatus(line.qty - line.orderedQty)}
          value={format.formatAmount(calculateCostTotal([line]))}
          onPress={() => navigation.navigate('CostHistory', {variantId: line.variantId})}
        />
      </ListCard>
    );
  }

  return (
    <Screen
      title="Purchase"
      isScrollable={false}
      actions={[isDraft && {icon: 'delete-outline', label: 'Delete draft', onPress: deletion.run}]}
      footer={
        isDraft ? (
          <Columns>
            <Button
              label="Edit"
              icon="edit"
              variant="outlined"
              onPress={() => navigation.navigate('PurchaseForm', params)}
            />
            <Button
              label="Receive"
              icon="move-to-inbox"
              onPress={() => navigation.navigate('PurchaseReceive', params)}
            />
          </Columns>
        ) : (
          <Columns>
            <Button
              label="Return goods"
              variant="outlined"
              disabled={purchase.lines.every(line => line.returnedQty === line.qty)}
              onPress={() => navigation.navigate('SupplierReturn', params)}
            />
            <Button
              label="Correct a cost"
              variant="outlined"
              onPress={() => navigation.navigate('CostCorrection', params)}
            />
          </Columns>
        )
      }>
      <ItemList
        items={purchase.lines}
        getKey={line => line.id}
        renderItem={renderLine}
        onRefresh={refreshQueries}
        header={
          <>
            <PurchaseSummaryCard purchase={purchase} />
            {links.length > 0 && <ListCard>{links}</ListCard>}
            <PurchaseAmendments purchase={purchase} />
            <Section
              title={formatLineCount(purchase.lines)}
              trailing={
                <Text variant="caption" color="textSecondary">
                  Tap for cost history
                </Text>
              }
            />
          </>
        }
      />
    </Screen>
  );
}
