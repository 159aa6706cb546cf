import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {useStore} from 'zustand';

import {useActiveBranch} from '../../store/sessionStore';
import {useOfflineServices} from '../OfflineProvider';
import type {BranchCatalog} from './branchCatalog';
import type {CatalogProductQuery, CatalogState} from './catalogTypes';

/** Lets the screen finish its first render before indexing competes with it. */
const INDEXING_DELAY_MS = 300;
/** A till can keep the focus all day. */
const STALENESS_CHECK_INTERVAL_MS = 60_000;

/** The active branch's catalog. The object is stable, and its changes cause no render. */
export function useCatalog(): BranchCatalog {
  return useOfflineServices().getCatalog(useActiveBranch().id);
}

export function useCatalogState<Value>(selectValue: (state: CatalogState) => Value): Value {
  return useStore(useCatalog().store, selectValue);
}

/** Calls readContent again when it, or the catalog's content, changes. */
function useCatalogContent<Value>(readContent: (catalog: BranchCatalog) => Value): Value {
  const catalog = useCatalog();
  const contentRevision = useCatalogState(state => state.contentRevision);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- contentRevision versions the mutable catalog.
  return useMemo(() => readContent(catalog), [readContent, catalog, contentRevision]);
}

export function useCatalogProducts({categoryId, search, limit}: CatalogProductQuery) {
  return useCatalogContent(
    useCallback(
      (catalog: BranchCatalog) => catalog.listProducts({categoryId, search, limit}),
      [categoryId, search, limit],
    ),
  );
}

export function useVariantSearch(search: string, limit: number) {
  return useCatalogContent(
    useCallback((catalog: BranchCatalog) => catalog.searchVariants(search, limit), [search, limit]),
  );
}

/** Null for a product that tracks no stock. */
export function useAvailableQty(variantId: string): number | null {
  const catalog = useCatalog();
  return useStore(catalog.store, () => catalog.getAvailableQty(variantId));
}

/** While focused, refreshes a stale catalog and builds its search index, one chunk per timer tick. */
export function useCatalogRefreshOnFocus(): void {
  const catalog = useCatalog();
  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function scheduleIndexing(delayMs: number): void {
        clearTimeout(timer);
        timer = setTimeout(() => catalog.indexNextChunk() && scheduleIndexing(0), delayMs);
      }
      void catalog.refreshIfStale();
      const interval = setInterval(
        () => void catalog.refreshIfStale(),
        STALENESS_CHECK_INTERVAL_MS,
      );
      scheduleIndexing(INDEXING_DELAY_MS);
      const unsubscribe = catalog.store.subscribe((state, previousState) => {
        if (state.contentRevision !== previousState.contentRevision) {
          scheduleIndexing(INDEXING_DELAY_MS);
        }
      });
      return () => {
        unsubscribe();
        clearInterval(interval);
        clearTimeout(timer);
      };
    }, [catalog]),
  );
}
