import type {Purchase, VariantReference} from '@plumtill/domain';
import {useRef} from 'react';

import {incrementLine, toCostedQty} from '../../components/common/lineEditor';
import {requestConfirmation, showToast} from '../../components/ui';
import {reportUnlistedVariant, usePurchaseLines} from './usePurchaseLines';

/** The lines of a delivery. They start as ordered; the first scan starts a count from 0. */
export function useDeliveryCheck(purchase: Purchase) {
  const store = usePurchaseLines(purchase.lines);
  // A ref, because back-to-back scans arrive before the next render.
  const isCountingRef = useRef(false);
  const orderedQtys = new Map(purchase.lines.map(line => [line.id, line.orderedQty]));
  const getOrderedQty = (line: {key: string}) => orderedQtys.get(line.key) ?? 0;

  function countScan(variant: VariantReference) {
    const listVariantLines = () =>
      store.listLines().filter(line => line.variant.variantId === variant.variantId);
    if (!isCountingRef.current && listVariantLines().length > 0) {
      isCountingRef.current = true;
      const unchangedLines = store
        .listLines()
        .filter(line => toCostedQty(line).qty === getOrderedQty(line));
      store.editLines(unchangedLines.map(({key}) => ({key, qty: '0'})));
      showToast('Counting from 0. Scan everything that arrived.', 'info');
    }
    const lines = listVariantLines();
    const line = lines.find(line => toCostedQty(line).qty < getOrderedQty(line)) ?? lines.at(-1);
    if (!line) {
      return reportUnlistedVariant(variant);
    }
    incrementLine(store, line, 1);
    store.revealLine(line.key);
  }

  async function resetQuantities(isCounting: boolean) {
    const hasEnteredQty = store
      .listLines()
      .some(line => toCostedQty(line).qty !== (isCountingRef.current ? 0 : getOrderedQty(line)));
    const question = {
      title: 'Replace your quantities?',
      message: `Every line will be set to ${isCounting ? '0' : 'what was ordered'}.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    };
    if (!hasEnteredQty || (await requestConfirmation(question))) {
      isCountingRef.current = isCounting;
      store.editLines(
        store
          .listLines()
          .map(line => ({key: line.key, qty: String(isCounting ? 0 : getOrderedQty(line))})),
      );
    }
  }

  return {store, getOrderedQty, countScan, resetQuantities};
}
