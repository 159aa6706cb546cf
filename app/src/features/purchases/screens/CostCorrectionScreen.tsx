import {correctCostSchema, type VariantReference} from '@plumtill/domain';
import {useMemo} from 'react';

import {
  type EditorLine,
  LineCard,
  LineCostField,
  LineFigure,
  parseLine,
  ScannedLinesScreen,
  useLineForm,
} from '../../../components/common/lineEditor';
import {ReasonField} from '../../../components/common/ReasonField';
import {Button, type Status, Text} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useApi} from '../../../services/appServices';
import {CostWarnings} from '../components/CostWarnings';
import {LoadedPurchase, type PurchaseWithStock} from '../components/LoadedPurchase';
import {PurchaseTotal} from '../components/PurchaseTotal';
import {reportUnlistedVariant, usePurchaseLines} from '../usePurchaseLines';

const TITLE = 'Correct a cost';
const REASONS = ['Typing mistake', 'Invoice differs'];
const CHANGED_STATUS: Status = {label: 'Changed', icon: 'edit', tone: 'brand'};
const reasonFormSchema = correctCostSchema.pick({reason: true});

type Props = ScreenProps<'CostCorrection'>;

export function CostCorrectionScreen({navigation, route}: Props) {
  return (
    <LoadedPurchase title={TITLE} purchaseId={route.params.purchaseId} requiredStatus="received">
      {loaded => <CostCorrectionForm navigation={navigation} {...loaded} />}
    </LoadedPurchase>
  );
}

function CostCorrectionForm({
  purchase,
  stockByVariantId,
  navigation,
}: PurchaseWithStock & Pick<Props, 'navigation'>) {
  const api = useApi();
  const format = useBranchFormat(purchase.branchId);
  const arrivedLines = useMemo(() => purchase.lines.filter(line => line.qty > 0), [purchase.lines]);
  const savedCosts = new Map(arrivedLines.map(line => [line.id, line.unitCost]));
  const isChanged = (line: EditorLine) => parseLine(line).unitCost !== savedCosts.get(line.key);
  const store = usePurchaseLines(arrivedLines);
  const form = useLineForm({
    store,
    schema: reasonFormSchema,
    values: {reason: ''},
    linesSchema: correctCostSchema.shape.lines,
    toLineInput: line =>
      isChanged(line) ? {purchaseLineId: line.key, unitCost: line.unitCost ?? ''} : undefined,
    noLinesMessage: 'Change at least one cost.',
    request: (input, id) => api.correctCost(purchase.id, {...input, id}),
    successMessage: 'Correction saved',
    onSuccess: () => navigation.goBack(),
  });

  function revealVariant(variant: VariantReference) {
    const line = store.findLine(variant.variantId);
    return line ? store.revealLine(line.key) : reportUnlistedVariant(variant);
  }

  function renderLine(line: EditorLine) {
    const stock = stockByVariantId.get(line.variant.variantId);
    return (
      <LineCard
        store={store}
        line={line}
        caption={`${line.qty} received · ${line.variant.sku}`}
        status={isChanged(line) ? CHANGED_STATUS : undefined}
        fields={
          <>
            <LineFigure
              label="Entered as"
              value={format.formatCost(savedCosts.get(line.key) ?? 0)}
            />
            <LineCostField store={store} line={line} />
          </>
        }>
        {/* lastCost may be the mistake itself, so only the price is compared. */}
        <CostWarnings line={line} reference={stock && {price: stock.price, lastCost: null}} />
      </LineCard>
    );
  }

  return (
    <ScannedLinesScreen
      title={TITLE}
      subtitle={purchase.supplierName}
      scanPrompt="Scan to find a line"
      store={store}
      onVariantScan={revealVariant}
      renderLine={renderLine}
      header={
        <>
          <Text variant="detail" color="textSecondary">
            Enter what you really paid. The average cost, your accounts and your profit are put
            right, also for goods already sold.
          </Text>
          <ReasonField control={form.control} name="reason" suggestions={REASONS} />
        </>
      }
      footer={
        <>
          <PurchaseTotal store={store} otherCharges={purchase.otherCharges} />
          <Button label="Save correction" isLoading={form.isPending} onPress={form.submit} />
        </>
      }
    />
  );
}
