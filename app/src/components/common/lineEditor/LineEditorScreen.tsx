import {useState} from 'react';

import type {CatalogProduct, CatalogVariant} from '../../../services/catalog/catalogTypes';
import {Button, Notice, showToast} from '../../ui';
import {incrementLine} from './lineStore';
import {ProductSearchSheet} from './ProductSearchSheet';
import {type GridOptions, QuantityGridSheet} from './QuantityGridSheet';
import {type LinesScreenProps, ScannedLinesScreen} from './ScannedLinesScreen';
import {UnknownCodeNotice, useUnknownCodes} from './UnknownCodeNotice';

interface LineEditorScreenProps extends LinesScreenProps, GridOptions {
  emptyMessage: string;
}

/** A form whose lines are added by scan, by search, or by a grid of quantities. */
export function LineEditorScreen({
  emptyMessage,
  warehouseId,
  minQty,
  hasUnitCost,
  ...screenProps
}: LineEditorScreenProps) {
  const {store} = screenProps;
  const [sheet, setSheet] = useState<'search' | CatalogProduct>();
  const closeSheet = () => setSheet(undefined);
  const unknownCodes = useUnknownCodes(addScannedVariant);

  function addScannedVariant(variant: CatalogVariant) {
    if (!variant.trackStock) {
      return showToast(`${variant.productName} isn't kept in stock.`, 'warning');
    }
    const line = store.findLine(variant.variantId);
    if (line) {
      incrementLine(store, line, 1);
    } else {
      store.setLines([{key: variant.variantId, variant, qty: '1'}]);
    }
    store.revealLine(line?.key ?? variant.variantId);
  }

  return (
    <ScannedLinesScreen
      {...screenProps}
      scanPrompt="Scan to add"
      onVariantScan={addScannedVariant}
      onUnknownCode={unknownCodes.addCode}
      toolbarAction={
        <Button
          isCompact
          label="Add items"
          icon="search"
          variant="tonal"
          onPress={() => setSheet('search')}
        />
      }
      notice={<UnknownCodeNotice codes={unknownCodes.codes} onSkip={unknownCodes.removeCode} />}
      empty={<Notice icon="qr-code-scanner" title="No items yet" message={emptyMessage} />}>
      {sheet === 'search' ? (
        <ProductSearchSheet onSelect={setSheet} onClose={closeSheet} />
      ) : (
        sheet && (
          <QuantityGridSheet
            {...{store, warehouseId, minQty, hasUnitCost}}
            product={sheet}
            onClose={closeSheet}
          />
        )
      )}
    </ScannedLinesScreen>
  );
}
