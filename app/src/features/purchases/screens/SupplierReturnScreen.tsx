import {createSupplierReturnSchema, type VariantReference} from '@plumtill/domain';
import {useMemo} from 'react';

import {
  type EditorLine,
  incrementLine,
  LineCard,
  LineFigure,
  LineQtyField,
  parseLine,
  ScannedLinesScreen,
  toCostedQty,
  useLineForm,
} from '../../../components/common/lineEditor';
import {ReasonField} from '../../../components/common/ReasonField';
import {Button} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useApi} from '../../../services/appServices';
import {formatQty} from '../../../utils/formatNumber';
import {LoadedPurchase, type PurchaseWithStock} from '../components/LoadedPurchase';
import {SupplierCredit} from '../components/SupplierCredit';
import {reportUnlistedVariant, usePurchaseLines} from '../usePurchaseLines';

const TITLE = 'Return goods';
const REASONS = ['Faulty', 'Wrong item', 'Too many'];
const reasonFormSchema = createSupplierReturnSchema.pick({reason: true});

type Props = ScreenProps<'SupplierReturn'>;

export function SupplierReturnScreen({navigation, route}: Props) {
  return (
    <LoadedPurchase title={TITLE} purchaseId={route.params.purchaseId} requiredStatus="received">
      {loaded => <SupplierReturnForm navigation={navigation} {...loaded} />}
    </LoadedPurchase>
  );
}

function SupplierReturnForm({
  purchase,
  stockByVariantId,
  navigation,
}: PurchaseWithStock & Pick<Props, 'navigation'>) {
  const api = useApi();
  const format = useBranchFormat(purchase.branchId);
  const keptLines = useMemo(
    () => purchase.lines.filter(line => line.qty > line.returnedQty),
    [purchase.lines],
  );
  const keptQtys = new Map(keptLines.map(line => [line.id, line.qty - line.returnedQty]));
  const store = usePurchaseLines(keptLines, 0);
  const form = useLineForm({
    store,
    schema: reasonFormSchema,
    values: {reason: ''},
    linesSchema: createSupplierReturnSchema.shape.lines,
    toLineInput: line =>
      line.qty === '' || parseLine(line).qty === 0
        ? undefined
        : {purchaseLineId: line.key, qty: line.qty},
    noLinesMessage: 'Choose at least one item to return.',
    request: (input, id) => api.createSupplierReturn(purchase.id, {...input, id}),
    successMessage: ({total}) => `Return saved. ${format.formatAmount(total)} credited.`,
    onSuccess: () => navigation.goBack(),
  });

  function countScan(variant: VariantReference) {
    const line = store.findLine(variant.variantId);
    if (!line) {
      return reportUnlistedVariant(variant);
    }
    incrementLine(store, line, 1);
    store.revealLine(line.key);
  }

  function renderLine(line: EditorLine) {
    const stockQty = stockByVariantId.get(line.variant.variantId)?.warehouseQty ?? 0;
    return (
      <LineCard
        store={store}
        line={line}
        caption={`${formatQty(keptQtys.get(line.key) ?? 0)} from this delivery · ${formatQty(stockQty)} in stock`}
        fields={
          <>
            <LineQtyField store={store} line={line} minQty={0} />
            <LineFigure label="Each" value={format.formatCost(toCostedQty(line).unitCost)} />
          </>
        }
      />
    );
  }

  return (
    <ScannedLinesScreen
      title={TITLE}
      subtitle={`${purchase.supplierName} · ${purchase.warehouseName}`}
      scanPrompt="Scan what goes back"
      store={store}
      onVariantScan={countScan}
      renderLine={renderLine}
      header={<ReasonField control={form.control} name="reason" suggestions={REASONS} />}
      footer={
        <>
          <SupplierCredit store={store} purchase={purchase} />
          <Button label="Return to supplier" isLoading={form.isPending} onPress={form.submit} />
        </>
      }
    />
  );
}
