import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {type DocumentPrinter, useServices} from '../../../services/appServices';
import {type PaperWidthMm, usePrinterStore} from '../../../store/printerStore';
import {SPACING} from '../../../utils/theme';
import {Button, RadioList, Sheet, showToast} from '../../ui';
import type {ReceiptContent} from './receiptContent';
import {renderReceiptHtml} from './renderReceiptHtml';

type PrinterMethod = keyof DocumentPrinter;

const FAILURE_MESSAGES: Record<PrinterMethod, string> = {
  printDocument: "Couldn't print. Check the printer and try again.",
  sharePdf: "Couldn't share the PDF. Please try again.",
};

const PAPER_OPTIONS = [
  {value: 58, label: '58 mm', description: 'Narrow roll, in most portable printers'},
  {value: 80, label: '80 mm', description: 'Wide roll, in most counter printers'},
] as const;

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
        <RadioList
          label="Paper width"
          options={PAPER_OPTIONS}
          value={paperWidthMm}
          onChange={selectPaperWidth}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  fill: {flex: 1},
});
