import {receivePurchaseSchema, sumQty} from '@plumtill/domain';
import type {Control} from 'react-hook-form';
import type {z} from 'zod';

import {
  type EditorLine,
  LineCard,
  LineCostField,
  LineQtyField,
  type LineStore,
  ScannedLinesScreen,
  toCostedQty,
  useLineForm,
  useLines,
} from '../../../components/common/lineEditor';
import {FormSwitchRow} from '../../../components/form';
import {Button, Chip, ChipRow, showToast} from '../../../components/ui';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useApi} from '../../../services/appServices';
import {refreshQueries} from '../../../services/queryClient';
import {formatCount, formatQty} from '../../../utils/formatNumber';
import {getDifferenceStatus} from '../../../utils/getDifferenceStatus';
import {CostWarnings} from '../components/CostWarnings';
import {LoadedPurchase, type PurchaseWithStock} from '../components/LoadedPurchase';
import {PurchaseTotal} from '../components/PurchaseTotal';
import {ReceiptPreview} from '../components/ReceiptPreview';
import {useDeliveryCheck} from '../useDeliveryCheck';

const TITLE = 'Receive delivery';
const optionsSchema = receivePurchaseSchema.omit({lines: true});
const linesSchema = receivePurchaseSchema.shape.lines
  .unwrap()
  .refine(lines => sumQty(lines) > 0, 'Nothing is counted yet. Enter or scan what arrived.');

type Props = ScreenProps<'PurchaseReceive'>;

export function PurchaseReceiveScreen({navigation, route}: Props) {
  return (
    <LoadedPurchase title={TITLE} purchaseId={route.params.purchaseId} requiredStatus="draft">
      {loaded => (
        <ReceiveForm key={loaded.purchase.lines[0]?.id} navigation={navigation} {...loaded} />
      )}
    </LoadedPurchase>
  );
}

interface BackorderSwitchProps {
  store: LineStore;
  control: Control<z.input<typeof optionsSchema>>;
  getOrderedQty: (line: EditorLine) => number;
}

function BackorderSwitch({store, control, getOrderedQty}: BackorderSwitchProps) {
  const shortfallQty = sumQty(
    useLines(store).map(line => ({qty: Math.max(getOrderedQty(line) - toCostedQty(line).qty, 0)})),
  );
  return shortfallQty > 0 ? (
    <FormSwitchRow
      control={control}
      name="createBackorder"
      label={`Backorder the ${formatQty(shortfallQty)} missing`}
    />
  ) : null;
}

function ReceiveForm({
  purchase,
  stockByVariantId,
  navigation,
}: PurchaseWithStock & Pick<Props, 'navigation'>) {
  const api = useApi();
  const {store, getOrderedQty, countScan, resetQuantities} = useDeliveryCheck(purchase);
  const form = useLineForm({
    store,
    schema: optionsSchema,
    values: {createBackorder: true},
    linesSchema,
    // Editing a draft replaces its line ids. Sending every line makes the server refuse stale ones.
    toLineInput: ({key, qty, unitCost}) => ({purchaseLineId: key, qty, unitCost}),
    request: input => api.receivePurchase(purchase.id, input),
    successMessage: ({lines, warehouseName}) =>
      `${formatCount(sumQty(lines), 'item')} added to ${warehouseName}`,
    onSuccess: () => navigation.goBack(),
    onRefusal: ({fieldErrors}) => {
      const isStale = fieldErrors?.['lines.0.purchaseLineId'] !== undefined;
      if (isStale) {
        showToast('Someone has edited this draft. Check it again before you confirm.', 'warning');
        void refreshQueries();
      }
      return isStale;
    },
  });

  function renderLine(line: EditorLine) {
    const stock = stockByVariantId.get(line.variant.variantId);
    const orderedQty = getOrderedQty(line);
    return (
      <LineCard
        store={store}
        line={line}
        caption={`Ordered ${formatQty(orderedQty)} · ${line.variant.sku}`}
        status={getDifferenceStatus(toCostedQty(line).qty - orderedQty)}
        fields={
          <>
            <LineQtyField store={store} line={line} minQty={0} />
            <LineCostField store={store} line={line} />
          </>
        }>
        {stock && <ReceiptPreview store={store} stock={stock} />}
        <CostWarnings line={line} reference={stock} />
      </LineCard>
    );
  }

  return (
    <ScannedLinesScreen
      title={TITLE}
      subtitle={`${purchase.supplierName} · ${purchase.warehouseName}`}
      scanPrompt="Scan to count what arrived"
      store={store}
      onVariantScan={countScan}
      hasDifference={line => toCostedQty(line).qty !== getOrderedQty(line)}
      renderLine={renderLine}
      header={
        <ChipRow>
          <Chip icon="done-all" label="All as ordered" onPress={() => resetQuantities(false)} />
          <Chip icon="restart-alt" label="Count from 0" onPress={() => resetQuantities(true)} />
        </ChipRow>
      }
      footer={
        <>
          <BackorderSwitch store={store} control={form.control} getOrderedQty={getOrderedQty} />
          <PurchaseTotal store={store} otherCharges={purchase.otherCharges} />
          <Button label="Confirm delivery" isLoading={form.isPending} onPress={form.submit} />
        </>
      }
    />
  );
}
