import {useEffect, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {ScannerField} from '../../../components/common/ScannerField';
import {SearchField} from '../../../components/ui';
import {useCatalog} from '../../../services/catalog/hooks';
import {createScanReader} from '../../../utils/scanReader';
import {SPACING} from '../../../utils/theme';
import {findTrailingCode} from '../findTrailingCode';
import {useCartState, usePos, useViewState} from '../posContext';

export function EntryBar({isHidden}: {isHidden: boolean}) {
  const {addScannedCode, setSearch} = usePos();
  const saleId = useCartState(state => state.cart.saleId);
  const isBrowsing = useCartState(state => state.step === 'products');
  useEffect(() => {
    if (isBrowsing) {
      return () => setSearch('');
    }
  }, [setSearch, isBrowsing, saleId]);
  return (
    <View style={!isHidden && styles.bar}>
      {!isHidden && <ProductSearchField />}
      <ScannerField
        placeholder="Barcode"
        isHidden={isHidden}
        onScan={addScannedCode}
        style={styles.scanner}
      />
    </View>
  );
}

/** Also reads scans, since it has the focus in place of the scanner field during a search. */
function ProductSearchField() {
  const catalog = useCatalog();
  const {addScannedCode, setSearch, showStep} = usePos();
  const search = useViewState(state => state.search);
  const [scanReader] = useState(createScanReader);

  function startSearch(): void {
    setSearch('');
    showStep('products');
  }

  function changeText(text: string): void {
    scanReader.trackChange(text);
    setSearch(text);
  }

  function submitText(text: string): void {
    const code = findTrailingCode(scanReader.getPendingText(text), catalog.findByCode);
    if (code) {
      scanReader.markSubmitted(text);
      setSearch('');
      addScannedCode(code);
    } else {
      Keyboard.dismiss();
    }
  }

  return (
    <SearchField
      label="Search products"
      placeholder="Search"
      value={search}
      submitBehavior="submit"
      blurOnSubmit={false}
      onFocus={startSearch}
      onChangeText={changeText}
      onSubmitEditing={event => submitText(event.nativeEvent.text)}
      style={styles.search}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  search: {flex: 3},
  scanner: {flex: 2},
});
