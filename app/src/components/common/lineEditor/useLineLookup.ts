import {useEffect} from 'react';

import {useConnectionStore} from '../../../store/connectionStore';
import type {EditorLine, LineStore} from './lineStore';

/** Fetches what one product's lines need, and returns the function that completes a line. */
export type LineLookup = (productId: string) => Promise<(line: EditorLine) => Partial<EditorLine>>;

/**
 * Completes each incomplete line, with one lookUp per product. A failed lookUp is repeated
 * when a line is added or the connection changes.
 */
export function useLineLookup(
  store: LineStore,
  isIncomplete: (line: EditorLine) => boolean,
  lookUp: LineLookup,
): void {
  useEffect(() => {
    const pendingProductIds = new Set<string>();
    let isCurrent = true;
    const listIncompleteLines = () => store.listLines().filter(isIncomplete);

    async function completeProductLines(productId: string) {
      pendingProductIds.add(productId);
      const completeLine = await lookUp(productId).catch(() => undefined);
      pendingProductIds.delete(productId);
      if (completeLine && isCurrent) {
        store.annotateLines(
          listIncompleteLines()
            .filter(line => line.variant.productId === productId)
            .map(line => ({...completeLine(line), key: line.key})),
        );
      }
    }

    function completeLines() {
      for (const {variant} of listIncompleteLines()) {
        if (!pendingProductIds.has(variant.productId)) {
          void completeProductLines(variant.productId);
        }
      }
    }

    completeLines();
    const subscriptions = [
      store.subscribe(
        (state, previousState) => state.keys !== previousState.keys && completeLines(),
      ),
      useConnectionStore.subscribe(completeLines),
    ];
    return () => {
      isCurrent = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [store, isIncomplete, lookUp]);
}
