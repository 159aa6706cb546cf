import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import type {DocumentPrinter, PrintableDocument} from '../appServices';

const POINTS_PER_MM = 72 / 25.4;
/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

function getPrintOptions({html, pageWidthMm}: PrintableDocument) {
  return {html, width: Math.round(pageWidthMm * POINTS_PER_MM)};
}

export const systemPrinter: DocumentPrinter = {
  printDocument: printable =>
    Print.printAsync(getPrintOptions(printable)).catch((error: Error & {code?: string}) => {
      if (error.code !== PRINT_CANCELLED_CODE) {
        throw error;
      }
    }),
  sharePdf: async printable => {
    const {uri} = await Print.printToFileAsync(getPrintOptions(printable));
    await Sharing.shareAsync(uri, {
      dialogTitle: printable.title,
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  },
};
