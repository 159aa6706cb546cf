import type {LineStore, LineVariant} from './lineStore';

interface GridEntry {
  variant: LineVariant;
  /** Undefined removes the variant's line. */
  qty: number | undefined;
}

/** Sets each variant's line. Without unitCost, a line keeps its own or takes its default. */
export function applyGrid(
  store: LineStore,
  entries: readonly GridEntry[],
  unitCost?: string,
): void {
  const lines = entries.map(({variant, qty}) => {
    const line = store.findLine(variant.variantId) ?? {key: variant.variantId, variant};
    return {...line, ...(unitCost && {unitCost}), qty: String(qty ?? ''), errors: undefined};
  });
  const keptLines = lines.filter(line => line.qty !== '');
  store.removeLines(lines.filter(line => line.qty === '').map(line => line.key));
  store.setLines(keptLines);
  if (keptLines[0]) {
    store.revealLine(keptLines[0].key);
  }
}
