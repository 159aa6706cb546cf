import {createContext, use, useRef} from 'react';
import type {TextInputSubmitEditingEvent} from 'react-native';

import {useCatalog} from '../../../services/catalog/hooks';
import {showToast} from '../../ui';

const MIN_CODE_LENGTH = 4;
const MIN_BARCODE_LENGTH = 8;
const BARCODE_DIGITS = new RegExp(`\\d{${MIN_BARCODE_LENGTH}}`);
/** A scanner sends its characters faster than this; a thumb does not keep up that rate. */
const MAX_BURST_INTERVAL_MS = 120;

export const ScanHandlerContext = createContext<(code: string) => unknown>(() => {});

/**
 * A keyboard scanner types into whichever field has the focus. These TextField props recognise a
 * scan on its closing Enter, restore the field, and pass the code to the screen's scan handler.
 */
export function useScanGuard(value: string, onChangeText: (text: string) => void) {
  const catalog = useCatalog();
  const handleScan = use(ScanHandlerContext);
  const typingRef = useRef({
    replacedText: value,
    textBeforeBurst: value,
    burstLength: 0,
    changedAt: 0,
  });

  /** Typing over a selection with the same character causes no change, hence the 1. */
  const isBurst = (length: number) => typingRef.current.burstLength >= length - 1;

  function findScannedCode(text: string): string | undefined {
    const codes = Array.from({length: text.length - MIN_CODE_LENGTH + 1}, (_, index) =>
      text.slice(index),
    )
      // A typed number can end like a short code by chance.
      .filter(
        code =>
          (code.length >= MIN_BARCODE_LENGTH || isBurst(code.length)) && catalog.findByCode(code),
      );
    // A GTIN also matches with leading zeros, so "10" and a scan can be split in two ways.
    return (
      codes.find(code => typingRef.current.textBeforeBurst + code === text) ??
      codes.find(code => code === text || code === catalog.findByCode(code)?.barcode) ??
      codes[0]
    );
  }

  return {
    value,
    onFocus() {
      typingRef.current.replacedText = value;
    },
    onChangeText(text: string) {
      const typing = typingRef.current;
      if (Date.now() - typing.changedAt > MAX_BURST_INTERVAL_MS) {
        typing.textBeforeBurst = value;
        typing.burstLength = 0;
      }
      if (value === '' || !text.startsWith(value)) {
        typing.replacedText = value;
      }
      typing.burstLength++;
      typing.changedAt = Date.now();
      onChangeText(text);
    },
    onSubmitEditing({nativeEvent: {text}}: TextInputSubmitEditingEvent) {
      const code = findScannedCode(text);
      if (code) {
        onChangeText(text.slice(0, -code.length) || typingRef.current.replacedText);
        handleScan(code);
      } else if (isBurst(MIN_BARCODE_LENGTH) && BARCODE_DIGITS.test(text)) {
        onChangeText(typingRef.current.textBeforeBurst);
        showToast("That scan wasn't read. Scan it again.", 'warning');
      }
    },
  };
}
