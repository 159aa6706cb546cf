import {createContext, use, useRef} from 'react';
import type {TextInputSubmitEditingEvent} from 'react-native';

import {useCatalog} from '../../../services/catalog/hooks';
import {showToast} from '../../ui';

/** A shorter code is indistinguishable from a typed quantity. */
const MIN_CODE_LENGTH = 4;
/** A scanner sends its characters faster than this; a thumb does not keep up that rate. */
const MAX_SCAN_INTERVAL_MS = 120;
const MIN_SCAN_CHANGE_COUNT = 7;
const BARCODE_DIGITS = /\d{8}/;

export const ScanHandlerContext = createContext<(code: string) => unknown>(() => {});

/**
 * A keyboard scanner types into whichever field has the focus. These TextField props recognise a
 * scan on its closing Enter, restore the field, and pass the code to the screen's scan handler.
 */
export function useScanGuard(value: string, onChangeText: (text: string) => void) {
  const catalog = useCatalog();
  const handleScan = use(ScanHandlerContext);
  const typingRef = useRef({
    textAtFocus: value,
    textBeforeBurst: value,
    changeCount: 0,
    changedAt: 0,
  });

  /** A GTIN also matches with leading zeros, so "10" and a scan can be split at two indexes. */
  function findCodeIndex(text: string): number | undefined {
    const indexes = Array.from(
      {length: text.length - MIN_CODE_LENGTH + 1},
      (_, index) => index,
    ).filter(index => catalog.findByCode(text.slice(index)));
    return (
      indexes.find(index => text.slice(0, index) === typingRef.current.textBeforeBurst) ??
      indexes[0]
    );
  }

  return {
    value,
    onFocus() {
      typingRef.current.textAtFocus = value;
    },
    onChangeText(text: string) {
      const typing = typingRef.current;
      if (Date.now() - typing.changedAt > MAX_SCAN_INTERVAL_MS) {
        Object.assign(typing, {textBeforeBurst: value, changeCount: 0});
      }
      typing.changeCount++;
      typing.changedAt = Date.now();
      onChangeText(text);
    },
    onSubmitEditing({nativeEvent: {text}}: TextInputSubmitEditingEvent) {
      const {textAtFocus, textBeforeBurst, changeCount} = typingRef.current;
      const codeIndex = findCodeIndex(text);
      if (codeIndex !== undefined) {
        onChangeText(text.slice(0, codeIndex) || textAtFocus);
        handleScan(text.slice(codeIndex));
      } else if (changeCount >= MIN_SCAN_CHANGE_COUNT && BARCODE_DIGITS.test(text)) {
        onChangeText(textBeforeBurst);
        showToast("That barcode wasn't recognised. Scan it again.", 'warning');
      }
    },
  };
}
