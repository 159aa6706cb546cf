import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {type DocumentPrinter, useServices} from '../../../services/appServices';
import {PAPER_WIDTHS_MM, type PaperWidthMm, usePrinterStore} from '../../../store/printerStore';
import {SPACING} from '../../../utils/theme';
import {Button, Icon, ListCard, ListRow, Sheet, showToast} from '../../ui';
import type {ReceiptContent} from './receiptContent';
import {renderReceiptHtml} from './renderReceiptHtml';

type PrinterMethod = keyof DocumentPrinter;

const FAILURE_MESSAGES: Record<PrinterMethod, string> = {
  printDocument: "Couldn't print. Check the printer and try again.",
  sharePdf: "Couldn't share the PDF. Please try again.",
};

const PAPER_DESCRIPTIONS: Record<PaperWidthMm, string> = {
  58: 'Narrow roll, in most portable printers',
  80: 'Wide roll, in most counter printers',
};

export function PrintButtons({content}: {content: ReceiptContent}) {
  const {documentPrinter} = useServices();
  const paperWidthMm = usePrinterStore(state => state.paperWidthMm);
  const [pendingMethod, setPendingMethod] = useState<PrinterMethod | null>(null);
  const [isWidthSheetOpen, setIsWidthSheetOpen] = useState(false);

  async function sendToPrinter(method: PrinterMethod) {
    setPendingMethod(method);
    try {
      const html = renderReceiptHtml(content, paperWidthMm);
      await documentPrinter[method]({title: content.title, html, pageWidthMm: paperWidthMm});
    } catch {
      showToast(FAILURE_MESSAGES[method], 'danger');
    }
    setPendingMethod(null);
  }

  function selectPaperWidth(widthMm: PaperWidthMm) {
    usePrinterStore.setState({paperWidthMm: widthMm});
    setIsWidthSheetOpen(false);
  }

  return (
    <View style={styles.row}>
      <Button
        label="Print"
        icon="print"
        variant="tonal"
        isCompact
        isLoading={pendingMethod === 'printDocument'}
        onPress={() => sendToPrinter('printDocument')}
        style={styles.fill}
      />
      <Button
        label="Share"
        icon="ios-share"
        variant="tonal"
        isCompact
        isLoading={pendingMethod === 'sharePdf'}
        onPress={() => sendToPrinter('sharePdf')}
        style={styles.fill}
      />
      <Button
        label={`${paperWidthMm} mm`}
        aria-label={`Paper width: ${paperWidthMm} mm`}
        icon="tune"
        variant="text"
        isCompact
        onPress={() => setIsWidthSheetOpen(true)}
      />
      <Sheet
        title="Paper width"
        subtitle="Remembered on this device"
        isVisible={isWidthSheetOpen}
        onClose={() => setIsWidthSheetOpen(false)}>
        <ListCard>
          {PAPER_WIDTHS_MM.map(widthMm => (
            <ListRow
              key={widthMm}
              title={`${widthMm} mm`}
              subtitle={PAPER_DESCRIPTIONS[widthMm]}
              trailing={widthMm === paperWidthMm && <Icon name="check" color="primary" />}
              onPress={() => selectPaperWidth(widthMm)}
            />
          ))}
        </ListCard>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  fill: {flex: 1},
});
