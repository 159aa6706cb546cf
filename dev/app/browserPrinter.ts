import type {DocumentPrinter, PrintableDocument} from '@plumtill/app/src/services/appServices';

const FRAME_ID = 'print-frame';

function printInFrame({title, html}: PrintableDocument): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title,
    srcdoc: html,
  });
  frame.sandbox.add('allow-modals', 'allow-same-origin');
  frame.style.cssText = 'position: fixed; visibility: hidden';
  return new Promise(resolve => {
    frame.addEventListener('load', () => {
      frame.contentWindow?.print();
      resolve();
    });
    document.body.append(frame);
  });
}

/** The browser's print dialog also saves a PDF. */
export const browserPrinter: DocumentPrinter = {
  printDocument: printInFrame,
  sharePdf: printInFrame,
};
