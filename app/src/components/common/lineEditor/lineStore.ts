import {
  type CostedQty,
  costInputSchema,
  type CostReference,
  nonNegativeQtyInputSchema,
  type Variant,
  type VariantReference,
} from '@plumtill/domain';
import {useEffect, useState} from 'react';
import {createStore, useStore} from 'zustand';

import {formatDecimalInput} from '../../../utils/formatNumber';

export type LineVariant = VariantReference & {productId: string};
export type LineField = 'qty' | 'unitCost';

export interface EditorLine {
  /** A saved document may have several lines of one variant, so this is not always variantId. */
  key: string;
  variant: LineVariant;
  /** qty and unitCost hold the text as it was typed. */
  qty: string;
  unitCost?: string;
  errors?: Partial<Record<LineField | 'variant', string>>;
  costReference?: CostReference;
  /** The warehouse's qty when the line was counted. */
  expectedQty?: number;
}

type LinePatch = Partial<EditorLine> & Pick<EditorLine, 'key'>;

interface LineState {
  /** Keeps its identity while lines are only edited, so a keystroke does not render the list. */
  keys: readonly string[];
  linesByKey: ReadonlyMap<string, EditorLine>;
  /** A snapshot, so a line stays listed while it is edited. Null when no filter is open. */
  filteredKeys: readonly string[] | null;
  isDirty: boolean;
  /** Each new object makes the list scroll to the line. */
  revealedLine: {key: string} | null;
}

export type LineStore = ReturnType<typeof createLineStore>;

const NO_LINES: readonly EditorLine[] = [];

function indexLines(lines: readonly EditorLine[]) {
  return {
    keys: lines.map(line => line.key),
    linesByKey: new Map(lines.map(line => [line.key, line])),
  };
}

function createLineStore(initialLines: readonly EditorLine[]) {
  let savedLines = initialLines;
  const store = createStore<LineState>(() => ({
    ...indexLines(initialLines),
    filteredKeys: null,
    isDirty: false,
    revealedLine: null,
  }));

  function changeLines(change: (linesByKey: Map<string, EditorLine>) => void, isUserEdit = true) {
    store.setState(state => {
      const linesByKey = new Map(state.linesByKey);
      change(linesByKey);
      const keys = linesByKey.size === state.keys.length ? state.keys : [...linesByKey.keys()];
      return {keys, linesByKey, isDirty: state.isDirty || isUserEdit};
    });
  }

  function applyPatches(patches: readonly LinePatch[], isUserEdit: boolean) {
    changeLines(linesByKey => {
      for (const patch of patches) {
        const line = linesByKey.get(patch.key);
        if (line) {
          const errors = {
            ...line.errors,
            ...('qty' in patch && {qty: undefined}),
            ...('unitCost' in patch && {unitCost: undefined}),
            ...patch.errors,
          };
          linesByKey.set(patch.key, {...line, ...patch, errors});
        }
      }
    }, isUserEdit);
  }

  function listLines(): EditorLine[] {
    return [...store.getState().linesByKey.values()];
  }

  return {
    ...store,
    listLines,
    findLine: (variantId: string) => listLines().find(line => line.variant.variantId === variantId),
    /** Replaces the line with the same key, or else appends. */
    setLines: (lines: readonly EditorLine[]) =>
      changeLines(linesByKey => lines.forEach(line => linesByKey.set(line.key, line))),
    removeLines: (keys: readonly string[]) =>
      changeLines(linesByKey => keys.forEach(key => linesByKey.delete(key))),
    /** Clears the error of each field that a patch sets. */
    editLines: (patches: readonly LinePatch[]) => applyPatches(patches, true),
    /** For errors and fetched values, which leave isDirty as it is. */
    annotateLines: (patches: readonly LinePatch[]) => applyPatches(patches, false),
    followSavedLines(lines: readonly EditorLine[]) {
      if (lines !== savedLines && !store.getState().isDirty) {
        savedLines = lines;
        store.setState(indexLines(lines));
      }
    },
    filterLines: (isListed: (line: EditorLine) => unknown) =>
      store.setState({
        filteredKeys: listLines()
          .filter(isListed)
          .map(line => line.key),
      }),
    closeFilter: () => store.setState({filteredKeys: null}),
    revealLine: (key: string) => store.setState({revealedLine: {key}, filteredKeys: null}),
  };
}

/** savedLines must be memoized. Until the first edit, the store follows a refetch that changes it. */
export function useLineStore(savedLines = NO_LINES): LineStore {
  const [store] = useState(() => createLineStore(savedLines));
  useEffect(() => store.followSavedLines(savedLines), [store, savedLines]);
  return store;
}

/** Renders its caller on every edit, so it belongs in a small component such as a total. */
export function useLines(store: LineStore): EditorLine[] {
  return [...useStore(store, state => state.linesByKey).values()];
}

interface ParsedLine {
  qty?: number;
  unitCost?: string;
}

const parsedLines = new WeakMap<EditorLine, ParsedLine>();

/** An invalid field is undefined. Cached, so a total parses only the line that changed. */
export function parseLine(line: EditorLine): ParsedLine {
  let parsedLine = parsedLines.get(line);
  if (!parsedLine) {
    parsedLine = {
      qty: nonNegativeQtyInputSchema.safeParse(line.qty).data,
      unitCost: line.unitCost ? costInputSchema.safeParse(line.unitCost).data : undefined,
    };
    parsedLines.set(line, parsedLine);
  }
  return parsedLine;
}

/** An invalid field counts as 0. */
export function toCostedQty(line: EditorLine): CostedQty {
  const {qty = 0, unitCost = 0} = parseLine(line);
  return {qty, unitCost};
}

export function incrementLine(store: LineStore, line: EditorLine, step: number): void {
  store.editLines([{key: line.key, qty: String(toCostedQty(line).qty + step)}]);
}

/** Before the first purchase, avgCost is the cost that was entered with the product. */
export function getDefaultUnitCost({lastCost, avgCost}: Variant): string {
  return formatDecimalInput(lastCost ?? avgCost ?? 0);
}
