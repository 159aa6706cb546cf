import {costInputSchema, formatAttrs, formatVariantName, sumQty} from '@plumtill/domain';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useApiQuery} from '../../../hooks/useApiQuery';
import {useProductStock} from '../../../hooks/useProductStock';
import type {CatalogProduct, CatalogVariant} from '../../../services/catalog/catalogTypes';
import {useCatalog} from '../../../services/catalog/hooks';
import {formatCount, formatQty} from '../../../utils/formatNumber';
import {FONTS} from '../../../utils/theme';
import {FormSheet} from '../../form';
import {Columns, showToast, Text} from '../../ui';
import {ScannerField} from '../ScannerField';
import {VariantGrid} from '../VariantGrid';
import {applyGrid} from './applyGrid';
import {GuardedTextField} from './GuardedTextField';
import {getDefaultUnitCost, type LineStore} from './lineStore';
import {useGridQuantities} from './useGridQuantities';
import {ScanHandlerContext} from './useScanGuard';

export interface GridOptions {
  /** The warehouse whose stock each cell shows. */
  warehouseId: string;
  /** 0 where a quantity of 0 makes a line, as in a stock count. */
  minQty: 0 | 1;
  hasUnitCost?: boolean;
}

interface QuantityGridSheetProps extends GridOptions {
  store: LineStore;
  product: CatalogProduct;
  onClose: () => void;
}

/** The unitCost that every variant of the product would get, when they all agree. */
function useCommonUnitCost(store: LineStore, productId: string, enabled = false) {
  const variants = useApiQuery('getProduct', [productId], {enabled}).data?.variants ?? [];
  const [unitCost, otherUnitCost] = new Set(
    variants
      .filter(variant => !variant.archived)
      .map(variant => store.findLine(variant.id)?.unitCost ?? getDefaultUnitCost(variant)),
  );
  return otherUnitCost === undefined ? unitCost : undefined;
}

export function QuantityGridSheet({
  store,
  product,
  warehouseId,
  minQty,
  hasUnitCost,
  onClose,
}: QuantityGridSheetProps) {
  const {productId, productName, variants} = product;
  const catalog = useCatalog();
  const getLevel = useProductStock(warehouseId, productId);
  const commonUnitCost = useCommonUnitCost(store, productId, hasUnitCost);
  const [typedUnitCost, setTypedUnitCost] = useState<string>();
  const {cells, commonQty, isDirty, setCommonQty, setQtyText, incrementQty} = useGridQuantities(
    store,
    variants,
    minQty,
  );
  const [isSubmitted, setIsSubmitted] = useState(false);

  const filledCells = cells.flatMap(({qty}) => (qty === undefined ? [] : {qty}));
  const onlyCell = cells.length === 1 ? cells[0] : undefined;
  const verb = variants.some(({variantId}) => store.findLine(variantId)) ? 'Change to' : 'Add';
  const invalidCell = cells.find(cell => cell.error);
  const costError =
    typedUnitCost && costInputSchema.safeParse(typedUnitCost).error?.issues[0]?.message;

  function countScan(code: string) {
    const variant = catalog.findByCode(code);
    if (variant?.productId !== productId) {
      return showToast(`That isn't ${productName}. Finish here, then scan it again.`, 'warning');
    }
    incrementQty(variant);
  }

  function submit() {
    setIsSubmitted(true);
    if (invalidCell) {
      showToast(`${formatVariantName(invalidCell.variant)}: ${invalidCell.error}`, 'danger');
    } else if (!costError) {
      applyGrid(store, cells, typedUnitCost);
      onClose();
    }
  }

  function describeStock({variantId}: CatalogVariant): string {
    const level = getLevel(variantId);
    return level ? `${formatQty(level.qty)} in stock` : ' ';
  }

  function renderCell({variant, text, error}: (typeof cells)[number], label?: string) {
    return (
      <View style={styles.cell}>
        {label !== undefined && (
          <Text variant="label" align="center" numberOfLines={1}>
            {label}
          </Text>
        )}
        <GuardedTextField
          isLabelHidden
          kind="integer"
          label={formatAttrs(variant.attrs)}
          value={text}
          error={isSubmitted ? error : undefined}
          onChangeText={newText => setQtyText(variant, newText)}
          inputStyle={styles.cellInput}
        />
        <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
          {describeStock(variant)}
        </Text>
      </View>
    );
  }

  return (
    <FormSheet
      title={productName}
      form={{isDirty, isPending: false, submit}}
      submitLabel={
        filledCells.length > 0 ? `${verb} ${formatCount(sumQty(filledCells), 'item')}` : 'Done'
      }
      onClose={onClose}>
      <ScanHandlerContext value={countScan}>
        <ScannerField isInSheet isHidden onScan={countScan} />
        <Columns>
          {onlyCell ? (
            <GuardedTextField
              autoFocus
              kind="integer"
              label="Quantity"
              value={onlyCell.text}
              hint={describeStock(onlyCell.variant)}
              error={isSubmitted ? onlyCell.error : undefined}
              onChangeText={text => setQtyText(onlyCell.variant, text)}
            />
          ) : (
            <GuardedTextField
              kind="integer"
              label="Quantity of each"
              placeholder="Or fill in below"
              value={commonQty}
              onChangeText={setCommonQty}
            />
          )}
          {hasUnitCost && (
            <GuardedTextField
              kind="decimal"
              label="Unit cost"
              placeholder="Last paid"
              value={typedUnitCost ?? commonUnitCost ?? ''}
              error={isSubmitted ? costError : undefined}
              onChangeText={setTypedUnitCost}
            />
          )}
        </Columns>
        {!onlyCell && <VariantGrid variants={cells} renderCell={renderCell} />}
      </ScanHandlerContext>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  cell: {gap: 2},
  cellInput: {paddingHorizontal: 0, textAlign: 'center', fontFamily: FONTS.bold},
});
