import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import type {CatalogVariant} from '../../../services/catalog/catalogTypes';
import {useCatalog, useCatalogRefreshOnFocus} from '../../../services/catalog/hooks';
import {SPACING} from '../../../utils/theme';
import {showToast} from '../../ui';
import {ScannerField} from '../ScannerField';
import {Screen} from '../Screen';
import {LineFilterBar, type LineFilterProps} from './LineFilterBar';
import {LineList, type LineListProps} from './LineList';
import {ScanHandlerContext} from './useScanGuard';

export interface LinesScreenProps extends LineListProps, LineFilterProps {
  title: string;
  subtitle?: string;
  footer: ReactNode;
}

interface ScannedLinesScreenProps extends LinesScreenProps {
  scanPrompt: string;
  onVariantScan: (variant: CatalogVariant) => void;
  onUnknownCode?: (code: string) => void;
  /** Beside the scanner field. */
  toolbarAction?: ReactNode;
  /** Under the scanner field. */
  notice?: ReactNode;
  /** Sheets. */
  children?: ReactNode;
}

function reportUnknownCode(code: string): void {
  showToast(`No product has the code ${code}.`, 'warning');
}

/** A document's lines under a scanner field. */
export function ScannedLinesScreen({
  title,
  subtitle,
  footer,
  scanPrompt,
  onVariantScan,
  onUnknownCode = reportUnknownCode,
  toolbarAction,
  notice,
  hasDifference,
  children,
  ...listProps
}: ScannedLinesScreenProps) {
  const {store} = listProps;
  const isFilterOpen = useStore(store, state => state.filteredKeys !== null);
  const hasSeveralLines = useStore(store, state => state.keys.length > 1);
  const catalog = useCatalog();
  useCatalogRefreshOnFocus();

  async function handleScan(code: string) {
    const variant = await catalog.lookUpCode(code);
    return variant ? onVariantScan(variant) : onUnknownCode(code);
  }

  return (
    <ScanHandlerContext value={handleScan}>
      <Screen
        {...{title, subtitle, footer}}
        isScrollable={false}
        actions={[
          isFilterOpen
            ? {icon: 'filter-list-off', label: 'Show all lines', onPress: store.closeFilter}
            : hasSeveralLines && {
                icon: 'filter-list',
                label: 'Find a line',
                onPress: () => store.filterLines(() => true),
              },
        ]}
        toolbar={
          <>
            <View style={styles.row}>
              <ScannerField
                placeholder={scanPrompt}
                onScan={handleScan}
                isHidden={isFilterOpen}
                style={styles.fill}
              />
              {isFilterOpen ? (
                <LineFilterBar store={store} hasDifference={hasDifference} />
              ) : (
                toolbarAction
              )}
            </View>
            {notice}
          </>
        }>
        <LineList {...listProps} />
        {children}
      </Screen>
    </ScanHandlerContext>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  fill: {flex: 1},
});
