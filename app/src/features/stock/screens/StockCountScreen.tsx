import {countStockSchema, sumQty} from '@plumtill/domain';
import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';

import {BranchWarehouses, type WarehouseChoice} from '../../../components/common/BranchWarehouses';
import {
  type EditorLine,
  LineEditorScreen,
  type LineStore,
  useLineForm,
  useLines,
  useLineStore,
} from '../../../components/common/lineEditor';
import {ReasonField} from '../../../components/common/ReasonField';
import {FormSelect} from '../../../components/form';
import {Button, ValueRow} from '../../../components/ui';
import {getWarehouseOptions} from '../../../hooks/useWarehouses';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useApi} from '../../../services/appServices';
import {useCatalog, useCatalogState} from '../../../services/catalog/hooks';
import {formatCount, formatQty} from '../../../utils/formatNumber';
import {CountLine} from '../components/CountLine';
import {getCountDifference, useExpectedQtys} from '../countLines';

const TITLE = 'Stock count';
const REASONS = ['Stocktake', 'Opening stock', 'Spot check'];
const countHeaderSchema = countStockSchema.pick({warehouseId: true, reason: true});

type Props = ScreenProps<'StockCount'>;

export function StockCountScreen(props: Props) {
  return (
    <BranchWarehouses title={TITLE}>
      {choice => <StockCountForm {...props} {...choice} />}
    </BranchWarehouses>
  );
}

function useUncountedLines(variantIds: string | undefined) {
  const catalog = useCatalog();
  const isCatalogReady = useCatalogState(state => state.status === 'ready');
  return useMemo(
    () =>
      (isCatalogReady ? variantIds : undefined)
        ?.split(',')
        .flatMap(variantId => catalog.getVariant(variantId) ?? [])
        .map(variant => ({key: variant.variantId, variant, qty: ''})),
    [catalog, isCatalogReady, variantIds],
  );
}

function describeDifferences(lines: EditorLine[]): string {
  const differences = lines.map(line => ({qty: getCountDifference(line) ?? 0}));
  const shortQty = -sumQty(differences.filter(({qty}) => qty < 0));
  const extraQty = sumQty(differences.filter(({qty}) => qty > 0));
  const uncomparedCount = lines.filter(
    line => line.qty !== '' && getCountDifference(line) === undefined,
  ).length;
  const parts = [
    shortQty > 0 && `${formatQty(shortQty)} short`,
    extraQty > 0 && `${formatQty(extraQty)} extra`,
    uncomparedCount > 0 && `${formatQty(uncomparedCount)} unknown`,
  ];
  return parts.filter(Boolean).join(', ') || 'No differences';
}

function CountSummary({store}: {store: LineStore}) {
  const lines = useLines(store).filter(line => line.qty !== '');
  return lines.length === 0 ? null : (
    <ValueRow
      label={`${formatCount(lines.length, 'line')} counted`}
      value={describeDifferences(lines)}
    />
  );
}

function StockCountForm({
  navigation,
  route,
  warehouses,
  defaultWarehouse,
}: Props & WarehouseChoice) {
  const api = useApi();
  const store = useLineStore(useUncountedLines(route.params?.variantIds));
  const form = useLineForm({
    store,
    schema: countHeaderSchema,
    values: {warehouseId: route.params?.warehouseId ?? defaultWarehouse.id, reason: ''},
    linesSchema: countStockSchema.shape.lines,
    toLineInput: ({variant, qty, expectedQty}) =>
      qty === '' ? undefined : {variantId: variant.variantId, countedQty: qty, expectedQty},
    noLinesMessage: 'Count at least one item.',
    confirmation: () => ({
      title: 'Apply this count?',
      message: `${describeDifferences(store.listLines())}. Items that you didn't count stay as they are.`,
      confirmLabel: 'Apply',
    }),
    request: (input, id) => api.countStock({...input, id}),
    successMessage: ({lines}) => `Count applied. ${formatCount(lines.length, 'line')} changed.`,
    onSuccess: () => navigation.goBack(),
  });
  const warehouseId = useWatch({control: form.control, name: 'warehouseId'});
  useExpectedQtys(store, warehouseId);

  return (
    <LineEditorScreen
      title={TITLE}
      store={store}
      warehouseId={warehouseId}
      minQty={0}
      hasDifference={line => getCountDifference(line) !== 0}
      emptyMessage="Scan each item on the shelf, or find a product and type how many there are."
      renderLine={line => <CountLine store={store} line={line} />}
      header={
        <>
          <FormSelect
            control={form.control}
            name="warehouseId"
            label="Warehouse"
            icon="warehouse"
            options={getWarehouseOptions(warehouses)}
          />
          <ReasonField control={form.control} name="reason" suggestions={REASONS} />
        </>
      }
      footer={
        <>
          <CountSummary store={store} />
          <Button label="Apply count" isLoading={form.isPending} onPress={form.submit} />
        </>
      }
    />
  );
}
