import {
  amountInputSchema,
  calculateCostTotal,
  toDecimal,
  updatePurchaseSchema,
} from '@plumtill/domain';
import {useCallback} from 'react';
import {useWatch} from 'react-hook-form';

import {BranchWarehouses, type WarehouseChoice} from '../../../components/common/BranchWarehouses';
import {
  type EditorLine,
  getDefaultUnitCost,
  LineCard,
  LineCostField,
  LineEditorScreen,
  type LineLookup,
  LineQtyField,
  type LineStore,
  toCostedQty,
  useLineForm,
  useLineLookup,
} from '../../../components/common/lineEditor';
import {Button} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useApi} from '../../../services/appServices';
import {CostWarnings} from '../components/CostWarnings';
import {LoadedPurchase, type PurchaseWithStock} from '../components/LoadedPurchase';
import {
  type PurchaseHeaderControl,
  PurchaseHeaderFields,
  purchaseHeaderSchema,
} from '../components/PurchaseHeaderFields';
import {PurchaseTotal} from '../components/PurchaseTotal';
import {usePurchaseLines} from '../usePurchaseLines';

type Props = ScreenProps<'PurchaseForm'>;

export function PurchaseFormScreen({navigation, route}: Props) {
  const purchaseId = route.params?.purchaseId;
  const title = purchaseId ? 'Edit purchase' : 'New purchase';
  const renderForm = (loaded?: PurchaseWithStock) => (
    <BranchWarehouses title={title} branchId={loaded?.purchase.branchId}>
      {choice => <PurchaseForm title={title} navigation={navigation} {...choice} {...loaded} />}
    </BranchWarehouses>
  );
  return purchaseId ? (
    <LoadedPurchase title={title} purchaseId={purchaseId} requiredStatus="draft">
      {renderForm}
    </LoadedPurchase>
  ) : (
    renderForm()
  );
}

/** A saved line is keyed by its own id, and its reference comes with the purchase. */
function lacksCostReference(line: EditorLine): boolean {
  return line.key === line.variant.variantId && !line.costReference;
}

function useLastCosts(store: LineStore): void {
  const api = useApi();
  const lookUpCosts = useCallback<LineLookup>(
    async productId => {
      const {variants} = await api.getProduct(productId);
      return line => {
        const variant = variants.find(({id}) => id === line.variant.variantId);
        return variant
          ? {
              costReference: {price: variant.price, lastCost: variant.lastCost ?? null},
              unitCost: line.unitCost ?? getDefaultUnitCost(variant),
            }
          : {};
      };
    },
    [api],
  );
  useLineLookup(store, lacksCostReference, lookUpCosts);
}

function FormTotal({store, control}: {store: LineStore; control: PurchaseHeaderControl}) {
  const otherCharges = amountInputSchema.safeParse(useWatch({control, name: 'otherCharges'})).data;
  return <PurchaseTotal store={store} otherCharges={otherCharges} />;
}

function PurchaseForm({
  title,
  navigation,
  warehouses,
  defaultWarehouse,
  purchase,
  stockByVariantId,
}: {title: string} & Pick<Props, 'navigation'> & WarehouseChoice & Partial<PurchaseWithStock>) {
  const api = useApi();
  const format = useBranchFormat(purchase?.branchId);
  const store = usePurchaseLines(purchase?.lines);
  useLastCosts(store);
  const form = useLineForm({
    store,
    schema: purchaseHeaderSchema,
    values: {
      warehouseId: purchase?.warehouseId ?? defaultWarehouse.id,
      supplierName: purchase?.supplierName ?? '',
      invoiceNumber: purchase?.invoiceNumber ?? '',
      otherCharges: purchase && toDecimal(purchase.otherCharges).gt(0) ? purchase.otherCharges : '',
    },
    linesSchema: updatePurchaseSchema.shape.lines,
    toLineInput: ({variant, qty, unitCost = ''}) => ({variantId: variant.variantId, qty, unitCost}),
    request: (input, id) =>
      purchase ? api.updatePurchase(purchase.id, input) : api.createPurchase({...input, id}),
    successMessage: 'Draft saved',
    onSuccess: ({id}) => navigation.popTo('PurchaseDetail', {purchaseId: id}),
  });

  return (
    <LineEditorScreen
      title={title}
      store={store}
      warehouseId={useWatch({control: form.control, name: 'warehouseId'})}
      minQty={1}
      hasUnitCost
      emptyMessage="Scan a barcode, or find a product to enter all its sizes and colours at once."
      header={
        <PurchaseHeaderFields
          control={form.control}
          warehouses={warehouses}
          purchaseId={purchase?.id}
        />
      }
      renderLine={line => (
        <LineCard
          store={store}
          line={line}
          isRemovable
          caption={line.variant.sku}
          amount={format.formatAmount(calculateCostTotal([toCostedQty(line)]))}
          fields={
            <>
              <LineQtyField store={store} line={line} minQty={1} />
              <LineCostField store={store} line={line} />
            </>
          }>
          <CostWarnings
            line={line}
            reference={line.costReference ?? stockByVariantId?.get(line.variant.variantId)}
          />
        </LineCard>
      )}
      footer={
        <>
          <FormTotal store={store} control={form.control} />
          <Button label="Save draft" isLoading={form.isPending} onPress={form.submit} />
        </>
      }
    />
  );
}
