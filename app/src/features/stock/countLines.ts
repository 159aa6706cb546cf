import {LIMITS} from '@plumtill/domain';
import {useCallback, useEffect} from 'react';

import {
  type EditorLine,
  type LineLookup,
  type LineStore,
  parseLine,
  useLineLookup,
} from '../../components/common/lineEditor';
import {fetchAllPages} from '../../services/api/fetchAllPages';
import {useApi} from '../../services/appServices';

function lacksExpectedQty(line: EditorLine): boolean {
  return line.expectedQty === undefined;
}

/** Reads each line's expectedQty when it is added, never from a cache: a sale may precede it. */
export function useExpectedQtys(store: LineStore, warehouseId: string): void {
  const api = useApi();
  useEffect(
    () => store.annotateLines(store.listLines().map(({key}) => ({key, expectedQty: undefined}))),
    [store, warehouseId],
  );
  const lookUpStock = useCallback<LineLookup>(
    async productId => {
      const levels = await fetchAllPages(cursor =>
        api.listStock({warehouseId, productId, cursor, limit: LIMITS.pageSize}),
      );
      return ({variant}) => ({
        expectedQty: levels.find(level => level.variantId === variant.variantId)?.qty ?? 0,
      });
    },
    [api, warehouseId],
  );
  useLineLookup(store, lacksExpectedQty, lookUpStock);
}

/** Undefined until the line has both a counted qty and an expectedQty. */
export function getCountDifference(line: EditorLine): number | undefined {
  const {qty} = parseLine(line);
  return qty === undefined || line.expectedQty === undefined ? undefined : qty - line.expectedQty;
}
