import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {CatalogVariant} from '../../../services/catalog/catalogTypes';
import {useCatalog, useCatalogRefreshOnFocus} from '../../../services/catalog/hooks';
import {SPACING} from '../../../utils/theme';
import {showToast} from '../../ui';
import {ScannerField} from '../ScannerField';
import {Screen} from '../Screen';
import {LineList, type LineListProps} from './LineList';
import {ScanHandlerContext} from './useScanGuard';

export interface LinesScreenProps extends LineListProps {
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
  children,
  ...listProps
}: ScannedLinesScreenProps) {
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
        toolbar={
          <>
            <View style={styles.row}>
              <ScannerField placeholder={scanPrompt} onScan={handleScan} style={styles.fill} />
              {toolbarAction}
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
