import {
  LIMITS,
  type Transfer,
  transferRouteSchema,
  updateTransferSchema,
  type Warehouse,
} from '@plumtill/domain';
import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';

import {BranchWarehouses} from '../../../components/common/BranchWarehouses';
import {
  LineCard,
  LineEditorScreen,
  LineFigure,
  type LineProps,
  LineQtyField,
  toCostedQty,
  useLineForm,
  useLineStore,
} from '../../../components/common/lineEditor';
import {QueryScreen} from '../../../components/common/QueryScreen';
import {FormSelect} from '../../../components/form';
import {Button, Notice} from '../../../components/ui';
import {useApiQuery} from '../../../hooks/useApiQuery';
import {useProductStock} from '../../../hooks/useProductStock';
import {getWarehouseOptions, useWarehouses} from '../../../hooks/useWarehouses';
import {type ScreenProps, useCanOpen} from '../../../navigation/screenDefinition';
import {useApi} from '../../../services/appServices';
import {formatQty} from '../../../utils/formatNumber';
import {getDifferenceStatus} from '../../../utils/getDifferenceStatus';

type Props = ScreenProps<'TransferForm'>;

export function TransferFormScreen({navigation, route}: Props) {
  const transferId = route.params?.transferId;
  const query = useApiQuery('getTransfer', [transferId ?? ''], {enabled: Boolean(transferId)});
  const title = transferId ? 'Edit transfer' : 'New transfer';
  const renderForm = (transfer?: Transfer) => (
    <BranchWarehouses title={title}>
      {({defaultWarehouse}) => (
        <TransferForm {...{title, navigation, transfer, defaultWarehouse}} />
      )}
    </BranchWarehouses>
  );
  return transferId ? (
    <QueryScreen title={title} query={query}>
      {renderForm}
    </QueryScreen>
  ) : (
    renderForm()
  );
}

function TransferLine({warehouseId, ...props}: LineProps & {warehouseId: string}) {
  const {variant} = props.line;
  const level = useProductStock(warehouseId, variant.productId)(variant.variantId);
  const availableQty = level && Math.max(level.qty - level.reservedQty, 0);
  return (
    <LineCard
      {...props}
      isRemovable
      caption={variant.sku}
      status={getDifferenceStatus(
        Math.min((availableQty ?? Infinity) - toCostedQty(props.line).qty, 0),
      )}
      fields={
        <>
          <LineQtyField {...props} minQty={1} />
          <LineFigure
            label="Available"
            value={availableQty === undefined ? '–' : formatQty(availableQty)}
          />
        </>
      }
    />
  );
}

interface TransferFormProps extends Pick<Props, 'navigation'> {
  title: string;
  transfer?: Transfer;
  defaultWarehouse: Warehouse;
}

function TransferForm({title, navigation, transfer, defaultWarehouse}: TransferFormProps) {
  const api = useApi();
  const canAddWarehouse = useCanOpen()('WarehouseForm');
  const hasSameCurrency = ({currency}: Warehouse) => currency === defaultWarehouse.currency;
  const sources = useWarehouses().data?.items.filter(hasSameCurrency) ?? [defaultWarehouse];
  const destinations =
    useApiQuery('listTransferDestinations', [{limit: LIMITS.pageSize}]).data?.items.filter(
      hasSameCurrency,
    ) ?? [];
  const [firstDestination, secondDestination] = destinations.filter(
    ({id}) => id !== defaultWarehouse.id,
  );
  const store = useLineStore(
    useMemo(
      () => transfer?.lines.map(line => ({key: line.id, variant: line, qty: String(line.qty)})),
      [transfer],
    ),
  );
  const form = useLineForm({
    store,
    schema: transferRouteSchema,
    values: {
      fromWarehouseId: transfer?.fromWarehouseId ?? defaultWarehouse.id,
      toWarehouseId:
        transfer?.toWarehouseId ?? (secondDestination ? undefined : firstDestination?.id) ?? '',
    },
    linesSchema: updateTransferSchema.shape.lines,
    toLineInput: ({variant, qty}) => ({variantId: variant.variantId, qty}),
    request: (input, id) =>
      transfer ? api.updateTransfer(transfer.id, input) : api.createTransfer({...input, id}),
    successMessage: 'Draft saved',
    onSuccess: ({id}) => navigation.popTo('TransferDetail', {transferId: id}),
  });
  const fromWarehouseId = useWatch({control: form.control, name: 'fromWarehouseId'});

  return (
    <LineEditorScreen
      title={title}
      store={store}
      warehouseId={fromWarehouseId}
      minQty={1}
      emptyMessage="Scan each item as you pack it, or find a product and type the quantities."
      renderLine={line => <TransferLine store={store} line={line} warehouseId={fromWarehouseId} />}
      header={
        <>
          {destinations.length === 1 && (
            <Notice
              tone="warning"
              message="A transfer needs a second warehouse with the same currency. The owner can add one.">
              {canAddWarehouse && (
                <Button
                  label="Add a warehouse"
                  variant="outlined"
                  isCompact
                  onPress={() => navigation.navigate('WarehouseForm')}
                />
              )}
            </Notice>
          )}
          <FormSelect
            control={form.control}
            name="fromWarehouseId"
            label="From"
            icon="warehouse"
            options={getWarehouseOptions(sources)}
          />
          <FormSelect
            control={form.control}
            name="toWarehouseId"
            label="To"
            icon="place"
            options={getWarehouseOptions(destinations)}
          />
        </>
      }
      footer={<Button label="Save draft" isLoading={form.isPending} onPress={form.submit} />}
    />
  );
}
